import { type Kysely, type RawBuilder, sql } from "kysely";
import { createAccountTables } from "../account/tables";
import { OperatorError } from "../errors";
import type { Db } from "./schema";

type AnyDb = Kysely<unknown>;

function ownedTable(db: AnyDb, name: string) {
  return db.schema
    .createTable(name)
    .addColumn("user_id", "text", (column) =>
      column.notNull().references("users.id").onDelete("cascade"),
    )
    .addColumn("stamp", "bigint", (column) => column.notNull());
}

async function createContentTables(db: AnyDb): Promise<void> {
  await ownedTable(db, "records")
    .addColumn("entity", "text", (column) => column.notNull())
    .addColumn("id", "text", (column) => column.notNull())
    .addColumn("parent_id", "text")
    .addColumn("deleted", "integer", (column) => column.notNull())
    .addColumn("erased", "integer", (column) => column.notNull())
    .addColumn("versions", "text", (column) => column.notNull())
    .addColumn("body", "text", (column) => column.notNull())
    .addPrimaryKeyConstraint("records_key", ["id", "user_id", "entity"])
    .execute();
  await db.schema
    .createIndex("records_by_stamp")
    .on("records")
    .columns(["user_id", "stamp"])
    .execute();
  await db.schema
    .createIndex("records_by_parent")
    .on("records")
    .column("parent_id")
    .where("parent_id", "is not", null)
    .execute();

  await ownedTable(db, "applied_changes")
    .addColumn("device_id", "text", (column) => column.notNull())
    .addColumn("id", "text", (column) => column.notNull())
    .addPrimaryKeyConstraint("applied_changes_key", ["user_id", "device_id", "id"])
    .execute();
  await db.schema
    .createIndex("applied_changes_by_stamp")
    .on("applied_changes")
    .columns(["user_id", "device_id", "stamp"])
    .execute();

  await ownedTable(db, "past_epochs")
    .addColumn("epoch", "text", (column) => column.notNull())
    .addPrimaryKeyConstraint("past_epochs_key", ["user_id", "epoch"])
    .execute();
}

/** Append only. A database's format version is the number of these that it has had. */
const MIGRATIONS = [
  async (db: AnyDb) => {
    await createAccountTables(db);
    await createContentTables(db);
  },
];

async function applyMissing(db: AnyDb): Promise<void> {
  await sql`create table if not exists migrations (version integer primary key)`.execute(db);
  const { rows } = await sql<{ version: number | null }>`
    select max(version) as version from migrations`.execute(db);
  let version = rows[0]?.version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new OperatorError(
      `The database was written by a newer Nested List Notes (format ${version}; this one reads up to ${MIGRATIONS.length}). It was left untouched.`,
    );
  }
  for (const migration of MIGRATIONS.slice(version)) {
    await migration(db);
    await sql`insert into migrations values (${++version})`.execute(db);
  }
}

/**
 * `beginLocked` opens a transaction that a second process must wait for. Kysely's own migrator
 * takes neither a lock nor a transaction on SQLite.
 */
export function migrate(db: Db, beginLocked: RawBuilder<unknown>): Promise<void> {
  return db.connection().execute(async (connection) => {
    await beginLocked.execute(connection);
    try {
      await applyMissing(connection as AnyDb);
      await sql`commit`.execute(connection);
    } catch (error) {
      await sql`rollback`.execute(connection);
      throw error;
    }
  });
}
