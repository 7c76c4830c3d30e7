import Sqlite from "better-sqlite3";
import { Kysely, SqliteDialect, sql } from "kysely";
import { migrate } from "./migrations";
import type { Tables } from "./schema";
import type { Store } from "./store";
import { WakeUps } from "./wake-ups";

const SCRUB_RETRY_MS = 5000;

export async function openSqlite(file: string): Promise<Store> {
  const database = new Sqlite(file);
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });
  let retry: NodeJS.Timeout | undefined;

  async function scrub(): Promise<void> {
    clearTimeout(retry);
    const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(db);
    // A backup that is being taken holds the log open.
    if (rows[0]?.busy) retry = setTimeout(() => scrub().catch(console.error), SCRUB_RETRY_MS);
  }

  try {
    database.pragma("synchronous = full");
    database.pragma("foreign_keys = on");
    database.pragma("secure_delete = on");
    await migrate(db, sql`begin immediate`);
    database.pragma("journal_mode = wal");
    // The last process may have died between an erasure and its scrub.
    await scrub();
  } catch (error) {
    database.close();
    throw error;
  }

  return {
    db,
    wakeUps: new WakeUps(),
    scrub,
    close() {
      clearTimeout(retry);
      return db.destroy();
    },
  };
}
