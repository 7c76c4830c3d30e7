import { jwtVerify } from "jose";
import { describe, expect, test } from "vitest";
import { databases } from "../support/app";
import { PASSWORD } from "../support/device";
import { APP_RETURN, MINUTE, NEW_PASSWORD, newEmail, person, refused, useWorld } from "./support";

const INVALID_GRANT = refused(400, "invalid_grant");

describe.each(databases)("platform sign-in on %s", (database) => {
  const world = useWorld(database);

  test.each(["apple", "google"])(
    "%s makes a verified account, and finds it again by its subject",
    async (provider) => {
      const claims = { ...person(), email_verified: provider === "apple" ? "true" : true };
      const first = await world.signInWith(provider, claims);
      expect((await first.call("GET", "/account")).body).toMatchObject({
        user: { email: claims.email, emailVerified: true },
        hasPassword: false,
        identities: [{ provider, email: claims.email }],
      });
      expect((await world.signInWith(provider, { ...claims, email: newEmail() })).userId).toBe(
        first.userId,
      );
      expect(
        (await world.post("/auth/signin", { email: claims.email, password: PASSWORD })).status,
      ).toBe(401);
    },
  );

  test("Apple is asked for a form, and is sent a secret signed with the key", async () => {
    const { asked, answer, codeVerifier } = await world.visitProvider("apple", person());
    expect(asked.get("response_mode")).toBe("form_post");
    let secret;
    world.provider.service.once("beforeResponse", (_reply, request) => {
      secret = request.body.client_secret;
    });
    answer.set("user", JSON.stringify({ name: { firstName: "Ann", lastName: "Example" } }));
    const back = new URL((await world.deliver("apple", answer)).headers.location);
    expect(back.href).toMatch(new RegExp(`^${APP_RETURN}\\?code=[\\w-]+&state=app-state$`));
    const { body } = await world.post("/auth/platform", {
      grant: back.searchParams.get("code"),
      codeVerifier,
    });
    expect(body.user.displayName).toBe("Ann Example");
    expect(await jwtVerify(secret, world.provider.appleKey)).toMatchObject({
      protectedHeader: { alg: "ES256", kid: "KEY" },
      payload: { iss: "TEAM", sub: "apple-client", aud: world.provider.env.APPLE_ISSUER },
    });
  });

  test.each([
    { nonce: "another" },
    { iss: "https://other.example.com" },
    { aud: "another-app" },
    { exp: 1_000_000_000 },
  ])("an ID token with %j is refused", async (fault) => {
    expect(await world.grant("google", { ...person(), ...fault })).toMatchObject({
      grant: null,
      error: "server_error",
    });
  });

  test("an ID token whose signature doesn't match is refused", async () => {
    world.provider.service.once("beforeResponse", ({ body }) => {
      body.id_token = body.id_token.replace(/[^.]+$/, body.access_token.split(".")[2]);
    });
    expect(await world.grant("google", person())).toMatchObject({
      grant: null,
      error: "server_error",
    });
  });

  test("an answer needs a state that was issued, and works once", async () => {
    const { answer } = await world.visitProvider("google", person());
    const altered = new URLSearchParams({ code: answer.get("code"), state: "made-up" });
    const statuses = [];
    for (const given of [altered, answer, answer])
      statuses.push((await world.deliver("google", given)).statusCode);
    expect(statuses).toEqual([400, 303, 400]);
  });

  test("turning back at Apple is handed to the app as a refusal", async () => {
    const { answer } = await world.visitProvider("apple", person());
    const turnedBack = new URLSearchParams({
      error: "user_cancelled_authorize",
      state: answer.get("state"),
    });
    expect((await world.deliver("apple", turnedBack)).headers.location).toBe(
      `${APP_RETURN}?error=access_denied&state=app-state`,
    );
  });

  test("the grant goes only to the app, needs its verifier, works once and expires", async () => {
    const { query } = await world.visitProvider("google", person());
    const elsewhere = { ...query, redirect_uri: "https://other.example.com/platform-sign-in" };
    expect(
      (await world.server.app.inject({ url: "/auth/platform/start", query: elsewhere })).statusCode,
    ).toBe(400);

    const redeem = (grant) => world.post("/auth/platform", grant);
    const fresh = () => world.grant("google", person());
    expect(await redeem({ ...(await fresh()), codeVerifier: "another" })).toMatchObject(
      INVALID_GRANT,
    );
    const [used, late] = [await fresh(), await fresh()];
    expect((await redeem(used)).status).toBe(200);
    expect(await redeem(used)).toMatchObject(INVALID_GRANT);
    world.skippedMs += 2 * MINUTE;
    expect(await redeem(late)).toMatchObject(INVALID_GRANT);
  });

  test("a matching address joins nothing, and an unverified one makes no account", async () => {
    const { email } = await world.signUpVerified();
    const { status, body } = await world.signInWith("google", person(email));
    expect([status, body.message]).toEqual([
      409,
      expect.stringContaining("Sign in to it, then link Google"),
    ]);
    expect(await world.signInWith("google", { ...person(), email_verified: false })).toMatchObject(
      refused(403, "email_unverified"),
    );
  });

  test("linking needs a verified address and the password, and an identity has one account", async () => {
    const claims = person();
    expect(await world.link(await world.signUp(), "google", claims)).toMatchObject(
      refused(403, "email_unverified"),
    );
    const account = await world.signUpVerified();
    expect(
      await account.call("POST", "/account/identities", await world.grant("google", claims)),
    ).toMatchObject(refused(400, "proof_required"));
    expect((await world.link(account, "google", claims)).status).toBe(200);
    await world.mailbox.take(account.email, "Google was linked");
    expect((await world.signInWith("google", claims)).userId).toBe(account.userId);
    expect(await world.link(await world.signUpVerified(), "google", claims)).toMatchObject(
      refused(409, "identity_taken"),
    );
    expect((await world.signInWith("apple", claims)).userId).not.toBe(account.userId);
  });

  test("without a password a code confirms, and the last way in stays", async () => {
    const account = await world.signInWith("apple", person());
    const unlink = (proof) => account.call("DELETE", "/account/identities/apple", proof);
    expect(await unlink({ code: await world.confirmCode(account) })).toMatchObject(
      refused(409, "last_way_in"),
    );
    expect(world.provider.revocations).toEqual([]);

    const code = await world.confirmCode(account);
    await account.call("POST", "/account/password", { code, newPassword: NEW_PASSWORD });
    expect((await unlink({ password: NEW_PASSWORD })).body).toMatchObject({
      hasPassword: true,
      identities: [],
    });
    expect(await world.provider.revocations[0]).toMatchObject({
      client_id: "apple-client",
      token_type_hint: "refresh_token",
    });
  });
});
