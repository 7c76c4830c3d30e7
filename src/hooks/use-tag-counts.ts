import type { Tree } from "@nested-list-notes/outline/tree";
import { useTreeSummary } from "./use-tree-summary";

export interface TagCount {
  id: string;
  count: number;
}

const { compare } = new Intl.Collator();

function countTags(tree: Tree): TagCount[] {
  const counts = Array.from(tree.tagCounts(), ([id, count]) => ({ id, count }));
  return counts.sort((a, b) => compare(a.id, b.id));
}

/** The tags in use, in alphabetical order. */
export function useTagCounts(): TagCount[] {
  return useTreeSummary(countTags);
}
