import type { PullReply } from "@nested-list-notes/sync/wire";
import { sql } from "kysely";
import { readUser, toUser } from "../account/users";
import type { Db, Entity, RecordRow } from "../db/schema";
import type { UserRow } from "../db/stamps";
import { recordsOf } from "./rows";

export const PAGE_ROWS = 5000;
const PAGE_BYTES = 4 * 1024 * 1024;

/** One statement, so that the last page completes the state of one moment, never half a push. */
async function readRows(db: Db, userId: string, since: number, pageRows: number) {
  const { rows } = await sql<Pick<RecordRow, "entity" | "stamp" | "body"> & { bytes: number }>`
    with next as (
      select stamp, octet_length(body) as bytes from records
      where user_id = ${userId} and stamp > ${since} order by stamp limit ${pageRows}
    ), running as (
      select stamp, sum(bytes) over (order by stamp) - bytes as bytes_before from next
    )
    select entity, stamp, body, octet_length(body) as bytes from records
    where user_id = ${userId} and stamp > ${since} and stamp <= coalesce(
      (select max(stamp) from running where bytes_before < ${PAGE_BYTES}), ${since})
    order by stamp`.execute(db);
  return rows;
}

async function countAfter(db: Db, userId: string, stamp: number): Promise<number> {
  const { count } = await recordsOf(db, userId)
    .select((eb) => eb.fn.countAll<number>().as("count"))
    .where("stamp", ">", stamp)
    .executeTakeFirstOrThrow();
  return count;
}

/**
 * One page of a pull, as JSON. Rows are stored as they are sent, so none is parsed. `known` is the
 * user's row as it was read before this call.
 */
export async function readPullPage(db: Db, known: UserRow, since: number, pageRows: number) {
  const rows = known.last_stamp > since ? await readRows(db, known.id, since, pageRows) : [];
  const bodies: Record<Entity, string[]> = { item: [], tag: [], savedSearch: [] };
  let bytes = 0;
  for (const row of rows) {
    bodies[row.entity].push(row.body);
    bytes += row.bytes;
  }
  const end = rows.at(-1)?.stamp ?? since;
  const isFull = rows.length >= pageRows || bytes >= PAGE_BYTES;
  const remaining = isFull ? await countAfter(db, known.id, end) : 0;
  // Rows newer than `known` take the cursor past whatever changed in the user's record meanwhile.
  const user = end > known.last_stamp ? await readUser(db, known.id) : known;

  const version = {
    updatedAt: user.theme_updated_at,
    deviceId: user.theme_device_id,
    stamp: user.stamp,
  };
  const rest: Omit<PullReply, "items" | "tags" | "savedSearches"> = {
    user: since === 0 || user.stamp > since ? { ...toUser(user), ...version } : null,
    cursor: remaining > 0 ? end : Math.max(end, known.last_stamp),
    more: remaining > 0,
    remaining: remaining || undefined,
    epoch: known.epoch,
  };
  const lists = `"items":[${bodies.item}],"tags":[${bodies.tag}],"savedSearches":[${bodies.savedSearch}]`;
  return `{${lists},${JSON.stringify(rest).slice(1)}`;
}
