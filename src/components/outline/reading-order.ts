/**
 * Puts recycled cells back in the order in which they show, which is how screen readers, Tab and a
 * selection go through them. The cell with the focus is never moved, because it would lose it.
 */
export function restoreReadingOrder(container: Element): void {
  const top = (cell: HTMLElement) => Number.parseFloat(cell.style.top);
  const cells = ([...container.children] as HTMLElement[]).sort((a, b) => top(a) - top(b));
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const fixed = focused < 0 ? cells.length >> 1 : focused;
  const follows = (a: Node, b: Node) =>
    Boolean(a.compareDocumentPosition(b) & Node.DOCUMENT_POSITION_FOLLOWING);

  for (let index = fixed + 1; index < cells.length; index++) {
    const [above, cell] = cells.slice(index - 1) as [HTMLElement, HTMLElement];
    if (!follows(above, cell)) above.after(cell);
  }
  for (let index = fixed - 1; index >= 0; index--) {
    const [cell, below] = cells.slice(index) as [HTMLElement, HTMLElement];
    if (!follows(cell, below)) below.before(cell);
  }
}
