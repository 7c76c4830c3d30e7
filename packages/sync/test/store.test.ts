import { readFileSync } from "node:fs";
import { setImmediate as settle } from "node:timers/promises";
import { makeItem } from "@nested-list-notes/outline/item";
import { describe, expect, test, vi } from "vitest";
import { DeviceStore, NewerStoreError } from "../src/store/device-store";
import { MemoryStorage, openTestReplica } from "../src/testing";
import { FragileStorage } from "./support/fragile-storage";
import { create, edit, row, rows, ScriptedServer } from "./support/scripted-server";

async function filled(items, storage = new FragileStorage()) {
  const http = new ScriptedServer();
  http.send({ items });
  const replica = await openTestReplica({ storage, http });
  await replica.syncNow();
  return { replica, storage, http };
}

const reopen = (storage) =>
  openTestReplica({ storage: new MemoryStorage(new Map(storage.values)) });

const textsOf = ({ outline }) =>
  Object.fromEntries([...outline.tree.all()].map(({ item }) => [item.id, item.content]));

const everything = (storage) => [...storage.values.values()].join();

function watchWrites(storage) {
  const { mock } = vi.spyOn(storage, "setMany");
  return () => mock.calls.map(([entries]) => entries);
}

describe("what is written", () => {
  test("every field of an item comes back, from a chunk and from the recent rows", async () => {
    const unusual = Object.fromEntries(
      Object.entries(makeItem("", {})).map(([field, blank]) => [
        field,
        { boolean: true, number: 1_799_222_400_000 }[typeof blank] ?? "x",
      ]),
    );
    for (const others of [[], rows(300)]) {
      const { replica, storage } = await filled([{ ...unusual, parentId: null }, ...others]);
      expect((await reopen(storage)).outline.tree.get("x")).toEqual(replica.outline.tree.get("x"));
    }
  });

  test("a keystroke is one small write, however long the outline and the queue are", async () => {
    const { replica, storage } = await filled(rows(5000));
    for (let index = 0; index < 500; index++) replica.write([create(`new-${index}`)]);
    await replica.saved();
    const writes = watchWrites(storage);
    replica.write([edit("row-7", { content: "typed" })]);
    await settle();
    expect(writes()).toHaveLength(1);
    expect(JSON.stringify(writes()).length).toBeLessThan(5000);
    expect(textsOf(await reopen(storage))["row-7"]).toBe("typed");
  });

  test("a pull of one row rewrites no chunk", async () => {
    const { replica, storage, http } = await filled(rows(5000));
    const writes = watchWrites(storage);
    http.send({ items: [row("row-7", { content: "pulled" })] });
    await replica.syncNow();
    expect(JSON.stringify(writes()).length).toBeLessThan(1000);
    expect(textsOf(await reopen(storage))["row-7"]).toBe("pulled");
  });

  test("no value reaches 1 MB, even of the longest items", async () => {
    const content = "語".repeat(100_000);
    const { replica, storage } = await filled(rows(12, { content }));
    replica.write(rows(12).map(({ id }) => edit(id, { content })));
    await replica.saved();
    const sizes = [...storage.values.values()].map((value) => Buffer.byteLength(value));
    expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  });

  test("the text of an erased item leaves the chunks, the recent rows and the journal", async () => {
    const { replica, storage, http } = await filled([
      ...rows(3000),
      row("a", { content: "secret" }),
    ]);
    http.send({ items: [row("b", { content: "secret" })] });
    await replica.syncNow();
    replica.write([edit("a", { content: "secret, typed" })]);
    http.send({ items: ["a", "b"].map((id) => row(id, { content: "", erased: true })) });
    await replica.syncNow();
    expect(everything(storage)).not.toContain("secret");
    expect((await reopen(storage)).outline.tree.size).toBe(3000);
  });
});

describe("a crash between any two writes", () => {
  /** Runs `act` once for each number of writes that it can get through, and opens what is left. */
  async function outcomesOf(act) {
    const outcomes = [];
    for (let writes = 0; ; writes++) {
      const device = await filled(rows(2500));
      device.storage.writesLeft = writes;
      void act(device);
      await settle();
      const storage = new MemoryStorage(new Map(device.storage.values));
      const reopened = await openTestReplica({ storage });
      expect(reopened.repaired).toBe(false);
      outcomes.push({ reopened, keys: storage.values.size });
      if (device.storage.writesLeft >= 0) return outcomes;
    }
  }

  test("leaves all of an import or none of it", async () => {
    const items = Array.from({ length: 6000 }, (_, index) => create(`new-${index}`));
    const outcomes = await outcomesOf(({ replica }) => replica.write(items));
    const seen = outcomes.map(({ reopened }) => [
      reopened.outline.tree.size,
      reopened.status.waiting,
    ]);
    expect(seen.length).toBeGreaterThan(5);
    expect(new Set(seen.map(String))).toEqual(new Set(["2500,0", "8500,6000"]));
  });

  test("never lays a change over the pull that reflects it", async () => {
    const outcomes = await outcomesOf(({ replica, http }) => {
      replica.write([edit("row-1", { content: "typed" })]);
      http.send({ items: [row("row-1", { content: "typed, and added to" })] });
      return replica.syncNow();
    });
    const seen = outcomes.map(({ reopened }) => `${reopened.cursor} ${textsOf(reopened)["row-1"]}`);
    expect(new Set(seen)).toEqual(new Set(["1 row-1", "1 typed", "2 typed, and added to"]));
  });

  test("leaves all of a pull with its cursor or none of it, and no stray keys", async () => {
    const outcomes = await outcomesOf(({ replica, http }) => {
      http.send({ items: rows(2500, { content: "pulled" }) });
      return replica.syncNow();
    });
    const seen = outcomes.map(({ reopened }) => [
      reopened.cursor,
      ...new Set(Object.values(textsOf(reopened))),
    ]);
    expect(seen.map((texts) => texts.length)).toEqual([2501, 2501, 2501, 2501, 2, 2]);
    expect(seen.map(([cursor]) => cursor)).toEqual([1, 1, 1, 1, 2, 2]);
    expect(new Set(outcomes.map(({ keys }) => keys)).size).toBe(1);
  });
});

describe("a damaged store", () => {
  test.each([
    ["1/chunk/1", '{"ids":["row-1"]}'],
    ["1/chunk/1", undefined],
    ["1/manifest", '{"chunks":['],
    ["1/recent", "null"],
    ["1/extras", "[]"],
    ["1/journal", ""],
  ])("with %s as %j is left alone and refilled, and unsent work is kept", async (key, value) => {
    const { replica, storage, http } = await filled(rows(300));
    replica.write([create("unsent")]);
    await replica.saved();
    if (value === undefined) storage.values.delete(key);
    else storage.values.set(key, value);
    const damaged = Object.fromEntries(storage.values);

    const reopened = await openTestReplica({ storage, http });
    expect(reopened).toMatchObject({ repaired: true, status: { filled: false, waiting: 1 } });
    await reopened.syncNow();
    expect(http.pushes.flat().map((change) => change.entityId)).toEqual(["unsent"]);
    expect(Object.fromEntries(storage.values)).toMatchObject(damaged);
    expect(await reopen(storage)).toMatchObject({
      repaired: false,
      outline: { tree: { size: 300 } },
    });
  });

  test("storage that fails to read is not taken for damaged", async () => {
    const { storage } = await filled(rows(300));
    const before = new Map(storage.values);
    const read = storage.getMany.bind(storage);
    storage.getMany = (keys) =>
      /chunk/.test(keys[0]) ? Promise.reject(new Error("I/O")) : read(keys);
    await expect(openTestReplica({ storage })).rejects.toThrow("I/O");
    expect(storage.values).toEqual(before);
  });
});

test("full storage is reported at once, and edits are pushed meanwhile and stored later", async () => {
  const { replica, storage, http } = await filled(rows(3));
  storage.isFull = true;
  replica.write([edit("row-1", { content: "typed" })]);
  await settle();
  expect(replica.status).toMatchObject({ state: "error", storageFailed: true });

  http.send({ items: [row("row-1", { content: "typed" })] });
  await replica.syncNow();
  expect(http.pushes).toMatchObject([[{ payload: { content: "typed" } }]]);

  storage.isFull = false;
  await replica.saved();
  expect(replica.status).toMatchObject({ state: "synced", storageFailed: false });
  expect(textsOf(await reopen(storage))["row-1"]).toBe("typed");
});

describe("clearing", () => {
  async function cleared(keep) {
    const { replica, storage } = await filled(rows(300, { content: "pulled" }));
    replica.write([edit("row-1", { content: "unsent" }), create("child", "row-2")]);
    await replica.close();
    await DeviceStore.clear(storage, keep, () => "new");
    return storage;
  }

  test("can keep unsent work alone", async () => {
    const storage = await cleared("unsent");
    expect(everything(storage)).not.toContain("pulled");
    const reopened = await reopen(storage);
    expect(
      reopened.outline.tree
        .childrenOf(null)
        .map(({ item }) => item.content)
        .sort(),
    ).toEqual(["child", "unsent"]);
    expect(reopened).toMatchObject({ repaired: false, status: { waiting: 2 } });
  });

  test("can leave nothing", async () => {
    expect((await cleared("nothing")).values.size).toBe(0);
  });
});

describe("formats", () => {
  const fixture = () => {
    const text = readFileSync(new URL("fixtures/store-format-1.json", import.meta.url), "utf8");
    return new MemoryStorage(new Map(Object.entries(JSON.parse(text))));
  };

  test("a store of format 1 opens whole", async () => {
    const replica = await openTestReplica({ storage: fixture() });
    const { tree, tags, orderedSearches, themeChoice } = replica.outline;
    expect(textsOf(replica)).toEqual({
      garden: "<b>Garden</b> #home",
      beans: "Sow the beans",
      shed: "Paint the shed green",
      hose: "Buy a hose",
      refused: "A refused line",
    });
    expect(tree.get("beans")).toMatchObject({
      parentId: "garden",
      kind: "task",
      dueDay: "2027-04-12",
      repeatRule: { mode: "schedule", interval: 2, unit: "week" },
    });
    expect(tags.get("home").color).toBe("green");
    expect(orderedSearches.map(({ name }) => name)).toEqual(["Open at home"]);
    expect(themeChoice.theme).toBe("dark");
    expect(replica).toMatchObject({
      repaired: false,
      cursor: 2,
      status: { waiting: 1, setAside: 1 },
    });
  });

  test("a store of a newer format is refused and left untouched", async () => {
    const storage = fixture();
    storage.values.set("format", "2").set("1/manifest", "of another kind");
    const before = new Map(storage.values);
    await expect(openTestReplica({ storage })).rejects.toThrow(NewerStoreError);
    await DeviceStore.clear(storage, "unsent", () => "new");
    expect(storage.values).toEqual(before);
  });
});
