import type { Item, ItemId } from "./model";

type Buckets = Map<string, Set<ItemId>>;

function file(buckets: Buckets, keys: readonly string[], id: ItemId): void {
  for (const key of keys) buckets.set(key, (buckets.get(key) ?? new Set()).add(id));
}

function unfile(buckets: Buckets, keys: readonly string[], id: ItemId): void {
  for (const key of keys) {
    const bucket = buckets.get(key);
    if (bucket?.delete(id) && bucket.size === 0) buckets.delete(key);
  }
}

/** Look-ups that would otherwise scan the outline. They hold deleted items too; readers filter. */
export class TreeIndex {
  readonly byTag: Buckets = new Map();
  readonly byTarget: Buckets = new Map();
  readonly withDueDate = new Set<ItemId>();
  readonly markedDeleted = new Set<ItemId>();

  add(item: Item): void {
    if (item.tagIds.length > 0) file(this.byTag, item.tagIds, item.id);
    if (item.refIds.length > 0) file(this.byTarget, item.refIds, item.id);
    if (item.dueAt !== null) this.withDueDate.add(item.id);
    if (item.deleted) this.markedDeleted.add(item.id);
  }

  remove(item: Item): void {
    unfile(this.byTag, item.tagIds, item.id);
    unfile(this.byTarget, item.refIds, item.id);
    this.withDueDate.delete(item.id);
    this.markedDeleted.delete(item.id);
  }
}
