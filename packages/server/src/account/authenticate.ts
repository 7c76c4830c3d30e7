import type { FastifyRequest } from "fastify";
import { accountGone } from "../db/stamps";
import { ApiError } from "../errors";
import type { Services } from "../services";
import { fastHash } from "./secrets";
import { IDLE_LIMIT_MS } from "./sessions";

/** A device's last use is written this seldom, so that most requests only read. */
const LAST_USE_STEP_MS = 5 * 60 * 1000;

export async function authenticate(
  { db, now }: Pick<Services, "db" | "now">,
  request: FastifyRequest,
) {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1] ?? "";
  const tokenHash = fastHash(token);
  const session = await db
    .selectFrom("sessions")
    .select(["id", "user_id", "revoked", "last_used_at"])
    .where("token_hash", "=", tokenHash)
    .where("last_used_at", ">", now() - IDLE_LIMIT_MS)
    .executeTakeFirst();
  if (!session) throw new ApiError(401, "unauthorized", "Sign in to continue.");
  if (session.user_id === null) throw accountGone();
  if (session.revoked) {
    throw new ApiError(401, "signed_out", "This device was signed out from another device.");
  }
  if (now() - session.last_used_at > LAST_USE_STEP_MS) {
    await db
      .updateTable("sessions")
      .set({ last_used_at: now() })
      .where("token_hash", "=", tokenHash)
      .execute();
  }
  return { userId: session.user_id, sessionId: session.id };
}
