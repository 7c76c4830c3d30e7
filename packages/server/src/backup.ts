import { existsSync, renameSync, rmSync } from "node:fs";
import { join, resolve } from "node:path";
import Sqlite from "better-sqlite3";
import type { Config } from "./config";
import { databaseFile, prepareDataFolder } from "./db/data-folder";
import { openStore } from "./db/open";
import { reconcileRestore } from "./db/restore";
import { openSqlite } from "./db/sqlite";
import { OperatorError, reasonOf } from "./errors";

const FILE_ENDINGS = ["", "-wal", "-shm", "-journal"];

function requireEmbedded({ databaseUrl }: Config): void {
  if (!databaseUrl) return;
  throw new OperatorError(
    "With DATABASE_URL, back up with pg_dump, and restore with pg_restore and then after-restore.",
  );
}

function removeDatabase(file: string): void {
  for (const ending of FILE_ENDINGS) rmSync(file + ending, { force: true });
}

/** Writes one moment's state of `source`, without its free pages, and checks that it is ours. */
function copyDatabase(source: string, target: string): void {
  removeDatabase(target);
  const database = new Sqlite(source, { readonly: true, fileMustExist: true });
  try {
    database.prepare("select 1 from migrations, records");
    database.pragma("synchronous = full");
    database.prepare("vacuum into ?").run(target);
  } finally {
    database.close();
  }
}

export function backUp(config: Config, file: string): void {
  requireEmbedded(config);
  const source = databaseFile(config.dataDir);
  const target = resolve(file);
  if (!existsSync(source)) throw new OperatorError(`There is no database in ${config.dataDir}.`);
  if (existsSync(target)) throw new OperatorError(`${target} exists already. Name a new file.`);
  const draft = `${target}.partial`;
  try {
    copyDatabase(source, draft);
    renameSync(draft, target);
  } catch (error) {
    if (existsSync(draft)) removeDatabase(draft);
    throw new OperatorError(`Cannot back up to ${target}: ${reasonOf(error)}.`);
  }
  console.log(`Backed up to ${target}`);
}

/** Whether the database is there and sound. Throws while a server has it open. */
function isReadable(file: string): boolean {
  if (!existsSync(file)) return false;
  const database = new Sqlite(file, { timeout: 0 });
  try {
    database.pragma("locking_mode = exclusive");
    return database.pragma("quick_check(1)", { simple: true }) === "ok";
  } catch (error) {
    if (error instanceof Sqlite.SqliteError && error.code.startsWith("SQLITE_BUSY")) {
      throw new OperatorError("The database is in use. Stop the server, then restore.");
    }
    return false;
  } finally {
    database.close();
  }
}

export async function restore(config: Config, file: string): Promise<void> {
  requireEmbedded(config);
  prepareDataFolder(config.dataDir);
  const current = databaseFile(config.dataDir);
  const draft = join(config.dataDir, "restoring.sqlite");
  // A database from a newer release is sound, yet doesn't open.
  const previous = isReadable(current) ? await openSqlite(current).catch(() => null) : null;
  try {
    copyDatabase(resolve(file), draft);
    const restored = await openSqlite(draft);
    await reconcileRestore(restored.db, previous?.db ?? null, Date.now());
    await restored.scrub();
    await restored.close();
  } catch (error) {
    removeDatabase(draft);
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(
      `Cannot restore from ${file}: ${reasonOf(error)}. Nothing was changed.`,
    );
  } finally {
    await previous?.close();
  }

  const replaced = join(config.dataDir, `replaced-${Date.now()}.sqlite`);
  for (const ending of FILE_ENDINGS) {
    if (existsSync(current + ending)) renameSync(current + ending, replaced + ending);
  }
  renameSync(draft, current);
  reportRestore(previous !== null);
  if (existsSync(replaced)) {
    console.log(`The old database is now ${replaced}. Delete it once all is well.`);
  }
}

export async function finishPostgresRestore(config: Config, oldUrl?: string): Promise<void> {
  if (!config.databaseUrl) {
    throw new OperatorError("Set DATABASE_URL to the restored PostgreSQL database.");
  }
  const restored = await openStore(config);
  try {
    const previous = oldUrl ? await openStore({ ...config, databaseUrl: oldUrl }) : null;
    await reconcileRestore(restored.db, previous?.db ?? null, Date.now()).finally(previous?.close);
  } finally {
    await restored.close();
  }
  reportRestore(Boolean(oldUrl));
}

function reportRestore(carriedOver: boolean): void {
  console.log("Restored. Everybody must sign in again; their devices then send what it lacks.");
  if (!carriedOver) {
    console.log(
      "With no readable old database, later deletions, erasures and passwords were not carried over.",
    );
  }
}
