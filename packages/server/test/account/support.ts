import { createHash, randomBytes, randomUUID } from "node:crypto";
import { sql } from "kysely";
import { afterAll, beforeAll } from "vitest";
import { createTestApp } from "../support/app";
import { call, PASSWORD, signIn, signUp } from "../support/device";
import { startMailbox } from "../support/mailbox";
import { startProvider } from "../support/open-id-provider";

export const MINUTE = 60_000;
export const NEW_PASSWORD = "correct horse battery staple";
export const APP_RETURN = "nestedlistnotes://platform-sign-in";

export const newEmail = () => `${randomUUID()}@example.com`;

/** Matches a reply by its status and error code. */
export const refused = (status, error) => ({ status, body: { error } });

/** A server with a mailbox, an OpenID provider and a clock that the tests move. */
class World {
  skippedMs = 0;
  server;
  mailbox;
  provider;

  post(url, body) {
    return call(this.server, "POST", url, { body });
  }

  /** Adds `call`, which carries the token. */
  acting(account) {
    return {
      ...account,
      call: (method, url, body) => call(this.server, method, url, { token: account.token, body }),
    };
  }

  async signUp(email = newEmail()) {
    return this.acting(await signUp(this.server, email));
  }

  async signIn(email) {
    return this.acting(await signIn(this.server, email));
  }

  async signUpVerified() {
    const account = await this.signUp();
    const code = await this.mailbox.takeCode(account.email, "Verify");
    await account.call("POST", "/account/verify", { code });
    return account;
  }

  async resetCode(email) {
    await this.post("/auth/reset", { email });
    return this.mailbox.takeCode(email, "Reset");
  }

  async confirmCode(account) {
    await account.call("POST", "/account/confirm/send");
    return this.mailbox.takeCode(account.email, "that it is you");
  }

  /** Goes where the browser would, as far as the provider's answer. */
  async visitProvider(provider, claims) {
    this.provider.claims = claims;
    const codeVerifier = randomBytes(32).toString("base64url");
    const query = {
      provider,
      redirect_uri: APP_RETURN,
      state: "app-state",
      code_challenge: createHash("sha256").update(codeVerifier).digest("base64url"),
      code_challenge_method: "S256",
    };
    const { headers } = await this.server.app.inject({ url: "/auth/platform/start", query });
    const visit = await fetch(headers.location, { redirect: "manual" });
    const answer = new URL(visit.headers.get("location")).searchParams;
    return { query, asked: new URL(headers.location).searchParams, answer, codeVerifier };
  }

  /** Apple posts its answer as a form; Google puts it in the query. */
  deliver(provider, answer) {
    const url = "/auth/platform/callback";
    const headers = { "content-type": "application/x-www-form-urlencoded" };
    return this.server.app.inject(
      provider === "apple"
        ? { method: "POST", url, headers, payload: String(answer) }
        : `${url}?${answer}`,
    );
  }

  async grant(provider, claims) {
    const { answer, codeVerifier } = await this.visitProvider(provider, claims);
    const back = new URL((await this.deliver(provider, answer)).headers.location).searchParams;
    return { grant: back.get("code"), codeVerifier, error: back.get("error") };
  }

  async signInWith(provider, claims) {
    const { status, body } = await this.post("/auth/platform", await this.grant(provider, claims));
    return {
      status,
      body,
      ...this.acting({ token: body.token, userId: body.user?.id, email: body.user?.email }),
    };
  }

  async link(account, provider, claims) {
    const grant = await this.grant(provider, claims);
    return account.call("POST", "/account/identities", { ...grant, password: PASSWORD });
  }

  /** Every row of every table, as text. */
  async dump() {
    const { db } = this.server.services;
    const rows = [];
    for (const { name } of await db.introspection.getTables()) {
      rows.push((await sql`select * from ${sql.table(name)}`.execute(db)).rows);
    }
    return JSON.stringify(rows);
  }
}

export const person = (email = newEmail()) => ({ sub: randomUUID(), email, email_verified: true });

/** One world for the tests of a `describe`, which keep apart by using accounts of their own. */
export function useWorld(database, env = {}) {
  const world = new World();
  beforeAll(async () => {
    world.mailbox = await startMailbox();
    world.provider = await startProvider();
    world.server = await createTestApp({
      database,
      now: () => Date.now() + world.skippedMs,
      env: { SMTP_URL: world.mailbox.url, LOG_LEVEL: "silent", ...world.provider.env, ...env },
    });
  });
  afterAll(async () => {
    await world.server.close();
    await Promise.all([world.mailbox.stop(), world.provider.stop()]);
  });
  return world;
}
