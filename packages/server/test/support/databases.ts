import { randomUUID } from "node:crypto";
import pg from "pg";
import { inject } from "vitest";

const postgresUrl = inject("postgresUrl");

/** For `describe.each`. */
export const databases = postgresUrl ? ["sqlite", "postgres"] : ["sqlite"];

export async function queryPostgres(url, text) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
}

/** The settings that put a server on a new, empty database of this kind. */
export async function newDatabase(database) {
  if (database === "sqlite") return {};
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await queryPostgres(postgresUrl, `create database ${name}`);
  return { DATABASE_URL: `${postgresUrl}/${name}` };
}
