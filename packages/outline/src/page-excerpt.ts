import { makeItem } from "./item";
import type { Item, ItemId, ParentId } from "./model";
import type { Tree } from "./tree";
import type { TreeNode } from "./tree-node";
import { rowWindow } from "./visible-rows";

/** More rows than the tallest screen shows. */
const REACH = { above: 30, below: 90 };
const MAX_ITEMS = 1000;
const MAX_CHARS = 200_000;

/**
 * The few items from which a zoomed page can be drawn just as from the whole tree, around one row.
 * Null when they are not few, as for an item with thousands of ancestors, siblings or backlinks.
 */
export function pageExcerpt(tree: Tree, zoomId: ParentId, aroundId: ItemId | null): Item[] | null {
  const path = tree.pathTo(zoomId);
  const zoomed = path.at(-1);
  const siblings = zoomed ? tree.childrenOf(zoomed.parentId) : [];
  if (path.length + siblings.length > MAX_ITEMS) return null;

  const { rows } = rowWindow(tree, zoomId, { aroundId, ...REACH });
  // Above the first row may lie its ancestors, which give it its depth.
  const framing = tree.pathTo(rows[0]?.parentId ?? null);
  const shown = rows.map(({ id }) => tree.get(id) as Item);
  const listed = zoomed ? tree.backlinks(zoomed.id) : [];
  const counted = shown.flatMap(({ id }) => tree.backlinks(id));
  const targetIds = [path, shown, listed].flat().flatMap(({ refIds }) => refIds);
  if (framing.length + listed.length + counted.length + targetIds.length > MAX_ITEMS) return null;

  const kept = new Map<ItemId, Item>();
  // One child is enough for a row to show that it has some.
  const firstChildren = shown.flatMap(({ id }) => tree.childrenOf(id)[0]?.item ?? []);
  for (const item of [path, framing, shown, firstChildren, siblings.map(itemOf)].flat()) {
    kept.set(item.id, item);
  }
  for (const id of [...listed, ...counted].map(({ id }) => id).concat(targetIds)) {
    const node = tree.node(id);
    if (node?.live && !kept.has(id)) keepOutOfSight(kept, node);
  }

  // The title lists its backlinks in the order in which they came into the tree.
  const items = [...new Set([...listed.map(({ id }) => kept.get(id) as Item), ...kept.values()])];
  const chars = items.reduce(
    (sum, { content, sortKey }) => sum + content.length + sortKey.length,
    0,
  );
  return items.length <= MAX_ITEMS && chars <= MAX_CHARS ? items : null;
}

function itemOf({ item }: TreeNode): Item {
  return item;
}

/** Hangs `node` right below the highest of its missing ancestors, however many lie between them. */
function keepOutOfSight(kept: Map<ItemId, Item>, node: TreeNode): void {
  let top = node;
  while (top.parent && !kept.has(top.parent.item.id)) top = top.parent;
  kept.set(top.item.id, top.item);
  if (top === node) return;
  kept.set(node.item.id, makeItem(node.item.id, { parentId: top.item.id }, node.item));
}
