import {
  accountSchema,
  changePasswordSchema,
  finishResetSchema,
  noticeSchema,
  resetSchema,
  signedInSchema,
} from "@nested-list-notes/sync/account-api";
import { lockUser, touchUser } from "../../db/stamps";
import { codeMail, passwordNotice } from "../../mail/messages";
import { changeAccount, readAccount } from "../account-record";
import { makeCode, redeemCode, sendCode, storeCode, wrongCode } from "../codes";
import { type AccountPlugin, PUBLIC } from "../context";
import { acceptPassword, replacePassword } from "../passwords";
import { requireProof } from "../proof";
import { startSession } from "../sessions";
import { throttleCodes, throttleNetwork } from "../throttle";
import { findUser, readUser, updateUser } from "../users";

export const passwordRoutes: AccountPlugin = async (app, { context }) => {
  const { db, now, mailer, wakeUps } = context;

  app.post(
    "/auth/reset",
    {
      config: PUBLIC,
      schema: {
        summary: "Mail a code for a new password",
        body: resetSchema,
        response: { 200: noticeSchema },
      },
    },
    async (request) => {
      // An unknown address goes through the same steps, so that no status or delay gives it away.
      const { email } = request.body;
      await throttleNetwork(context, request, "reset");
      await mailer.check();
      await throttleCodes(context, email);
      const { code, hash } = await makeCode();
      const user = await findUser(db, email);
      if (user) {
        const stored = storeCode(context, user, "reset", email, hash);
        void mailer.leave(stored.then(() => mailer.send(codeMail(user, email, "reset", code))));
      }
      return { message: "If this address has an account, a code is on its way." };
    },
  );

  app.post(
    "/auth/reset/finish",
    {
      config: PUBLIC,
      schema: {
        summary: "Set a password with a mailed code, and sign in",
        body: finishResetSchema,
        response: { 200: signedInSchema },
      },
    },
    async (request) => {
      const { email, code, newPassword, device } = request.body;
      await throttleNetwork(context, request, "reset");
      const hash = await acceptPassword(newPassword, email, "newPassword");
      const userId = (await findUser(db, email))?.id ?? "";
      await redeemCode(context, userId, "reset", code);
      const signedIn = await db.transaction().execute(async (trx) => {
        if ((await lockUser(trx, userId)).email !== email) throw wrongCode();
        await replacePassword(trx, userId, hash);
        await updateUser(trx, userId, { email_verified: 1 });
        await touchUser(trx, userId, now());
        return startSession(trx, await readUser(trx, userId), device, now());
      });
      await wakeUps.wake(userId);
      await mailer.attempt(mailer.send(passwordNotice(await readUser(db, userId))));
      return signedIn;
    },
  );

  app.post(
    "/account/password",
    {
      schema: {
        summary: "Change or set the password",
        body: changePasswordSchema,
        response: { 200: accountSchema },
      },
    },
    async (request) => {
      const user = await readUser(db, request.auth.userId);
      // First, so that a refused password doesn't use up a code.
      const hash = await acceptPassword(request.body.newPassword, user.email, "newPassword");
      await requireProof(context, request, user);
      await changeAccount(context, request, (trx) =>
        replacePassword(trx, user.id, hash, request.auth.sessionId),
      );
      await mailer.attempt(mailer.send(passwordNotice(user)));
      return readAccount(context, user.id);
    },
  );

  app.post(
    "/account/confirm/send",
    {
      schema: {
        summary: "Mail a code that confirms a step for an account without a password",
        response: { 200: noticeSchema },
      },
    },
    async ({ auth }) => sendCode(context, await readUser(db, auth.userId), "confirm"),
  );
};
