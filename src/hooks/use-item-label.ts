import type { ItemId } from "@nested-list-notes/outline/model";
import { itemLabel } from "@/core/item-label";
import { useTree } from "./use-tree";

export function useItemLabel(id: ItemId): string {
  return useTree((tree) => {
    const item = tree.get(id);
    return item ? itemLabel(tree, item) : "";
  });
}
