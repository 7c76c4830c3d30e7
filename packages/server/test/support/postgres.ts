import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { existsSync, readdirSync, rmSync } from "node:fs";
import { type AddressInfo, createServer } from "node:net";
import { join } from "node:path";
import which from "which";

const DEBIAN_FOLDER = "/usr/lib/postgresql";

/** One of PostgreSQL's programs, from Debian's folder or from PATH; `null` where it is missing. */
export function postgresProgram(name: string) {
  const versions = existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER).sort().reverse() : [];
  const folders = versions.map((version) => join(DEBIAN_FOLDER, version, "bin", name));
  return folders.find(existsSync) ?? which.sync(name, { nothrow: true });
}

/** PostgreSQL refuses to run as root. */
function run(...command: (string | null)[]) {
  const [program, ...words] =
    process.getuid?.() === 0 ? ["runuser", "-u", "postgres", "--", ...command] : command;
  return execFileSync(String(program), words.map(String), { cwd: "/", encoding: "utf8" }).trim();
}

async function freePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

/** A throwaway server on loopback. */
export async function startPostgres({ durable = false } = {}) {
  const folder = run("mktemp", "-d");
  const port = await freePort();
  const control = (...words: string[]) =>
    run(postgresProgram("pg_ctl"), "-D", folder, "-s", ...words);
  run(
    postgresProgram("initdb"),
    folder,
    "-U",
    "postgres",
    "-A",
    "trust",
    "-E",
    "UTF8",
    "--no-sync",
  );
  const options = `-p ${port} -h 127.0.0.1 -k '' -N 300 ${durable ? "" : "-F"}`;
  control("-o", options, "-l", join(folder, "log"), "start");
  return {
    url: `postgres://postgres@127.0.0.1:${port}`,
    stop() {
      control("-m", "immediate", "stop");
      rmSync(folder, { recursive: true });
    },
  };
}
