import type { Item, SavedSearch, Tag } from "../model";
import type { Outline } from "../outline";
import type { Tree } from "../tree";
import { walk } from "../tree-node";

/** The outline at one moment, so that an edit or a pull during a long export can't tear it. */
export interface Snapshot {
  /** The live items in reading order. */
  rows: { item: Item; depth: number }[];
  tags: Tag[];
  savedSearches: readonly SavedSearch[];
  /** Only for the words that a reference shows. */
  tree: Tree;
  now: number;
}

export function takeSnapshot({ tree, tags, orderedSearches }: Outline, now: number): Snapshot {
  const rows: Snapshot["rows"] = [];
  walk(tree.childrenOf(null), ({ item }, depth) => void rows.push({ item, depth }));
  return { rows, tags: [...tags.values()], savedSearches: orderedSearches, tree, now };
}
