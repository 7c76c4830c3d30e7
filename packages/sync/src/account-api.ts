import { z } from "zod";
import type { User } from "./wire";

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 1024;
const MAX_NAME_LENGTH = 100;
export const CODE_LENGTH = 8;

/** Where platform sign-in hands its one-time code back: under the app's scheme or the web app. */
export const PLATFORM_RETURN_PATH = "platform-sign-in";

/** What the local purchase service gives as a receipt. It stands for no payment. */
export const TEST_RECEIPT = "test-receipt";

/** Browsers' rule, plus letters of any script. It lets through nothing that a mail header parses. */
const ADDRESS =
  /^[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u;
const ADDRESS_RULE = "Enter an e-mail address, such as name@example.com.";

export const emailSchema = z
  .string(ADDRESS_RULE)
  .trim()
  .max(254, { error: ADDRESS_RULE, abort: true })
  .toLowerCase()
  .normalize()
  .regex(ADDRESS, ADDRESS_RULE);

const password = z
  .string("Enter your password.")
  .min(1, "Enter your password.")
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

const newPassword = z
  .string("Enter a password.")
  .refine(
    (text) => [...text.slice(0, MAX_PASSWORD_LENGTH)].length >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  )
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

const CODE_RULE = `Enter the ${CODE_LENGTH} digits from the e-mail.`;
const code = z
  .string(CODE_RULE)
  .trim()
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), CODE_RULE);

/** One line of text: breaks and other control characters become a space. */
export const nameSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s\p{Cc}\p{Cs}]+/gu, " "))
  .trim()
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);

const secret = z.string().regex(/^[\w.~-]{1,256}$/);

export const providerSchema = z.enum(["apple", "google"]);
export type Provider = z.infer<typeof providerSchema>;
export const PROVIDER_NAMES: Record<Provider, string> = { apple: "Apple", google: "Google" };

const platformSchema = z.enum(["ios", "android", "web", "other"]);
const device = z.object({ name: nameSchema, platform: platformSchema }).optional();
export type DeviceDescription = NonNullable<z.infer<typeof device>>;

/** Confirms a sensitive step: the password, or a mailed code where the account has none. */
export const proofSchema = z.object({ password: password.optional(), code: code.optional() });
export type Proof = z.infer<typeof proofSchema>;

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPassword,
  displayName: nameSchema.nullish(),
  device,
});
export const signInSchema = z.object({ email: emailSchema, password, device });
export const resetSchema = z.object({ email: emailSchema });
export const finishResetSchema = z.object({ email: emailSchema, code, newPassword, device });
export const profileSchema = z.object({ displayName: nameSchema.nullable() });
export const codeSchema = z.object({ code });
export const changeEmailSchema = proofSchema.extend({ email: emailSchema });
export const changePasswordSchema = proofSchema.extend({ newPassword });
export const purchaseSchema = z.object({ receipt: z.string().max(100_000) });

export const startPlatformSchema = z.object({
  provider: providerSchema,
  redirect_uri: z.string().max(512),
  state: secret,
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal("S256"),
});
const grant = { grant: secret, codeVerifier: secret };
export const platformSignInSchema = z.object({ ...grant, device });
export const linkSchema = proofSchema.extend(grant);

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  emailVerified: z.boolean(),
  displayName: z.string().nullable(),
  createdAt: z.number(),
  entitlement: z.enum(["none", "supporter"]),
  theme: z.enum(["system", "light", "dark"]),
}) satisfies z.ZodType<User>;

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const authOptionsSchema = z.object({ providers: z.array(providerSchema) });

export const accountSchema = authOptionsSchema.extend({
  user: userSchema,
  hasPassword: z.boolean(),
  identities: z.array(z.object({ provider: providerSchema, email: z.string().nullable() })),
  purchasesAvailable: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

const signedInDeviceSchema = z.object({
  id: z.string(),
  name: z.string(),
  platform: platformSchema,
  createdAt: z.number(),
  lastUsedAt: z.number(),
  current: z.boolean(),
});
export const devicesSchema = z.object({ devices: z.array(signedInDeviceSchema) });
export type SignedInDevice = z.infer<typeof signedInDeviceSchema>;

export const noticeSchema = z.object({ message: z.string() });
