import type { Database } from "better-sqlite3";
import { reasonOf } from "../errors";
import type { Db } from "./schema";

/** A rewrite that is quicker than this is done before every reply that asks for one. */
const QUICK_MS = 250;
/** After a slower one the server rests this many times as long, so that erasing can't stall it. */
const REST_FACTOR = 50;
const RETRY_MS = 30_000;

/**
 * Takes erased text out of SQLite's files. `secure_delete` zeroes a row where it lies, but leaves
 * the copies that page splits made of it earlier, so the whole file is rewritten. Until that is
 * done, the header's `user_version` is 1, which outlasts the process.
 */
export class Scrubber {
  private restsUntil = 0;
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly database: Database,
    private readonly db: Db,
  ) {}

  scrub(): Promise<void> {
    return this.alone(() => {
      this.database.pragma("user_version = 1");
      this.work();
    });
  }

  /** Does what an earlier process, or a rest, has left undone. */
  catchUp(): Promise<void> {
    return this.alone(() => this.work());
  }

  async finish(): Promise<void> {
    this.restsUntil = 0;
    await this.catchUp();
    clearTimeout(this.timer);
  }

  /** Holding Kysely's one connection keeps every transaction out. */
  private alone(work: () => void): Promise<void> {
    return this.db.connection().execute(async () => {
      try {
        work();
      } catch (error) {
        console.error(`Cannot yet clear erased text from the database file: ${reasonOf(error)}`);
        this.comeBackIn(RETRY_MS);
      }
    });
  }

  private work(): void {
    clearTimeout(this.timer);
    if (this.database.pragma("user_version", { simple: true })) {
      const start = performance.now();
      if (start < this.restsUntil) {
        this.comeBackIn(this.restsUntil - start);
      } else {
        this.database.exec("vacuum; pragma user_version = 0");
        const took = performance.now() - start;
        if (took > QUICK_MS) this.restsUntil = start + took * REST_FACTOR;
      }
    }
    // A backup that is being taken holds the log open.
    const isBusy = this.database.pragma("wal_checkpoint(truncate)", { simple: true });
    if (isBusy) this.comeBackIn(RETRY_MS);
  }

  private comeBackIn(ms: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.catchUp(), ms);
  }
}
