import { groupBy } from "./collections";
import type { Item, ItemId } from "./model";
import type { Tree } from "./tree";
import { type TreeNode, walk } from "./tree-node";

export interface DeletedBranch {
  top: Item;
  /** The first item that holds any text, which names the branch. */
  named: Item;
  size: number;
}

function summarise(top: TreeNode): DeletedBranch | [] {
  let named: Item | undefined;
  let size = 0;
  walk([top], ({ item }) => {
    size++;
    if (!named && (item.plainText.trim() !== "" || item.refIds.length > 0)) named = item;
  });
  return named ? { top: top.item, named, size } : [];
}

/** The deleted branches that hold any text, the latest first. One deleted inside another is listed too. */
export function deletedBranches(tree: Tree): DeletedBranch[] {
  const branches = tree.deletedBranches().flatMap(summarise);
  return branches.sort((a, b) => b.top.updatedAt - a.top.updatedAt);
}

/** How many items erasing these branches removes, with those that were deleted inside them earlier. */
export function countErased(tree: Tree, ids: readonly ItemId[]): number {
  const inner = groupBy(tree.deletedBranches(), (top) => top.parent);
  const erased = new Set(ids.flatMap((id) => tree.node(id) ?? []));
  // A set's loop also visits what is added on the way.
  for (const node of erased) {
    for (const child of node.children) erased.add(child);
    for (const child of inner.get(node) ?? []) erased.add(child);
  }
  return erased.size;
}
