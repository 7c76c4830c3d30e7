import type { Db } from "../db/schema";
import { ApiError } from "../errors";
import { slowHash } from "./secrets";
import { revokingSessions } from "./sessions";
import { updateUser } from "./users";

/** Returns the hash to store, unless the password is among the first that anyone would try. */
export async function acceptPassword(password: string, email: string, field: string) {
  const refuse = (reason: string) => new ApiError(400, "weak_password", reason, { field });
  const { dictionary } = await import("@zxcvbn-ts/language-common");
  const plain = password.normalize("NFKC").toLowerCase();
  if (dictionary["passwords-common"].includes(plain) || new Set(plain).size === 1) {
    throw refuse("This password is too common, so it is easy to guess. Choose another.");
  }
  if (plain.trim() === email) {
    throw refuse("Your e-mail address is easy to guess. Choose another password.");
  }
  return slowHash(password);
}

/** Whatever the old password could have started ends with it: other devices, and codes on their way. */
export async function replacePassword(trx: Db, userId: string, hash: string, keptSessionId = "") {
  await updateUser(trx, userId, { password_hash: hash });
  await revokingSessions(trx, userId).where("id", "!=", keptSessionId).execute();
  await trx
    .deleteFrom("codes")
    .where("user_id", "=", userId)
    .where("purpose", "!=", "verify")
    .execute();
}
