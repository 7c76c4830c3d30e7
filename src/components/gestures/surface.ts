import type { ParentId } from "@nested-list-notes/outline/model";
import type { Row } from "@nested-list-notes/outline/visible-rows";
import type { FlashListRef } from "@shopify/flash-list";
import type { View } from "react-native";
import { create } from "zustand";
import { crumbViews } from "@/stores/drag-store";

/** Measured from the top left of the list's frame. */
export interface Point {
  x: number;
  y: number;
}

interface Band {
  top: number;
  bottom: number;
}

/** The list as gestures see it. Rows are found by their layout, so none needs a detector of its own. */
export interface Surface {
  frame: View;
  list: Pick<
    FlashListRef<Row>,
    | "getLayout"
    | "getFirstItemOffset"
    | "getAbsoluteLastScrollOffset"
    | "getWindowSize"
    | "scrollToOffset"
  >;
  /** The run of rows that the list holds, which moves along as it scrolls. */
  rows: readonly Row[];
  /** The middle of the bullet of a row at `depth`. */
  indentOf(depth: number): number;
}

export function bandOf({ list }: Surface, index: number): Band {
  const { y = 0, height = 0 } = list.getLayout(index) ?? {};
  const top = y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
  return { top, bottom: top + height };
}

/** The row at `y`, or the first or last one when `y` lies beyond them. */
export function nearestRow(surface: Surface, y: number): number {
  let low = 0;
  let high = surface.rows.length - 1;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (bandOf(surface, middle).bottom <= y) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function rowAt(surface: Surface, y: number): Row | undefined {
  const index = nearestRow(surface, y);
  const { top, bottom } = bandOf(surface, index);
  return y >= top && y < bottom ? surface.rows[index] : undefined;
}

export interface CrumbArea extends Band {
  id: ParentId;
  left: number;
  right: number;
}

export function measureCrumbs({ frame }: Surface): CrumbArea[] {
  return Array.from(crumbViews, ([view, id]) => {
    const [origin, crumb] = [frame.getBoundingClientRect(), view.getBoundingClientRect()];
    const [left, top] = [crumb.x - origin.x, crumb.y - origin.y];
    return { id, left, top, right: left + crumb.width, bottom: top + crumb.height };
  });
}

/** On the web, how the list and the gestures that load after it find each other. */
export const useMountedSurface = create<{ surface: (() => Surface) | null; mounts: number }>(
  () => ({ surface: null, mounts: 0 }),
);
