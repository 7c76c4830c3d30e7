import { describe, expect, test } from "vitest";
import { databases } from "../support/app";
import { PASSWORD } from "../support/device";
import { NEW_PASSWORD, newEmail, refused, useWorld } from "./support";

describe.each(databases)("passwords on %s", (database) => {
  const world = useWorld(database);
  const signIn = (email, password) => world.post("/auth/signin", { email, password });
  const signUp = (email, password) => world.post("/auth/signup", { email, password });

  test("an address is trimmed and compared without case", async () => {
    await world.signUp("ann@example.com");
    expect((await signIn(" Ann@Example.COM ", PASSWORD)).body.user.email).toBe("ann@example.com");
    expect(await signUp("ANN@example.com", PASSWORD)).toMatchObject(refused(409, "email_taken"));
  });

  test.each([
    "",
    "ann",
    "ann@example",
    "a@example.com,b@example.com",
    "a@example.com\nBcc: b",
    "a\0@example.com",
    7,
  ])("%j is no address", async (email) =>
    expect(await signUp(email, PASSWORD)).toMatchObject({ status: 400, body: { field: "email" } }),
  );

  test("two sign-ups at once make one account", async () => {
    const email = newEmail();
    const replies = await Promise.all([signUp(email, PASSWORD), signUp(email, PASSWORD)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test("a wrong password and an unknown address get the same answer", async () => {
    const { email } = await world.signUp();
    const wrong = await signIn(email, "not the password");
    expect(wrong).toMatchObject(refused(401, "wrong_credentials"));
    expect(await signIn(newEmail(), PASSWORD)).toEqual(wrong);
  });

  test.each([
    NEW_PASSWORD,
    "qzvmwrkx",
    " spaces at both ends ",
    "长长的密码没有规则",
    "🌲🌳🌴🌵🌾🌿🍀🍁",
    "ab".repeat(512),
  ])("%s is accepted, and every character of it counts", async (password) => {
    const email = newEmail();
    expect((await signUp(email, password)).status).toBe(200);
    expect((await signIn(email, password)).status).toBe(200);
    expect((await signIn(email, password.slice(0, -1))).status).toBe(401);
  });

  test("an accent matches however the keyboard composed it", async () => {
    const email = newEmail();
    await signUp(email, "crème brûlée".normalize("NFC"));
    expect((await signIn(email, "crème brûlée".normalize("NFD"))).status).toBe(200);
  });

  test.each([
    ["qzvmwrk", "at least 8"],
    ["🌲🌳🌴🌵", "at least 8"],
    ["ab".repeat(513), "at most 1024"],
    ["password", "too common"],
    ["PassWord123", "too common"],
    ["12345678", "too common"],
    ["~~~~~~~~~~", "too common"],
    ["me@example.com", "e-mail address"],
  ])("%s is refused with the reason", async (password, reason) => {
    expect(await signUp("me@example.com", password)).toMatchObject({
      status: 400,
      body: { field: "password", message: expect.stringContaining(reason) },
    });
  });

  test("a change needs the current password, signs out the other devices and is told", async () => {
    const here = await world.signUp();
    const there = await world.signIn(here.email);
    const change = (proof) =>
      here.call("POST", "/account/password", { ...proof, newPassword: NEW_PASSWORD });
    expect(await change({})).toMatchObject(refused(400, "proof_required"));
    expect(await change({ code: await world.confirmCode(here) })).toMatchObject(
      refused(400, "proof_required"),
    );
    expect(await change({ password: "not it" })).toMatchObject(refused(403, "wrong_password"));
    const staleCode = await world.resetCode(here.email);

    expect((await change({ password: PASSWORD })).status).toBe(200);
    expect((await here.call("GET", "/account")).status).toBe(200);
    expect(await there.call("GET", "/account")).toMatchObject(refused(401, "signed_out"));
    expect((await signIn(here.email, PASSWORD)).status).toBe(401);
    expect((await signIn(here.email, NEW_PASSWORD)).status).toBe(200);
    expect((await world.mailbox.take(here.email, "password was changed")).text).not.toContain(
      NEW_PASSWORD,
    );
    const reset = { email: here.email, code: staleCode, newPassword: PASSWORD };
    expect(await world.post("/auth/reset/finish", reset)).toMatchObject(refused(400, "wrong_code"));
  });

  test("a reset signs in, verifies the address, signs out every other device and is told", async () => {
    const before = await world.signUp();
    const { email } = before;
    const code = await world.resetCode(email);
    const finish = (newPassword) => world.post("/auth/reset/finish", { email, code, newPassword });
    expect(await finish("password")).toMatchObject(refused(400, "weak_password"));
    const { body } = await finish(NEW_PASSWORD);
    expect(body.user).toMatchObject({ id: before.userId, emailVerified: true });
    expect((await world.acting(body).call("GET", "/account")).status).toBe(200);
    expect(await before.call("GET", "/account")).toMatchObject(refused(401, "signed_out"));
    expect((await signIn(email, NEW_PASSWORD)).status).toBe(200);
    await world.mailbox.take(email, "password was changed");
  });

  test("a reset answers alike for known and unknown addresses, also past the hour's limit", async () => {
    const { email } = await world.signUp();
    world.skippedMs += 61 * 60_000;
    const unknown = newEmail();
    const statuses = [];
    for (let asked = 0; asked < 6; asked++) {
      const reply = await world.post("/auth/reset", { email });
      expect(await world.post("/auth/reset", { email: unknown })).toEqual(reply);
      statuses.push(reply.status);
    }
    expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
    const finish = (to) =>
      world.post("/auth/reset/finish", { email: to, code: "00000000", newPassword: PASSWORD });
    expect(await finish(unknown)).toEqual(await finish(email));
    expect(world.mailbox.messages.filter(({ to }) => to === unknown)).toEqual([]);
  });
});
