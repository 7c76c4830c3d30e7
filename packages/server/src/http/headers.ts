import { createHash } from "node:crypto";
import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import type { FastifyInstance } from "fastify";

function inlineScriptHashes(page: string): string[] {
  return [...page.matchAll(/<script>(.*?)<\/script>/gs)].map(([, script = ""]) => {
    // A browser hashes the script after it has normalised the line ends.
    const hash = createHash("sha256").update(script.replaceAll("\r\n", "\n"));
    return `'sha256-${hash.digest("base64")}'`;
  });
}

export async function addHeaders(app: FastifyInstance, page: string, isHttps: boolean) {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        scriptSrc: ["'self'", ...inlineScriptHashes(page)],
        // react-native-web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "data:"],
        fontSrc: ["'self'"],
        manifestSrc: ["'self'"],
        workerSrc: ["'self'"],
        // The user may name another server on Sign-in.
        connectSrc: ["'self'", "https:", "http://localhost:*", "http://127.0.0.1:*"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // Platform sign-in runs in a pop-up, which must still reach its opener when it comes back.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    xFrameOptions: { action: "deny" },
  });
  // No cookie is used, so another origin can do only what its own bearer token allows.
  await app.register(cors, {
    methods: ["GET", "POST", "PATCH", "DELETE"],
    exposedHeaders: ["retry-after"],
    maxAge: 7200,
  });
}
