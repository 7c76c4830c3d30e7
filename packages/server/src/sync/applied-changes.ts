import type { PendingChange, PushRequest } from "@nested-list-notes/sync/wire";
import { sql } from "kysely";
import { tableOf } from "../db/bulk";
import type { Db } from "../db/schema";

/** Far longer than a repeated request can be under way. */
const MARGIN_MS = 7 * 24 * 60 * 60 * 1000;

/** Records a push's changes as applied, and returns those that were not yet. */
export async function claimChanges(
  trx: Db,
  userId: string,
  { deviceId, changes }: PushRequest,
  stamp: number,
): Promise<PendingChange[]> {
  const ids = changes.map(({ id }) => [id]);
  const { rows } = await sql<{ id: string }>`
    insert into applied_changes (user_id, device_id, stamp, id)
    select ${userId}, ${deviceId}, ${stamp}, value->>0 from ${tableOf(trx, ids)} where true
    on conflict do nothing returning id`.execute(trx);
  const claimed = new Set(rows.map(({ id }) => id));

  // A device pulls only with an empty queue, so it never again sends what was stamped before its
  // base. That lets the table forget, however long a device stays away.
  const base = changes.reduce((least, change) => Math.min(least, change.base), stamp);
  if (claimed.size > 0) {
    await trx
      .deleteFrom("applied_changes")
      .where("user_id", "=", userId)
      .where("device_id", "=", deviceId)
      .where("stamp", "<", base - MARGIN_MS)
      .execute();
  }
  return changes.filter(({ id }) => claimed.delete(id));
}
