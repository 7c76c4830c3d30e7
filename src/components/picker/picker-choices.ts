import type { ItemId } from "@nested-list-notes/outline/model";
import { bestMatches } from "@nested-list-notes/outline/search";
import type { Tree } from "@nested-list-notes/outline/tree";

export const MAX_CHOICES = 100;

export function matchingIds(tree: Tree, query: string, excludeBranchId?: ItemId): ItemId[] {
  return bestMatches(tree, query, MAX_CHOICES, { excludeBranchId }).map(({ id }) => id);
}

/** What to offer before anything is typed: `recentIds` that can be chosen, then the top level. */
export function startingIds(tree: Tree, recentIds: readonly ItemId[], excludeBranchId?: ItemId) {
  const canChoose = (id: ItemId) =>
    tree.isLive(id) && !(excludeBranchId && tree.contains(excludeBranchId, id));
  const recent = recentIds.filter(canChoose);
  const top = tree
    .childrenOf(null)
    .slice(0, MAX_CHOICES)
    .map(({ item }) => item.id)
    .filter((id) => canChoose(id) && !recent.includes(id));
  return { recent, top };
}
