import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { MemoryStorage, openTestReplica } from "../src/testing";
import { create, edit, row, ScriptedServer } from "./support/scripted-server";

let http;
let storage;
let replica;
let onRefused;
const pass = (ms) => vi.advanceTimersByTimeAsync(ms);
const type = (content) => replica.write([edit("a", { content })]);
const unreachable = () => Promise.reject(new Error("No network"));

beforeEach(async () => {
  vi.useFakeTimers({ now: 1000 });
  [http, storage, onRefused] = [new ScriptedServer(), new MemoryStorage(), vi.fn()];
  http.send({ items: [row("a", { kind: "task" }), row("b", { updatedAt: 9_000_000 })] });
  replica = await openTestReplica({ http, storage, onRefused });
  await replica.syncNow();
});
afterEach(async () => {
  await replica.close();
  vi.useRealTimers();
});

describe("a change", () => {
  test("carries whole groups, and is dated after the version that it replaces", async () => {
    replica.write([edit("a", { done: true }), edit("b", { sortKey: "a5" })]);
    await replica.syncNow();
    expect(http.pushes[0].map(({ payload }) => payload)).toEqual([
      { kind: "task", done: true, completedAt: null, updatedAt: 1000 },
      { parentId: null, sortKey: "a5", updatedAt: 9_000_001 },
    ]);
  });

  test("is in the journal before it is sent", async () => {
    let stored = "";
    http.interfere = () => {
      stored ||= [...storage.values.values()].join();
    };
    type("typed");
    await replica.syncNow();
    expect(stored).toContain("typed");
  });

  test("takes in further typing until it has been sent, even if no answer came", async () => {
    type("M");
    type("Mi");
    http.interfere = unreachable;
    await replica.syncNow();
    type("Mil");
    type("Milk");
    await replica.syncNow();
    const [[first], second] = http.pushes;
    expect(second.map(({ payload }) => payload.content)).toEqual(["Mi", "Milk"]);
    expect(second[0]).toEqual(first);
  });

  test("takes in no typing from after a restart", async () => {
    type("one");
    type("two");
    await replica.close();
    replica = await openTestReplica({ http, storage });
    type("three");
    await replica.syncNow();
    expect(http.pushes[0].map(({ payload }) => payload.content)).toEqual(["two", "three"]);
  });

  test("is not sent again after a restart, once it is acknowledged", async () => {
    replica.write(Array.from({ length: 5000 }, (_, index) => create(`new-${index}`)));
    http.interfere = () => (http.pushes.length > 1 ? unreachable() : undefined);
    await replica.syncNow();
    await replica.close();
    replica = await openTestReplica({ storage });
    expect([replica.outline.tree.size, replica.status.waiting]).toEqual([5002, 1000]);
  });
});

describe("a pull", () => {
  test("is not applied over typing that came while it was under way", async () => {
    const seen = [];
    replica.outline.tree.subscribe(() => seen.push(replica.outline.tree.get("a").content));
    http.send({ items: [row("a", { content: "stale" })] });
    http.interfere = ({ data }) => {
      if (data) http.send({ items: [row("a", { content: "typed" })] });
      else if (seen.length === 0) type("typed");
    };
    await replica.syncNow();
    expect(seen).toEqual(["typed", "typed"]);
  });

  test("waits while it is held, and follows by itself", async () => {
    replica.start({ inFront: true });
    const release = replica.holdPulls();
    http.send({ items: [row("a", { content: "remote" })] });
    await pass(5000);
    expect(replica.outline.tree.get("a").content).toBe("a");
    expect(http.requests.length).toBeLessThan(4);
    release();
    await pass(300);
    expect(replica.outline.tree.get("a").content).toBe("remote");
  });

  test("that echoes typing touches that one item, with the new cursor in place", async () => {
    type("typed");
    const events = [];
    replica.outline.tree.subscribe(({ items, structural }) =>
      events.push([items.map(({ content }) => content), structural, replica.cursor]),
    );
    http.send({ items: [row("a", { content: "typed" })] });
    await replica.syncNow();
    expect(events).toEqual([[["typed"], false, 2]]);
    expect(replica.outline.tree.get("a").kind).toBe("note");
  });
});

describe("by itself", () => {
  beforeEach(async () => {
    replica.start({ inFront: true });
    await pass(1000);
  });

  test("it pushes after a pause, and during steady typing too", async () => {
    for (let key = 1; key <= 30; key++) {
      type("x".repeat(key));
      expect(replica.status.state).toBe("syncing");
      await pass(100);
    }
    expect(http.pushes).toHaveLength(4);
    await pass(200);
    expect(http.pushes.at(-1)).toMatchObject([{ payload: { content: "x".repeat(30) } }]);
    expect(replica.status).toMatchObject({ state: "synced", waiting: 0 });
  });

  test("it holds a pull open in front, and none behind", async () => {
    http.send({ items: [row("c")] });
    await pass(0);
    expect(replica.outline.tree.isLive("c")).toBe(true);
    replica.start({ inFront: false });
    await pass(1000);
    http.send({ items: [row("d")] });
    await pass(60_000);
    expect(replica.outline.tree.isLive("d")).toBe(false);
    replica.start({ inFront: true });
    await pass(0);
    expect(replica.outline.tree.isLive("d")).toBe(true);
  });

  test.each([
    ["offline", "no network", unreachable],
    ["offline", "a hotel's sign-in page", () => ({ status: 200, data: "<html>" })],
    ["syncing", "a timeout", () => Promise.reject({ code: "ECONNABORTED" })],
    ...[408, 429, 500, 503].map((status) => ["syncing", status, () => ({ status, data: {} })]),
    ["error", "a 404 that names no change", () => ({ status: 404, data: "Not found" })],
  ])("it shows %s on %s, backs off, and sends the change later", async (state, _, failure) => {
    http.interfere = failure;
    type("typed");
    await pass(60_000);
    expect(replica.status).toMatchObject({ state, waiting: 1, setAside: 0 });
    expect(http.pushes.length).toBeGreaterThan(4);
    expect(http.pushes.length).toBeLessThan(30);
    http.interfere = () => {};
    await pass(15_000);
    expect(replica.status).toMatchObject({ state: "synced", waiting: 0 });
  });

  test("it resumes at once when the network returns", async () => {
    http.interfere = unreachable;
    type("typed");
    await pass(60_000);
    http.interfere = () => {};
    replica.networkChanged();
    await pass(0);
    expect(replica.status.state).toBe("synced");
  });

  test.each([
    [401, "unauthorized"],
    [401, "signed_out"],
    [410, "account_deleted"],
  ])("it stops for good on %i %s, and keeps the queue", async (status, error) => {
    http.interfere = () => ({ status, data: { error } });
    type("typed");
    await pass(60_000);
    expect(await replica.syncNow()).toBe(false);
    expect(onRefused.mock.calls).toEqual([[error]]);
    expect(http.pushes).toHaveLength(1);
    expect((await openTestReplica({ storage })).status.waiting).toBe(1);
  });
});

test("a batch that is too large is split, and one change that is too large is set aside", async () => {
  const sent = [];
  http.interfere = ({ data }) => {
    const ids = data?.changes.map(({ entityId }) => entityId) ?? [];
    if (ids.length > 2 || ids.includes("n3")) return { status: 413, data: "<html>" };
    sent.push(...ids);
  };
  replica.write([0, 1, 2, 3, 4, 5, 6].map((index) => create(`n${index}`)));
  await replica.syncNow();
  expect(sent).toEqual(["n0", "n1", "n2", "n4", "n5", "n6"]);
  expect(replica.setAside.map(({ change }) => change.entityId)).toEqual(["n3"]);
});

test("trying to send gives up at its time limit", async () => {
  http.interfere = ({ signal }) =>
    new Promise((_, reject) => signal.addEventListener("abort", reject));
  type("typed");
  const tried = replica.syncNow(3000);
  await pass(3000);
  expect(await tried).toBe(false);
});
