import { Kysely, PostgresDialect, sql } from "kysely";
import pg from "pg";
import { reasonOf } from "../errors";
import { migrate } from "./migrations";
import type { Tables } from "./schema";
import type { Store } from "./store";
import { WakeUps } from "./wake-ups";

const CHANNEL = "nested_list_notes";
const RECONNECT_MS = 1000;

// Stamps and times are bigints that fit a number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

function reportLoss(error: unknown): void {
  console.error(`Lost a connection to PostgreSQL: ${reasonOf(error)}`);
}

/** Holds one connection that hears every process's wake-ups, and returns how to end it. */
async function listen(settings: pg.ClientConfig, wakeUps: WakeUps): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;

  async function connect(): Promise<void> {
    client = new pg.Client(settings)
      .on("notification", ({ payload = "" }) => wakeUps.deliver(payload))
      .on("error", reportLoss)
      .once("end", () => {
        retry = setTimeout(() => connect().catch(reportLoss), RECONNECT_MS);
      });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    // What was sent while nobody listened is gone, so every waiting pull looks again.
    wakeUps.deliverToAll();
  }

  async function stop(): Promise<void> {
    await client.end();
    clearTimeout(retry);
  }

  await connect().catch(async (error) => {
    await stop();
    throw error;
  });
  return stop;
}

export async function openPostgres(connectionString: string): Promise<Store> {
  const settings = { connectionString, connectionTimeoutMillis: 10_000, keepAlive: true };
  const pool = new pg.Pool(settings)
    // The pool hears of an idle connection's loss only; unheard, a busy one's would end the process.
    .on("connect", (client) => client.on("error", () => {}))
    .on("error", reportLoss);
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  const wakeUps = new WakeUps((userId) => sql`select pg_notify(${CHANNEL}, ${userId})`.execute(db));
  try {
    await migrate(db, sql`begin; select pg_advisory_xact_lock(hashtext(${sql.lit(CHANNEL)}))`);
    const stopListening = await listen(settings, wakeUps);
    return {
      db,
      wakeUps,
      // Autovacuum reclaims dead rows, and the files are the database server's own.
      scrub: async () => {},
      async close() {
        await stopListening();
        await db.destroy();
      },
    };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
