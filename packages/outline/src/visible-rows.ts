import type { ItemId, ParentId } from "./model";
import type { Tree } from "./tree";
import type { TreeNode } from "./tree-node";

/** A line of the outline as it stood when it was read. */
export interface Row {
  id: ItemId;
  /** 0 for a child of the zoomed item. */
  depth: number;
  parentId: ParentId;
  sortKey: string;
}

interface Cursor {
  node: TreeNode;
  depth: number;
}

function toRow({ node: { item }, depth }: Cursor): Row {
  return { id: item.id, depth, parentId: item.parentId, sortKey: item.sortKey };
}

function shownChildren(node: TreeNode): readonly TreeNode[] {
  return node.item.collapsed ? [] : node.children;
}

function siblingOf(tree: Tree, { item }: TreeNode, by: -1 | 1): TreeNode | undefined {
  return tree.childrenOf(item.parentId)[tree.indexOf(item) + by];
}

function stepDown(tree: Tree, from: Cursor): Cursor | null {
  const child = shownChildren(from.node)[0];
  if (child) return { node: child, depth: from.depth + 1 };
  for (let { node, depth } = from; depth >= 0; node = node.parent as TreeNode, depth--) {
    const next = siblingOf(tree, node, 1);
    if (next) return { node: next, depth };
  }
  return null;
}

function stepUp(tree: Tree, from: Cursor): Cursor | null {
  let node = siblingOf(tree, from.node, -1);
  let { depth } = from;
  if (!node) return depth === 0 ? null : { node: from.node.parent as TreeNode, depth: depth - 1 };
  for (let last = shownChildren(node).at(-1); last; last = shownChildren(last).at(-1)) {
    node = last;
    depth++;
  }
  return { node, depth };
}

function locate(tree: Tree, rootId: ParentId, id: ItemId): Cursor | null {
  const start = tree.node(id);
  if (!start?.live) return null;
  const cursor = { node: start, depth: 0 };
  for (let node = start; node.item.parentId !== rootId; ) {
    if (!node.parent) return null;
    node = node.parent;
    cursor.depth++;
    if (node.item.collapsed) Object.assign(cursor, { node, depth: 0 });
  }
  return cursor;
}

/**
 * The row that stands for `id` when `rootId` is zoomed: its own, or that of the collapsed item that
 * hides it. Null when it is deleted or lies outside. The root's own collapsed flag hides nothing.
 */
export function rowFor(tree: Tree, rootId: ParentId, id: ItemId): Row | null {
  const cursor = locate(tree, rootId, id);
  return cursor && toRow(cursor);
}

export function hasRow(tree: Tree, rootId: ParentId, id: ItemId): boolean {
  return locate(tree, rootId, id)?.node.item.id === id;
}

/** Null for the first row. */
export function rowAbove(tree: Tree, rootId: ParentId, id: ItemId): ItemId | null {
  const cursor = locate(tree, rootId, id);
  return (cursor && stepUp(tree, cursor))?.node.item.id ?? null;
}

/** Null for the last row. Below the root itself is the first row. */
export function rowBelow(tree: Tree, rootId: ParentId, id: ItemId): ItemId | null {
  if (id === rootId) return tree.childrenOf(rootId)[0]?.item.id ?? null;
  const cursor = locate(tree, rootId, id);
  return (cursor && stepDown(tree, cursor))?.node.item.id ?? null;
}

export interface RowWindow {
  rows: Row[];
  moreAbove: boolean;
  moreBelow: boolean;
}

interface Reach {
  /** The row to start from; the first one if it is null or has no row. */
  aroundId: ItemId | null;
  above: number;
  below: number;
  /** Going up ends early at this row. */
  firstId?: ItemId;
}

/** A run of the visible rows. It costs the rows that it returns, however many lie beyond them. */
export function rowWindow(tree: Tree, rootId: ParentId, reach: Reach): RowWindow {
  const first = tree.childrenOf(rootId)[0];
  if (!first) return { rows: [], moreAbove: false, moreBelow: false };
  const around = reach.aroundId === null ? null : locate(tree, rootId, reach.aroundId);
  const start = around ?? { node: first, depth: 0 };

  const rows = [toRow(start)];
  let up = stepUp(tree, start);
  while (up && rows.length <= reach.above && rows.at(-1)?.id !== reach.firstId) {
    rows.push(toRow(up));
    up = stepUp(tree, up);
  }
  rows.reverse();

  let down = stepDown(tree, start);
  for (let taken = 0; down && taken < reach.below; taken++) {
    rows.push(toRow(down));
    down = stepDown(tree, down);
  }
  return { rows, moreAbove: up !== null, moreBelow: down !== null };
}
