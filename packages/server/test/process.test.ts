import { readdirSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { version } from "../../../package.json";
import { databases, newDatabase } from "./support/databases";
import { call, Device, signUp } from "./support/device";
import { runCommand, scratchFolder, startServer } from "./support/process";

const settingsFor = async (database) => ({
  DATA_DIR: scratchFolder(),
  ...(await newDatabase(database)),
});

/** Returns once the server holds the pull: it has answered a request that was sent later. */
async function startWaiting(device) {
  await device.pull();
  const reply = device.tryPull(50);
  for (let turn = 0; turn < 5; turn++) await device.tryPull();
  return { reply };
}

describe.each(databases)("a server process on %s", (database) => {
  test("killed 20 times in mid-write, it loses no acknowledged change and keeps no half push", async () => {
    const env = await settingsFor(database);
    let server = await startServer(env);
    const { token } = await signUp(server);
    const acknowledged = [];
    let pushes = 0;

    for (let round = 0; round < 20; round++) {
      const target = acknowledged.length + 3 + (round % 4);
      // Four writers keep a push under way at the moment of the kill.
      const writers = Array.from({ length: 4 }, async () => {
        const device = new Device(server, token);
        for (;;) {
          const name = `p${pushes++}`;
          const changes = Array.from({ length: 40 }, (_, n) => device.create(`${name}-${n}`));
          const reply = await device.tryPush(changes).catch(() => null);
          if (!reply) return;
          expect(reply.status).toBe(200);
          if (acknowledged.push(name) === target) setTimeout(server.stop, round % 7, "SIGKILL");
        }
      });
      await Promise.all(writers);
      server = await startServer(env);
    }

    const sizes = {};
    for (const id of Object.keys(await new Device(server, token).pull())) {
      const [name] = id.split("-");
      sizes[name] = (sizes[name] ?? 0) + 1;
    }
    expect(acknowledged.filter((name) => !sizes[name])).toEqual([]);
    expect(new Set(Object.values(sizes))).toEqual(new Set([40]));
  }, 240_000);

  test("it stops cleanly, and answers the pulls that it holds", async () => {
    const server = await startServer(await settingsFor(database));
    const { reply } = await startWaiting(new Device(server, (await signUp(server)).token));
    expect(await server.stop()).toMatchObject({ code: 0, stderr: "" });
    expect(await reply).toMatchObject({ status: 200, body: { items: [] } });
  });
});

describe.runIf(databases.includes("postgres"))("several processes on one PostgreSQL", () => {
  async function startTogether(count) {
    const env = await settingsFor("postgres");
    return Promise.all(Array.from({ length: count }, () => startServer(env)));
  }

  test("starting at once, all find it migrated", async () => {
    for (const server of await startTogether(3)) {
      expect(await call(server, "GET", "/health")).toEqual({ status: 200, body: { status: "ok" } });
    }
  });

  test("an edit through one wakes a device on the other", async () => {
    const [one, other] = await startTogether(2);
    const { token } = await signUp(one);
    const writer = new Device(one, token);
    const { reply } = await startWaiting(new Device(other, token));
    await writer.push([writer.create("x")]);
    expect((await reply).body.items).toMatchObject([{ id: "x" }]);
  });

  test("a device that pulls during pushes through both misses none", async () => {
    const servers = await startTogether(2);
    const { token } = await signUp(servers[0]);
    const reader = new Device(servers[0], token);
    const writers = [...servers, ...servers].map(async (server, writer) => {
      const device = new Device(server, token);
      for (let n = 0; n < 25; n++) {
        await device.push([device.create(`${writer}-${n}`)]);
      }
    });
    let isWriting = true;
    const written = Promise.all(writers).finally(() => {
      isWriting = false;
    });
    while (isWriting) await reader.pull();
    await written;
    expect(Object.keys(await reader.pull())).toHaveLength(100);
  });
});

describe("the command", () => {
  test("has --help and --version", async () => {
    expect((await runCommand(["--help"])).stdout).toContain("restore FILE");
    expect((await runCommand(["--version"])).stdout).toBe(`${version}\n`);
  });

  test("listens on loopback, and keeps its data for its owner alone", async () => {
    const DATA_DIR = join(scratchFolder(), "data");
    const { url } = await startServer({ DATA_DIR });
    expect(url).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
    for (const name of [".", ...readdirSync(DATA_DIR)]) {
      expect(statSync(join(DATA_DIR, name)).mode & 0o077).toBe(0);
    }
  });

  test("says in one line what keeps it from starting", async () => {
    const DATA_DIR = scratchFolder();
    const notAFolder = join(DATA_DIR, "notes.sqlite");
    writeFileSync(
      notAFolder,
      "This is no database, though it is long enough to look for a header in.",
    );
    const running = await startServer({ DATA_DIR: scratchFolder() });
    const { port } = new URL(running.url);
    async function expectLine(words, env, line) {
      const { code, stderr } = await runCommand(words, { DATA_DIR: scratchFolder(), ...env });
      expect({ code, lines: stderr.trim().split("\n") }).toEqual({
        code: 1,
        lines: [expect.stringContaining(line)],
      });
    }
    await expectLine([], { PORT: port }, `Port ${port} is in use`);
    await expectLine([], { PORT: "eighty" }, "PORT must be a number");
    await expectLine([], { PUBLIC_URL: "notes.example.com" }, "PUBLIC_URL must be");
    await expectLine([], { DATA_DIR: join(notAFolder, "data") }, "Cannot keep data in");
    await expectLine([], { DATA_DIR }, "file is not a database");
    await expectLine(["bakcup"], {}, "--help");
    await running.stop();
    await expectLine(
      [],
      { DATABASE_URL: `postgres://127.0.0.1:${port}/notes` },
      "Cannot open the PostgreSQL",
    );
  });
});
