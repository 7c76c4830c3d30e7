import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { ApiError } from "../errors";

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
const APP_PATH = /^\/(item\/[\w-]+|delete-account)(\?|$)/;

/** The web app's page; empty where the app has not been built, as beside Metro. */
export function readPage(webRoot: string | undefined): string {
  const file = webRoot && join(webRoot, "index.html");
  return file && existsSync(file) ? readFileSync(file, "utf8") : "";
}

export async function serveFiles(app: FastifyInstance, root: string) {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    dotfiles: "ignore",
    cacheControl: false,
    setHeaders(response, path) {
      response.setHeader("vary", "accept-encoding");
      const isHashed = HASHED_NAME.test(path.slice(root.length));
      response.setHeader(
        "cache-control",
        isHashed ? "public, max-age=31536000, immutable" : "no-cache",
      );
    },
  });
}

/** A browser that opens any other address gets the app, which reads the address itself. */
export function answerUnknownPaths(app: FastifyInstance, page: string): void {
  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.headers.accept?.includes("text/html") || APP_PATH.test(request.url);
    if (!page || !wantsPage || !["GET", "HEAD"].includes(request.method)) {
      throw new ApiError(404, "not_found", "There is no such route.");
    }
    return reply.type("text/html; charset=utf-8").header("cache-control", "no-cache").send(page);
  });
}
