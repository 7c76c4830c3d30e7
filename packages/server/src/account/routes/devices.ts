import { devicesSchema } from "@nested-list-notes/sync/account-api";
import { z } from "zod";
import { ApiError } from "../../errors";
import type { AccountPlugin } from "../context";
import { IDLE_LIMIT_MS, revokingSessions } from "../sessions";

export const deviceRoutes: AccountPlugin = async (app, { context: { db, now, wakeUps } }) => {
  app.post(
    "/auth/signout",
    { schema: { summary: "End this device's token" } },
    async ({ auth }, reply) => {
      await db
        .deleteFrom("sessions")
        .where("user_id", "=", auth.userId)
        .where("id", "=", auth.sessionId)
        .execute();
      await wakeUps.wake(auth.userId);
      return reply.status(204).send();
    },
  );

  app.get(
    "/account/devices",
    { schema: { summary: "List the signed-in devices", response: { 200: devicesSchema } } },
    async ({ auth }) => {
      const sessions = await db
        .selectFrom("sessions")
        .select([
          "id",
          "device_name as name",
          "platform",
          "created_at as createdAt",
          "last_used_at as lastUsedAt",
        ])
        .where("user_id", "=", auth.userId)
        .where("revoked", "=", 0)
        .where("last_used_at", ">", now() - IDLE_LIMIT_MS)
        .orderBy("last_used_at", "desc")
        .execute();
      return {
        devices: sessions.map((device) => ({ ...device, current: device.id === auth.sessionId })),
      };
    },
  );

  app.delete(
    "/account/devices",
    { schema: { summary: "Sign out all other devices" } },
    async ({ auth }, reply) => {
      await revokingSessions(db, auth.userId).where("id", "!=", auth.sessionId).execute();
      await wakeUps.wake(auth.userId);
      return reply.status(204).send();
    },
  );

  app.delete(
    "/account/devices/:id",
    { schema: { summary: "Sign out one device", params: z.object({ id: z.uuid() }) } },
    async ({ auth, params }, reply) => {
      await revokingSessions(db, auth.userId)
        .where("id", "=", params.id)
        .returning("id")
        .executeTakeFirstOrThrow(
          () => new ApiError(404, "not_found", "That device is no longer signed in."),
        );
      await wakeUps.wake(auth.userId);
      return reply.status(204).send();
    },
  );
};
