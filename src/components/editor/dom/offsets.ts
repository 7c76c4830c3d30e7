import { REFERENCE_MARK } from "@nested-list-notes/outline/rich-text/spans";

type Point = [node: Node, offset: number];

const isReference = (node: Node | null) => node instanceof HTMLElement && "ref" in node.dataset;

/** The text nodes and references under `root`, in order. */
function leavesOf(root: Node): Node[] {
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_ALL, (node) => {
    if (isReference(node.parentNode)) return NodeFilter.FILTER_REJECT;
    return node instanceof Text || isReference(node)
      ? NodeFilter.FILTER_ACCEPT
      : NodeFilter.FILTER_SKIP;
  });
  const leaves: Node[] = [];
  while (walker.nextNode()) leaves.push(walker.currentNode);
  return leaves;
}

const textOfLeaf = (leaf: Node) => (leaf instanceof Text ? leaf.data : REFERENCE_MARK);

/** What `root` shows, with one mark for each reference. */
export function textIn(root: Node): string {
  return leavesOf(root).map(textOfLeaf).join("");
}

export function offsetOf(root: Node, ...point: Point): number {
  const before = new Range();
  before.setStart(root, 0);
  before.setEnd(...point);
  return textIn(before.cloneContents()).length;
}

export function pointAt(root: Node, offset: number): Point {
  let left = offset;
  const leaves = leavesOf(root);
  for (const [index, leaf] of leaves.entries()) {
    const { length } = textOfLeaf(leaf);
    if (leaf instanceof Text && left <= length) return [leaf, left];
    const endsHere = left === 1 && !(leaves[index + 1] instanceof Text);
    if (!(leaf instanceof Text) && (left === 0 || endsHere)) {
      const parent = leaf.parentNode as Node;
      return [parent, [...parent.childNodes].indexOf(leaf as ChildNode) + left];
    }
    left -= length;
  }
  return [root, 0];
}

/** The document's selection, if all of it is inside `root`. */
export function selectionIn(root: Node): { anchor: number; head: number } | null {
  const { anchorNode, anchorOffset, focusNode, focusOffset } = getSelection() as Selection;
  if (!anchorNode || !focusNode || !root.contains(anchorNode) || !root.contains(focusNode)) {
    return null;
  }
  const head = offsetOf(root, focusNode, focusOffset);
  const isCaret = anchorNode === focusNode && anchorOffset === focusOffset;
  return { anchor: isCaret ? head : offsetOf(root, anchorNode, anchorOffset), head };
}

/** The box of the character at `offset`, which is empty past the end of the text. */
export function characterBox(root: Node, offset: number): DOMRect | undefined {
  const range = new Range();
  range.setStart(...pointAt(root, offset));
  range.setEnd(...pointAt(root, Math.min(offset + 1, textIn(root).length)));
  const boxes = [...range.getClientRects()];
  return boxes.findLast((box) => box.width > 0) ?? boxes.at(-1);
}

/** The place in the text that is nearest to a point of the window. */
export function offsetAtPoint(root: HTMLElement, x: number, y: number): number {
  const { top, bottom } = root.getBoundingClientRect();
  const style = getComputedStyle(root);
  const halfLine = Number.parseFloat(style.lineHeight) / 2;
  const inset = Number.parseFloat(style.paddingTop) + halfLine;
  const onText = Math.max(top + inset, Math.min(y, bottom - inset));
  // Safari has only the older of the two calls, and Firefox only the newer.
  const position = document.caretPositionFromPoint?.(x, onText);
  const range = position ? null : document.caretRangeFromPoint?.(x, onText);
  const node = position?.offsetNode ?? range?.startContainer;
  if (!node || !root.contains(node)) return Infinity;
  return offsetOf(root, node, position?.offset ?? range?.startOffset ?? 0);
}
