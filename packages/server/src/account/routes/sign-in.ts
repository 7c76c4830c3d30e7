import {
  authOptionsSchema,
  signedInSchema,
  signInSchema,
  signUpSchema,
} from "@nested-list-notes/sync/account-api";
import { lockUser } from "../../db/stamps";
import { ApiError } from "../../errors";
import { configuredProviders } from "../account-record";
import { sendCode } from "../codes";
import { type AccountPlugin, PUBLIC } from "../context";
import { acceptPassword } from "../passwords";
import { matchesSlowHash } from "../secrets";
import { startSession } from "../sessions";
import { throttleNetwork, throttleSignIn } from "../throttle";
import { createUser, emailTaken, findUser } from "../users";

function wrongCredentials(): ApiError {
  return new ApiError(401, "wrong_credentials", "The e-mail address or the password is wrong.");
}

export const signInRoutes: AccountPlugin = async (app, { context }) => {
  const { db, now, config, mailer } = context;
  const response = { 200: signedInSchema };

  app.get(
    "/auth/options",
    {
      config: PUBLIC,
      schema: {
        summary: "List the sign-in providers that are set up",
        response: { 200: authOptionsSchema },
      },
    },
    async () => ({ providers: configuredProviders(config) }),
  );

  app.post(
    "/auth/signup",
    { config: PUBLIC, schema: { summary: "Create an account", body: signUpSchema, response } },
    async (request) => {
      const { email, password, displayName, device } = request.body;
      await throttleNetwork(context, request, "sign-up");
      const password_hash = await acceptPassword(password, email, "password");
      const user = await createUser(
        db,
        { email, email_verified: 0, password_hash, display_name: displayName || null },
        now(),
      );
      if (!user) throw emailTaken();
      await mailer.attempt(sendCode(context, user, "verify"));
      return startSession(db, user, device, now());
    },
  );

  app.post(
    "/auth/signin",
    {
      config: PUBLIC,
      schema: { summary: "Sign in with a password", body: signInSchema, response },
    },
    async (request) => {
      const { email, password, device } = request.body;
      const refund = await throttleSignIn(context, request, email);
      const user = await findUser(db, email);
      if (!(await matchesSlowHash(password, user?.password_hash)) || !user)
        throw wrongCredentials();
      await refund();
      return db.transaction().execute(async (trx) => {
        // The password may have been replaced while it was being checked.
        const current = await lockUser(trx, user.id);
        if (current.password_hash !== user.password_hash) throw wrongCredentials();
        return startSession(trx, current, device, now());
      });
    },
  );
};
