import type { z } from "zod";
import { OperatorError } from "./errors";

/** Reads environment variables, of which an empty one counts as unset. */
export function readSettings<Settings>(schema: z.ZodType<Settings>, env: NodeJS.ProcessEnv) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { data, error } = schema.safeParse(given);
  if (!error) return data;
  const faults = error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
  throw new OperatorError(faults.join(" "));
}
