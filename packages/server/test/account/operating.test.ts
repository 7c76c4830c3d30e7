import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { TEST_RECEIPT } from "@nested-list-notes/sync/account-api";
import { expect, onTestFinished, test } from "vitest";
import { readConfig } from "../../src/config";
import { createTestApp } from "../support/app";
import { call, PASSWORD, signIn, signUp } from "../support/device";
import { runCommand, scratchFolder, startServer } from "../support/process";
import { NEW_PASSWORD, newEmail, refused } from "./support";

/** The code in the newest message of the outbox. */
function outboxCode(dataDir) {
  const file = join(dataDir, "outbox", readdirSync(join(dataDir, "outbox")).sort().at(-1));
  return { file, code: /^ +(\d{8})\r?$/m.exec(readFileSync(file, "utf8"))[1] };
}

test("without SMTP_URL mail goes to the outbox, and no secret goes to the log", async () => {
  const DATA_DIR = scratchFolder();
  const server = await startServer({ DATA_DIR, LOG_LEVEL: "info" });
  // At this level the address is first printed inside a line of JSON.
  [server.url] = server.url.split('"');
  const { token, email } = await signUp(server);
  const { file, code } = outboxCode(DATA_DIR);
  expect(statSync(file).mode & 0o077).toBe(0);
  expect((await call(server, "POST", "/account/verify", { token, body: { code } })).status).toBe(
    200,
  );
  await call(server, "GET", "/auth/platform/callback?state=unknown&code=provider-code");
  await call(server, "DELETE", "/account", { token, body: { password: PASSWORD } });
  expect(readdirSync(join(DATA_DIR, "outbox"))).toEqual([]);

  const { stdout, stderr } = await server.stop();
  expect(stdout).toContain(file);
  expect(stdout).toContain("/auth/platform/callback");
  for (const secret of [token, PASSWORD, email, "provider-code", `"${code}"`])
    expect(stdout + stderr).not.toContain(secret);
});

test("a restore ends tokens and codes, and keeps deletions and current credentials", async () => {
  const env = { DATA_DIR: scratchFolder() };
  const backup = join(scratchFolder(), "backup");
  let server = await startServer(env);
  const [leaver, changer] = [await signUp(server), await signUp(server)];
  const lost = await signIn(server, changer.email);
  const { code: oldCode } = outboxCode(env.DATA_DIR);
  await runCommand(["backup", backup], env);

  const as = ({ token }, method, url, body) => call(server, method, url, { token, body });
  await as(leaver, "DELETE", "/account", { password: PASSWORD });
  const email = newEmail();
  await as(changer, "POST", "/account/email", { email, password: PASSWORD });
  await as(changer, "POST", "/account/email/finish", { code: outboxCode(env.DATA_DIR).code });
  await as(changer, "POST", "/account/password", { password: PASSWORD, newPassword: NEW_PASSWORD });
  const newcomer = await signUp(server, changer.email);
  await server.stop();
  expect((await runCommand(["restore", backup], env)).code).toBe(0);

  server = await startServer(env);
  const enter = (body) => call(server, "POST", "/auth/signin", { body });
  expect(await as(changer, "GET", "/account")).toMatchObject(refused(401, "unauthorized"));
  expect(await as(lost, "GET", "/account")).toMatchObject(refused(401, "signed_out"));
  expect(await as(leaver, "GET", "/account")).toMatchObject(refused(410, "account_deleted"));
  expect((await enter({ email: leaver.email, password: PASSWORD })).status).toBe(401);
  expect((await enter({ email, password: PASSWORD })).status).toBe(401);
  const { body: again } = await enter({ email, password: NEW_PASSWORD });
  expect(again.user.id).toBe(changer.userId);
  expect(await as(again, "POST", "/account/verify", { code: oldCode })).toMatchObject(
    refused(400, "wrong_code"),
  );
  expect((await signIn(server, newcomer.email)).userId).toBe(newcomer.userId);
});

test("a restore onto a new machine keeps the backup's account over an empty one at its address", async () => {
  const [oldMachine, newMachine] = [{ DATA_DIR: scratchFolder() }, { DATA_DIR: scratchFolder() }];
  const backup = join(scratchFolder(), "backup");
  const { email, userId } = await signUp(await startServer(oldMachine));
  await runCommand(["backup", backup], oldMachine);
  const empty = await startServer(newMachine);
  await signUp(empty, email);
  await empty.stop();
  expect((await runCommand(["restore", backup], newMachine)).code).toBe(0);
  expect((await signIn(await startServer(newMachine), email)).userId).toBe(userId);
});

test.each([
  [{}, true],
  [{ PUBLIC_URL: "http://localhost:8787" }, true],
  [{ HOST: "0.0.0.0" }, false],
  [{ PUBLIC_URL: "https://127.0.0.1.example.com" }, false],
  [{ PUBLIC_URL: "https://notes.example.com", TEST_PURCHASES: "true" }, true],
])("with %j, taking test purchases is %s", async (env, isAvailable) => {
  const server = await createTestApp({ env });
  onTestFinished(server.close);
  const { token } = await signUp(server);
  const buy = async (receipt) =>
    (await call(server, "POST", "/account/purchase", { token, body: { receipt } })).status;
  expect([await buy("made-up"), await buy(TEST_RECEIPT)]).toEqual(
    isAvailable ? [400, 200] : [403, 403],
  );
  expect((await call(server, "GET", "/account", { token })).body).toMatchObject({
    purchasesAvailable: isAvailable,
    providers: [],
    user: { entitlement: isAvailable ? "supporter" : "none" },
  });
});

test.each([
  [{ SMTP_URL: "mail.example.com" }, "SMTP_URL must start with smtp://"],
  [{ TRUST_PROXY: "true" }, "TRUST_PROXY must list addresses"],
  [{ THROTTLE_LIMIT: "0" }, "THROTTLE_LIMIT must be a whole number"],
  [{ GOOGLE_CLIENT_ID: "id" }, "Set all of GOOGLE_CLIENT_ID and GOOGLE_CLIENT_SECRET"],
  [{ APPLE_PRIVATE_KEY: "no key" }, "APPLE_PRIVATE_KEY must be the text of"],
])("the setting %j stops the start with a clear line", (env, line) => {
  expect(() => readConfig(env)).toThrow(line);
});
