import { slices } from "@nested-list-notes/outline/collections";
import {
  type ItemFields,
  NO_CRITERIA,
  type SavedSearchFields,
} from "@nested-list-notes/outline/model";
import { sql } from "kysely";
import { isAmong, tableOf } from "../db/bulk";
import type { Db, Entity, RecordRow } from "../db/schema";
import type { Entry, Version } from "./versions";

export interface StoredItem extends ItemFields {
  conflictCopy: boolean;
  erased: boolean;
}

interface FieldsOf {
  item: StoredItem;
  tag: { name: string; color: string | null };
  savedSearch: SavedSearchFields;
}

/** Stored rows leave these out, so they are part of the database's format. */
const ITEM_DEFAULTS: Omit<StoredItem, "content" | "parentId" | "sortKey"> = {
  kind: "note",
  done: false,
  completedAt: null,
  startAt: null,
  startHasTime: false,
  startDay: null,
  dueAt: null,
  dueHasTime: false,
  dueDay: null,
  repeatRule: null,
  collapsed: false,
  deleted: false,
  conflictCopy: false,
  erased: false,
};

const BLANK: FieldsOf = {
  item: { content: "", parentId: null, sortKey: "a0", ...ITEM_DEFAULTS },
  tag: { name: "", color: null },
  savedSearch: { name: "", ...NO_CRITERIA, sortKey: "a0", deleted: false },
};

export function blankEntry<E extends Entity>(entity: E, id: string): Entry<FieldsOf[E]> {
  return { id, fields: { ...BLANK[entity] }, versions: {}, stamp: 0 };
}

/** A version's parts, and then the groups that have it. Most groups of a record share one. */
type PackedVersion = [number, string, number, string | null, ...groups: string[]];

function packVersions(versions: Entry<unknown>["versions"]): PackedVersion[] {
  const packed = new Map<Version, PackedVersion>();
  for (const group in versions) {
    const version = versions[group];
    if (!version) continue;
    const { updatedAt, deviceId, stamp, writer } = version;
    const known = packed.get(version);
    if (known) known.push(group);
    else packed.set(version, [updatedAt, deviceId, stamp, writer, group]);
  }
  return [...packed.values()].sort((a, b) => b[0] - a[0]);
}

/** In the order in which `saveEntries` reads them. */
function toColumns(entity: Entity, entry: Entry<object>): unknown[] {
  const { id, stamp } = entry;
  const fields = entry.fields as Record<string, unknown>;
  const versions = packVersions(entry.versions);
  const [updatedAt = 0, deviceId = ""] = versions[0] ?? [];
  const body: Record<string, unknown> = { id, updatedAt, deviceId, stamp };
  const defaults: Record<string, unknown> = entity === "item" ? ITEM_DEFAULTS : {};
  for (const name in fields) {
    if (fields[name] !== defaults[name]) body[name] = fields[name];
  }
  const flags = [body.deleted ? 1 : 0, body.erased ? 1 : 0];
  return [id, body.parentId, ...flags, stamp, JSON.stringify(body), JSON.stringify(versions)];
}

export function toEntry<E extends Entity>(
  entity: E,
  row: Pick<RecordRow, "body" | "versions">,
): Entry<FieldsOf[E]> {
  const { id, stamp, updatedAt: _updatedAt, deviceId: _deviceId, ...fields } = JSON.parse(row.body);
  const versions: Entry<unknown>["versions"] = {};
  const packed: PackedVersion[] = JSON.parse(row.versions);
  for (const [updatedAt, deviceId, stamp, writer, ...groups] of packed) {
    const version = { updatedAt, deviceId, stamp, writer };
    for (const group of groups) versions[group] = version;
  }
  return { id, stamp, fields: { ...BLANK[entity], ...fields }, versions };
}

const BATCH_SIZE = 1000;

/** Keeps each statement small. */
export function batches<Value>(values: readonly Value[]): Generator<Value[]> {
  return slices(values, BATCH_SIZE);
}

export function recordsOf(db: Db, userId: string) {
  return db.selectFrom("records").where("user_id", "=", userId);
}

/**
 * For looking rows up by id or parent. The empty string keeps the planner off the index that starts
 * with the user, which PostgreSQL would scan whole until it has learnt how large the account is.
 */
export function ownedBy(userId: string) {
  return sql<boolean>`user_id || '' = ${userId}`;
}

export async function loadEntries<E extends Entity>(
  db: Db,
  userId: string,
  entity: E,
  ids: readonly string[],
): Promise<Entry<FieldsOf[E]>[]> {
  const entries = [];
  for (const batch of batches(ids)) {
    const rows = await db
      .selectFrom("records")
      .select(["body", "versions"])
      .where(ownedBy(userId))
      .where("entity", "=", entity as Entity)
      .where(isAmong(db, "id", batch))
      .execute();
    for (const row of rows) entries.push(toEntry(entity, row));
  }
  return entries;
}

export async function saveEntries(
  db: Db,
  userId: string,
  entity: Entity,
  entries: readonly Entry<object>[],
): Promise<void> {
  for (const batch of batches(entries)) {
    const rows = batch.map((entry) => toColumns(entity, entry));
    // Without the `where`, SQLite reads `on conflict` as part of a join.
    await sql`
      insert into records (user_id, entity, id, parent_id, deleted, erased, stamp, body, versions)
      select ${userId}, ${entity}, value->>0, value->>1, cast(value->>2 as integer),
        cast(value->>3 as integer), cast(value->>4 as bigint), value->>5, value->>6
      from ${tableOf(db, rows)} where true
      on conflict (id, user_id, entity) do update set
        parent_id = excluded.parent_id, deleted = excluded.deleted, erased = excluded.erased,
        stamp = excluded.stamp, body = excluded.body, versions = excluded.versions`.execute(db);
  }
}
