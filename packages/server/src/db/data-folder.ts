import { accessSync, chmodSync, constants, mkdirSync, statSync } from "node:fs";
import { join } from "node:path";
import { OperatorError, reasonOf } from "../errors";

const STICKY = 0o1000;

export function databaseFile(dataDir: string): string {
  return join(dataDir, "notes.sqlite");
}

/** Makes the folder, and closes it to everybody but its owner. */
export function prepareDataFolder(dataDir: string): void {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    accessSync(dataDir, constants.W_OK);
    if (statSync(dataDir).mode & STICKY) throw new Error("it is shared with other users");
    chmodSync(dataDir, 0o700);
  } catch (error) {
    throw new OperatorError(
      `Cannot keep data in ${dataDir} (${reasonOf(error)}). Set DATA_DIR to a folder of your own.`,
    );
  }
}
