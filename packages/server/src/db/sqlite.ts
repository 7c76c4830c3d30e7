import Sqlite from "better-sqlite3";
import { Kysely, type SqliteDatabase, SqliteDialect, sql } from "kysely";
import { migrate } from "./migrations";
import type { Tables } from "./schema";
import { Scrubber } from "./scrubber";
import type { Store } from "./store";
import { WakeUps } from "./wake-ups";

const KEPT_STATEMENTS = 300;

/** Kysely prepares each query anew, which takes longer than running most of them. */
function keepingStatements(database: Sqlite.Database): SqliteDatabase {
  const kept = new Map<string, Sqlite.Statement>();
  return {
    close: () => database.close(),
    prepare(text) {
      if (kept.size > KEPT_STATEMENTS) kept.clear();
      const statement = kept.get(text) ?? database.prepare(text);
      kept.set(text, statement);
      return statement;
    },
  };
}

export async function openSqlite(file: string): Promise<Store> {
  const database = new Sqlite(file);
  const db = new Kysely<Tables>({
    dialect: new SqliteDialect({ database: keepingStatements(database) }),
  });
  try {
    database.pragma("synchronous = full");
    database.pragma("foreign_keys = on");
    database.pragma("secure_delete = on");
    // A large push touches thousands of pages: hold them, and copy them out of the log less often.
    database.pragma("cache_size = -65536");
    database.pragma("wal_autocheckpoint = 16000");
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
