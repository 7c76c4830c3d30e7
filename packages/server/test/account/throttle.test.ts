import { describe, expect, onTestFinished, test } from "vitest";
import { createTestApp, databases } from "../support/app";
import { PASSWORD } from "../support/device";
import { MINUTE, NEW_PASSWORD, newEmail, useWorld } from "./support";

/** So a network has 3 guesses at an account, and 15 from all over count as an attack. */
const SETTINGS = { THROTTLE_LIMIT: "30", TRUST_PROXY: "10.0.0.1" };

describe.each(databases)("throttling on %s", (database) => {
  const world = useWorld(database, SETTINGS);

  function signIn(remoteAddress, email, password, { app = world.server.app, headers = {} } = {}) {
    return app.inject({
      method: "POST",
      url: "/auth/signin",
      remoteAddress,
      headers,
      payload: { email, password },
    });
  }

  async function guesses(count, guess) {
    const statuses = [];
    for (let n = 0; n < count; n++) statuses.push((await guess(n)).statusCode);
    return statuses;
  }

  test("a network that guesses must wait, and the owner on another need not", async () => {
    const { email } = await world.signUp();
    expect(await guesses(4, () => signIn("192.0.2.1", email, "guess"))).toEqual([
      401, 401, 401, 429,
    ]);
    const held = await signIn("192.0.2.1", email, PASSWORD);
    expect(held.json().message).toBe("Too many attempts. Try again in 15 minutes.");
    expect(Number(held.headers["retry-after"])).toBeGreaterThan(800);
    expect(await guesses(5, () => signIn("192.0.2.2", email, PASSWORD))).toEqual(
      Array(5).fill(200),
    );
    world.skippedMs += 15 * MINUTE;
    expect((await signIn("192.0.2.1", email, PASSWORD)).statusCode).toBe(200);
  });

  test("guesses from all over shrink each network's share, but never lock the owner out", async () => {
    const { email } = await world.signUp();
    await guesses(20, (n) => signIn(`198.51.100.${n}`, email, "guess"));
    expect(await guesses(3, () => signIn("198.51.100.99", email, "guess"))).toEqual([
      401, 401, 429,
    ]);
    expect((await signIn("192.0.2.3", email, PASSWORD)).statusCode).toBe(200);
  });

  test("an owner who shares the guesser's network gets in by mail", async () => {
    const { email } = await world.signUp();
    expect((await guesses(4, () => signIn("127.0.0.1", email, "guess"))).at(-1)).toBe(429);
    const reset = { email, code: await world.resetCode(email), newPassword: NEW_PASSWORD };
    expect((await world.post("/auth/reset/finish", reset)).status).toBe(200);
  });

  test("a network can't spread its guesses over accounts or over its IPv6 addresses", async () => {
    const statuses = await guesses(31, (n) =>
      signIn(`2001:db8:0:1::${n + 1}`, newEmail(), "guess"),
    );
    expect(statuses.slice(-2)).toEqual([401, 429]);
    expect((await signIn("2001:db8:0:2::1", newEmail(), "guess")).statusCode).toBe(401);
  });

  test("guesses made at once on two servers count together", async () => {
    const second = await createTestApp({
      database,
      env: world.server.env,
      now: world.server.services.now,
    });
    onTestFinished(second.close);
    const email = newEmail();
    const replies = await Promise.all(
      Array.from({ length: 12 }, (_, n) =>
        signIn("192.0.2.4", email, "guess", n % 2 ? second : {}),
      ),
    );
    expect(replies.filter(({ statusCode }) => statusCode !== 429).length).toBeLessThanOrEqual(3);
  });

  test("a forwarded address is believed only from a trusted proxy", async () => {
    const email = newEmail();
    const via = (proxy, client) =>
      signIn(proxy, email, "guess", { headers: { "x-forwarded-for": client } });
    expect(await guesses(4, (n) => via("10.0.0.1", `203.0.113.${n}, 203.0.113.50`))).toEqual([
      401, 401, 401, 429,
    ]);
    expect((await via("10.0.0.1", "203.0.113.51")).statusCode).toBe(401);
    expect(await guesses(4, (n) => via("192.0.2.5", `203.0.113.${60 + n}`))).toEqual([
      401, 401, 401, 429,
    ]);
  });

  test("a taken device can't go on guessing the password, nor stop the owner's other device", async () => {
    const taken = await world.signUp();
    const remove = async (account, password) => ({
      statusCode: (await account.call("DELETE", "/account", { password })).status,
    });
    expect(await guesses(4, () => remove(taken, "guess"))).toEqual([403, 403, 403, 429]);
    expect(await remove(await world.signIn(taken.email), PASSWORD)).toEqual({ statusCode: 204 });
  });
});
