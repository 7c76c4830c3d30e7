import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import fc from "fast-check";
import { afterEach, beforeEach, describe, expect, test } from "vitest";
import { createTestApp, databases } from "./support/app";
import { Device, signUp } from "./support/device";

describe.each(databases)("erasing on %s", (database) => {
  let server;
  let a;
  let b;
  beforeEach(async () => {
    server = await createTestApp({ database });
    const { token } = await signUp(server);
    a = new Device(server, token);
    b = new Device(server, token);
    await a.push([a.create("kept"), a.create("top", "kept"), a.create("child", "top")]);
    await b.pull();
    await a.edit("top", { deleted: true }, 5);
  });
  afterEach(() => server.close());

  const erase = (ids) => a.call("POST", "/items/erase", { ids });

  test("each item of the branch becomes a tombstone that syncs", async () => {
    expect((await erase(["top"])).status).toBe(204);
    const tombstone = { content: "", deleted: true, erased: true };
    expect(await b.pull()).toMatchObject({
      top: tombstone,
      child: tombstone,
      kept: { content: "kept" },
    });
    expect((await erase(["top"])).status).toBe(204);
  });

  test("an item that another device brought back is not erased", async () => {
    await b.edit("child", { content: "still wanted" }, 6);
    expect(await erase(["top"])).toMatchObject({ status: 409, body: { error: "not_deleted" } });
    expect((await a.pull()).child.content).toBe("still wanted");
  });

  test("a branch 10,000 deep is erased to its end", async () => {
    const chain = Array.from({ length: 10_000 }, (_, n) =>
      a.create(`n${n}`, n ? `n${n - 1}` : null),
    );
    await a.push([...chain, a.change("n0", { deleted: true }, 5)]);
    expect((await erase(["n0"])).status).toBe(204);
    expect((await b.pull()).n9999).toMatchObject({ content: "", erased: true });
  });

  test("nothing revives a tombstone", async () => {
    await erase(["top"]);
    await b.edit("top", { deleted: false, parentId: "kept", sortKey: "a1" }, 99);
    expect((await b.pull()).top).toMatchObject({ deleted: true, erased: true, parentId: null });
  });

  test("typing and a new child that arrive later land under Root", async () => {
    await erase(["top"]);
    const [typed] = await b.edit("child", { content: "la" }, 6);
    await b.edit("child", { content: "late" }, 7);
    expect(await b.push([b.create("new", "child")])).toEqual([{ kind: "rescued", itemId: "new" }]);
    expect(typed.kind).toBe("rescued");
    expect(Object.values(await b.pull()).filter((item) => !item.erased)).toMatchObject([
      { id: "kept" },
      { id: typed.itemId, content: "late", parentId: null },
      { id: "new", parentId: null },
    ]);
  });

  test.runIf(database === "sqlite")("no version of the text stays in any file", async () => {
    // Rows that grow and shrink among others make SQLite move them from page to page.
    const edits = fc.sample(fc.tuple(fc.nat(1499), fc.nat(120)), { seed: 1, numRuns: 6000 });
    const isSecret = (n) => n % 3 === 0;
    await a.push(
      Array.from({ length: 1500 }, (_, n) => a.create(`n${n}`, isSecret(n) ? "top" : "kept")),
    );
    for (let from = 0; from < edits.length; from += 200) {
      const changes = edits.slice(from, from + 200).map(([n, length]) => {
        return a.change(
          `n${n}`,
          { content: (isSecret(n) ? "SECRET " : "public ").repeat(length) },
          9,
        );
      });
      await a.push(changes);
    }
    await a.pull();
    await a.edit("top", { deleted: true }, 99);
    const { dataDir } = server.services.config;
    const filesHolding = (text) =>
      readdirSync(dataDir).filter(
        (name) => name.includes("sqlite") && readFileSync(join(dataDir, name)).includes(text),
      );
    expect(filesHolding("SECRET")).not.toEqual([]);
    expect((await erase(["top"])).status).toBe(204);
    expect(filesHolding("SECRET")).toEqual([]);
  });
});
