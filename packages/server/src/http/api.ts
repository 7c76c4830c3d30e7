import compress from "@fastify/compress";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { sql } from "kysely";
import { z } from "zod";
import { authenticate } from "../account/authenticate";
import { PUBLIC } from "../account/context";
import { accountRoutes } from "../account/routes";
import type { Services } from "../services";
import { syncRoutes } from "../sync/routes";

declare module "fastify" {
  interface FastifyRequest {
    auth: Awaited<ReturnType<typeof authenticate>>;
  }
  interface FastifyContextConfig {
    /** Answers without a token. */
    public?: boolean;
  }
}

export interface ApiOptions {
  services: Services;
  /** The most rows that one pull returns. */
  pageSize?: number;
}

/** Every route of the API. Each needs a token unless it says otherwise. */
export const api: FastifyPluginAsyncZod<ApiOptions> = async (app, { services, pageSize }) => {
  // Requests stay uncompressed, so that the size limit is one on what is parsed.
  await app.register(compress, {
    globalDecompression: false,
    encodings: ["gzip"],
    zlibOptions: { level: 1 },
  });
  app.decorateRequest("auth");
  app.addHook("onRequest", async (request, reply) => {
    reply.header("cache-control", "no-store");
    if (!request.routeOptions.config.public) request.auth = await authenticate(services, request);
  });

  app.get(
    "/health",
    {
      config: PUBLIC,
      schema: {
        summary: "Check that the server and its database answer",
        response: { 200: z.object({ status: z.literal("ok") }) },
      },
    },
    async () => {
      await sql`select 1`.execute(services.db);
      return { status: "ok" as const };
    },
  );
  app.get("/openapi.json", { config: PUBLIC, schema: { summary: "Get this document" } }, async () =>
    app.swagger(),
  );
  await app.register(accountRoutes, { services });
  await app.register(syncRoutes, { services, pageSize });
};
