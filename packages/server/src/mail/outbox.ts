import { createHash, randomUUID } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";

function ownerMark(userId: string): string {
  return `-${createHash("sha256").update(userId).digest("hex").slice(0, 12)}-`;
}

/** Where mail goes on a server that has no SMTP_URL. */
export function writeToOutbox(dataDir: string, userId: string, message: Buffer): void {
  const folder = join(dataDir, "outbox");
  const time = new Date().toISOString().replaceAll(":", "");
  const file = join(folder, `${time}${ownerMark(userId)}${randomUUID().slice(0, 4)}.eml`);
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  writeFileSync(file, message, { mode: 0o600 });
  console.log(`No SMTP_URL is set, so an e-mail was saved as ${file}`);
}

export function clearOutbox(dataDir: string, userId: string): void {
  const folder = join(dataDir, "outbox");
  const mark = ownerMark(userId);
  for (const name of existsSync(folder) ? readdirSync(folder) : []) {
    if (name.includes(mark)) rmSync(join(folder, name), { force: true });
  }
}
