import {
  eraseRequestSchema,
  pullQuerySchema,
  pullReplySchema,
  pushReplySchema,
  pushRequestSchema,
} from "@nested-list-notes/sync/schemas";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import { authenticate } from "../account/authenticate";
import { readUser } from "../account/users";
import type { Services } from "../services";
import { eraseBranches } from "./erase";
import { checkHistory, PAGE_ROWS, readPullPage } from "./pull";
import { applyPush } from "./push";
import { readPush } from "./read-push";

const MAX_WAIT_SECONDS = 60;

export const syncRoutes: FastifyPluginAsyncZod<{ services: Services; pageSize?: number }> = async (
  app,
  { services, pageSize = PAGE_ROWS },
) => {
  const { db, wakeUps, now } = services;
  let isClosing = false;
  app.addHook("preClose", async () => {
    isClosing = true;
    wakeUps.deliverToAll();
  });

  app.post(
    "/sync/push",
    {
      schema: {
        summary: "Apply a device's changes in order, all or none",
        body: pushRequestSchema,
        response: { 200: pushReplySchema },
      },
      validatorCompiler: () => (body) => {
        try {
          return { value: readPush(body) };
        } catch (error) {
          return { error: error as Error };
        }
      },
    },
    async ({ auth: { userId }, body }) => {
      const notices = await db.transaction().execute((trx) => applyPush(trx, userId, body, now()));
      await wakeUps.wake(userId);
      return { notices };
    },
  );

  app.get(
    "/sync/pull",
    {
      schema: {
        summary: "Get the rows stamped after `since`, waiting up to `wait` seconds for some",
        querystring: pullQuerySchema,
        response: { 200: pullReplySchema },
      },
    },
    async (request, reply) => {
      const { auth, query } = request;
      let isOver = query.wait === 0;
      let wake = () => {};
      const end = () => {
        isOver = true;
        wake();
      };
      const timer = setTimeout(end, Math.min(query.wait, MAX_WAIT_SECONDS) * 1000);
      const stopListening = wakeUps.listen(auth.userId, () => wake());
      reply.raw.once("close", end);
      try {
        for (;;) {
          // Armed before the look, so that nothing falls between the two.
          const woken = new Promise<void>((resolve) => {
            wake = resolve;
          });
          if (query.wait > 0) await authenticate(services, request);
          const user = await readUser(db, auth.userId);
          await checkHistory(db, user, query);
          if (user.last_stamp > query.since || isOver || isClosing) break;
          await woken;
        }
      } finally {
        clearTimeout(timer);
        stopListening();
        if (isClosing) reply.header("connection", "close");
      }
      const page = await readPullPage(db, auth.userId, query.since, pageSize);
      // Fastify sends a string as it is, past the schema that describes it.
      return reply.type("application/json; charset=utf-8").send(page as never);
    },
  );

  app.post(
    "/items/erase",
    {
      schema: {
        summary: "Erase deleted items, and all below them, for good",
        body: eraseRequestSchema,
        response: { 204: z.null() },
      },
    },
    async ({ auth: { userId }, body: { ids } }, reply) => {
      await db.transaction().execute((trx) => eraseBranches(trx, userId, ids, now()));
      await services.scrub();
      await wakeUps.wake(userId);
      return reply.status(204).send(null);
    },
  );
};
