import { strToU8, Zip, ZipDeflate } from "fflate";
import { type Job, stage } from "../job";
import type { Outline } from "../outline";
import { takeSnapshot } from "./snapshot";
import { writeJson } from "./write-json";
import { writeMarkdown } from "./write-markdown";
import { writeOpml } from "./write-opml";

const CHUNK_LENGTH = 65_536;

/** Encodes a writer's pieces, of which there is about one an item, a chunk at a time. */
function* encode(
  pieces: Iterable<string>,
  expected: number,
  take: (bytes: Uint8Array, isLast: boolean) => void,
): Job<void> {
  let chunk = "";
  let count = 0;
  for (const piece of pieces) {
    chunk += piece;
    count++;
    if (chunk.length < CHUNK_LENGTH) continue;
    take(strToU8(chunk), false);
    chunk = "";
    yield Math.min(count / expected, 1);
  }
  take(strToU8(chunk), true);
}

function join(chunks: Uint8Array[]): Uint8Array {
  const joined = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let at = 0;
  for (const chunk of chunks) {
    joined.set(chunk, at);
    at += chunk.length;
  }
  return joined;
}

/** A zip of the outline as JSON, Markdown and OPML. */
export function* exportZip(outline: Outline, now: number): Job<Uint8Array> {
  const snapshot = takeSnapshot(outline, now);
  const files = Object.entries({
    "outline.json": writeJson(snapshot),
    "outline.md": writeMarkdown(snapshot),
    "outline.opml": writeOpml(snapshot),
  });
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const [index, [name, pieces]] of files.entries()) {
    const file = new ZipDeflate(name, { level: 1 });
    zip.add(file);
    const job = encode(pieces, snapshot.rows.length, (bytes, isLast) => file.push(bytes, isLast));
    yield* stage(job, index / files.length, (index + 1) / files.length);
  }
  zip.end();
  return join(chunks);
}

/** The export's JSON, with the account's details and the deleted items that it still holds. */
export function* exportAccount(outline: Outline, now: number, account: object): Job<Uint8Array> {
  const deletedItems = [...outline.tree.all()].flatMap(({ item, live }) => (live ? [] : item));
  const pieces = writeJson(takeSnapshot(outline, now), { account, deletedItems });
  const chunks: Uint8Array[] = [];
  yield* encode(pieces, outline.tree.size, (bytes) => chunks.push(bytes));
  return join(chunks);
}
