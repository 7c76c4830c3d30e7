import type { Item, ParentId } from "@nested-list-notes/outline/model";
import type { Tree } from "@nested-list-notes/outline/tree";

/** More than the widest page holds. */
const MOST_CRUMBS = 10;

/** The last levels of the path to `id`, from the top down. */
export function nearestLevels(tree: Tree, id: ParentId): Item[] {
  const items: Item[] = [];
  let node = id !== null && tree.isLive(id) ? tree.node(id) : null;
  for (; node && items.length < MOST_CRUMBS; node = node.parent) items.unshift(node.item);
  return items;
}

/** A walk up 10,000 levels is worth doing only once for each shape of the tree. */
export function depthReader(id: ParentId): (tree: Tree) => number {
  let last: { tree: Tree; version: number; depth: number } | undefined;
  return (tree) => {
    if (last?.tree !== tree || last.version !== tree.structureVersion) {
      const depth = id !== null && tree.isLive(id) ? tree.pathTo(id).length : 0;
      last = { tree, version: tree.structureVersion, depth };
    }
    return last.depth;
  };
}
