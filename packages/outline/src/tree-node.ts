import { compareOrder, type Item } from "./model";

/** An item's place in the tree. A node lasts as long as its item, which is replaced on each edit. */
export interface TreeNode {
  readonly item: Item;
  /** `null` at the top level. */
  readonly parent: TreeNode | null;
  /** In order, without those marked as deleted. */
  readonly children: readonly TreeNode[];
  /** False when the item or an ancestor is deleted. */
  readonly live: boolean;
}

export function byOrder(a: TreeNode, b: TreeNode): number {
  return compareOrder(a.item, b.item);
}

/** Where `item` stands among ordered siblings, or would stand. */
export function positionAmong(siblings: readonly TreeNode[], item: Item): number {
  let low = 0;
  let high = siblings.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compareOrder((siblings[middle] as TreeNode).item, item) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Visits `nodes` and all below them in reading order, with depth 0 for `nodes` themselves.
 * `visit` may answer "skip" to leave out a node's children, or "stop".
 */
export function walk(
  nodes: readonly TreeNode[],
  visit: (node: TreeNode, depth: number) => unknown,
): void {
  const lists = [nodes];
  const positions = [0];
  for (let depth = 0; depth >= 0; ) {
    const node = lists[depth]?.[(positions[depth] as number)++];
    if (!node) {
      depth--;
      continue;
    }
    const verdict = visit(node, depth);
    if (verdict === "stop") return;
    if (verdict !== "skip" && node.children.length > 0) {
      depth++;
      lists[depth] = node.children;
      positions[depth] = 0;
    }
  }
}
