import { isIPv6 } from "node:net";
import { resolve } from "node:path";
import envPaths from "env-paths";
import { z } from "zod";
import { readAccountConfig } from "./account/config";
import { readSettings } from "./settings";

const PORT_RULE = "must be a number from 0 to 65535";

const settingsSchema = z.object({
  PORT: z.coerce
    .number(PORT_RULE)
    .int(PORT_RULE)
    .min(0, PORT_RULE)
    .max(65535, PORT_RULE)
    .default(8787),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z.string().default(envPaths("nested-list-notes", { suffix: "" }).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
    .optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, abort: true, error: "must be an http or https address" })
    .refine((url) => new URL(url).pathname === "/", "must have no path")
    .optional(),
  LOG_LEVEL: z
    .enum(["silent", "error", "warn", "info"], "must be silent, error, warn or info")
    .default("warn"),
});

export type Config = ReturnType<typeof readConfig>;

export function readConfig(env: NodeJS.ProcessEnv) {
  const settings = readSettings(settingsSchema, env);
  return {
    /** 0 asks for a free port, and gives way to the real one once the server listens. */
    port: settings.PORT,
    host: settings.HOST,
    dataDir: resolve(settings.DATA_DIR),
    databaseUrl: settings.DATABASE_URL,
    logLevel: settings.LOG_LEVEL,
    account: readAccountConfig(env),
    get listenUrl(): string {
      return `http://${isIPv6(this.host) ? `[${this.host}]` : this.host}:${this.port}`;
    },
    get publicUrl(): string {
      return settings.PUBLIC_URL ? new URL(settings.PUBLIC_URL).origin : this.listenUrl;
    },
  };
}
