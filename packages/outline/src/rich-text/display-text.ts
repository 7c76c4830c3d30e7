import type { Item, ItemId } from "../model";
import type { Tree } from "../tree";
import { parseContent } from "./spans";

/** What a reference reads when it has no words of its target to show. */
export interface ReferenceWords {
  deleted: string;
  untitled: string;
}

const ENGLISH: ReferenceWords = { deleted: "(deleted item)", untitled: "Untitled" };
const MAX_REFERENCE_LENGTH = 200;

/** The target's own words on one line. Its references are left out, so a cycle is harmless. */
export function referenceText(tree: Tree, id: ItemId, words = ENGLISH): string {
  const target = tree.getLive(id);
  if (!target) return words.deleted;
  const isCut = target.plainText.length > MAX_REFERENCE_LENGTH;
  const text = target.plainText
    .slice(0, MAX_REFERENCE_LENGTH)
    .replace(/[\uD800-\uDBFF]$/, "")
    .replace(/\s+/g, " ")
    .trim();
  return isCut ? `${text}…` : text || words.untitled;
}

/** The item's text as a reader sees it, without formats. */
export function displayText(tree: Tree, item: Item, words = ENGLISH): string {
  if (item.refIds.length === 0) return item.plainText;
  return parseContent(item.content)
    .map((span) => ("ref" in span ? referenceText(tree, span.ref, words) : span.text))
    .join("");
}
