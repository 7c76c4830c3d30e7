import { randomUUID } from "node:crypto";
import type { PullQuery } from "@nested-list-notes/sync/wire";
import { readUser, updateUser } from "../account/users";
import type { Db } from "../db/schema";
import { lockUser, type UserRow } from "../db/stamps";
import { ApiError } from "../errors";

/** Ends the user's epoch at the last stamp that this database holds. */
export async function beginEpoch(trx: Db, user: UserRow): Promise<void> {
  await trx
    .insertInto("past_epochs")
    .values({ user_id: user.id, epoch: user.epoch, stamp: user.last_stamp })
    .execute();
  await updateUser(trx, user.id, { epoch: randomUUID() });
}

/** Tells a device from which stamp on the server lacks what the device may hold. */
export async function restoredError(
  db: Db,
  user: UserRow,
  deviceEpoch?: string,
): Promise<ApiError> {
  const past = await db
    .selectFrom("past_epochs")
    .select(["epoch", "stamp"])
    .where("user_id", "=", user.id)
    .orderBy("stamp")
    .execute();
  // An epoch that this database never had may have branched off at any of those that it had.
  const ended = past.find(({ epoch }) => epoch === deviceEpoch) ?? past[0];
  const restoredStamp = deviceEpoch === undefined ? user.last_stamp : (ended?.stamp ?? 0);
  return new ApiError(409, "restored", "The server was restored from a backup.", {
    epoch: user.epoch,
    restoredStamp,
  });
}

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
