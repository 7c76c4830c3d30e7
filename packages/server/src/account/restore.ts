import type { Db } from "../db/schema";
import { fastHash } from "./secrets";

async function carryOverDeletions(restored: Db, previous: Db): Promise<void> {
  const deletions = await previous.selectFrom("deleted_users").selectAll().execute();
  for (const deletion of deletions) {
    await restored
      .insertInto("deleted_users")
      .values(deletion)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  const deleted = new Set(deletions.map((deletion) => deletion.id_hash));
  for (const { id } of await restored.selectFrom("users").select("id").execute()) {
    if (deleted.has(fastHash(id)))
      await restored.deleteFrom("users").where("id", "=", id).execute();
  }
}

/** Accounts made after the backup come along too, empty, for their devices to fill again. */
async function carryOverCredentials(restored: Db, previous: Db): Promise<void> {
  const users = await previous.selectFrom("users").selectAll().execute();
  // An address may have passed from one account to another, so all are freed first.
  for (const { id } of users) {
    await restored.updateTable("users").set({ email: id }).where("id", "=", id).execute();
    await restored.deleteFrom("identities").where("user_id", "=", id).execute();
  }
  for (const user of users) {
    const { email, email_verified, password_hash, display_name, entitlement } = user;
    const holder = await restored
      .selectFrom("users")
      .select("id")
      .where("email", "=", email)
      .executeTakeFirst();
    // Someone signed up again on an empty server: the account with their content wins.
    const address = holder ? `${user.id}@replaced.invalid` : email;
    const current = { email: address, email_verified, password_hash, display_name, entitlement };
    await restored
      .insertInto("users")
      .values({ ...user, ...current, stamp: 0, last_stamp: 0 })
      .onConflict((conflict) => conflict.column("id").doUpdateSet(current))
      .execute();
  }
  for (const identity of await previous.selectFrom("identities").selectAll().execute()) {
    await restored
      .insertInto("identities")
      .values(identity)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** Devices that were signed out or whose account was deleted must still be told to clear their copy. */
async function carryOverEndedSessions(restored: Db, previous: Db): Promise<void> {
  for (const session of await previous.selectFrom("sessions").selectAll().execute()) {
    if (session.user_id !== null && !session.revoked) continue;
    await restored
      .insertInto("sessions")
      .values(session)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** Ends all tokens and codes of a restored backup, and brings its accounts up to date. */
export async function carryOverAccounts(restored: Db, previous: Db | null): Promise<void> {
  await restored
    .deleteFrom("sessions")
    .where("user_id", "is not", null)
    .where("revoked", "=", 0)
    .execute();
  await restored.deleteFrom("codes").execute();
  await restored.deleteFrom("platform_flows").execute();
  if (!previous) return;
  await carryOverDeletions(restored, previous);
  await carryOverCredentials(restored, previous);
  await carryOverEndedSessions(restored, previous);
}
