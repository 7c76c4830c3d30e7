import { PostgresAdapter, type RawBuilder, sql } from "kysely";
import type { Db } from "./schema";

// A parameter for each value would cost more to build, parse and plan than the statement does to run.

const isPostgres = (db: Db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** A table with a JSON `value` for each of `rows`, from which `value->>N` reads a field as text. */
export function tableOf(db: Db, rows: readonly unknown[][]): RawBuilder<unknown> {
  const json = JSON.stringify(rows);
  return isPostgres(db) ? sql`jsonb_array_elements(${json})` : sql`json_each(${json})`;
}

export function isAmong(db: Db, column: string, values: readonly string[]): RawBuilder<boolean> {
  return isPostgres(db)
    ? sql`${sql.ref(column)} = any(${values})`
    : sql`${sql.ref(column)} in (select value from json_each(${JSON.stringify(values)}))`;
}
