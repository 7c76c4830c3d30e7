import { execFileSync } from "node:child_process";
import { copyFileSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { databases, newDatabase } from "./support/databases";
import { Device, signIn, signUp } from "./support/device";
import { postgresProgram } from "./support/postgres";
import { runCommand, scratchFolder, startServer } from "./support/process";

async function succeed(words, env) {
  expect(await runCommand(words, env)).toMatchObject({ code: 0, stderr: "" });
}

/** The steps that the manual gives. `restore` returns the settings to serve with. */
const PROCEDURES = {
  sqlite: {
    backUp: (env, file) => succeed(["backup", file], env),
    async restore(env, file) {
      await succeed(["restore", file], env);
      return env;
    },
  },
  postgres: {
    backUp: (env, file) =>
      execFileSync(postgresProgram("pg_dump"), ["-Fc", "-f", file, env.DATABASE_URL]),
    async restore(env, file) {
      const restored = { ...env, ...(await newDatabase("postgres")) };
      execFileSync(postgresProgram("pg_restore"), ["-d", restored.DATABASE_URL, file]);
      await succeed(["after-restore", env.DATABASE_URL], restored);
      return restored;
    },
  },
};

/** Does what a device does on 409 `restored`. Its rows were pulled parents first. */
async function recover(device) {
  const { status, body } = await device.tryPull();
  expect([status, body.error]).toEqual([409, "restored"]);
  Object.assign(device, { epoch: body.epoch, cursor: body.restoredStamp });
  const rows = Object.values(device.items).filter((row) => row.stamp > body.restoredStamp);
  await device.push(
    rows.map((row) => ({ ...device.change(row.id, row, row.updatedAt), recovered: true })),
  );
  Object.assign(device, { cursor: 0, items: {} });
  return device.pull();
}

async function startWithOutline(database) {
  const env = { DATA_DIR: scratchFolder(), ...(await newDatabase(database)) };
  const server = await startServer(env);
  const { token, email } = await signUp(server);
  const [a, b] = [new Device(server, token), new Device(server, token)];
  await a.push([a.create("old"), a.create("secret"), a.create("spared", "secret")]);
  await a.pull();
  return { env, server, email, a, b, file: join(scratchFolder(), "backup") };
}

describe.each(databases)("a backup of %s", (database) => {
  test("restored, it keeps erasures, and the devices bring back what it lacked", async () => {
    const { env, server, email, a, b, file } = await startWithOutline(database);
    await PROCEDURES[database].backUp(env, file);
    await a.push([a.change("old", { content: "edited" }, 5), a.create("new", "old")]);
    await a.edit("secret", { content: "more secret" }, 5);
    await b.pull();
    await a.edit("spared", { parentId: "new", sortKey: "a0" }, 6);
    await a.edit("secret", { deleted: true }, 7);
    await a.call("POST", "/items/erase", { ids: ["secret"] });
    await a.pull();
    a.items = { old: a.items.old, new: a.items.new, spared: a.items.spared };
    await server.stop();

    const restored = await startServer(await PROCEDURES[database].restore(env, file));
    a.server = b.server = restored;
    expect((await a.tryPull()).status).toBe(401);
    a.token = b.token = (await signIn(restored, email)).token;
    expect((await a.tryPush([a.create("early")])).body.error).toBe("restored");
    expect(await new Device(restored, a.token).pull()).toMatchObject({
      old: { content: "old" },
      secret: { erased: true },
      spared: { parentId: null },
    });

    await recover(b);
    const items = await recover(a);
    expect(Object.keys(items).sort()).toEqual(["new", "old", "secret", "spared"]);
    expect(items).toMatchObject({
      old: { content: "edited" },
      new: { parentId: "old" },
      secret: { content: "", erased: true },
      spared: { parentId: "new" },
    });
  });
});

describe("the embedded database", () => {
  test("put back by hand, it is noticed by one device and recovered by all", async () => {
    const { env, server, a, b, file } = await startWithOutline("sqlite");
    await succeed(["backup", file], env);
    await a.push([a.create("first")]);
    await a.pull();
    await b.push([b.create("second")]);
    await b.pull();
    await server.stop();
    copyFileSync(file, join(env.DATA_DIR, "notes.sqlite"));

    a.server = b.server = await startServer(env);
    await recover(a);
    expect(Object.keys(await recover(b))).toEqual(expect.arrayContaining(["first", "second"]));
  });

  test("is restored over a damaged one, which is kept", async () => {
    const { env, server, email, file } = await startWithOutline("sqlite");
    await succeed(["backup", file], env);
    expect(statSync(file).mode & 0o077).toBe(0);
    await server.stop();
    writeFileSync(join(env.DATA_DIR, "notes.sqlite"), "damaged ".repeat(100));
    const { stdout } = await runCommand(["restore", file], env);
    expect(readFileSync(/\S+replaced-\d+\.sqlite/.exec(stdout)[0], "utf8")).toMatch(/^damaged/);
    const restored = await startServer(env);
    const device = new Device(restored, (await signIn(restored, email)).token);
    expect(await device.pull()).toHaveProperty("old");
  });

  test("is left alone by a backup or restore that would do harm", async () => {
    const { env, server, a, file } = await startWithOutline("sqlite");
    const refusal = async (...words) => (await runCommand(words, env)).stderr;
    await succeed(["backup", file], env);
    expect(await refusal("backup", file)).toContain("exists already");
    expect(await refusal("restore", file)).toContain("Stop the server");
    await a.push([a.create("later")]);
    await server.stop();
    const whole = readFileSync(file);
    for (const bytes of ["", "some text ".repeat(100), whole.subarray(0, whole.length / 2)]) {
      writeFileSync(file, bytes);
      expect(await refusal("restore", file)).toContain("Nothing was changed");
    }
    expect(await refusal("restore", `${file}-missing`)).toContain("Nothing was changed");
    a.server = await startServer(env);
    expect(await a.pull()).toHaveProperty("later");
  });
});
