import { pullReplySchema } from "@nested-list-notes/sync/schemas";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { revokingSessions } from "../src/account/sessions";
import { createTestApp, databases } from "./support/app";
import { queryPostgres } from "./support/databases";
import { Device, signUp } from "./support/device";

const DAY = 24 * 60 * 60 * 1000;

describe.each(databases)("pulling on %s", (database) => {
  let server;
  let time;
  let a;
  let b;
  beforeEach(async () => {
    time = Date.now();
    server = await createTestApp({ database, pageSize: 50, now: () => time });
    const { token } = await signUp(server);
    a = new Device(server, token);
    b = new Device(server, token);
  });
  afterEach(() => server.close());

  const many = (count, fields) =>
    Array.from({ length: count }, (_, n) => a.create(`n${n}`, null, fields));

  async function startWaiting(device) {
    await device.pull();
    const listen = vi.spyOn(server.services.wakeUps, "listen");
    const page = device.pullPage(50);
    await vi.waitFor(() => expect(listen).toHaveBeenCalled(), 30_000);
    return { page };
  }

  test("a reply is what the API document says, with every field as it was pushed", async () => {
    const fields = {
      content: "<b>Pay</b> &amp; file",
      kind: "task",
      dueAt: 1_800_000_000_000,
      dueDay: "2027-01-15",
      repeatRule: { id: "r", mode: "schedule", interval: 1, unit: "month", anchorDay: 31 },
    };
    await a.push([
      a.create("x", null, fields),
      a.change("home", { color: "#aa5500" }, 1, "tag"),
      a.change("s", { name: "All", sortKey: "a0" }, 1, "savedSearch"),
    ]);
    const page = await b.pullPage();
    expect(pullReplySchema.parse(page)).toEqual(page);
    expect(page.items).toMatchObject([fields]);
    expect(await b.pullPage()).toMatchObject({ items: [], user: null, cursor: page.cursor });
  });

  test("pages say how much is left, and a row that changes meanwhile comes again", async () => {
    await a.push(many(120));
    expect(await b.pullPage()).toMatchObject({ items: { length: 50 }, more: true, remaining: 70 });
    await a.edit("n0", { content: "changed" }, 2);
    expect(Object.keys(await b.pull())).toHaveLength(120);
    expect(b.items.n0.content).toBe("changed");
  });

  test("a page of long items ends early", async () => {
    await a.push(many(45, { content: "x".repeat(100_000) }));
    expect(await b.pullPage()).toMatchObject({ items: { length: 42 }, more: true });
  });

  test("rows that share a stamp stay on one page", async () => {
    await a.push(
      Array.from({ length: 60 }, (_, n) =>
        a.create(`n${n}`, n ? `n${n - 1}` : null, { deleted: true }),
      ),
    );
    await b.pull();
    await b.push([b.create("deep", "n59"), b.create("other")]);
    expect(await b.pullPage()).toMatchObject({ items: { length: 61 }, more: true, remaining: 1 });
  });

  test("an edit is pulled although the server's clock went back", async () => {
    await a.push([a.create("x")]);
    await b.pull();
    time -= DAY;
    await a.edit("x", { content: "after" }, 2);
    expect((await b.pull()).x.content).toBe("after");
  });

  test("a waiting pull answers when something changes", async () => {
    const { page } = await startWaiting(b);
    await a.push([a.create("x")]);
    expect((await page).items).toMatchObject([{ id: "x" }]);
  });

  test("a waiting pull is refused as soon as its token is ended", async () => {
    const { page } = await startWaiting(b);
    const refused = expect(page).rejects.toThrow(/401.*signed_out/);
    await revokingSessions(server.services.db, b.user.id).execute();
    await server.services.wakeUps.wake(b.user.id);
    await refused;
  });

  test("a waiting pull answers empty when its time is up", async () => {
    await b.pull();
    expect(await b.pullPage(0.05)).toMatchObject({ items: [], more: false });
  });

  test.runIf(database === "postgres")("a waiting pull outlives its lost listener", async () => {
    const { page } = await startWaiting(b);
    const report = vi.spyOn(console, "error").mockImplementation(() => {});
    await queryPostgres(
      server.env.DATABASE_URL,
      "select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = current_database() and query like 'listen %'",
    );
    await a.push([a.create("x")]);
    expect((await page).items).toMatchObject([{ id: "x" }]);
    report.mockRestore();
  });

  test("a change's id is kept until its device shows that it has the reply", async () => {
    const ids = () => server.services.db.selectFrom("applied_changes").select("id").execute();
    const first = a.create("x");
    await a.push([first]);
    time += 30 * DAY;
    await a.push([a.create("y")]);
    expect(await ids()).toContainEqual({ id: first.id });
    await a.pull();
    await a.push([a.create("z")]);
    expect(await ids()).toHaveLength(2);
  });

  test("accounts that use the same ids share nothing", async () => {
    const stranger = new Device(server, (await signUp(server)).token, a.deviceId);
    const mine = a.create("x");
    await a.push([mine, a.create("only-mine", null, { deleted: true })]);
    await stranger.push([{ ...mine, payload: { ...mine.payload, content: "theirs" } }]);
    expect((await stranger.tryPush([stranger.create("y", "only-mine")])).body.error).toBe(
      "unknown_parent",
    );
    expect((await stranger.call("POST", "/items/erase", { ids: ["only-mine"] })).status).toBe(404);
    expect(Object.values(await stranger.pull())).toMatchObject([{ content: "theirs" }]);
    expect((await a.pull()).x.content).toBe("x");
  });
});
