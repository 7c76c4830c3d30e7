import type { ItemId, ParentId } from "./model";
import type { Tree } from "./tree";

interface RowAtDepth {
  id: ItemId;
  depth: number;
}

/** The rows on either side of a line, leaving out the dragged branch. */
export interface Gap {
  above: RowAtDepth | undefined;
  below: RowAtDepth | undefined;
}

/** `parentId` and `index` are as `moveTo` takes them. */
export interface Landing {
  parentId: ParentId;
  index: number;
  depth: number;
}

/** Where a dragged item lands in a gap between the rows of `rootId`, as near `wantedDepth` as it can. */
export function findLanding(
  tree: Tree,
  rootId: ParentId,
  draggedId: ItemId,
  { above, below }: Gap,
  wantedDepth: number,
): Landing {
  let node = above && tree.node(above.id);
  if (!above || !node) return { parentId: rootId, index: 0, depth: 0 };

  const depth = Math.max(below?.depth ?? 0, Math.min(wantedDepth, above.depth + 1));
  if (depth > above.depth) {
    return { parentId: above.id, index: node.item.collapsed ? node.children.length : 0, depth };
  }
  for (let level = above.depth; level > depth && node.parent; level--) node = node.parent;
  const { parentId } = node.item;
  const dragged = tree.get(draggedId);
  const index = tree.indexOf(node.item);
  const leavesFromAbove = dragged?.parentId === parentId && tree.indexOf(dragged) < index;
  return { parentId, index: leavesFromAbove ? index : index + 1, depth };
}
