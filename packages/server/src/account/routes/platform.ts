import formBody from "@fastify/formbody";
import {
  emailSchema,
  nameSchema,
  PLATFORM_RETURN_PATH,
  PROVIDER_NAMES,
  type Provider,
  platformSignInSchema,
  signedInSchema,
  startPlatformSchema,
} from "@nested-list-notes/sync/account-api";
import type { FastifyReply } from "fastify";
import { z } from "zod";
import type { Db } from "../../db/schema";
import { ApiError, reasonOf } from "../../errors";
import { type AccountPlugin, PUBLIC } from "../context";
import { authorizationRequest, CALLBACK_PATH, verifyAnswer } from "../open-id";
import { type Identity, redeemGrant, type Stages, saveFlow, takeFlow } from "../platform-flows";
import { randomToken } from "../secrets";
import { startSession } from "../sessions";
import { throttleNetwork } from "../throttle";
import { createUser, readUser } from "../users";

const APP_RETURN = `nestedlistnotes://${PLATFORM_RETURN_PATH}`;
/** Google's word for it, and Apple's. */
const TURNED_BACK = ["access_denied", "user_cancelled_authorize"];

const answerSchema = z.object({ state: z.string() }).catchall(z.string());
type Answer = z.infer<typeof answerSchema>;

/** Apple gives the name once, beside the token and as JSON. */
function nameFromApple({ user = "" }: Answer): string | undefined {
  try {
    const { firstName, lastName } = JSON.parse(user).name;
    return [firstName, lastName].join(" ");
  } catch {
    return undefined;
  }
}

/** An identity is never joined to an account for having its address. */
async function userOf(trx: Db, identity: Identity, name: string | null, now: number) {
  const { provider, subject, email, refresh_token } = identity;
  const known = await trx
    .updateTable("identities")
    .set({ email, refresh_token: refresh_token ?? undefined })
    .where("provider", "=", provider)
    .where("subject", "=", subject)
    .returning("user_id")
    .executeTakeFirst();
  if (known) return readUser(trx, known.user_id);

  const providerName = PROVIDER_NAMES[provider];
  if (!email) {
    throw new ApiError(
      403,
      "email_unverified",
      `${providerName} gave no verified address. Create an account with your e-mail instead.`,
    );
  }
  const user = await createUser(trx, { email, email_verified: 1, display_name: name }, now);
  if (!user) {
    throw new ApiError(
      409,
      "email_taken",
      `This address already has an account. Sign in to it, then link ${providerName} under Settings, Account.`,
    );
  }
  await trx
    .insertInto("identities")
    .values({ ...identity, user_id: user.id })
    .execute();
  return user;
}

export const platformRoutes: AccountPlugin = async (app, { context }) => {
  const { db, config, now } = context;

  function backToApp(reply: FastifyReply, returnTo: string, result: Record<string, string>) {
    return reply.redirect(`${returnTo}?${new URLSearchParams(result)}`, 303);
  }

  function failure(provider: Provider, error: unknown) {
    const name = PROVIDER_NAMES[provider];
    app.log.error(`Sign-in with ${name} failed: ${reasonOf(error)}`);
    return {
      error: "server_error",
      error_description: `Signing in with ${name} did not work. Try again later.`,
    };
  }

  async function grantFor(answer: Answer, { provider, checks, challenge }: Stages["started"]) {
    const { claims, refreshToken } = await verifyAnswer(config, provider, answer, checks);
    // Apple may send this as a string.
    const isVerified = String(claims.email_verified) === "true";
    const identity = {
      provider,
      subject: claims.sub,
      email: (isVerified && emailSchema.safeParse(claims.email).data) || null,
      refresh_token: (provider === "apple" && refreshToken) || null,
    };
    const name = nameSchema.safeParse(claims.name ?? nameFromApple(answer)).data || null;
    const code = randomToken();
    await saveFlow(context, "granted", code, { identity, name, challenge });
    return { code };
  }

  async function takeAnswer(answer: Answer, reply: FastifyReply) {
    const flow = await takeFlow(context, "started", answer.state);
    const result = TURNED_BACK.includes(answer.error ?? "")
      ? { error: "access_denied" }
      : await grantFor(answer, flow).catch((error) => failure(flow.provider, error));
    return backToApp(reply, flow.returnTo, { ...result, state: flow.appState });
  }

  app.get(
    "/auth/platform/start",
    {
      config: PUBLIC,
      schema: { summary: "Send the browser to Apple or Google", querystring: startPlatformSchema },
    },
    async (request, reply) => {
      const {
        provider,
        redirect_uri: returnTo,
        state: appState,
        code_challenge: challenge,
      } = request.query;
      if (![APP_RETURN, `${config.publicUrl}/${PLATFORM_RETURN_PATH}`].includes(returnTo)) {
        throw new ApiError(
          400,
          "invalid_request",
          `Open the app at ${config.publicUrl} to sign in this way.`,
          { field: "redirect_uri" },
        );
      }
      if (!config.account.providers[provider]) {
        throw new ApiError(
          404,
          "not_found",
          `This server does not offer ${PROVIDER_NAMES[provider]}.`,
        );
      }
      await throttleNetwork(context, request, "platform");
      try {
        const state = randomToken();
        const { url, checks } = await authorizationRequest(config, provider, state);
        await saveFlow(context, "started", state, {
          provider,
          checks,
          challenge,
          appState,
          returnTo,
        });
        return reply.redirect(url.href, 303);
      } catch (error) {
        return backToApp(reply, returnTo, { ...failure(provider, error), state: appState });
      }
    },
  );

  app.get(
    CALLBACK_PATH,
    { config: PUBLIC, schema: { summary: "Take Google's answer", querystring: answerSchema } },
    ({ query }, reply) => takeAnswer(query, reply),
  );

  // Only these routes read forms, which any page can post.
  await app.register(formBody, { bodyLimit: 16_384 });
  app.post(
    CALLBACK_PATH,
    {
      config: PUBLIC,
      schema: {
        summary: "Take Apple's answer",
        consumes: ["application/x-www-form-urlencoded"],
        body: answerSchema,
      },
    },
    ({ body }, reply) => takeAnswer(body, reply),
  );

  app.post(
    "/auth/platform",
    {
      config: PUBLIC,
      schema: {
        summary: "Trade a one-time grant for a token",
        body: platformSignInSchema,
        response: { 200: signedInSchema },
      },
    },
    async ({ body }) => {
      const { identity, name } = await redeemGrant(context, body);
      return db
        .transaction()
        .execute(async (trx) =>
          startSession(trx, await userOf(trx, identity, name, now()), body.device, now()),
        );
    },
  );
};
