import type { Config } from "../config";
import { OperatorError, reasonOf } from "../errors";
import { databaseFile, prepareDataFolder } from "./data-folder";
import { openPostgres } from "./postgres";
import { openSqlite } from "./sqlite";
import type { Store } from "./store";

export async function openStore({
  dataDir,
  databaseUrl,
}: Pick<Config, "dataDir" | "databaseUrl">): Promise<Store> {
  prepareDataFolder(dataDir);
  const file = databaseFile(dataDir);
  try {
    return await (databaseUrl ? openPostgres(databaseUrl) : openSqlite(file));
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    const name = databaseUrl ? "the PostgreSQL database" : file;
    throw new OperatorError(`Cannot open ${name}: ${reasonOf(error)}.`);
  }
}
