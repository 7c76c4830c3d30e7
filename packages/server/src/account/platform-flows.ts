import type { Provider } from "@nested-list-notes/sync/account-api";
import type { Db } from "../db/schema";
import { ApiError } from "../errors";
import type { Services } from "../services";
import type { Checks } from "./open-id";
import { fastHash } from "./secrets";

export interface Identity {
  provider: Provider;
  subject: string;
  /** Only an address that the provider has verified. */
  email: string | null;
  refresh_token: string | null;
}

/** `challenge` is the app's PKCE challenge, which ties each stage to the app that began it. */
export interface Stages {
  started: {
    provider: Provider;
    checks: Checks;
    challenge: string;
    appState: string;
    returnTo: string;
  };
  granted: { identity: Identity; name: string | null; challenge: string };
}

const LIFETIMES_MS = { started: 10 * 60_000, granted: 2 * 60_000 };

function flowEnded(): ApiError {
  return new ApiError(400, "invalid_grant", "This sign-in is no longer valid. Start it again.");
}

export async function saveFlow<Stage extends keyof Stages>(
  { db, now }: Services,
  stage: Stage,
  key: string,
  details: Stages[Stage],
) {
  await db
    .insertInto("platform_flows")
    .values({
      key_hash: fastHash(key),
      stage,
      details: JSON.stringify(details),
      expires_at: now() + LIFETIMES_MS[stage],
    })
    .execute();
}

/** Each key works once. */
export async function takeFlow<Stage extends keyof Stages>(
  { db, now }: Services,
  stage: Stage,
  key: string,
): Promise<Stages[Stage]> {
  const { details } = await db
    .deleteFrom("platform_flows")
    .where("key_hash", "=", fastHash(key))
    .where("stage", "=", stage as keyof Stages)
    .where("expires_at", ">", now())
    .returning("details")
    .executeTakeFirstOrThrow(flowEnded);
  return JSON.parse(details);
}

export async function redeemGrant(
  services: Services,
  { grant, codeVerifier }: { grant: string; codeVerifier: string },
) {
  const granted = await takeFlow(services, "granted", grant);
  if (fastHash(codeVerifier) !== granted.challenge) throw flowEnded();
  return granted;
}

/** Drops grants that nobody redeemed, since they hold an address or a provider's id. */
export async function forgetGrants(db: Db, isTheirs: (identity: Identity) => boolean) {
  const grants = await db
    .selectFrom("platform_flows")
    .selectAll()
    .where("stage", "=", "granted")
    .execute();
  for (const { key_hash, details } of grants) {
    if (!isTheirs(JSON.parse(details).identity)) continue;
    await db.deleteFrom("platform_flows").where("key_hash", "=", key_hash).execute();
  }
}
