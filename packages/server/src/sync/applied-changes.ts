import type { PendingChange } from "@nested-list-notes/sync/wire";
import type { Db } from "../db/schema";
import { batches } from "./rows";

/** Far longer than a repeated request can be under way. */
const MARGIN_MS = 7 * 24 * 60 * 60 * 1000;

/** The changes that one device has had applied, so that it can safely send them again. */
export class AppliedChanges {
  constructor(
    private readonly db: Db,
    private readonly owner: { user_id: string; device_id: string },
  ) {}

  async leaveOutApplied(changes: PendingChange[]): Promise<PendingChange[]> {
    const known = new Set<string>();
    for (const ids of batches(changes.map(({ id }) => id))) {
      const rows = await this.db
        .selectFrom("applied_changes")
        .select("id")
        .where("id", "in", ids)
        .where((eb) => eb.and(this.owner))
        .execute();
      for (const { id } of rows) known.add(id);
    }
    return changes.filter(({ id }) => !known.has(id) && known.add(id));
  }

  /**
   * A device pulls only with an empty queue, so it never again sends what was stamped before its
   * `base`. That lets the table forget, however long a device stays away.
   */
  async record(changes: PendingChange[], stamp: number): Promise<void> {
    const base = changes.reduce((least, change) => Math.min(least, change.base), stamp);
    await this.db
      .deleteFrom("applied_changes")
      .where((eb) => eb.and(this.owner))
      .where("stamp", "<", base - MARGIN_MS)
      .execute();
    for (const batch of batches(changes)) {
      await this.db
        .insertInto("applied_changes")
        .values(batch.map(({ id }) => ({ ...this.owner, id, stamp })))
        .execute();
    }
  }
}
