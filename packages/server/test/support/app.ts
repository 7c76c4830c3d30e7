import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createApp } from "../../src/app";
import { readConfig } from "../../src/config";
import { openStore } from "../../src/db/open";
import { openSqlite } from "../../src/db/sqlite";
import { newDatabase } from "./databases";

export { databases } from "./databases";

/**
 * The real app, for `app.inject`. `database` is "memory", "sqlite" (a file in the data folder) or
 * "postgres". To open a second app on the same database, pass the first one's `env`.
 */
export async function createTestApp({
  database = "memory",
  env: given = {},
  now = Date.now,
  pageSize = undefined,
  webRoot = undefined,
} = {}) {
  const folder = mkdtempSync(join(tmpdir(), "nested-list-notes-"));
  const isNew = database === "postgres" && !given.DATABASE_URL;
  const env = {
    DATA_DIR: folder,
    THROTTLE_LIMIT: "100000",
    ...(isNew && (await newDatabase(database))),
    ...given,
  };
  const config = readConfig(env);
  const store = await (database === "memory" ? openSqlite(":memory:") : openStore(config));
  const services = { ...store, config, now };
  const app = await createApp({ services, pageSize, webRoot });
  return {
    app,
    services,
    env,
    async close() {
      await app.close();
      await store.close();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
