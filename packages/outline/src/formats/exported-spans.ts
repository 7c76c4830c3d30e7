import type { Item } from "../model";
import { referenceText } from "../rich-text/display-text";
import { parseContent, type TextSpan } from "../rich-text/spans";
import type { Tree } from "../tree";

/** For formats without ids: each reference becomes the words that it shows. */
export function exportedSpans(tree: Tree, item: Item): TextSpan[] {
  return parseContent(item.content).map((span) =>
    "ref" in span ? { text: referenceText(tree, span.ref) } : span,
  );
}
