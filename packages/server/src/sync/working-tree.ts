import { LoopGuard } from "@nested-list-notes/outline/loop-guard";
import type { ItemId, ParentId } from "@nested-list-notes/outline/model";
import { sql } from "kysely";
import { isAmong } from "../db/bulk";
import type { Db } from "../db/schema";
import {
  batches,
  loadEntries,
  ownedBy,
  recordsOf,
  type StoredItem,
  saveEntries,
  toEntry,
} from "./rows";
import type { Entry } from "./versions";

export type ItemEntry = Entry<StoredItem>;

/**
 * The part of an account's tree that one transaction needs: the items that it loaded, and the path
 * from each to the root. Of the items on those paths, only the deleted ones are loaded whole.
 */
export class WorkingTree {
  private readonly entries = new Map<ItemId, ItemEntry>();
  private readonly parents = new Map<ItemId, ParentId>();
  private readonly children = new Map<ParentId, Set<ItemId>>();
  private readonly changed = new Set<ItemEntry>();
  private readonly loops = new LoopGuard((id) => this.parentOf(id));

  constructor(
    private readonly db: Db,
    private readonly userId: string,
  ) {}

  get(id: ItemId): ItemEntry | undefined {
    return this.entries.get(id);
  }

  parentOf(id: ItemId): ParentId {
    return this.parents.get(id) ?? null;
  }

  /** Only those that are in memory. */
  childrenOf(id: ItemId): Iterable<ItemId> {
    return this.children.get(id) ?? [];
  }

  wouldLoop(id: ItemId, parentId: ParentId): boolean {
    return this.children.get(id)?.size ? this.loops.wouldLoop(id, parentId) : id === parentId;
  }

  /** Takes in a new or changed item, to be saved with `stamp`. */
  put(entry: ItemEntry, stamp: number): void {
    entry.stamp = stamp;
    this.changed.add(entry);
    this.hold(entry);
  }

  save(): Promise<void> {
    return saveEntries(this.db, this.userId, "item", [...this.changed]);
  }

  async load(ids: Iterable<ItemId>): Promise<void> {
    const missing = [...new Set(ids)].filter((id) => !this.entries.has(id));
    await this.holdWithPaths(await loadEntries(this.db, this.userId, "item", missing));
  }

  /** Loads the items that were stamped after `stamp`. */
  async loadSince(stamp: number): Promise<void> {
    const rows = await recordsOf(this.db, this.userId)
      .select(["body", "versions"])
      .where("stamp", ">", stamp)
      .where("entity", "=", "item")
      .execute();
    const entries = rows.map((row) => toEntry("item", row));
    await this.holdWithPaths(entries.filter(({ id }) => !this.entries.has(id)));
  }

  private hold(entry: ItemEntry): void {
    this.entries.set(entry.id, entry);
    this.link(entry.id, entry.fields.parentId);
  }

  private link(id: ItemId, parentId: ParentId): void {
    const oldParentId = this.parentOf(id);
    if (parentId !== oldParentId) this.loops.moved(id);
    this.children.get(oldParentId)?.delete(id);
    this.parents.set(id, parentId);
    this.children.set(parentId, (this.children.get(parentId) ?? new Set<ItemId>()).add(id));
  }

  private async holdWithPaths(entries: ItemEntry[]): Promise<void> {
    for (const entry of entries) this.hold(entry);
    const deletedIds: ItemId[] = [];
    for (const batch of batches([...new Set(entries.map(({ fields }) => fields.parentId))])) {
      const starts = batch.filter((id): id is ItemId => id !== null && !this.parents.has(id));
      if (starts.length === 0) continue;
      for (const { id, parent_id, deleted } of await this.readPaths(starts)) {
        if (this.parents.has(id)) continue;
        this.link(id, parent_id);
        if (deleted) deletedIds.push(id);
      }
    }
    for (const entry of await loadEntries(this.db, this.userId, "item", deletedIds))
      this.hold(entry);
  }

  /** Subqueries, not a join, which PostgreSQL may turn into a scan of the table for each level. */
  private async readPaths(starts: ItemId[]) {
    const items = sql`records where ${ownedBy(this.userId)} and entity = 'item'`;
    const { rows } = await sql<{ id: ItemId; parent_id: ParentId; deleted: number }>`
      with recursive path as (
        select id, parent_id, deleted from ${items} and ${isAmong(this.db, "id", starts)}
        union
        select
          parent_id,
          (select parent_id from ${items} and id = path.parent_id),
          (select deleted from ${items} and id = path.parent_id)
        from path where parent_id is not null
      )
      select * from path`.execute(this.db);
    return rows;
  }
}
