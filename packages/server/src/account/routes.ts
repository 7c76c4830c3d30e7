import { signedInSchema, signInSchema, signUpSchema } from "@nested-list-notes/sync/account-api";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { ApiError } from "../errors";
import type { Services } from "../services";
import { acceptPassword } from "./passwords";
import { matchesSlowHash } from "./secrets";
import { startSession } from "./sessions";
import { createUser, findUser } from "./users";

export const accountRoutes: FastifyPluginAsyncZod<{ services: Services }> = async (
  app,
  { services: { db, now } },
) => {
  const response = { 200: signedInSchema };
  app.post(
    "/auth/signup",
    { config: { public: true }, schema: { body: signUpSchema, response } },
    async ({ body }) => {
      const password_hash = await acceptPassword(body.password, body.email, "password");
      const user = await createUser(
        db,
        {
          email: body.email,
          email_verified: 0,
          password_hash,
          display_name: body.displayName || null,
        },
        now(),
      );
      if (!user)
        throw new ApiError(409, "email_taken", "This address already has an account.", {
          field: "email",
        });
      return startSession(db, user, body.device, now());
    },
  );
  app.post(
    "/auth/signin",
    { config: { public: true }, schema: { body: signInSchema, response } },
    async ({ body }) => {
      const user = await findUser(db, body.email);
      if (!(await matchesSlowHash(body.password, user?.password_hash)) || !user) {
        throw new ApiError(
          401,
          "wrong_credentials",
          "The e-mail address or the password is wrong.",
        );
      }
      return startSession(db, user, body.device, now());
    },
  );
};
