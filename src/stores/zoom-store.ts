import type { ItemId, ParentId } from "@nested-list-notes/outline/model";
import { create } from "zustand";

/** A scroll position that outlives edits: a row, and how far below the top of the view it stands. */
export interface Place {
  /** `null` is the top of the page. */
  rowId: ItemId | null;
  offset: number;
}

/** How the view came to its zoom. Each zoom makes a new one. */
export interface Arrival {
  direction: "in" | "out" | "previous" | "next" | "none";
  place?: Place;
  /** A row to bring on screen and mark briefly. */
  markId?: ItemId;
}

interface ZoomState {
  zoomId: ParentId;
  arrival: Arrival;
  /** Where the user has been on this device, latest first. */
  recentIds: readonly ItemId[];
  /** The mounted list, which alone knows about pixels. */
  viewport: { place(): Place; reveal(id: ItemId): void } | null;
}

export const useZoom = create<ZoomState>(() => ({
  zoomId: null,
  arrival: { direction: "none" },
  recentIds: [],
  viewport: null,
}));
