import type { Selectable } from "kysely";
import { ApiError } from "../errors";
import type { Db, Tables } from "./schema";

export type UserRow = Selectable<Tables["users"]>;

export function accountGone(): ApiError {
  return new ApiError(410, "account_deleted", "This account was deleted.");
}

export function nextStamp(lastStamp: number, now: number): number {
  return Math.max(now, lastStamp + 1);
}

/** Holds the user's row until the transaction ends. An update is the lock that both databases have. */
export function lockUser(trx: Db, userId: string): Promise<UserRow> {
  return trx
    .updateTable("users")
    .set((eb) => ({ last_stamp: eb.ref("last_stamp") }))
    .where("id", "=", userId)
    .returningAll()
    .executeTakeFirstOrThrow(accountGone);
}

/** Restamps the user's record, so that every device pulls it. */
export async function touchUser(trx: Db, userId: string, now: number): Promise<void> {
  const stamp = nextStamp((await lockUser(trx, userId)).last_stamp, now);
  await trx
    .updateTable("users")
    .set({ stamp, last_stamp: stamp })
    .where("id", "=", userId)
    .execute();
}
