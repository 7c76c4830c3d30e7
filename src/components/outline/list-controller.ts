import { Emitter } from "@nested-list-notes/outline/emitter";
import type { ItemId, ParentId } from "@nested-list-notes/outline/model";
import type { Tree } from "@nested-list-notes/outline/tree";
import {
  type Row,
  type RowWindow,
  rowFor,
  rowWindow,
} from "@nested-list-notes/outline/visible-rows";
import type { FlashListRef } from "@shopify/flash-list";
import { createRef } from "react";
import { rememberVisit } from "@/core/zoom-visits";
import { type Arrival, type Place, useZoom } from "@/stores/zoom-store";
import { RowGeometry, type Scroller, survivingPlace, TOP } from "./list-position";

/** How many rows the window takes on each side of the view. */
const REACH = 400;
/** The window doubles on a side when the view comes this near to its end. */
const MARGIN = 100;
/** An edit cuts a side that scrolling has grown past this back to `REACH`. */
const LONGEST_REACH = 2000;
const SCROLL_REST_MS = 150;

interface Page extends RowWindow {
  zoomId: ParentId;
  arrival: Arrival;
}

/** Where the view is to go once the rows are laid out. */
interface Goal {
  place: Place;
  show?: { rowId: ItemId; how: "offsetShowing" | "offsetRevealing" };
}

/**
 * Gives FlashList a window of rows around the view, so that no zoom or edit costs more for a longer
 * page, and keeps the view on the same row while that window and the rows' heights change.
 */
export class ListController {
  page: Page;
  readonly list = createRef<FlashListRef<Row>>();
  readonly scroller = createRef<Scroller>();
  private readonly events = new Emitter();
  readonly subscribe = this.events.subscribe;

  private y = 0;
  /** The rows in view at `y`, as of the last layout or scroll. */
  private inView: Place[] = [TOP];
  private goal: Goal | null = null;
  /** The rows that FlashList's layout is of. */
  private laidOut: readonly Row[] | null = null;
  private resting: ReturnType<typeof setTimeout> | undefined;
  private readonly builtAt: number;

  constructor(private tree: Tree) {
    this.page = this.open();
    this.builtAt = tree.structureVersion;
  }

  /** Follows the zoom and `tree` until the returned function is called. The place outlives a tree. */
  start(tree: Tree): () => void {
    const isNewTree = tree !== this.tree;
    this.tree = tree;
    const follow = () => useZoom.getState().arrival !== this.page.arrival && this.show(this.open());
    const stopZoom = useZoom.subscribe(follow);
    const stopTree = this.tree.subscribe(({ structural }) => structural && this.rebuild());
    useZoom.setState({ viewport: this });
    // With as many rows above it as before, each row keeps its cell, where a touch may be waiting.
    if (isNewTree) this.show(this.open(this.rowsAbove(this.place())));
    else if (useZoom.getState().arrival !== this.page.arrival) follow();
    else if (tree.structureVersion !== this.builtAt) this.rebuild();
    return () => {
      stopZoom();
      stopTree();
      clearTimeout(this.resting);
      const isCurrent = useZoom.getState().arrival === this.page.arrival;
      if (isCurrent) useZoom.setState({ arrival: { direction: "none", place: this.place() } });
      useZoom.setState({ viewport: null });
    };
  }

  place(): Place {
    return this.goal?.place ?? this.inView[0] ?? TOP;
  }

  reveal(id: ItemId): void {
    if (id === this.page.zoomId) this.goTo({ place: TOP });
    else this.goTo({ place: this.place(), show: { rowId: id, how: "offsetRevealing" } });
  }

  /** Answers whether the user has moved the view. */
  onScroll(y: number): boolean {
    const distance = y - this.y;
    if (Math.abs(distance) < 1) return false;
    this.y = y;
    if (this.goal) return false;
    if (this.laidOut === this.page.rows) this.look();
    else this.inView = this.inView.map((at) => ({ ...at, offset: at.offset - distance }));
    clearTimeout(this.resting);
    this.resting = setTimeout(rememberVisit, SCROLL_REST_MS);

    // Only a leap gets to the top of a window that has more above it.
    if (y <= 0 && this.page.moreAbove) this.goTo({ place: TOP });
    else this.grow();
    return true;
  }

  /** FlashList has measured and placed `rows`, and nothing is painted yet. */
  onLayout(rows: readonly Row[]): void {
    if (rows !== this.page.rows) return;
    this.laidOut = rows;
    const geometry = this.geometry();
    if (!geometry) return;

    const { goal } = this;
    const place = this.place();
    let y = geometry.offsetOf(place, goal !== null);
    if (goal?.show) y = geometry[goal.show.how](goal.show.rowId, y);
    // Less than 0 is an overscroll, which is the user's own.
    if (goal || place.rowId !== null) y = Math.max(0, y);

    const distance = y - this.y;
    const scroller = this.scroller.current;
    // On the way to a goal the page may have been shorter for a moment, which moves the view.
    if (Math.abs(distance) >= 1 || (goal && y > 0)) {
      this.y = y;
      if (goal) scroller?.scrollTo(y);
      else scroller?.shift(y, distance);
    } else if (goal) {
      // FlashList may have been told to expect another offset, and would leave the first rows out.
      scroller?.expect(y);
    }
    scroller?.tidy?.();
    this.look();
    // The rows at the goal are measured in the passes that follow, all before the next task.
    if (goal) queueMicrotask(() => this.reach(goal));
  }

  private reach(goal: Goal): void {
    if (this.goal !== goal) return;
    this.goal = null;
    if (goal.place !== TOP || goal.show) rememberVisit();
  }

  private geometry(): RowGeometry | null {
    const list = this.list.current;
    return list && this.laidOut === this.page.rows ? new RowGeometry(list, this.page.rows) : null;
  }

  private look(): void {
    this.inView = this.geometry()?.placesAt(this.y) ?? this.inView;
  }

  private open(above = REACH): Page {
    const { zoomId, arrival } = useZoom.getState();
    const { place = TOP, markId } = arrival;
    const rowId = place.rowId && (rowFor(this.tree, zoomId, place.rowId)?.id ?? null);
    const window = this.windowFor(
      zoomId,
      {
        place: place.rowId && !rowId ? TOP : { ...place, rowId },
        show: markId === undefined ? undefined : { rowId: markId, how: "offsetShowing" },
      },
      above,
    );
    return { ...window, zoomId, arrival };
  }

  /** Sets the goal, and gives the rows around it. */
  private windowFor(zoomId: ParentId, goal: Goal, above = REACH): RowWindow {
    const around = (aroundId: ItemId | null) =>
      rowWindow(this.tree, zoomId, { aroundId, above, below: REACH });
    let window = around(goal.place.rowId);
    this.goal = goal;
    const shownId = goal.show?.rowId;
    if (shownId !== undefined && !isWellInside(window, shownId)) {
      window = around(shownId);
      const height = this.laidOut ? (this.list.current?.getWindowSize().height ?? 0) : 0;
      this.goal = { ...goal, place: { rowId: shownId, offset: height / 3 } };
    }

    // The old rows' layout is the best guess at the new, and saves drawing the wrong screenful.
    const list = this.list.current;
    if (list && this.laidOut) {
      const y = new RowGeometry(list, window.rows).offsetOf(this.goal.place, true);
      this.scroller.current?.expect(Math.max(0, y));
    }
    return window;
  }

  private goTo(goal: Goal): void {
    const { page } = this;
    const rowId = goal.show?.rowId ?? null;
    if (rowId === null ? page.moreAbove : !isWellInside(page, rowId)) {
      this.show({ ...page, ...this.windowFor(page.zoomId, goal) });
    } else {
      this.goal = goal;
      if (this.laidOut) this.onLayout(this.laidOut);
    }
  }

  private rebuild(): void {
    const { zoomId, rows } = this.page;
    const place = survivingPlace(
      this.tree,
      zoomId,
      rows,
      this.goal ? [this.goal.place] : this.inView,
    );
    if (this.goal) this.goal = { ...this.goal, place };
    this.inView = [place];
    const index = rows.findIndex(({ id }) => id === place.rowId);
    // While the first row stays, so does each row's index, by which FlashList keeps its height.
    const keepsTop = index <= LONGEST_REACH;
    const firstId = keepsTop && this.page.moreAbove ? rows[0]?.id : undefined;
    const below = rows.length - index;
    this.resize(place, {
      above: keepsTop ? LONGEST_REACH + REACH : REACH,
      below: below > LONGEST_REACH ? REACH : Math.max(below, REACH),
      firstId,
    });
  }

  private grow(): void {
    const { rows, moreAbove, moreBelow } = this.page;
    const place = this.place();
    const above = this.rowsAbove(place);
    const below = rows.length - 1 - above;
    const growsUp = moreAbove && above < MARGIN;
    const growsDown = moreBelow && below < MARGIN;
    if (!growsUp && !growsDown) return;
    this.resize(place, {
      above: growsUp ? above + rows.length : above,
      below: growsDown ? below + rows.length : below,
    });
  }

  private rowsAbove({ rowId }: Place): number {
    return Math.max(
      0,
      this.page.rows.findIndex(({ id }) => id === rowId),
    );
  }

  private resize(place: Place, reach: { above: number; below: number; firstId?: ItemId }): void {
    const window = rowWindow(this.tree, this.page.zoomId, { aroundId: place.rowId, ...reach });
    this.show({ ...this.page, ...window });
  }

  private show(page: Page): void {
    this.page = page;
    this.events.emit();
  }
}

function isWellInside({ rows, moreAbove, moreBelow }: RowWindow, rowId: ItemId): boolean {
  const index = rows.findIndex(({ id }) => id === rowId);
  const [first, last] = [moreAbove ? MARGIN / 2 : 0, rows.length - (moreBelow ? MARGIN / 2 : 0)];
  return index >= first && index < last;
}
