import type { Edit, EditContext } from "../edit";
import type { Item, ItemId } from "../model";
import type { TextRange } from "../rich-text/diff";
import { isTooLong, lengthOf, parseContent, sliceSpans, toContent } from "../rich-text/spans";
import type { Tree } from "../tree";
import { changeItem, placeAt } from "./placement";
import { addItem } from "./structure";

/** `content` is canonical. With `offset`, the caret goes there. */
export function setText(
  { tree }: EditContext,
  id: ItemId,
  content: string,
  offset?: number,
): Edit | null {
  if (!tree.isLive(id) || tree.get(id)?.content === content || isTooLong(content)) return null;
  const caret = offset === undefined ? undefined : { itemId: id, offset };
  return { changes: [changeItem(id, { content })], caret };
}

/** What Return does in a row. The text in `range` goes. */
export function splitItem(context: EditContext, id: ItemId, range: TextRange): Edit | null {
  const { tree, newId } = context;
  const item = tree.getLive(id);
  if (!item) return null;
  const spans = parseContent(item.content);
  const before = toContent(sliceSpans(spans, 0, range.start));
  const after = toContent(sliceSpans(spans, range.end));
  // At the start the new row goes above, so that dates, children and backlinks keep their text.
  const goesAbove = before === "" && after !== "";
  const [kept, moved] = goesAbove ? [after, ""] : [before, after];

  const { parentId } = item;
  const addedId = newId();
  const { keys, changes } = placeAt(tree, parentId, tree.indexOf(item) + (goesAbove ? 0 : 1));
  changes.push(changeItem(addedId, { content: moved, parentId, sortKey: keys[0] }));
  if (kept !== item.content) changes.push(changeItem(id, { content: kept }));
  return { changes, caret: { itemId: goesAbove ? id : addedId, offset: 0 } };
}

/** What Return does on the zoomed title. The title's own collapsed flag stays as it is. */
export function addFirstChild(context: EditContext, id: ItemId): Edit | null {
  const edit = addItem(context, id, 0);
  return edit && { ...edit, changes: edit.changes.filter((change) => change.entityId !== id) };
}

export type JoinObstacle = "dates" | "references" | "length";

function obstacleToRemoving(tree: Tree, item: Item): JoinObstacle | null {
  if (item.startAt !== null || item.dueAt !== null || item.repeatRule !== null) return "dates";
  return tree.backlinks(item.id).length > 0 ? "references" : null;
}

/** Without text, a deleted item stays out of the list of deleted items. */
const discard = (id: ItemId) => changeItem(id, { content: "", deleted: true });

/** Joins the item to the row above it, or says what stands in the way. */
export function joinItems(
  { tree }: EditContext,
  aboveId: ItemId,
  id: ItemId,
): Edit | JoinObstacle | null {
  const [above, item] = [tree.getLive(aboveId), tree.getLive(id)];
  if (!above || !item) return null;

  const isBlankRow = above.content === "" && tree.childrenOf(aboveId).length === 0;
  const isBare = item.content === "" && !obstacleToRemoving(tree, item);
  if (isBlankRow && !isBare && !obstacleToRemoving(tree, above)) {
    return { changes: [discard(aboveId)], caret: { itemId: id, offset: 0 } };
  }

  const obstacle = obstacleToRemoving(tree, item);
  if (obstacle) return obstacle;
  const start = parseContent(above.content);
  const content = toContent([...start, ...parseContent(item.content)]);
  if (isTooLong(content)) return "length";

  const children = tree.childrenOf(id);
  const changes = content === above.content ? [] : [changeItem(aboveId, { content })];
  if (children.length > 0) {
    const index = item.parentId === aboveId ? tree.indexOf(item) : Infinity;
    const room = placeAt(tree, aboveId, index, children.length, id);
    for (const change of room.changes) changes.push(change);
    for (const [at, child] of children.entries()) {
      changes.push(changeItem(child.item.id, { parentId: aboveId, sortKey: room.keys[at] }));
    }
  }
  changes.push(discard(id));
  return { changes, caret: { itemId: aboveId, offset: lengthOf(start) } };
}
