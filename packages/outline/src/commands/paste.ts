import { groupBy } from "../collections";
import type { Edit, EditContext } from "../edit";
import type { ItemChange, ItemId, ParentId } from "../model";
import type { TextRange } from "../rich-text/diff";
import type { PastedLine } from "../rich-text/pasted-lines";
import { isTooLong, lengthOf, parseContent, sliceSpans, toContent } from "../rich-text/spans";
import { changeItem, placeAt } from "./placement";

interface NewItem {
  id: ItemId;
  parentId: ParentId;
  content: string;
  sortKey?: string;
}

/**
 * Pastes several lines over `range`. The first joins the text before it and the last the text
 * after it. At the start of a text they all go above it, and on the zoomed item, `rootId`, they
 * become its first children. Null if any item would be too long.
 */
export function pasteLines(
  { tree, newId }: EditContext,
  id: ItemId,
  range: TextRange,
  lines: readonly PastedLine[],
  rootId: ParentId,
): Edit | null {
  const item = tree.getLive(id);
  if (!item) return null;
  const spans = parseContent(item.content);
  const before = sliceSpans(spans, 0, range.start);
  const after = sliceSpans(spans, range.end);
  const isTitle = id === rootId;
  const goesAbove = !isTitle && before.length === 0 && after.length > 0;
  const joins = !isTitle && !goesAbove;

  const kept = joins ? [...before, ...(lines[0]?.spans ?? [])] : goesAbove ? after : spans;
  const content = toContent(kept);
  const path: ParentId[] = joins ? [item.parentId, id] : [isTitle ? id : item.parentId];
  const added = lines.slice(joins ? 1 : 0).map((line): NewItem => {
    const addedId = newId();
    path[line.depth + 1] = addedId;
    const rest = joins && line === lines.at(-1) ? after : [];
    const parentId = path[line.depth] ?? null;
    return { id: addedId, parentId, content: toContent([...line.spans, ...rest]) };
  });
  const last = added.at(-1);
  if (!last || isTooLong(content) || added.some((each) => isTooLong(each.content))) return null;

  const families = groupBy(added, (each) => each.parentId);
  const changes: ItemChange[] = content === item.content ? [] : [changeItem(id, { content })];
  for (const [parentId, family] of families) {
    const index = parentId === item.parentId ? tree.indexOf(item) + (goesAbove ? 0 : 1) : 0;
    const room = placeAt(tree, parentId, index, family.length);
    for (const change of room.changes) if (change.entityId !== rootId) changes.push(change);
    for (const [at, each] of family.entries()) each.sortKey = room.keys[at];
  }
  for (const { id: addedId, ...fields } of added) changes.push(changeItem(addedId, fields));
  return { changes, caret: { itemId: last.id, offset: lengthOf(lines.at(-1)?.spans ?? []) } };
}
