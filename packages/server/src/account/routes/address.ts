import {
  accountSchema,
  changeEmailSchema,
  codeSchema,
  noticeSchema,
} from "@nested-list-notes/sync/account-api";
import { ApiError } from "../../errors";
import { addressNotice } from "../../mail/messages";
import { changeAccount, readAccount } from "../account-record";
import { redeemCode, sendCode, wrongCode } from "../codes";
import type { AccountPlugin } from "../context";
import { requireProof } from "../proof";
import { throttleNetwork } from "../throttle";
import { emailTaken, findUser, readUser, updateUser } from "../users";

const UNIQUE_VIOLATIONS = ["23505", "SQLITE_CONSTRAINT_UNIQUE"];

export const addressRoutes: AccountPlugin = async (app, { context }) => {
  const { db, mailer } = context;
  const sent = { 200: noticeSchema };
  const changed = { 200: accountSchema };

  app.post(
    "/account/verify/send",
    { schema: { summary: "Mail a code that verifies the address", response: sent } },
    async ({ auth }) => sendCode(context, await readUser(db, auth.userId), "verify"),
  );

  app.post(
    "/account/verify",
    { schema: { summary: "Verify the address", body: codeSchema, response: changed } },
    async (request) => {
      const email = await redeemCode(context, request.auth.userId, "verify", request.body.code);
      await changeAccount(context, request, (trx, user) => {
        if (user.email !== email) throw wrongCode();
        return updateUser(trx, user.id, { email_verified: 1 });
      });
      return readAccount(context, request.auth.userId);
    },
  );

  app.post(
    "/account/email",
    {
      schema: { summary: "Mail a code to a new address", body: changeEmailSchema, response: sent },
    },
    async (request) => {
      const { email } = request.body;
      // Like sign-up, it tells whether an address is taken and mails a stranger.
      await throttleNetwork(context, request, "sign-up");
      if (await findUser(db, email)) throw emailTaken();
      const user = await readUser(db, request.auth.userId);
      await requireProof(context, request, user);
      return sendCode(context, user, "change-email", email);
    },
  );

  app.post(
    "/account/email/send",
    { schema: { summary: "Mail another code to the new address", response: sent } },
    async ({ auth }) => {
      const { email } = await db
        .selectFrom("codes")
        .select("email")
        .where("user_id", "=", auth.userId)
        .where("purpose", "=", "change-email")
        .executeTakeFirstOrThrow(
          () =>
            new ApiError(409, "no_change", "This change has expired. Go back and start it again."),
        );
      return sendCode(context, await readUser(db, auth.userId), "change-email", email);
    },
  );

  app.post(
    "/account/email/finish",
    { schema: { summary: "Change the address", body: codeSchema, response: changed } },
    async (request) => {
      const email = await redeemCode(
        context,
        request.auth.userId,
        "change-email",
        request.body.code,
      );
      const before = await changeAccount(context, request, async (trx, user) => {
        await updateUser(trx, user.id, { email, email_verified: 1 }).catch((error) => {
          throw UNIQUE_VIOLATIONS.includes(error.code) ? emailTaken() : error;
        });
        // Codes that went to the old address must not open the account any more.
        await trx.deleteFrom("codes").where("user_id", "=", user.id).execute();
        return user;
      });
      await mailer.attempt(mailer.send(addressNotice(before, email)));
      return readAccount(context, before.id);
    },
  );
};
