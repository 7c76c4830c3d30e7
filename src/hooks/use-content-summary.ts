import type { Tree } from "@nested-list-notes/outline/tree";
import { useOutline } from "./use-tree";
import { useTreeSummary } from "./use-tree-summary";

/** In UTF-8, where each half of a surrogate pair takes two bytes. */
function byteLength(text: string): number {
  let bytes = text.length;
  for (let at = 0; at < text.length; at++) {
    const unit = text.charCodeAt(at);
    if (unit > 0x7f) bytes += unit < 0x800 || (unit >= 0xd800 && unit < 0xe000) ? 1 : 2;
  }
  return bytes;
}

function summarise(tree: Tree) {
  const summary = { items: 0, tasks: 0, bytes: 0, tags: tree.tagCounts().size };
  for (const { item, live } of tree.all()) {
    if (!live) continue;
    summary.items++;
    if (item.kind === "task") summary.tasks++;
    summary.bytes += byteLength(item.content);
  }
  return summary;
}

/** Counted on the device, so that it shows offline and includes what is not yet sent. */
export function useContentSummary() {
  const savedSearches = useOutline((outline) => outline.orderedSearches.length);
  return { ...useTreeSummary(summarise), savedSearches };
}
