import type { PendingChange, PushRequest } from "@nested-list-notes/sync/wire";
import type { Db } from "../db/schema";
import { batches } from "./rows";

/** Far longer than a repeated request can be under way. */
const MARGIN_MS = 7 * 24 * 60 * 60 * 1000;

/** Records a push's changes as applied, and returns those that were not yet. */
export async function claimChanges(
  trx: Db,
  userId: string,
  { deviceId, changes }: PushRequest,
  stamp: number,
): Promise<PendingChange[]> {
  const claimed = new Set<string>();
  for (const batch of batches(changes)) {
    const rows = await trx
      .insertInto("applied_changes")
      .values(batch.map(({ id }) => ({ user_id: userId, device_id: deviceId, id, stamp })))
      .onConflict((conflict) => conflict.doNothing())
      .returning("id")
      .execute();
    for (const { id } of rows) claimed.add(id);
  }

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
