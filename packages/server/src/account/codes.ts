import { randomInt } from "node:crypto";
import { CODE_LENGTH } from "@nested-list-notes/sync/account-api";
import { lockUser, type UserRow } from "../db/stamps";
import { ApiError } from "../errors";
import { codeMail } from "../mail/messages";
import type { AccountContext } from "./context";
import { matchesSlowHash, slowHash } from "./secrets";
import type { CodePurpose } from "./tables";
import { throttleCodes } from "./throttle";

const LIFETIME_MS = 10 * 60 * 1000;
const MAX_TRIES = 5;

export function wrongCode(): ApiError {
  return new ApiError(
    400,
    "wrong_code",
    "That code is wrong or no longer valid. Check it, or ask for a new one.",
    { field: "code" },
  );
}

export async function makeCode() {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
  return { code, hash: await slowHash(code) };
}

/** A new code takes the place of the last one for the same purpose. */
export async function storeCode(
  { db, now }: AccountContext,
  user: UserRow,
  purpose: CodePurpose,
  email: string,
  hash: string,
) {
  const fresh = { email, code_hash: hash, tries: 0, expires_at: now() + LIFETIME_MS };
  await db.transaction().execute(async (trx) => {
    // A code made for an address or a password that has just been replaced must not outlive it.
    const current = await lockUser(trx, user.id);
    if (current.email !== user.email || current.password_hash !== user.password_hash) return;
    await trx
      .insertInto("codes")
      .values({ user_id: user.id, purpose, ...fresh })
      .onConflict((conflict) => conflict.columns(["user_id", "purpose"]).doUpdateSet(fresh))
      .execute();
  });
}

export async function sendCode(
  context: AccountContext,
  user: UserRow,
  purpose: CodePurpose,
  email = user.email,
) {
  const refund = await throttleCodes(context, email);
  const { code, hash } = await makeCode();
  await storeCode(context, user, purpose, email, hash);
  await context.mailer.send(codeMail(user, email, purpose, code)).catch(async (error) => {
    await refund();
    throw error;
  });
  return { message: `A code was sent to ${email}.` };
}

/** Uses the code up, and returns the address that it was sent to. */
export async function redeemCode(
  { db, now }: AccountContext,
  userId: string,
  purpose: CodePurpose,
  code: string,
): Promise<string> {
  // The try is counted first, so that guesses made at once get no more than guesses in turn.
  const stored = await db
    .updateTable("codes")
    .set((eb) => ({ tries: eb("tries", "+", 1) }))
    .where("user_id", "=", userId)
    .where("purpose", "=", purpose)
    .where("tries", "<", MAX_TRIES)
    .where("expires_at", ">", now())
    .returning("code_hash")
    .executeTakeFirst();
  if (!(await matchesSlowHash(code, stored?.code_hash)) || !stored) throw wrongCode();
  const used = await db
    .deleteFrom("codes")
    .where("user_id", "=", userId)
    .where("code_hash", "=", stored.code_hash)
    .returning("email")
    .executeTakeFirstOrThrow(wrongCode);
  return used.email;
}
