import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { databases } from "../support/app";
import { Device, PASSWORD } from "../support/device";
import { newEmail, person, refused, useWorld } from "./support";

const GONE = refused(410, "account_deleted");

describe.each(databases)("deleting an account on %s", (database) => {
  const world = useWorld(database);

  function files() {
    const { dataDir } = world.server.services.config;
    return readdirSync(dataDir)
      .map((name) => readFileSync(join(dataDir, name), "latin1"))
      .join();
  }

  test("leaves nothing of it in any table or file, and spares the others", async () => {
    const bystander = new Device(world.server, (await world.signUp()).token);
    await bystander.push([bystander.create("kept")]);

    const account = await world.signUpVerified();
    const [text, tag, name, deviceName] = Array.from({ length: 4 }, () => randomUUID());
    const [apple, nextEmail] = [person(), newEmail()];
    const device = new Device(world.server, account.token);
    await device.push([
      ...Array.from({ length: 300 }, (_, n) =>
        device.create(`n${n}`, null, { content: text.repeat(n + 1) }),
      ),
      device.change(tag, { color: "red" }, 1, "tag"),
    ]);
    await account.call("PATCH", "/account", { displayName: name });
    await account.call("POST", "/account/email", { email: nextEmail, password: PASSWORD });
    await world.post("/auth/signin", {
      email: account.email,
      password: PASSWORD,
      device: { name: deviceName, platform: "ios" },
    });
    await world.post("/auth/signin", { email: account.email, password: "a wrong one" });
    await world.link(account, "apple", apple);
    await world.grant("apple", apple);

    const traces = [
      account.userId,
      account.email,
      nextEmail,
      apple.sub,
      apple.email,
      text,
      tag,
      name,
      deviceName,
      device.deviceId,
    ];
    const found = (stored) => traces.filter((trace) => stored.includes(trace));
    expect(found(await world.dump())).toEqual(traces);
    expect((await account.call("DELETE", "/account", { password: PASSWORD })).status).toBe(204);
    expect(found(await world.dump())).toEqual([]);
    if (database === "sqlite") expect(found(files())).toEqual([]);
    expect(await world.provider.revocations[0]).toMatchObject({ token: expect.any(String) });
    expect(Object.keys(await bystander.pull())).toEqual(["kept"]);
  });

  test("needs the password", async () => {
    const account = await world.signUp();
    expect((await account.call("DELETE", "/account")).status).toBe(400);
    expect(await account.call("DELETE", "/account", {})).toMatchObject(
      refused(400, "proof_required"),
    );
    expect(await account.call("DELETE", "/account", { password: "not it" })).toMatchObject(
      refused(403, "wrong_password"),
    );
    expect((await account.call("GET", "/account")).status).toBe(200);
  });

  test("takes a mailed code where there is no password, and goes ahead when Apple refuses", async () => {
    const account = await world.signInWith("apple", person());
    world.provider.service.once("beforeRevoke", (reply) =>
      Object.assign(reply, { statusCode: 500 }),
    );
    expect(
      (await account.call("DELETE", "/account", { code: await world.confirmCode(account) })).status,
    ).toBe(204);
    expect(await account.call("GET", "/account")).toMatchObject(GONE);
  });

  test("a device that comes back is told, and can't write to a new account at the same address", async () => {
    const account = await world.signUp();
    const away = new Device(world.server, (await world.signIn(account.email)).token);
    await away.pull();
    const waiting = away.tryPull(50);
    await account.call("DELETE", "/account", { password: PASSWORD });
    expect(await waiting).toMatchObject(GONE);
    const anew = new Device(world.server, (await world.signUp(account.email)).token);
    expect(await away.tryPush([away.create("late")])).toMatchObject(GONE);
    expect(await anew.pull()).toEqual({});
  });
});
