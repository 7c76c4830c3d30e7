import type { ItemId } from "@nested-list-notes/outline/model";
import { displayText } from "@nested-list-notes/outline/rich-text/display-text";
import { useTree } from "@/hooks/use-tree";
import { referenceWords } from "./text-runs";

const MOST_CHARACTERS = 200;

/** How a row's controls name their item. */
export function useRowLabel(id: ItemId): string {
  return useTree((tree) => {
    const item = tree.get(id);
    const words = item?.refIds.length ? referenceWords() : undefined;
    const text = item ? displayText(tree, item, words) : "";
    return text.slice(0, MOST_CHARACTERS).trim() || referenceWords().untitled;
  });
}
