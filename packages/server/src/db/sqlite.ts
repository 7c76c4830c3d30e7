import Sqlite from "better-sqlite3";
import { Kysely, SqliteDialect, sql } from "kysely";
import { migrate } from "./migrations";
import type { Tables } from "./schema";
import { Scrubber } from "./scrubber";
import type { Store } from "./store";
import { WakeUps } from "./wake-ups";

export async function openSqlite(file: string): Promise<Store> {
  const database = new Sqlite(file);
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });
  try {
    database.pragma("synchronous = full");
    database.pragma("foreign_keys = on");
    database.pragma("secure_delete = on");
    await migrate(db, sql`begin immediate`);
    database.pragma("journal_mode = wal");
  } catch (error) {
    database.close();
    throw error;
  }
  const scrubber = new Scrubber(database, db);
  await scrubber.catchUp();

  return {
    db,
    wakeUps: new WakeUps(),
    scrub: () => scrubber.scrub(),
    async close() {
      await scrubber.finish();
      await db.destroy();
    },
  };
}
