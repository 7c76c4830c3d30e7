import type { Proof } from "@nested-list-notes/sync/account-api";
import type { FastifyRequest } from "fastify";
import type { UserRow } from "../db/stamps";
import { ApiError } from "../errors";
import { redeemCode } from "./codes";
import type { AccountContext } from "./context";
import { matchesSlowHash } from "./secrets";
import { throttleProof } from "./throttle";

/** A token alone is not enough for a sensitive step. A refusal is never a 401, which would sign out. */
export async function requireProof(
  context: AccountContext,
  request: FastifyRequest<{ Body: Proof }>,
  user: UserRow,
): Promise<void> {
  const field = user.password_hash ? "password" : "code";
  const secret = request.body[field];
  if (!secret) {
    const message =
      field === "password" ? "Enter your password." : "Ask for a code, and enter it to confirm.";
    throw new ApiError(400, "proof_required", message, { field });
  }
  if (field === "code") return void (await redeemCode(context, user.id, "confirm", secret));
  const refund = await throttleProof(context, request.auth.sessionId);
  if (!(await matchesSlowHash(secret, user.password_hash))) {
    throw new ApiError(403, "wrong_password", "That password is wrong.", { field });
  }
  await refund();
}
