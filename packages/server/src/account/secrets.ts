import { createHash, randomBytes } from "node:crypto";
import { hash, verify } from "@node-rs/argon2";

export function randomToken(): string {
  return randomBytes(32).toString("base64url");
}

/** For values too random to guess. It is also PKCE's S256. */
export function fastHash(value: string): string {
  return createHash("sha256").update(value).digest("base64url");
}

/** Argon2id, for what could be guessed: passwords and codes. Keyboards differ in how they compose. */
export function slowHash(secret: string): Promise<string> {
  return hash(secret.normalize("NFKC"), { memoryCost: 19_456, timeCost: 2, parallelism: 1 });
}

/** Takes as long without a hash as with one, so that the time doesn't tell who has an account. */
export async function matchesSlowHash(secret: string, stored?: string | null): Promise<boolean> {
  if (stored) return verify(stored, secret.normalize("NFKC"));
  await slowHash(secret);
  return false;
}
