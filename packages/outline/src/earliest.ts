import type { Item } from "./model";

export interface Timed {
  item: Item;
  at: number;
}

function isBefore(at: number, item: Item, other: Timed): boolean {
  return at < other.at || (at === other.at && item.id < other.item.id);
}

/** Adds an item to `kept`, which stays in order and holds only the `limit` earliest. */
export function keepEarliest(kept: Timed[], limit: number, item: Item, at: number): void {
  let place = kept.length;
  while (place > 0 && isBefore(at, item, kept[place - 1] as Timed)) place--;
  if (place >= limit) return;
  kept.splice(place, 0, { item, at });
  if (kept.length > limit) kept.pop();
}
