import { t } from "@lingui/core/macro";
import type { Item } from "@nested-list-notes/outline/model";
import { displayText } from "@nested-list-notes/outline/rich-text/display-text";
import type { Tree } from "@nested-list-notes/outline/tree";

const MAX_LENGTH = 120;

/** An item's text as one short plain line, for crumbs, paths and the page title. */
export function itemLabel(tree: Tree, item: Item): string {
  const text = displayText(tree, item).trim();
  const line = text
    .slice(0, MAX_LENGTH)
    .replace(/[\uD800-\uDBFF]$/, "")
    .replace(/\s+/g, " ");
  return text.length > MAX_LENGTH ? `${line}…` : line || t`Untitled`;
}
