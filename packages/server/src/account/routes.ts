import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { createMailer } from "../mail/mailer";
import type { Services } from "../services";
import { addressRoutes } from "./routes/address";
import { deletionRoutes } from "./routes/deletion";
import { deviceRoutes } from "./routes/devices";
import { identityRoutes } from "./routes/identities";
import { passwordRoutes } from "./routes/password";
import { platformRoutes } from "./routes/platform";
import { profileRoutes } from "./routes/profile";
import { signInRoutes } from "./routes/sign-in";
import { IDLE_LIMIT_MS } from "./sessions";
import { Throttled } from "./throttle";

const SWEEP_EVERY_MS = 10 * 60 * 1000;

/** Queries ignore what has expired; this only keeps it from being stored for longer than it is used. */
async function sweep({ db, now }: Services): Promise<void> {
  for (const table of ["attempts", "codes", "platform_flows"] as const) {
    await db.deleteFrom(table).where("expires_at", "<=", now()).execute();
  }
  await db
    .deleteFrom("sessions")
    .where("last_used_at", "<=", now() - IDLE_LIMIT_MS)
    .execute();
}

export const accountRoutes: FastifyPluginAsyncZod<{ services: Services }> = async (
  app,
  { services },
) => {
  const mailer = createMailer(services.config, app.log);
  const sweeper = setInterval(
    () => sweep(services).catch((error) => app.log.error(error.stack)),
    SWEEP_EVERY_MS,
  ).unref();
  app.addHook("onReady", () => sweep(services));
  app.addHook("onClose", async () => {
    clearInterval(sweeper);
    await mailer.drain();
  });
  app.addHook("onError", async (_request, reply, error) => {
    if (error instanceof Throttled) reply.header("retry-after", error.seconds);
  });

  const plugins = [
    signInRoutes,
    passwordRoutes,
    platformRoutes,
    profileRoutes,
    addressRoutes,
    identityRoutes,
    deviceRoutes,
    deletionRoutes,
  ];
  for (const plugin of plugins) await app.register(plugin, { context: { ...services, mailer } });
};
