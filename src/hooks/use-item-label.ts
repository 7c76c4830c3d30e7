import { t } from "@lingui/core/macro";
import type { ParentId } from "@nested-list-notes/outline/model";
import { itemLabel } from "@/core/item-label";
import { useTree } from "./use-tree";

export function useItemLabel(id: ParentId): string {
  return useTree((tree) => {
    if (id === null) return t`Root`;
    const item = tree.get(id);
    return item ? itemLabel(tree, item) : "";
  });
}
