import { describe, expect, test } from "vitest";
import { databases } from "../support/app";
import { PASSWORD } from "../support/device";
import { MINUTE, NEW_PASSWORD, newEmail, refused, useWorld } from "./support";

const WRONG_CODE = refused(400, "wrong_code");
const otherThan = (code, step) => String((Number(code) + step) % 1e8).padStart(8, "0");

describe.each(databases)("codes and addresses on %s", (database) => {
  const world = useWorld(database);

  async function awaitingVerification() {
    const account = await world.signUp();
    const code = await world.mailbox.takeCode(account.email, "Verify");
    return {
      ...account,
      code,
      verify: (given = code) => account.call("POST", "/account/verify", { code: given }),
    };
  }

  test("a code is stored hashed, and works once even when sent twice at once", async () => {
    const { code, token, verify } = await awaitingVerification();
    const stored = await world.dump();
    for (const secret of [`"${code}"`, token, PASSWORD]) expect(stored).not.toContain(secret);
    const replies = await Promise.all([verify(), verify()]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
    expect(await verify()).toMatchObject(WRONG_CODE);
  });

  test("a code lasts 10 minutes", async () => {
    const [early, late] = [await awaitingVerification(), await awaitingVerification()];
    world.skippedMs += 9 * MINUTE;
    expect((await early.verify()).body.user.emailVerified).toBe(true);
    world.skippedMs += MINUTE;
    expect(await late.verify()).toMatchObject(WRONG_CODE);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])("after %i guesses the right code gets %i", async (guesses, status) => {
    const { code, verify } = await awaitingVerification();
    const replies = await Promise.all(
      Array.from({ length: guesses }, (_, n) => verify(otherThan(code, n + 1))),
    );
    for (const reply of replies) expect(reply).toMatchObject(WRONG_CODE);
    expect((await verify()).status).toBe(status);
  });

  test("a code serves only its own account and purpose, and gives way to a newer one", async () => {
    const [ann, other] = [await awaitingVerification(), await awaitingVerification()];
    expect(await other.verify(ann.code)).toMatchObject(WRONG_CODE);
    const reset = { email: ann.email, code: ann.code, newPassword: NEW_PASSWORD };
    expect(await world.post("/auth/reset/finish", reset)).toMatchObject(WRONG_CODE);
    await ann.call("POST", "/account/verify/send");
    expect(await ann.verify()).toMatchObject(WRONG_CODE);
    expect((await ann.verify(await world.mailbox.takeCode(ann.email, "Verify"))).status).toBe(200);
  });

  test("an address gets at most 5 codes in any hour", async () => {
    const account = await world.signUp();
    const send = async () => (await account.call("POST", "/account/verify/send")).status;
    world.skippedMs += 50 * MINUTE;
    expect(await Promise.all([send(), send(), send(), send()])).toEqual([200, 200, 200, 200]);
    expect(await send()).toBe(429);
    world.skippedMs += 11 * MINUTE;
    expect([await send(), await send()]).toEqual([200, 429]);
  });

  test("changing the address takes the password and a code to the new one, and tells the old", async () => {
    const account = await world.signUp();
    const email = newEmail();
    const oldResetCode = await world.resetCode(account.email);
    const start = (password) =>
      account.call("POST", "/account/email", { email: email.toUpperCase(), password });
    expect(await start("not it")).toMatchObject(refused(403, "wrong_password"));
    expect(await account.call("POST", "/account/email/send")).toMatchObject(
      refused(409, "no_change"),
    );
    await start(PASSWORD);
    await world.mailbox.takeCode(email, "new address");
    await account.call("POST", "/account/email/send");
    expect((await account.call("GET", "/account")).body.user.email).toBe(account.email);

    const code = await world.mailbox.takeCode(email, "new address");
    const { body } = await account.call("POST", "/account/email/finish", { code });
    expect(body.user).toMatchObject({ email, emailVerified: true });
    expect((await world.mailbox.take(account.email, "address was changed")).text).toContain(email);
    expect((await world.signIn(email)).userId).toBe(account.userId);
    const reset = { email, code: oldResetCode, newPassword: NEW_PASSWORD };
    expect(await world.post("/auth/reset/finish", reset)).toMatchObject(WRONG_CODE);
  });

  test("an address that is taken, before or after its code was sent, is refused", async () => {
    const account = await world.signUp();
    const change = { email: newEmail(), password: PASSWORD };
    await account.call("POST", "/account/email", change);
    const code = await world.mailbox.takeCode(change.email, "new address");
    await world.signUp(change.email);
    expect(await account.call("POST", "/account/email/finish", { code })).toMatchObject(
      refused(409, "email_taken"),
    );
    expect(await account.call("POST", "/account/email", change)).toMatchObject(
      refused(409, "email_taken"),
    );
  });

  test("a name with markup and a line break is one line of text in mail", async () => {
    const account = await world.signUpVerified();
    const { body } = await account.call("PATCH", "/account", {
      displayName: "<b>x</b>\r\nBcc: y@example.com\0",
    });
    expect(body.user.displayName).toBe("<b>x</b> Bcc: y@example.com");
    await world.post("/auth/reset", { email: account.email });
    const mail = await world.mailbox.take(account.email, "Reset");
    expect(mail.text).toContain("Hello <b>x</b> Bcc: y@example.com,");
    expect(mail.html).toBe(false);
  });

  test("a mail server that is down loses no account, and the message says so", async () => {
    world.mailbox.isDown = true;
    const account = await world.signUp();
    const down = refused(503, "mail_unavailable");
    for (let tries = 0; tries < 6; tries++) {
      expect(await account.call("POST", "/account/verify/send")).toMatchObject(down);
    }
    expect(await world.post("/auth/reset", { email: account.email })).toMatchObject(down);
    expect(await world.post("/auth/reset", { email: newEmail() })).toMatchObject(down);
    const change = { password: PASSWORD, newPassword: NEW_PASSWORD };
    expect((await account.call("POST", "/account/password", change)).status).toBe(200);

    world.mailbox.isDown = false;
    await account.call("POST", "/account/verify/send");
    const code = await world.mailbox.takeCode(account.email, "Verify");
    expect((await account.call("POST", "/account/verify", { code })).status).toBe(200);
  });
});
