import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { createTestApp, databases } from "./support/app";
import { Device, signUp } from "./support/device";

describe.each(databases)("merging on %s", (database) => {
  let server;
  let a;
  let b;
  beforeAll(async () => {
    server = await createTestApp({ database });
  });
  afterAll(() => server.close());

  beforeEach(async () => {
    const { token } = await signUp(server);
    a = new Device(server, token, "A");
    b = new Device(server, token, "B");
    await a.push([a.create("x"), a.create("y"), a.create("child", "x"), a.create("leaf", "child")]);
    await a.pull();
    await b.pull();
  });

  const copies = (items) => Object.values(items).filter((item) => item.conflictCopy);
  const moveTo = (parentId) => ({ parentId, sortKey: "a5" });

  describe("groups", () => {
    test("an offline edit pushed after the other device has pulled arrives", async () => {
      const offline = a.change("x", { content: "typed long ago" }, 2);
      await b.edit("y", { content: "typed since" }, Date.now());
      await b.pull();
      await a.push([offline]);
      expect((await b.pull()).x.content).toBe("typed long ago");
    });

    test("text on A and a fold or tick on B both stay", async () => {
      await a.edit("x", { content: "new" }, 10);
      await b.edit("x", { collapsed: true }, 20);
      await b.edit("x", { kind: "task", done: true, completedAt: 5 }, 5);
      const items = await a.pull();
      expect(items.x).toMatchObject({ content: "new", collapsed: true, done: true, updatedAt: 20 });
      expect(copies(items)).toEqual([]);
    });

    test.each(["A first", "B first"])(
      "an equal time goes to the higher deviceId (%s)",
      async (order) => {
        for (const device of order === "A first" ? [a, b] : [b, a]) {
          await device.edit("x", { content: device.deviceId, dueAt: device === a ? 1 : 2 }, 10);
        }
        expect((await a.pull()).x).toMatchObject({ content: "B", dueAt: 2, deviceId: "B" });
      },
    );

    test("a change that loses still brings its device the winner", async () => {
      await b.edit("x", { collapsed: true }, 20);
      await a.pull();
      await a.edit("x", { collapsed: false }, 10);
      expect((await a.pullPage()).items).toMatchObject([{ id: "x", collapsed: true }]);
    });

    test("after a change dated 2050, later edits still win", async () => {
      await a.edit("x", { content: "future" }, Date.UTC(2050, 0));
      const { updatedAt } = (await b.pull()).x;
      await b.edit("x", { content: "present" }, Math.max(Date.now(), updatedAt + 1));
      await b.edit("y", { content: "other" }, Date.now());
      expect(await a.pull()).toMatchObject({ x: { content: "present" }, y: { content: "other" } });
      expect(copies(a.items)).toEqual([]);
    });

    test("a change is applied once, however it is batched again", async () => {
      const first = a.change("x", { content: "first" }, 10);
      await a.push([first, first]);
      await b.pull();
      await b.edit("x", { content: "second" }, 20);
      await b.pull();
      expect(await a.push([first, a.create("z")])).toEqual([]);
      expect((await b.pullPage()).items).toMatchObject([{ id: "z" }]);
    });

    test("tags, saved searches and the theme merge by group too", async () => {
      const search = (device, fields, time) => device.change("s", fields, time, "savedSearch");
      await a.push([search(a, { name: "Due", sortKey: "a0", overdue: true }, 1)]);
      for (const [device, time, color, theme] of [
        [a, 20, "red", "dark"],
        [b, 10, "blue", "light"],
      ]) {
        await device.push([
          device.change("größe", { color }, time, "tag"),
          device.change("me", { theme }, time, "user"),
          search(device, device === a ? { sortKey: "a5" } : { name: "Late" }, time),
        ]);
      }
      await b.pull();
      expect(b.tags.größe).toMatchObject({ name: "größe", color: "red" });
      expect(b.user).toMatchObject({ theme: "dark", updatedAt: 20, deviceId: "A" });
      expect(b.savedSearches.s).toMatchObject({
        name: "Late",
        sortKey: "a5",
        overdue: true,
        tagIds: [],
      });
    });
  });

  describe("text", () => {
    test.each(["earlier first", "later first"])(
      "two edits of one text leave the later in place and the earlier as a copy (%s)",
      async (order) => {
        const edits = [
          () => b.edit("child", { content: "earlier" }, 10),
          () => a.edit("child", { content: "later" }, 20),
        ];
        if (order === "later first") edits.reverse();
        await edits[0]();
        const notices = await edits[1]();
        const items = await a.pull();
        expect(items.child.content).toBe("later");
        const [copy, ...others] = copies(items);
        expect(others).toEqual([]);
        expect(copy).toMatchObject({ content: "earlier", parentId: "x", deviceId: "B" });
        expect(copy.sortKey > items.child.sortKey).toBe(true);
        expect(notices).toEqual([{ kind: "conflictCopy", itemId: copy.id }]);
      },
    );

    test("50 losing pushes from one device leave one copy", async () => {
      await a.edit("x", { content: "winner" }, 1000);
      for (let key = 1; key <= 50; key++) await b.edit("x", { content: `draft ${key}` }, 10 + key);
      expect(copies(await a.pull())).toMatchObject([{ content: "draft 50" }]);
    });

    test("further typing does not overwrite what another device wrote in the copy", async () => {
      await a.edit("x", { content: "winner" }, 1000);
      const [{ itemId }] = await b.edit("x", { content: "draft" }, 10);
      await a.pull();
      await a.edit(itemId, { content: "adopted" }, 1001);
      await b.edit("x", { content: "draft two" }, 11);
      await b.edit("x", { content: "draft three" }, 12);
      const items = await a.pull();
      expect(items[itemId].content).toBe("adopted");
      expect(copies(items)).toMatchObject([{ content: "draft three" }]);
    });

    test("the same text, or an empty one, makes no copy", async () => {
      await a.push([
        a.change("x", { content: "same" }, 10),
        a.change("y", { content: "kept" }, 20),
      ]);
      await b.push([b.change("x", { content: "same" }, 20), b.change("y", { content: "" }, 10)]);
      expect(copies(await a.pull())).toEqual([]);
      expect(a.items.y.content).toBe("kept");
    });
  });

  describe("moves", () => {
    test("X under Y on A with Y under X on B leaves one tree", async () => {
      await a.edit("x", moveTo("y"), 10);
      expect(await b.edit("y", moveTo("leaf"), 20)).toEqual([{ kind: "moveRefused", itemId: "y" }]);
      expect(await b.pull()).toMatchObject({
        x: { parentId: "y" },
        y: { parentId: null, sortKey: "a0" },
      });
    });

    test("an item cannot go under itself", async () => {
      expect(await a.edit("y", moveTo("y"), 10)).toEqual([{ kind: "moveRefused", itemId: "y" }]);
    });

    test("a loop within one push is refused", async () => {
      await a.push([a.create("p"), a.create("q", "p"), a.change("p", moveTo("q"), 5)]);
      expect((await a.pull()).p.parentId).toBeNull();
    });

    test("a refused move keeps its item from the delete of the parent that it left", async () => {
      await a.edit("y", moveTo("leaf"), 10);
      await a.edit("y", { deleted: true }, 11);
      await b.push([b.change("child", moveTo("y"), 20), b.change("x", { deleted: true }, 21)]);
      expect((await b.pull()).x.deleted).toBeUndefined();
    });
  });

  describe("deletes", () => {
    const work = {
      edited: () => b.change("leaf", { content: "kept" }, 10),
      "added to": () => b.create("new", "leaf"),
      "moved into": () => b.change("y", moveTo("leaf"), 10),
    };

    test.each(Object.keys(work))(
      "a delete is ignored when its branch was %s unseen",
      async (kind) => {
        await b.push([work[kind]()]);
        expect(await a.edit("x", { deleted: true }, 99)).toEqual([
          { kind: "deleteIgnored", itemId: "x" },
        ]);
        expect((await a.pull()).x.deleted).toBeUndefined();
        await a.edit("x", { deleted: true }, 100);
        expect((await a.pull()).x.deleted).toBe(true);
      },
    );

    test.each(Object.keys(work))("a deleted branch comes back when it is %s", async (kind) => {
      await a.push([
        a.change("child", { deleted: true }, 98),
        a.change("x", { deleted: true }, 99),
      ]);
      expect(await b.push([work[kind]()])).toEqual([{ kind: "revived", itemId: "x" }]);
      expect(Object.values(await a.pull()).filter((item) => item.deleted)).toEqual([]);
    });

    test("a parent deleted on A while its child is edited on B keeps the child", async () => {
      await a.edit("x", { deleted: true }, 99);
      await b.edit("child", { content: "kept" }, 10);
      const { x, child } = await a.pull();
      expect([x.deleted, child.parentId, child.content]).toEqual([undefined, "x", "kept"]);
    });

    test("a fold, a tick and work that was itself deleted hold up no delete", async () => {
      await b.edit("child", { collapsed: true, kind: "task", done: true }, 10);
      await b.edit("leaf", { content: "gone", deleted: true }, 11);
      expect(await a.edit("x", { deleted: true }, 5)).toEqual([]);
      expect(await b.edit("child", { collapsed: false }, 12)).toEqual([]);
      expect((await a.pull()).x.deleted).toBe(true);
    });

    test("restoring an item restores the path to it", async () => {
      await a.push([a.change("leaf", { deleted: true }, 5), a.change("x", { deleted: true }, 6)]);
      await a.edit("leaf", { deleted: false }, 7);
      expect(Object.values(await a.pull()).filter((item) => item.deleted)).toEqual([]);
    });

    test("within one push, typing after a delete revives it", async () => {
      const typing = (time) => a.change("leaf", { content: `at ${time}` }, time);
      await a.push([typing(5), a.change("x", { deleted: true }, 6), typing(7)]);
      expect((await a.pull()).x.deleted).toBeUndefined();
    });

    test("within one push, a branch that moves under a deleted item revives it", async () => {
      await b.edit("y", { deleted: true }, 5);
      await a.push([a.change("leaf", { content: "typed" }, 6), a.change("x", moveTo("y"), 7)]);
      expect((await a.pull()).y.deleted).toBeUndefined();
    });
  });

  test("a chain 10,000 deep goes up, and its end revives its top", async () => {
    const chain = Array.from({ length: 10_000 }, (_, n) =>
      a.create(`n${n}`, n ? `n${n - 1}` : null),
    );
    await a.push(chain);
    await a.edit("n0", { deleted: true }, 5);
    expect(await b.edit("n9999", { sortKey: "a1" }, 6)).toEqual([
      { kind: "revived", itemId: "n0" },
    ]);
    expect(await b.edit("n0", moveTo("n9999"), 7)).toEqual([{ kind: "moveRefused", itemId: "n0" }]);
  });
});
