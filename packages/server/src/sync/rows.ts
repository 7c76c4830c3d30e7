import {
  type ItemFields,
  NO_CRITERIA,
  type SavedSearchFields,
} from "@nested-list-notes/outline/model";
import { sql } from "kysely";
import type { Db, Entity, RecordRow } from "../db/schema";
import type { Entry, Version } from "./versions";

export interface StoredItem extends ItemFields {
  conflictCopy: boolean;
  erased: boolean;
}

export interface FieldsOf {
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

export const BLANK: FieldsOf = {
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
  for (const [group, version] of Object.entries(versions)) {
    if (!version) continue;
    const { updatedAt, deviceId, stamp, writer } = version;
    if (!packed.has(version)) packed.set(version, [updatedAt, deviceId, stamp, writer]);
    packed.get(version)?.push(group);
  }
  return [...packed.values()].sort((a, b) => b[0] - a[0]);
}

export function toRow(userId: string, entity: Entity, entry: Entry<object>): RecordRow {
  const { id, stamp } = entry;
  const versions = packVersions(entry.versions);
  const [updatedAt = 0, deviceId = ""] = versions[0] ?? [];
  const body: Record<string, unknown> = { id, updatedAt, deviceId, stamp };
  const defaults: Record<string, unknown> = entity === "item" ? ITEM_DEFAULTS : {};
  for (const [name, value] of Object.entries(entry.fields)) {
    if (value !== defaults[name]) body[name] = value;
  }
  return {
    user_id: userId,
    entity,
    id,
    parent_id: (body.parentId as string | undefined) ?? null,
    deleted: body.deleted ? 1 : 0,
    erased: body.erased ? 1 : 0,
    stamp,
    body: JSON.stringify(body),
    versions: JSON.stringify(versions),
  };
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

/** Both databases limit the parameters of one statement. */
export function* batches<Value>(values: readonly Value[]): Generator<Value[]> {
  for (let from = 0; from < values.length; from += BATCH_SIZE) {
    yield values.slice(from, from + BATCH_SIZE);
  }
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
      .where("id", "in", batch)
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
    await db
      .insertInto("records")
      .values(batch.map((entry) => toRow(userId, entity, entry)))
      .onConflict((conflict) =>
        conflict.columns(["id", "user_id", "entity"]).doUpdateSet((eb) => ({
          parent_id: eb.ref("excluded.parent_id"),
          deleted: eb.ref("excluded.deleted"),
          erased: eb.ref("excluded.erased"),
          stamp: eb.ref("excluded.stamp"),
          body: eb.ref("excluded.body"),
          versions: eb.ref("excluded.versions"),
        })),
      )
      .execute();
  }
}
