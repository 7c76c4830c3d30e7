/** The most cells that already stand in order, `pinned` among them. `places` are their DOM indexes. */
function longestRun(places: number[], pinned: number): Set<number> {
  interface Run {
    index: number;
    weight: number;
    before?: Run;
  }
  const heaviest = (runs: Run[]) =>
    runs.reduce<Run | undefined>(
      (best, run) => (best && best.weight >= run.weight ? best : run),
      undefined,
    );
  const runs: Run[] = [];
  for (const [index, place] of places.entries()) {
    const before = heaviest(runs.filter((run) => (places[run.index] as number) < place));
    const weight = (before?.weight ?? 0) + (index === pinned ? places.length : 1);
    runs.push({ index, weight, before });
  }
  const staying = new Set<number>();
  for (let run = heaviest(runs); run; run = run.before) staying.add(run.index);
  return staying;
}

/**
 * Puts recycled cells back in the order in which they show, which is how screen readers, Tab and a
 * selection go through them. A moved cell is styled and laid out anew, so as few move as can be.
 */
export function restoreReadingOrder(container: Element): void {
  const cells = ([...container.children] as HTMLElement[])
    .map((cell, place) => ({ cell, place, top: Number.parseFloat(cell.style.top) }))
    .sort((a, b) => a.top - b.top);
  if (cells.every(({ place }, index) => place === index)) return;

  // A move drops the focus. A button can take it back, but the editor would lose a half-typed word.
  const focused = document.activeElement as HTMLElement;
  const pinned = cells.findIndex(({ cell }) => focused.isContentEditable && cell.contains(focused));
  const staying = longestRun(
    cells.map(({ place }) => place),
    pinned,
  );
  for (let index = cells.length - 1; index >= 0; index--) {
    const { cell } = cells[index] as { cell: HTMLElement };
    if (!staying.has(index)) container.insertBefore(cell, cells[index + 1]?.cell ?? null);
  }
  if (document.activeElement !== focused) focused.focus({ preventScroll: true });
}
