import type { Provider } from "@nested-list-notes/sync/account-api";
import { SignJWT } from "jose";
import * as openId from "openid-client";
import type { Config } from "../config";
import type { AppleConfig } from "./config";

export const CALLBACK_PATH = "/auth/platform/callback";

const REQUEST_PARAMETERS = {
  // Apple refuses to send a name or an address in a query.
  apple: { scope: "name email", response_mode: "form_post" },
  google: { scope: "openid email profile", prompt: "select_account" },
};

export interface Checks {
  nonce: string;
  codeVerifier?: string;
}

/** Apple issues no secret: each call carries a short JWT, signed with the developer's key. */
function appleSecret({ issuer, clientId, teamId, keyId, privateKey }: AppleConfig) {
  return new SignJWT()
    .setProtectedHeader({ alg: "ES256", kid: keyId })
    .setIssuer(teamId)
    .setSubject(clientId)
    .setAudience(issuer)
    .setIssuedAt()
    .setExpirationTime("5m")
    .sign(privateKey);
}

async function connect(config: Config, provider: Provider) {
  const settings = config.account.providers[provider];
  if (!settings) throw new Error(`Sign-in with ${provider} is not set up`);
  const secret = "privateKey" in settings ? await appleSecret(settings) : settings.clientSecret;
  const issuer = new URL(settings.issuer);
  // Without the first of these, the library trusts TLS and leaves the ID token's signature unchecked.
  const execute = [openId.enableNonRepudiationChecks];
  if (issuer.protocol === "http:") execute.push(openId.allowInsecureRequests);
  return openId.discovery(issuer, settings.clientId, secret, undefined, { execute, timeout: 10 });
}

/** Where to send the user, and what to hold the provider's answer against. */
export async function authorizationRequest(config: Config, provider: Provider, state: string) {
  const client = await connect(config, provider);
  const codeVerifier = client.serverMetadata().supportsPKCE()
    ? openId.randomPKCECodeVerifier()
    : undefined;
  const checks: Checks = { nonce: openId.randomNonce(), codeVerifier };
  const url = openId.buildAuthorizationUrl(client, {
    ...REQUEST_PARAMETERS[provider],
    redirect_uri: config.publicUrl + CALLBACK_PATH,
    state,
    nonce: checks.nonce,
    ...(codeVerifier && {
      code_challenge: await openId.calculatePKCECodeChallenge(codeVerifier),
      code_challenge_method: "S256",
    }),
  });
  return { url, checks };
}

/** Trades the provider's code for an ID token, and checks all that the token claims. */
export async function verifyAnswer(
  config: Config,
  provider: Provider,
  answer: Record<string, string>,
  checks: Checks,
) {
  const url = new URL(`${config.publicUrl}${CALLBACK_PATH}?${new URLSearchParams(answer)}`);
  const tokens = await openId.authorizationCodeGrant(await connect(config, provider), url, {
    expectedState: answer.state,
    expectedNonce: checks.nonce,
    pkceCodeVerifier: checks.codeVerifier,
  });
  // An expected nonce makes the ID token a requirement.
  return { claims: tokens.claims() as openId.IDToken, refreshToken: tokens.refresh_token };
}

export async function revokeAtApple(config: Config, refreshToken: string): Promise<void> {
  await openId.tokenRevocation(await connect(config, "apple"), refreshToken, {
    token_type_hint: "refresh_token",
  });
}
