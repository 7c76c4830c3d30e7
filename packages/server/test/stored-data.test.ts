import { copyFileSync, readFileSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { expect, onTestFinished, test } from "vitest";
import firstPull from "./fixtures/database-format-1.json";
import { createTestApp, databases } from "./support/app";
import { newDatabase, queryPostgres } from "./support/databases";
import { Device, signIn } from "./support/device";
import { runCommand, scratchFolder } from "./support/process";

const FIXTURE = new URL("fixtures/database-format-1.sqlite", import.meta.url);
const FROM_THE_FUTURE = "insert into migrations values (1000)";

function folderWithFixture() {
  const DATA_DIR = scratchFolder();
  const file = join(DATA_DIR, "notes.sqlite");
  copyFileSync(FIXTURE, file);
  return { env: { DATA_DIR }, file };
}

async function open(env = {}) {
  const server = await createTestApp({ database: "sqlite", env });
  onTestFinished(server.close);
  return server;
}

test("a database of format 1 opens whole, and still knows who wrote what", async () => {
  const server = await open(folderWithFixture().env);
  const device = new Device(server, (await signIn(server, "fixture@example.com")).token);
  const unaware = device.change("draft", { content: "Latest draft" }, 30);
  expect(await device.pullPage()).toEqual(firstPull);
  expect(await device.push([unaware])).toMatchObject([{ kind: "conflictCopy" }]);
});

test("migrating a database of format 1 gives the tables of a new one", async () => {
  const schemaOf = ({ services }) =>
    services.db.selectFrom("sqlite_schema").select("sql").orderBy("name").execute();
  expect(await schemaOf(await open(folderWithFixture().env))).toEqual(await schemaOf(await open()));
});

test("a file from a newer release is refused and left untouched", async () => {
  const { env, file } = folderWithFixture();
  new Sqlite(file).exec(FROM_THE_FUTURE).close();
  const before = readFileSync(file);
  const refusal = { code: 1, stderr: expect.stringContaining("newer") };
  expect(await runCommand([], env)).toMatchObject(refusal);
  expect(await runCommand(["restore", file], { DATA_DIR: scratchFolder() })).toMatchObject(refusal);
  expect(readFileSync(file).equals(before)).toBe(true);
});

test.runIf(databases.includes("postgres"))("so is a PostgreSQL database", async () => {
  const env = await newDatabase("postgres");
  await queryPostgres(
    env.DATABASE_URL,
    `create table migrations (version integer); ${FROM_THE_FUTURE}`,
  );
  await expect(
    createTestApp({ database: "postgres", env: { ...env, DATA_DIR: scratchFolder() } }),
  ).rejects.toThrow("newer");
  const tables = "select tablename from pg_tables where schemaname = 'public'";
  expect(await queryPostgres(env.DATABASE_URL, tables)).toEqual([{ tablename: "migrations" }]);
});
