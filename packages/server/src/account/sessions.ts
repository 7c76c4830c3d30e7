import { randomUUID } from "node:crypto";
import type { DeviceDescription, SignedIn } from "@nested-list-notes/sync/account-api";
import type { Db } from "../db/schema";
import type { UserRow } from "../db/stamps";
import { fastHash, randomToken } from "./secrets";
import { toUser } from "./users";

export const IDLE_LIMIT_MS = 90 * 24 * 60 * 60 * 1000;

export async function startSession(
  db: Db,
  user: UserRow,
  device: DeviceDescription | undefined,
  now: number,
): Promise<SignedIn> {
  const token = randomToken();
  await db
    .insertInto("sessions")
    .values({
      token_hash: fastHash(token),
      id: randomUUID(),
      user_id: user.id,
      device_name: device?.name ?? "",
      platform: device?.platform ?? "other",
      created_at: now,
      last_used_at: now,
    })
    .execute();
  return { token, user: toUser(user) };
}

/** An update that signs out the user's devices, for the caller to narrow and run. */
export function revokingSessions(db: Db, userId: string) {
  return db
    .updateTable("sessions")
    .set({ revoked: 1, device_name: "", platform: "other" })
    .where("user_id", "=", userId)
    .where("revoked", "=", 0);
}
