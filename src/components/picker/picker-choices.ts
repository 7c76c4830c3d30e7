import type { Item, ItemId } from "@nested-list-notes/outline/model";
import { searchItems } from "@nested-list-notes/outline/search";
import type { Tree } from "@nested-list-notes/outline/tree";

export const MAX_CHOICES = 100;

/** 0 for the item of that very name, then those that start with it, then the rest. */
function rank({ plainText }: Item, typed: string): 0 | 1 | 2 {
  if (plainText.slice(0, typed.length).toLowerCase() !== typed) return 2;
  return plainText.length === typed.length ? 0 : 1;
}

/** The best matches, in reading order within each rank. */
export function matchingIds(tree: Tree, query: string, excludeBranchId?: ItemId): ItemId[] {
  const typed = query.trim().toLowerCase();
  const ranks: [ItemId[], ItemId[], ItemId[]] = [[], [], []];
  for (const item of searchItems(tree, { query }, { now: Date.now(), excludeBranchId })) {
    const ids = ranks[rank(item, typed)];
    if (ids.length < MAX_CHOICES) ids.push(item.id);
  }
  return ranks.flat().slice(0, MAX_CHOICES);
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
