import { randomUUID } from "node:crypto";
import type { User } from "@nested-list-notes/sync/wire";
import type { Insertable, Updateable } from "kysely";
import type { Db } from "../db/schema";
import { accountGone, type UserRow } from "../db/stamps";
import { ApiError } from "../errors";
import type { AccountTables } from "./tables";

type NewUser = Omit<Insertable<AccountTables["users"]>, "id" | "created_at">;

export function toUser(row: UserRow): User {
  return {
    id: row.id,
    email: row.email,
    emailVerified: row.email_verified === 1,
    displayName: row.display_name,
    createdAt: row.created_at,
    entitlement: row.entitlement,
    theme: row.theme,
  };
}

export function readUser(db: Db, id: string): Promise<UserRow> {
  return db
    .selectFrom("users")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirstOrThrow(accountGone);
}

export function findUser(db: Db, email: string): Promise<UserRow | undefined> {
  return db.selectFrom("users").selectAll().where("email", "=", email).executeTakeFirst();
}

/** Returns nothing when the address is taken. */
export function createUser(db: Db, user: NewUser, now: number): Promise<UserRow | undefined> {
  return db
    .insertInto("users")
    .values({ ...user, id: randomUUID(), created_at: now, stamp: now, last_stamp: now })
    .onConflict((conflict) => conflict.column("email").doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function emailTaken(): ApiError {
  return new ApiError(409, "email_taken", "This address already has an account.", {
    field: "email",
  });
}

export async function updateUser(db: Db, id: string, columns: Updateable<AccountTables["users"]>) {
  await db.updateTable("users").set(columns).where("id", "=", id).execute();
}
