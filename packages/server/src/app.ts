import swagger from "@fastify/swagger";
import { MAX_REQUEST_BYTES } from "@nested-list-notes/sync/wire";
import Fastify, { type FastifyInstance } from "fastify";
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from "fastify-type-provider-zod";
import { version } from "../../../package.json";
import { type ApiOptions, api } from "./http/api";
import { replyWithError } from "./http/error-replies";
import { addHeaders } from "./http/headers";
import { answerUnknownPaths, readPage, serveFiles } from "./http/web-app";

interface AppOptions extends ApiOptions {
  /** The folder of the web build. */
  webRoot?: string;
}

export async function createApp({ webRoot, ...options }: AppOptions): Promise<FastifyInstance> {
  const { config } = options.services;
  const app = Fastify({
    bodyLimit: MAX_REQUEST_BYTES,
    requestTimeout: 300_000,
    trustProxy: config.account.trustProxy,
    frameworkErrors: replyWithError,
    logger: {
      level: config.logLevel,
      // No query: a sign-in provider's callback carries its code there.
      serializers: { req: ({ method, url }) => ({ method, url: url.split("?")[0] }) },
    },
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);

  const page = readPage(webRoot);
  await addHeaders(app, page, config.publicUrl.startsWith("https:"));
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Nested List Notes", version },
      components: { securitySchemes: { token: { type: "http", scheme: "bearer" } } },
    },
    transform(input) {
      const { schema, url } = jsonSchemaTransform(input);
      const security = input.route.config?.public ? [] : [{ token: [] }];
      return { schema: { ...schema, security }, url };
    },
  });
  await app.register(api, options);
  if (webRoot && page) await serveFiles(app, webRoot);
  answerUnknownPaths(app, page);
  return app;
}
