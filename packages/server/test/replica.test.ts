import { MemoryStorage, openTestReplica } from "@nested-list-notes/sync/testing";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { create, edit } from "../../sync/test/support/scripted-server";
import { startWorld } from "./simulation/simulation";
import { call, Device } from "./support/device";

const TOO_LONG = "x".repeat(100_001);

let world;
let a;
let b;
let storage;

async function openDevice(options = {}) {
  const replica = await openTestReplica({ http: world.http, ...options });
  await replica.syncNow();
  return replica;
}

async function sync(...replicas) {
  for (const replica of replicas) await replica.syncNow();
}

/** The live items as "parent > text", sorted. */
function shown({ outline: { tree } }) {
  const nodes = [...tree.all()].filter((node) => node.live);
  return nodes
    .map(({ item, parent }) => `${parent?.item.id ?? ""} > ${item.content.slice(0, 20)}`.trim())
    .sort();
}

beforeAll(async () => {
  world = await startWorld();
});
afterAll(() => world.server.close());
beforeEach(async () => {
  await world.reset();
  storage = new MemoryStorage();
  a = await openDevice({ storage });
  a.write([create("x"), create("y")]);
  await a.syncNow();
  b = await openDevice();
});

test("a remote edit that was held back from the editor is not overwritten by the next key", async () => {
  const release = a.holdPulls();
  b.write([edit("x", { content: "remote" })]);
  await sync(b, a);
  const notices = [];
  a.onNotices((news) => notices.push(...news));
  a.write([edit("x", { content: "x, typed" })]);
  release();
  await sync(a, b);
  expect(shown(b)).toEqual(["> remote", "> x, typed", "> y"]);
  expect(notices).toMatchObject([{ kind: "conflictCopy" }]);
});

test("an edit made after seeing one dated 2050 wins", async () => {
  const ahead = await openDevice({ now: () => Date.UTC(2050, 0) });
  ahead.write([edit("x", { content: "from 2050" })]);
  await sync(ahead, a);
  a.write([edit("x", { content: "later" })]);
  await sync(a, ahead);
  expect(shown(ahead)).toEqual(["> later", "> y"]);
});

test("typing in an item that was erased meanwhile lands under Root", async () => {
  b.write([edit("x", { deleted: true })]);
  await b.syncNow();
  await call(world.server, "POST", "/items/erase", { token: world.token, body: { ids: ["x"] } });
  a.write([edit("x", { content: "typed" }), create("child", "x")]);
  await a.syncNow();
  expect(shown(a)).toEqual(["> child", "> typed", "> y"]);
  expect(a.outline.tree.get("x")).toBeUndefined();
});

describe("a refused change", () => {
  beforeEach(async () => {
    a.write([edit("bad", { content: TOO_LONG, parentId: "x", sortKey: "a0" })]);
    a.write([create("child", "bad"), edit("y", { content: "flows on" })]);
    await sync(a, b);
  });
  const withRefused = ["> flows on", "> x", "bad > child", `x > ${"x".repeat(20)}`];

  test("is kept aside with what depends on it, while the rest flows on", async () => {
    expect(a.status).toMatchObject({ state: "error", setAside: 2, waiting: 0 });
    expect(a.setAside[0].refusal).toMatch(/at most 100,000 characters/);
    expect(shown(a)).toEqual(withRefused);
    expect(shown(b)).toEqual(["> flows on", "> x"]);
  });

  test("stays on screen over later pulls and a restart", async () => {
    b.write([create("z")]);
    await sync(b, a);
    expect(shown(await openDevice({ storage }))).toEqual([...withRefused, "> z"].sort());
  });

  test("goes through when it is put right and retried", async () => {
    a.write([edit("bad", { content: "short" })]);
    a.retrySetAside();
    await sync(a, b);
    expect(shown(b)).toEqual(["> flows on", "> x", "bad > child", "x > short"]);
    expect(a.status.state).toBe("synced");
  });

  test("leaves what the server has when it is discarded", async () => {
    a.discardSetAside();
    await a.saved();
    expect(shown(a)).toEqual(shown(b));
    expect(a.status.state).toBe("synced");
    expect(shown(await openDevice({ storage }))).toEqual(shown(b));
  });
});

test("a refused text keeps its base, so a retry keeps what was pulled beneath it", async () => {
  a.write([edit("x", { content: TOO_LONG })]);
  b.write([edit("x", { content: "remote" })]);
  await sync(b, a);
  a.write([edit("x", { content: "short" })]);
  a.retrySetAside();
  await sync(a);
  expect(shown(a)).toEqual(["> remote", "> short", "> y"]);
});

test("a refused move makes no loop with a move that is pulled beneath it", async () => {
  a.write([edit("x", { content: TOO_LONG, parentId: "y" })]);
  b.write([edit("y", { parentId: "x" })]);
  await sync(b, a);
  expect(shown(a)).toEqual([`> ${"x".repeat(20)}`, "x > y"]);
});

test("text for an item or parent that the server lacks is retried under Root", async () => {
  a.write([edit("lost", { content: "typed" }), create("orphan", "unknown")]);
  await a.syncNow();
  expect(a.status.setAside).toBe(2);
  a.retrySetAside();
  await sync(a, b);
  expect(shown(b)).toEqual(["> orphan", "> typed", "> x", "> y"]);
});

test.each([
  ["overwritten", { content: "remote" }, ["> remote"]],
  ["erased", { deleted: true }, []],
])("a retried text for an %s item spares what was typed in its copy", async (_, fields, kept) => {
  const late = new Device(world.server, world.token);
  await late.pull();
  const [first, retried] = [
    late.change("x", { content: "first" }, 1),
    late.change("x", { content: "retried" }, 3),
  ];
  a.write([edit("x", fields)]);
  await sync(a);
  if (fields.deleted) await late.call("POST", "/items/erase", { ids: ["x"] });

  const [{ itemId: copyId }] = await late.push([first]);
  await late.pull();
  await late.edit(copyId, { content: "first, and more" }, 2);
  await late.push([retried]);
  await sync(a);
  expect(shown(a)).toEqual(["> first, and more", ...kept, "> retried", "> y"]);
});

describe("after a restore from an older backup", () => {
  /** A device with a branch that the backup lacks, whose top is refused until `retry`. */
  async function openRefusedDevice() {
    let isRefusing = false;
    const request = async (config) => {
      const refused = isRefusing && config.data?.changes.find(({ entityId }) => entityId === "new");
      return refused ? { status: 422, data: { changeId: refused.id } } : world.http.request(config);
    };
    const device = await openDevice({ http: { request } });
    const backup = await world.backUp();
    device.write([create("new"), create("child", "new")]);
    await sync(device);
    await world.restore(backup);
    isRefusing = true;
    const retry = () => {
      isRefusing = false;
      device.retrySetAside();
    };
    return { device, retry };
  }

  test("a child waits for its refused parent, so that one retry brings back both", async () => {
    const { device, retry } = await openRefusedDevice();
    const stop = device.subscribe(() => {
      if (device.status.setAside === 0) return;
      stop();
      retry();
    });
    await sync(device);
    expect(device.status.state).toBe("synced");
    expect(shown(device)).toEqual(["> new", "> x", "> y", "new > child"]);
  });

  test("refused rows outlast a second restore", async () => {
    const { device, retry } = await openRefusedDevice();
    await sync(device);
    await world.restore(await world.backUp());
    await sync(device);
    retry();
    await sync(device, a);
    expect(shown(a)).toEqual(["> new", "> x", "> y", "new > child"]);
  });

  test("the devices bring back what it lacked, and deletes stay", async () => {
    const backup = await world.backUp();
    world.clock.now += 1000;
    a.write([create("new"), create("child", "new"), edit("y", { deleted: true })]);
    a.write([{ entity: "tag", entityId: "work", payload: { color: "red" } }]);
    await sync(a, b);
    b.write([create("unsent", "child")]);
    await world.restore(backup);
    await sync(b, a);
    const newcomer = await openDevice();
    for (const device of [a, b, newcomer]) {
      expect(shown(device)).toEqual(["> new", "> x", "child > unsent", "new > child"]);
      expect(device.outline.tags.get("work").color).toBe("red");
    }
  });

  test("a change that was acknowledged but not yet pulled is sent again", async () => {
    const backup = await world.backUp();
    const release = a.holdPulls();
    a.write([create("new")]);
    await a.syncNow();
    release();
    await world.restore(backup);
    await sync(a, b);
    expect(shown(b)).toContain("> new");
  });

  test("an offline edit of a text that the backup lacked makes no copy", async () => {
    const backup = await world.backUp();
    b.write([edit("x", { content: "remote" })]);
    await sync(b, a);
    a.write([edit("x", { content: "remote, and more" })]);
    await world.restore(backup);
    await sync(a);
    expect(shown(a)).toEqual(["> remote, and more", "> y"]);
  });

  test("a refused text that is retried keeps the text that was pulled beneath it", async () => {
    const backup = await world.backUp();
    a.write([edit("x", { content: TOO_LONG })]);
    b.write([edit("x", { content: "remote" })]);
    await sync(b, a);
    await world.restore(backup);
    await sync(a);
    a.write([edit("x", { content: "short" })]);
    a.retrySetAside();
    await sync(a);
    expect(shown(a)).toEqual(["> remote", "> short", "> y"]);
  });

  test("a refused delete that is retried spares what was pulled beneath it", async () => {
    const backup = await world.backUp();
    a.write([edit("x", { deleted: true, dueDay: "no day" })]);
    b.write([create("child", "x")]);
    await sync(b, a);
    await world.restore(backup);
    await sync(a);
    a.write([edit("x", { dueDay: null })]);
    a.retrySetAside();
    await sync(a);
    expect(a.status.state).toBe("synced");
    expect(shown(a)).toEqual(["> x", "> y", "x > child"]);
  });

  test.each([
    ["a new child", create("child", "x"), ["> x", "> y", "x > child"]],
    ["typing", edit("x", { content: "typed" }), ["> typed", "> y"]],
    ["a move", edit("y", { parentId: "x" }), ["> x", "x > y"]],
  ])("%s that comes back revives a branch deleted without it", async (_, change, expected) => {
    const backup = await world.backUp();
    a.write([change]);
    await sync(a);
    await world.restore(backup);
    b.write([edit("x", { deleted: true })]);
    await sync(b, a);
    expect(shown(a)).toEqual(expected);
  });

  test("a move into a deleted branch that comes back buries nothing typed since", async () => {
    const backup = await world.backUp();
    a.write([edit("y", { parentId: "x" }), edit("x", { deleted: true })]);
    await sync(a);
    await world.restore(backup);
    b.write([create("child", "y")]);
    await sync(b, a);
    expect(shown(a)).toEqual(["> x", "x > y", "y > child"]);
  });

  test("a device that had not heard of a delete does not undo it", async () => {
    const backup = await world.backUp();
    a.write([create("child", "x")]);
    await sync(a, b);
    a.write([edit("x", { deleted: true })]);
    await sync(a);
    await world.restore(backup);
    await sync(a, b);
    expect(shown(b)).toEqual(["> y"]);
  });
});
