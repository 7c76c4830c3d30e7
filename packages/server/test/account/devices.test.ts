import { describe, expect, test } from "vitest";
import { databases } from "../support/app";
import { Device, PASSWORD } from "../support/device";
import { MINUTE, refused, useWorld } from "./support";

const DAY = 24 * 60 * MINUTE;

describe.each(databases)("devices on %s", (database) => {
  const world = useWorld(database);
  const devicesOf = async (account) => (await account.call("GET", "/account/devices")).body.devices;

  /** Returns the reply to come. */
  async function startWaiting({ token }) {
    const device = new Device(world.server, token);
    await device.pull();
    return { reply: device.tryPull(50) };
  }

  test("are listed with their name, platform and last use", async () => {
    const here = await world.signUp();
    const device = { name: "Pixel", platform: "android" };
    const phone = world.acting(
      (await world.post("/auth/signin", { email: here.email, password: PASSWORD, device })).body,
    );
    world.skippedMs += DAY;
    await phone.call("GET", "/account");
    const listed = await devicesOf(here);
    expect(listed).toHaveLength(2);
    const other = listed.find(({ current }) => !current);
    expect(other).toMatchObject(device);
    expect(other.lastUsedAt - other.createdAt).toBeGreaterThanOrEqual(DAY);
  });

  test("one that is signed out gets 401 at once, on a waiting pull too", async () => {
    const here = await world.signUp();
    const there = await world.signIn(here.email);
    const { id } = (await devicesOf(there)).find(({ current }) => current);
    const { reply } = await startWaiting(there);
    const third = await world.signIn(here.email);
    expect((await here.call("DELETE", `/account/devices/${id}`)).status).toBe(204);
    expect(await reply).toMatchObject(refused(401, "signed_out"));
    expect(await devicesOf(third)).toHaveLength(2);
  });

  test("all the others can be signed out", async () => {
    const here = await world.signUp();
    const others = [await world.signIn(here.email), await world.signIn(here.email)];
    await here.call("DELETE", "/account/devices");
    for (const other of others)
      expect(await other.call("GET", "/account")).toMatchObject(refused(401, "signed_out"));
    expect(await devicesOf(here)).toMatchObject([{ current: true }]);
  });

  test("signing out ends the token", async () => {
    const here = await world.signUp();
    expect((await here.call("POST", "/auth/signout")).status).toBe(204);
    expect(await here.call("GET", "/account")).toMatchObject(refused(401, "unauthorized"));
  });

  test("a token ends after 90 idle days, and use keeps it alive", async () => {
    const used = await world.signUp();
    const idle = await world.signIn(used.email);
    world.skippedMs += 89 * DAY;
    expect(await devicesOf(used)).toHaveLength(2);
    world.skippedMs += DAY;
    expect(await idle.call("GET", "/account")).toMatchObject(refused(401, "unauthorized"));
    expect(await devicesOf(used)).toHaveLength(1);
  });

  test("a change to the account reaches a device that is waiting", async () => {
    const here = await world.signUp();
    const { reply } = await startWaiting(await world.signIn(here.email));
    await here.call("PATCH", "/account", { displayName: "Ann" });
    expect((await reply).body.user.displayName).toBe("Ann");
  });
});
