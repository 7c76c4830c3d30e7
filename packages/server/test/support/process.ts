import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";

const COMMAND = "dist/server/bin/nested-list-notes.mjs";

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), "nested-list-notes-"));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

function launch(words, env) {
  const child = spawn(process.execPath, [COMMAND, ...words], {
    env: { PORT: "0", ...env },
  });
  const printed = { stdout: "", stderr: "" };
  for (const stream of ["stdout", "stderr"]) {
    child[stream].on("data", (chunk) => {
      printed[stream] += chunk;
    });
  }
  const ended = once(child, "close").then(([code]) => ({ code, ...printed }));
  function stop(signal = "SIGTERM") {
    child.kill(signal);
    return ended;
  }
  onTestFinished(() => stop("SIGKILL"));
  return { child, printed, ended, stop };
}

/** Runs `nested-list-notes` to its end, and returns its exit code and what it printed. */
export function runCommand(words, env = {}) {
  return launch(words, env).ended;
}

/** The real server in a process of its own, until `stop` or the end of the test. */
export async function startServer(env) {
  const { child, printed, ended, stop } = launch([], env);
  const url = await new Promise((resolve, reject) => {
    child.stdout.on("data", () => {
      const address = /http:\S+/.exec(printed.stdout);
      if (address) resolve(address[0]);
    });
    ended.then(({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)));
  });
  return { url, stop };
}
