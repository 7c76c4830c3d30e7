import { makeItem } from "@nested-list-notes/outline/item";
import type { Item, ItemId, SavedSearch, Tag } from "@nested-list-notes/outline/model";
import type { PullReply } from "./wire";

/** `null` stands for an item that was erased for good. */
export type PulledRows = Map<ItemId, Item | null>;

export type PulledExtras = Pick<PullReply, "tags" | "savedSearches" | "user">;

export const NO_EXTRAS: PulledExtras = { tags: [], savedSearches: [], user: null };

function mergeById<T extends Tag | SavedSearch>(older: T[], newer: T[]): T[] {
  return [...new Map([...older, ...newer].map((record) => [record.id, record])).values()];
}

/** Returns `older` itself when `newer` holds nothing. */
export function mergeExtras(older: PulledExtras, newer: PulledExtras): PulledExtras {
  if (newer.tags.length + newer.savedSearches.length === 0 && !newer.user) return older;
  return {
    tags: mergeById(older.tags, newer.tags),
    savedSearches: mergeById(older.savedSearches, newer.savedSearches),
    user: newer.user ?? older.user,
  };
}

/** The pages of a pull. Only all of them together make a whole tree, so they wait here. */
export class Gathered {
  readonly rows: PulledRows = new Map();
  extras = NO_EXTRAS;

  constructor(public cursor: number) {}

  add(page: PullReply): void {
    for (const row of page.items) this.rows.set(row.id, row.erased ? null : makeItem(row.id, row));
    this.extras = mergeExtras(this.extras, page);
    this.cursor = page.cursor;
  }
}
