import type { ItemId, ParentId } from "@nested-list-notes/outline/model";
import type { Tree } from "@nested-list-notes/outline/tree";
import { hasRow, type Row, rowFor } from "@nested-list-notes/outline/visible-rows";
import type { FlashListRef } from "@shopify/flash-list";
import type { Place } from "@/stores/zoom-store";

export const TOP: Place = { rowId: null, offset: 0 };

/** Room that the floating buttons take from the bottom of the view. */
const COVERED = 72;

/** How the list's scroll view is moved. Each call tells FlashList at once. */
export interface Scroller {
  scrollTo(y: number): void;
  /** Moves by `distance` to `y` without ending a fling. */
  shift(y: number, distance: number): void;
  /** Has FlashList draw the rows at `y` in its next render, ahead of a move there. */
  expect(y: number): void;
  /** Runs after each layout. */
  tidy?(): void;
}

/** The rows' pixels, as FlashList last laid them out. */
export class RowGeometry {
  constructor(
    private readonly list: FlashListRef<Row>,
    private readonly rows: readonly Row[],
  ) {}

  get height(): number {
    return this.list.getWindowSize().height;
  }

  /**
   * The scroll offset that puts a row at its place. With `keepsInView`, some of it still shows if
   * it seems too short for that: its height may be a guess, and is measured only when it is drawn.
   */
  offsetOf({ rowId, offset }: Place, keepsInView = false): number {
    if (rowId === null) return -offset;
    const band = this.bandOf(rowId);
    if (!band) return 0;
    return Math.min(band.top - offset, keepsInView ? band.bottom - 1 : Infinity);
  }

  /** The rows in view, each with its place. While the title shows, that comes first. */
  placesAt(y: number): Place[] {
    const places: Place[] =
      y <= this.list.getFirstItemOffset() ? [{ rowId: null, offset: -y }] : [];
    let [low, high] = [0, this.rows.length - 1];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.band(middle).bottom <= y) low = middle + 1;
      else high = middle;
    }
    for (let row = this.rows[low]; row; row = this.rows[++low]) {
      const offset = this.band(low).top - y;
      if (offset >= this.height && places.length > 0) break;
      places.push({ rowId: row.id, offset });
    }
    return places;
  }

  /** The scroll offset that shows a row: `y` if that does, or else one that puts it in the upper half. */
  offsetShowing(rowId: ItemId, y: number): number {
    const band = this.bandOf(rowId);
    if (!band) return y;
    const fitsAt = (at: number) => band.top >= at && band.bottom <= at + this.height;
    if (fitsAt(y)) return y;
    return band.bottom <= this.height - COVERED ? 0 : band.top - this.height / 3;
  }

  /** As `offsetShowing`, but a row that is close by is brought no further than the edge. */
  offsetRevealing(rowId: ItemId, y: number): number {
    const band = this.bandOf(rowId);
    if (!band) return y;
    const [above, below] = [y - band.top, band.bottom - y - this.height];
    if (Math.max(above, below) > this.height && band.bottom - band.top < this.height) {
      return this.offsetShowing(rowId, y);
    }
    if (above > 0 && below < 0) return y - Math.min(above, -below);
    return below > 0 && above < 0 ? y + Math.min(below, -above) : y;
  }

  private bandOf(rowId: ItemId) {
    const index = this.rows.findIndex(({ id }) => id === rowId);
    return index < 0 ? undefined : this.band(index);
  }

  private band(index: number) {
    const { y = 0, height = 0 } = this.list.getLayout(index) ?? {};
    const top = this.list.getFirstItemOffset() + y;
    return { top, bottom: top + height };
  }
}

/**
 * What to hold still through a change: the first of `inView` that has not moved or gone. Failing
 * that, the item that now hides the first of them, or the nearest row above.
 */
export function survivingPlace(
  tree: Tree,
  zoomId: ParentId,
  rows: readonly Row[],
  inView: readonly Place[],
): Place {
  const [first = TOP] = inView;
  if (first.rowId === null) return first;
  const stays = (row: Row | undefined) => {
    const item = row && tree.get(row.id);
    if (!item || item.parentId !== row.parentId || item.sortKey !== row.sortKey) return false;
    return hasRow(tree, zoomId, row.id);
  };
  const start = rows.findIndex(({ id }) => id === first.rowId);
  const still = inView.find((_, index) => stays(rows[start + index]));
  if (still) return still;

  const hiding = rowFor(tree, zoomId, first.rowId)?.id;
  const rowId = hiding !== first.rowId ? hiding : undefined;
  return { rowId: rowId ?? rows.slice(0, start).findLast(stays)?.id ?? null, offset: 0 };
}
