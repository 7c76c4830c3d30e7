import { carryOverAccounts } from "../account/restore";
import { beginEpoch } from "../sync/epochs";
import { eraseItems } from "../sync/erase";
import type { Db } from "./schema";

/**
 * Makes a database that came from a backup fit to serve. What was deleted or erased in `previous`,
 * the database that it replaces, stays gone, and each account begins a new epoch.
 */
export async function reconcileRestore(restored: Db, previous: Db | null, now: number) {
  await restored.transaction().execute(async (trx) => {
    await carryOverAccounts(trx, previous);
    for (const user of await trx.selectFrom("users").selectAll().execute()) {
      await beginEpoch(trx, user);
    }
  });
  if (!previous) return;
  for (const user of await restored.selectFrom("users").select("id").execute()) {
    const erased = await previous
      .selectFrom("records")
      .select("id")
      .where("user_id", "=", user.id)
      .where("erased", "=", 1)
      .execute();
    const ids = erased.map(({ id }) => id);
    if (ids.length === 0) continue;
    await restored.transaction().execute((trx) => eraseItems(trx, user.id, ids, now));
  }
}
