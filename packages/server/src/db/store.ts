import type { Db } from "./schema";
import type { WakeUps } from "./wake-ups";

/** An open, migrated database. The two kinds differ only in this and in `bulk.ts`. */
export interface Store {
  db: Db;
  wakeUps: WakeUps;
  /** Call after committing an erasure, so that the old text leaves the files too. */
  scrub(): Promise<void>;
  close(): Promise<void>;
}
