import { createPrivateKey, type KeyObject } from "node:crypto";
import { z } from "zod";
import { OperatorError } from "../errors";
import { readSettings } from "../settings";

const COUNT_RULE = "must be a whole number above 0";
const KEY_RULE = "must be the text of Apple's .p8 key file";

const issuer = z.url({ protocol: /^https?$/, error: "must be an http or https address" });

const privateKey = z.string().transform((pem, context) => {
  try {
    return createPrivateKey(pem.replaceAll("\\n", "\n"));
  } catch {
    context.addIssue(KEY_RULE);
    return z.NEVER;
  }
});

const settingsSchema = z.object({
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: "must start with smtp:// or smtps://" })
    .optional(),
  MAIL_FROM: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(",").map((entry) => entry.trim()))
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(["loopback", "uniquelocal"])],
          "must list addresses, ranges, loopback or uniquelocal",
        ),
      ),
    )
    .optional(),
  THROTTLE_LIMIT: z.coerce.number(COUNT_RULE).int(COUNT_RULE).min(1, COUNT_RULE).default(100),
  TEST_PURCHASES: z.stringbool("must be true or false").optional(),
  GOOGLE_ISSUER: issuer.default("https://accounts.google.com"),
  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
  APPLE_ISSUER: issuer.default("https://appleid.apple.com"),
  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: privateKey.optional(),
});

export interface AppleConfig {
  issuer: string;
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

/** A provider is on when all of its settings are given, and off when none is. */
function allOrNone<Values extends object>(issuer: string, values: Values, names: string) {
  const given = Object.values(values).filter(Boolean).length;
  if (given === 0) return undefined;
  if (given < Object.keys(values).length) throw new OperatorError(`Set all of ${names}, or none.`);
  return { issuer, ...(values as { [Name in keyof Values]: NonNullable<Values[Name]> }) };
}

export function readAccountConfig(env: NodeJS.ProcessEnv) {
  const settings = readSettings(settingsSchema, env);
  const google = allOrNone(
    settings.GOOGLE_ISSUER,
    { clientId: settings.GOOGLE_CLIENT_ID, clientSecret: settings.GOOGLE_CLIENT_SECRET },
    "GOOGLE_CLIENT_ID and GOOGLE_CLIENT_SECRET",
  );
  const apple: AppleConfig | undefined = allOrNone(
    settings.APPLE_ISSUER,
    {
      clientId: settings.APPLE_CLIENT_ID,
      teamId: settings.APPLE_TEAM_ID,
      keyId: settings.APPLE_KEY_ID,
      privateKey: settings.APPLE_PRIVATE_KEY,
    },
    "APPLE_CLIENT_ID, APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY",
  );
  return {
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    trustProxy: settings.TRUST_PROXY ?? false,
    throttleLimit: settings.THROTTLE_LIMIT,
    testPurchases: settings.TEST_PURCHASES,
    providers: { apple, google },
  };
}
