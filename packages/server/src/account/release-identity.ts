import type { FastifyBaseLogger } from "fastify";
import type { Config } from "../config";
import { reasonOf } from "../errors";
import { revokeAtApple } from "./open-id";
import type { Identity } from "./platform-flows";

/** Tells Apple that the link is over. Its being down never keeps someone from leaving. */
export async function releaseIdentity(
  config: Config,
  { refresh_token }: Identity,
  log: FastifyBaseLogger,
) {
  if (!refresh_token) return;
  await revokeAtApple(config, refresh_token).catch((error) => {
    log.error(`Apple's token could not be revoked: ${reasonOf(error)}`);
  });
}
