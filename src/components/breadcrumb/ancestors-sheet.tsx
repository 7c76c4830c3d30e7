import { useLingui } from "@lingui/react/macro";
import { useShallow } from "zustand/shallow";
import { useTree } from "@/hooks/use-tree";
import type { SheetProps } from "@/stores/sheet-store";
import { useZoom } from "@/stores/zoom-store";
import { ZoomListSheet } from "./zoom-list-sheet";

export function AncestorsSheet({ onClose }: SheetProps<"ancestors">) {
  const { t } = useLingui();
  const zoomId = useZoom((state) => state.zoomId);
  const ids = useTree(useShallow((tree) => tree.pathTo(zoomId).map(({ id }) => id)));
  return (
    <ZoomListSheet
      title={t`Path`}
      choices={[null, ...ids].map((id, level) => ({ id, level }))}
      currentIndex={ids.length}
      onClose={onClose}
    />
  );
}
