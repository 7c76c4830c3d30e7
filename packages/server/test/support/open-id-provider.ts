import { generateKeyPairSync } from "node:crypto";
import { text } from "node:stream/consumers";
import { OAuth2Server } from "oauth2-mock-server";

/** A local OpenID server that plays both Apple and Google. It signs in whoever `claims` describes. */
export async function startProvider() {
  const server = new OAuth2Server();
  await server.issuer.keys.generate("RS256");
  await server.start(0, "127.0.0.1");
  server.issuer.url = `http://127.0.0.1:${server.address().port}`;
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const provider = {
    service: server.service,
    claims: {},
    /** The forms that were posted to revoke a token. */
    revocations: [],
    appleKey: publicKey,
    env: {
      GOOGLE_ISSUER: server.issuer.url,
      GOOGLE_CLIENT_ID: "google-client",
      GOOGLE_CLIENT_SECRET: "google-secret",
      APPLE_ISSUER: server.issuer.url,
      APPLE_CLIENT_ID: "apple-client",
      APPLE_TEAM_ID: "TEAM",
      APPLE_KEY_ID: "KEY",
      APPLE_PRIVATE_KEY: privateKey.export({ type: "pkcs8", format: "pem" }).toString(),
    },
    stop: () => server.stop(),
  };
  server.service.on("beforeTokenSigning", ({ payload }) => Object.assign(payload, provider.claims));
  server.service.on("beforeRevoke", (_reply, request) => {
    provider.revocations.push(
      text(request).then((form) => Object.fromEntries(new URLSearchParams(form))),
    );
  });
  return provider;
}
