import { useLingui } from "@lingui/react/macro";
import { useEffect, useEffectEvent } from "react";
import { itemLabel } from "@/core/item-label";
import { announce, setPageTitle } from "@/lib/page-title";
import { useZoom } from "@/stores/zoom-store";
import { useTree } from "./use-tree";

/** Keeps the window's title on the zoomed item, and tells screen readers of each zoom. */
export function usePageTitle(): void {
  const { t } = useLingui();
  const zoomId = useZoom((state) => state.zoomId);
  const arrival = useZoom((state) => state.arrival);
  const title = useTree((tree) => {
    const item = tree.getLive(zoomId);
    return item ? itemLabel(tree, item) : null;
  });

  useEffect(() => setPageTitle(title), [title]);
  useEffect(() => () => setPageTitle(null), []);

  const sayTitle = useEffectEvent(() => {
    if (zoomId === null) announce(t`Showing the whole outline`);
    else if (title !== null) announce(t`Showing ${title}`);
  });
  useEffect(() => {
    if (arrival.direction !== "none") sayTitle();
  }, [arrival]);
}
