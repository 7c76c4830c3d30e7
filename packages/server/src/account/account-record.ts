import { type Account, providerSchema } from "@nested-list-notes/sync/account-api";
import type { FastifyRequest } from "fastify";
import type { Config } from "../config";
import type { Db } from "../db/schema";
import { lockUser, touchUser, type UserRow } from "../db/stamps";
import type { Services } from "../services";
import { authenticate } from "./authenticate";
import { readUser, toUser } from "./users";

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

export function configuredProviders({ account }: Config) {
  return providerSchema.options.filter((provider) => account.providers[provider]);
}

export function acceptsTestPurchases({ account, publicUrl }: Config): boolean {
  return account.testPurchases ?? LOOPBACK.test(new URL(publicUrl).hostname);
}

export function identitiesOf(db: Db, userId: string) {
  return db
    .selectFrom("identities")
    .selectAll()
    .where("user_id", "=", userId)
    .orderBy("provider")
    .execute();
}

export async function readAccount({ db, config }: Services, userId: string): Promise<Account> {
  const user = await readUser(db, userId);
  const identities = await identitiesOf(db, userId);
  return {
    user: toUser(user),
    hasPassword: user.password_hash !== null,
    identities: identities.map(({ provider, email }) => ({ provider, email })),
    providers: configuredProviders(config),
    purchasesAvailable: acceptsTestPurchases(config),
  };
}

/** Makes a change under the user's lock, then wakes their devices to pull it or be turned away. */
export async function changeAccount<Result>(
  { db, now, wakeUps }: Services,
  request: FastifyRequest,
  change: (trx: Db, user: UserRow) => Promise<Result>,
): Promise<Result> {
  const { userId } = request.auth;
  const result = await db.transaction().execute(async (trx) => {
    const user = await lockUser(trx, userId);
    // This device may have been signed out while its password was being checked.
    await authenticate({ db: trx, now }, request);
    await touchUser(trx, userId, now());
    return change(trx, user);
  });
  await wakeUps.wake(userId);
  return result;
}
