import { MAX_ITEM_LENGTH } from "@nested-list-notes/outline/model";
import { MAX_REQUEST_BYTES } from "@nested-list-notes/sync/wire";
import fc from "fast-check";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { createTestApp, databases } from "./support/app";
import { Device, signUp } from "./support/device";

describe.each(databases)("bad input on %s", (database) => {
  let server;
  let device;
  beforeAll(async () => {
    server = await createTestApp({ database });
  });
  afterAll(() => server.close());
  beforeEach(async () => {
    device = new Device(server, (await signUp(server)).token);
  });

  const item = (fields) => device.create("bad", null, fields);
  const search = (fields) => device.change("s", fields, 1, "savedSearch");

  test("a bad change is refused by name, applies nothing and holds up nothing", async () => {
    for (const [bad, error, field] of [
      [item({ parentId: "nobody" }), "unknown_parent", "parentId"],
      [item({ parentId: "bad" }), "unknown_parent", "parentId"],
      [device.change("bad", { content: "edit" }), "unknown_item", "parentId"],
      [search({ deleted: true }), "unknown_search", "name"],
      [item({ content: "x".repeat(MAX_ITEM_LENGTH + 1) }), "too_long", "content"],
      [item({ content: "<b>x</b><i>y</i>".repeat(MAX_ITEM_LENGTH) }), "too_long", "content"],
      [item({ content: 7 }), "invalid_request", "content"],
      [item({ done: "yes" }), "invalid_request", "done"],
      [item({ sortKey: "a\0" }), "invalid_request", "sortKey"],
      [item({ dueAt: 9e15 }), "invalid_request", "dueAt"],
      [item({ dueDay: "2027-02-30" }), "invalid_request", "dueDay"],
      [
        item({ repeatRule: { id: "r", mode: "schedule", unit: "day", interval: 0 } }),
        "invalid_request",
        "interval",
      ],
      [search({ name: "", sortKey: "a0" }), "invalid_request", "name"],
      [search({ name: "x".repeat(61), sortKey: "a0" }), "invalid_request", "name"],
      [device.change("Two Words", { color: null }, 1, "tag"), "invalid_request", "entityId"],
      [device.change("x", {}, 1, "folder"), "invalid_request", "entity"],
      [{ ...item({}), base: -1 }, "invalid_request", "base"],
    ]) {
      const { status, body } = await device.tryPush([device.create("good"), bad]);
      expect(status).toBe(error === "invalid_request" ? 400 : 422);
      expect(body).toMatchObject({
        error,
        changeId: bad.id,
        field: expect.stringMatching(`${field}$`),
      });
    }
    expect(await device.pull()).toEqual({});
    await device.push([device.create("good")]);
    expect(Object.keys(await device.pull())).toEqual(["good"]);
  });

  test("unsafe content, NULs and lone surrogates are cleaned", async () => {
    const content =
      '<b onclick="x()">a</b><script>x()</script><a href="javascript:x()">b</a>\0\ud800';
    await device.push([
      item({ content, erased: true }),
      search({ name: "a\0\udc00", sortKey: "a0" }),
    ]);
    const { bad } = await device.pull();
    expect(bad.content).toMatch(/^<b>a<\/b>b\ufffd*$/);
    expect(bad.erased).toBeUndefined();
    expect(device.savedSearches.s.name).toBe("a\ufffd");
  });

  test("the limit on an item counts its text, not its formats", async () => {
    const content = `<b>${"&amp;".repeat(MAX_ITEM_LENGTH)}</b>`;
    await device.push([item({ content })]);
    expect((await device.pull()).bad.content).toBe(content);
  });

  test("a malformed request gets a 4xx that names the field", async () => {
    for (const [method, url, body, status, field] of [
      ["POST", "/sync/push", { changes: [] }, 400, "deviceId"],
      ["POST", "/sync/push", { deviceId: "d", changes: {} }, 400, "changes"],
      ["POST", "/sync/push", { deviceId: "d", changes: [null] }, 400, "changes.0"],
      ["POST", "/sync/push", undefined, 400, "body"],
      ["POST", "/sync/push", '{"deviceId":', 400, undefined],
      ["POST", "/sync/push", " ".repeat(MAX_REQUEST_BYTES + 1), 413, undefined],
      ["POST", "/items/erase", { ids: ["\0"] }, 400, "ids.0"],
      ["GET", "/sync/pull?since=yesterday", undefined, 400, "since"],
      ["GET", "/sync/pull?since=1e30", undefined, 400, "since"],
      ["GET", "/sync/pull?wait=-1", undefined, 400, "wait"],
      ["GET", "/sync/%zz", undefined, 400, undefined],
      ["GET", "/nothing", undefined, 404, undefined],
    ]) {
      expect(await device.call(method, url, body)).toEqual({
        status,
        body: { error: expect.any(String), message: expect.any(String), field },
      });
    }
  });

  test("no value in any field makes a 500 or spoils the pull", async () => {
    const sound = item({ dueAt: 1, dueDay: "2027-01-01", repeatRule: null, deleted: false });
    const names = fc.constantFrom(...Object.keys(sound), ...Object.keys(sound.payload));
    const values = fc.oneof(fc.jsonValue(), fc.string({ unit: "binary" }), fc.maxSafeInteger());
    const property = fc.asyncProperty(names, values, async (name, value) => {
      const change = item(name in sound ? {} : { [name]: value });
      const { status } = await device.tryPush([
        name in sound ? { ...change, [name]: value } : change,
      ]);
      expect(status).toBeLessThan(500);
      await device.pull();
    });
    await fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
