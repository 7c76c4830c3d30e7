import type { AddressInfo } from "node:net";
import { createApp } from "./app";
import type { Config } from "./config";
import { openStore } from "./db/open";
import { OperatorError, reasonOf } from "./errors";

/** How long requests in progress get to finish when the server is told to stop. */
const GRACE_MS = 5000;

/** Serves until SIGINT or SIGTERM. */
export async function serve(config: Config, webRoot: string): Promise<void> {
  const store = await openStore(config);
  const app = await createApp({ services: { ...store, config, now: Date.now }, webRoot });
  try {
    await app.ready();
    await app.listen({ port: config.port, host: config.host }).catch((error) => {
      throw new OperatorError(
        error.code === "EADDRINUSE"
          ? `Port ${config.port} is in use. Stop what uses it, or set PORT to another.`
          : `Cannot listen at ${config.listenUrl} (${reasonOf(error)}). Check HOST and PORT.`,
      );
    });
    config.port = (app.server.address() as AddressInfo).port;
    const stopped = new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
    console.log(`Nested List Notes is running at ${config.listenUrl}`);
    console.log(`Its data is in ${config.databaseUrl ? "PostgreSQL" : config.dataDir}`);
    await stopped;
  } finally {
    setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
    await app.close();
    await store.close();
  }
}
