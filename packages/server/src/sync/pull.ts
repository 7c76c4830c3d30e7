import type { PullQuery, PullReply } from "@nested-list-notes/sync/wire";
import { sql } from "kysely";
import { readUser, toUser } from "../account/users";
import type { Db, Entity } from "../db/schema";
import { lockUser, type UserRow } from "../db/stamps";
import { beginEpoch, restoredError } from "./epochs";
import { recordsOf } from "./rows";

export const PAGE_ROWS = 5000;
const PAGE_BYTES = 4 * 1024 * 1024;

/** Refuses a device that knows a history which this database does not. */
export async function checkHistory(db: Db, user: UserRow, { since, epoch }: PullQuery) {
  if ((epoch ?? user.epoch) === user.epoch && since <= user.last_stamp) return;
  if (epoch === user.epoch) {
    // The files were put back without `restore`. The account's other devices must hear of it too.
    await db.transaction().execute(async (trx) => {
      const locked = await lockUser(trx, user.id);
      if (locked.epoch === epoch) await beginEpoch(trx, locked);
    });
  }
  throw await restoredError(db, await readUser(db, user.id), epoch);
}

/** The stamp at which a page must end, or `null` if all that is left fits. */
async function findPageEnd(db: Db, userId: string, since: number, pageRows: number) {
  const rows = await recordsOf(db, userId)
    .select(["stamp", sql<number>`octet_length(body)`.as("bytes")])
    .where("stamp", ">", since)
    .orderBy("stamp")
    .limit(pageRows + 1)
    .execute();
  let total = 0;
  for (const [index, { stamp, bytes }] of rows.slice(0, -1).entries()) {
    total += bytes;
    if (index + 1 === pageRows || total >= PAGE_BYTES) return stamp;
  }
  return null;
}

async function countAfter(db: Db, userId: string, stamp: number): Promise<number> {
  const { count } = await recordsOf(db, userId)
    .select((eb) => eb.fn.countAll<number>().as("count"))
    .where("stamp", ">", stamp)
    .executeTakeFirstOrThrow();
  return count;
}

/** One page of a pull, as JSON. Rows are stored as they are sent, so none is parsed. */
export function readPullPage(db: Db, userId: string, since: number, pageRows: number) {
  // The rows and the cursor must be of one moment, or a device could be left half a push.
  const snapshot = db.transaction().setIsolationLevel("repeatable read");
  return snapshot.execute(async (trx): Promise<string> => {
    const user = await readUser(trx, userId);
    const end = await findPageEnd(trx, userId, since, pageRows);
    const remaining = end === null ? 0 : await countAfter(trx, userId, end);
    const cursor = end !== null && remaining > 0 ? end : user.last_stamp;
    const rows = await recordsOf(trx, userId)
      .select(["entity", "body"])
      .where("stamp", ">", since)
      .where("stamp", "<=", cursor)
      .orderBy("stamp")
      .execute();

    const bodies: Record<Entity, string[]> = { item: [], tag: [], savedSearch: [] };
    for (const { entity, body } of rows) bodies[entity].push(body);
    const version = {
      updatedAt: user.theme_updated_at,
      deviceId: user.theme_device_id,
      stamp: user.stamp,
    };
    const rest: Omit<PullReply, "items" | "tags" | "savedSearches"> = {
      user: since === 0 || user.stamp > since ? { ...toUser(user), ...version } : null,
      cursor,
      more: remaining > 0,
      remaining: remaining || undefined,
      epoch: user.epoch,
    };
    const lists = `"items":[${bodies.item}],"tags":[${bodies.tag}],"savedSearches":[${bodies.savedSearch}]`;
    return `{${lists},${JSON.stringify(rest).slice(1)}`;
  });
}
