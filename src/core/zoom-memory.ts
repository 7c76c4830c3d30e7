import type { Caret } from "@nested-list-notes/outline/edit";
import type { ItemId, ParentId } from "@nested-list-notes/outline/model";
import { readPreference, writePreference } from "@/lib/preferences";
import { type Place, useZoom } from "@/stores/zoom-store";

/** How the user left a zoom, under the key of its step in the history. */
export interface Visit {
  key: string;
  zoomId: ParentId;
  place?: Place;
  caret?: Caret;
}

/** Ids and numbers only: it stays on the device after a sign-out. */
interface Stored {
  visits: Visit[];
  recentIds: readonly ItemId[];
  ancestorIds: readonly ItemId[];
}

const MAX_VISITS = 500;
/** As many steps as a browser keeps. */
const MAX_STORED_VISITS = 50;
const SAVE_DELAY = 200;

/** What this device remembers of one account's zooms. It never syncs. */
export class ZoomMemory {
  /** The last living zoom and its nearest ancestors, for when it is erased and can't name them. */
  ancestorIds: readonly ItemId[];
  readonly storedRecentIds: readonly ItemId[];
  /** Latest first. */
  private visits: Visit[];
  private readonly name: string;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(userId: string) {
    this.name = `zoom-${userId}`;
    const stored = readPreference<Stored>(this.name);
    this.visits = stored?.visits ?? [];
    this.storedRecentIds = stored?.recentIds ?? [];
    this.ancestorIds = stored?.ancestorIds ?? [];
  }

  get latest(): Visit | undefined {
    return this.visits[0];
  }

  at(key: string): Visit | undefined {
    return this.visits.find((visit) => visit.key === key);
  }

  lastPlaceIn(zoomId: ParentId): Place | undefined {
    return this.visits.find((visit) => visit.zoomId === zoomId)?.place;
  }

  note(visit: Visit): void {
    this.visits = [visit, ...this.visits.filter(({ key }) => key !== visit.key)];
    this.visits.splice(MAX_VISITS);
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.save(), SAVE_DELAY);
  }

  save(): void {
    clearTimeout(this.timer);
    writePreference(this.name, {
      visits: this.visits.slice(0, MAX_STORED_VISITS).map(({ caret: _, ...visit }) => visit),
      recentIds: useZoom.getState().recentIds,
      ancestorIds: this.ancestorIds,
    } satisfies Stored);
  }
}
