import type { ItemId } from "@nested-list-notes/outline/model";
import { itemLabel } from "@/core/item-label";
import { useTree } from "@/hooks/use-tree";

/** How a row's controls name their item. */
export function useRowLabel(id: ItemId): string {
  return useTree((tree) => {
    const item = tree.get(id);
    return item ? itemLabel(tree, item) : "";
  });
}
