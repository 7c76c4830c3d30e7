import {
  eraseRequestSchema,
  pullQuerySchema,
  pullReplySchema,
  pushReplySchema,
  pushRequestSchema,
} from "@nested-list-notes/sync/schemas";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import type { Services } from "../services";
import { eraseBranches } from "./erase";
import { PAGE_ROWS, readPullPage } from "./pull";
import { applyPush } from "./push";
import { readPush } from "./read-push";
import { holdPulls } from "./waiting-pull";

export const syncRoutes: FastifyPluginAsyncZod<{ services: Services; pageSize?: number }> = async (
  app,
  { services, pageSize = PAGE_ROWS },
) => {
  const { db, wakeUps, now } = services;
  const waitForNews = holdPulls(app, services);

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
      const user = await waitForNews(request, reply);
      const page = await readPullPage(db, user, request.query.since, pageSize);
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
