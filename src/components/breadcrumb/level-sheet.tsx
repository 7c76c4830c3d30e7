import { useLingui } from "@lingui/react/macro";
import { useShallow } from "zustand/shallow";
import { useItemLabel } from "@/hooks/use-item-label";
import { useTree } from "@/hooks/use-tree";
import type { SheetProps } from "@/stores/sheet-store";
import { useZoom } from "@/stores/zoom-store";
import { ZoomListSheet } from "./zoom-list-sheet";

/** One level's items, for a step sideways. */
export function LevelSheet({ parentId, onClose }: SheetProps<"level">) {
  const { t } = useLingui();
  const zoomId = useZoom((state) => state.zoomId);
  const ids = useTree(useShallow((tree) => tree.childrenOf(parentId).map(({ item }) => item.id)));
  const onPath = useTree((tree) => tree.pathTo(zoomId).find((item) => item.parentId === parentId));
  const parent = useItemLabel(parentId);
  return (
    <ZoomListSheet
      title={t`In ${parent}`}
      choices={ids.map((id) => ({ id }))}
      currentIndex={onPath ? ids.indexOf(onPath.id) : -1}
      onClose={onClose}
    />
  );
}
