import type { Edit, EditContext } from "../edit";
import type { ItemChange, ItemId, ParentId } from "../model";
import type { Tree } from "../tree";
import { walk } from "../tree-node";
import { changeItem, placeAt } from "./placement";

const END = Number.POSITIVE_INFINITY;

function canHoldItems(tree: Tree, id: ParentId): boolean {
  return id === null || tree.isLive(id);
}

function editOf(changes: ItemChange[]): Edit | null {
  return changes.length > 0 ? { changes } : null;
}

/** Adds an empty item, as the last child unless `index` says otherwise, and puts the caret in it. */
export function addItem(
  { tree, newId }: EditContext,
  parentId: ParentId,
  index = END,
): Edit | null {
  if (!canHoldItems(tree, parentId)) return null;
  const itemId = newId();
  const { keys, changes } = placeAt(tree, parentId, index);
  changes.push(changeItem(itemId, { content: "", parentId, sortKey: keys[0] }));
  return { changes, caret: { itemId, offset: 0 } };
}

/**
 * Moves an item with its branch. `index` counts the new siblings without the item itself.
 * A move into its own branch is refused.
 */
export function moveTo(
  { tree }: EditContext,
  id: ItemId,
  parentId: ParentId,
  index = END,
): Edit | null {
  const item = tree.getLive(id);
  if (!item || !canHoldItems(tree, parentId)) return null;
  if (item.parentId === parentId) {
    const last = tree.childrenOf(parentId).length - 1;
    if (Math.max(0, Math.min(index, last)) === tree.indexOf(item)) return null;
  } else if (tree.contains(id, parentId)) return null;

  const { keys, changes } = placeAt(tree, parentId, index, 1, id);
  changes.push(changeItem(id, { parentId, sortKey: keys[0] }));
  return { changes };
}

/** Makes the item the last child of its previous sibling. The zoomed item, `rootId`, stays put. */
export function indent(context: EditContext, id: ItemId, rootId: ParentId = null): Edit | null {
  const { tree } = context;
  const item = tree.getLive(id);
  if (!item || id === rootId) return null;
  const previous = tree.childrenOf(item.parentId)[tree.indexOf(item) - 1];
  return previous ? moveTo(context, id, previous.item.id) : null;
}

/** Makes the item the next sibling of its parent, unless that would take it out of `rootId`. */
export function outdent(context: EditContext, id: ItemId, rootId: ParentId = null): Edit | null {
  const parent = context.tree.node(id)?.parent?.item;
  if (!parent || id === rootId || parent.id === rootId) return null;
  return moveTo(context, id, parent.parentId, context.tree.indexOf(parent) + 1);
}

export function moveAmongSiblings(
  context: EditContext,
  id: ItemId,
  step: -1 | 1,
  rootId: ParentId = null,
): Edit | null {
  const item = context.tree.getLive(id);
  if (!item || id === rootId) return null;
  return moveTo(context, id, item.parentId, context.tree.indexOf(item) + step);
}

export function setCollapsed({ tree }: EditContext, id: ItemId, collapsed: boolean): Edit | null {
  const item = tree.getLive(id);
  if (!item || item.collapsed === collapsed) return null;
  return { changes: [changeItem(id, { collapsed })] };
}

/** Folds or unfolds everything below `rootId`, whose own flag stays. */
export function setBranchCollapsed(
  { tree }: EditContext,
  rootId: ParentId,
  collapsed: boolean,
): Edit | null {
  if (!canHoldItems(tree, rootId)) return null;
  const changes: ItemChange[] = [];
  walk(tree.childrenOf(rootId), ({ item, children }) => {
    if (children.length > 0 && item.collapsed !== collapsed) {
      changes.push(changeItem(item.id, { collapsed }));
    }
  });
  return editOf(changes);
}

/** Marks the top of the branch, which hides all of it. */
export function deleteItem({ tree }: EditContext, id: ItemId): Edit | null {
  return tree.isLive(id) ? { changes: [changeItem(id, { deleted: true })] } : null;
}

/** Brings a branch back to its place, with any deleted ancestors that it needs. */
export function restoreItem({ tree }: EditContext, id: ItemId): Edit | null {
  const marked = tree.pathTo(id).filter((item) => item.deleted);
  return editOf(marked.map((item) => changeItem(item.id, { deleted: false })));
}
