import { setImmediate as settle } from "node:timers/promises";
import { uniformInt } from "pure-rand/distribution/uniformInt";
import { mersenne } from "pure-rand/generator/mersenne";
import { expect } from "vitest";
import { beginEpoch } from "../../src/sync/epochs";
import { createTestApp } from "../support/app";
import { call, signUp } from "../support/device";
import { httpTo } from "../support/replica";
import { SimulatedDevice } from "./simulated-device";
import { Writer, wordsOf } from "./writer";

const DAY = 86_400_000;
const STEPS = 120;
const TABLES = ["records", "applied_changes", "past_epochs"];

function seeded(seed) {
  const generator = mersenne(seed);
  const below = (limit) => uniformInt(generator, 0, limit - 1);
  return {
    below,
    pick: (list) => list[below(list.length || 1)],
    /** Runs one of `[weight, action]`. */
    choose(options) {
      let left = (below(1e6) / 1e6) * options.reduce((sum, [weight]) => sum + weight, 0);
      for (const [weight, action] of options) {
        left -= weight;
        if (left < 0) return action();
      }
    },
  };
}

/** The real server with small pages and one account, which each run finds empty. */
export async function startWorld() {
  const clock = { now: Date.now() };
  const server = await createTestApp({ now: () => clock.now, pageSize: 4 });
  const { token } = await signUp(server);
  const { db } = server.services;
  const backUp = async () => {
    const backup = { user: await db.selectFrom("users").selectAll().executeTakeFirst() };
    for (const table of TABLES) backup[table] = await db.selectFrom(table).selectAll().execute();
    return backup;
  };
  const restore = async (backup) => {
    await db.updateTable("users").set(backup.user).execute();
    for (const table of TABLES) {
      await db.deleteFrom(table).execute();
      if (backup[table].length > 0) await db.insertInto(table).values(backup[table]).execute();
    }
    await beginEpoch(db, backup.user);
  };
  const lastStamp = async () =>
    (await db.selectFrom("users").select("last_stamp").executeTakeFirst()).last_stamp;
  const [empty, start] = [await backUp(), clock.now];
  const reset = () => {
    clock.now = start;
    return restore(empty);
  };
  return { server, token, http: httpTo(server, token), clock, lastStamp, backUp, restore, reset };
}

/** Three devices edit one account through every kind of trouble, and must end alike and whole. */
export async function simulate(world, seed) {
  await world.reset();
  const random = seeded(seed);
  let ids = 0;
  const newDevice = () => {
    const skew = random.below(2) ? random.below(2 * DAY) - DAY : 0;
    const newId = () => `${random.below(100)}-${ids++}`;
    return new SimulatedDevice({ now: () => world.clock.now + skew, newId }).restart();
  };
  const devices = [await newDevice(), await newDevice(), await newDevice()];
  const pushes = [];
  const applied = new Set();
  // A backup and a device's store that are lost together do lose work, so a run has one or the other.
  const hasRestores = seed % 4 === 0;
  const writer = new Writer(random);
  let backup = null;

  /** Ends the device's request, or has it begin one. */
  async function network(device, fate = "delivered") {
    if (!device.request) device.startSync();
    await settle();
    if (!device.request) return;
    const { config, resolve, reject } = device.request;
    device.request = null;
    if (config.data) pushes.push(config);
    if (fate === "lost") return reject(new Error("Lost on the way there"));
    if (fate === "busy") return resolve({ status: 503, data: {} });
    if (fate === "refused" && config.data) {
      pushes.pop();
      const changeId = random.pick(config.data.changes).id;
      return resolve({ status: 422, data: { changeId, message: "Refused" } });
    }
    const reply = await world.http.request(config);
    if (config.data && reply.status === 200) applied.add(config);
    if (fate === "unanswered") return reject(new Error("Lost on the way back"));
    resolve(reply);
  }

  async function sync(device, fate = undefined) {
    do {
      await network(device, fate);
      await settle();
    } while (device.request);
  }

  const roughNetwork = (device) =>
    network(
      device,
      device.isOffline
        ? "lost"
        : random.pick(["lost", "unanswered", "busy", ...Array(9).fill("delivered")]),
    );

  async function crash(device) {
    device.storage.isFull = false;
    await device.replica.saved();
    device.storage.writesLeft = random.below(4);
    if (random.below(3)) await roughNetwork(device);
    else {
      writer.lastWord = "";
      writer.edit(device);
      if (device.storage.writesLeft === 0) writer.owed.delete(writer.lastWord);
    }
    await settle();
    if (!hasRestores && random.below(8) === 0) {
      const rows = [...device.storage.values.keys()].filter((key) => /recent|chunk/.test(key));
      device.storage.values.set(random.pick(rows), "{damaged");
    }
    await device.restart();
  }

  async function repeat(push) {
    const before = await world.lastStamp();
    await world.http.request(push);
    if (applied.has(push)) expect(await world.lastStamp(), "a repeat does nothing").toBe(before);
  }

  async function erase(device) {
    const marked = random.pick(device.items.filter(({ deleted }) => deleted));
    const body = { ids: [marked?.id] };
    if (marked) await call(world.server, "POST", "/items/erase", { token: world.token, body });
  }

  async function backUpOrRestore() {
    if (backup) await world.restore(backup);
    backup = backup ? null : await world.backUp();
  }

  for (let step = 0; step < STEPS; step++) {
    const device = random.pick(devices);
    world.clock.now += random.below(3) * random.below(2000);
    await random.choose([
      [40, () => writer.edit(device)],
      [30, () => roughNetwork(device)],
      [10, () => sync(device, device.isOffline ? "lost" : "delivered")],
      [3, () => Object.assign(device, { isOffline: !device.isOffline })],
      [1, () => Object.assign(device.storage, { isFull: !device.storage.isFull })],
      [2, () => pushes.length > 0 && repeat(random.pick(pushes.slice(-6)))],
      [3, () => network(device, "refused")],
      [1, () => device.editor || device.replica.retrySetAside()],
      [4, () => crash(device)],
      [2, () => (hasRestores ? backUpOrRestore() : erase(device))],
    ]);
    await settle();
  }

  for (const device of devices) {
    device.storage.isFull = false;
    if (device.editor) writer.closeEditor(device);
    device.replica.retrySetAside();
  }
  const newcomer = await newDevice();
  for (const device of [...devices, ...devices, ...devices, newcomer]) await sync(device);

  const { state, items, liveItems } = newcomer;
  for (const device of devices) {
    expect(device.replica.status).toMatchObject({ state: "synced", waiting: 0, setAside: 0 });
    expect(device.state, "all devices end alike").toEqual(state);
    expect((await device.restart()).state, "the store holds it all").toEqual(state);
  }
  const { tree } = newcomer.replica.outline;
  const reaches = (item) => {
    let at = item;
    for (let steps = 0; at?.parentId && steps < items.length; steps++) at = tree.get(at.parentId);
    return at?.parentId === null;
  };
  expect(
    items.filter((item) => !reaches(item)),
    "every item can be reached from the root",
  ).toEqual([]);
  const kept = new Set(liveItems.flatMap(wordsOf));
  expect(
    [...writer.owed].filter((word) => !kept.has(word)),
    "no word is lost",
  ).toEqual([]);
}
