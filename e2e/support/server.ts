import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** The real server in a process of its own, on a free port and an empty data folder. */
export class TestServer {
  url = "";
  /** All that it has printed. */
  output = "";
  readonly dataDir = mkdtempSync(join(tmpdir(), "nested-list-notes-"));
  private process?: ChildProcess;

  constructor(private readonly settings: Record<string, string> = {}) {}

  /** After `stop`, starts again on the same port and data. */
  async start(): Promise<this> {
    const PORT = this.url ? new URL(this.url).port : "0";
    const child = spawn(process.execPath, ["--import", "tsx", "packages/server/src/cli.ts"], {
      env: {
        PATH: process.env.PATH,
        PORT,
        DATA_DIR: this.dataDir,
        THROTTLE_LIMIT: "100000",
        ...this.settings,
      } as never,
    });
    this.process = child;
    this.output = "";
    this.url = await new Promise((resolve, reject) => {
      const listen = (chunk: Buffer) => {
        this.output += chunk;
        const address = /http:\/\/(?:127\.0\.0\.1|localhost):\d+/.exec(this.output);
        if (address) resolve(address[0]);
      };
      child.stdout?.on("data", listen);
      child.stderr?.on("data", listen);
      child.once("exit", () => reject(new Error(`The server did not start:\n${this.output}`)));
    });
    return this;
  }

  async stop(): Promise<void> {
    if (this.process?.kill()) await once(this.process, "exit");
    this.process = undefined;
  }

  async dispose(): Promise<void> {
    await this.stop();
    rmSync(this.dataDir, { recursive: true, force: true });
  }
}
