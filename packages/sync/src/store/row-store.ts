import type { Item, ItemId } from "@nested-list-notes/outline/model";
import { NO_EXTRAS, type PulledExtras, type PulledRows } from "../pulled";
import { decodeChunk, encodeChunk, storedChars } from "./chunk";
import { parseStored, readEach, removeAll, runs, type Storage } from "./storage";

/** How far this device has come with the server. It is stored together with the rows. */
export interface Checkpoint {
  cursor: number;
  /** Unknown until the server first answers. */
  epoch: string | null;
  /** The server was restored, so the next pull starts from nothing. */
  refill: boolean;
  /** The rows reflect the queue up to this entry. */
  settled: number;
  syncedAt: number | null;
}

interface Manifest extends Checkpoint {
  chunks: string[];
  nextChunk: number;
}

interface ChunkIndex {
  key: string;
  ids: ItemId[];
}

const CHUNK_ROWS = 1000;
const RECENT_ROWS = 250;
const RECENT_CHARS = 150_000;

/**
 * The rows as the server last sent them: chunks that are never altered, and one small record of
 * recent rows that overrides them. Writing the manifest commits everything else.
 */
export class RowStore {
  checkpoint: Checkpoint = { cursor: 0, epoch: null, refill: false, settled: 0, syncedAt: null };
  extras = NO_EXTRAS;
  private storedExtras: PulledExtras | null = null;
  private chunks: ChunkIndex[] = [];
  private nextChunk = 1;
  private recent = new Map<ItemId, Item>();
  private unsaved: PulledRows[] = [];

  constructor(private readonly storage: Storage) {}

  /** The keys in use; any other was left by a crash. */
  get keys(): string[] {
    return ["manifest", "recent", "extras", ...this.chunks.map((chunk) => chunk.key)];
  }

  async load(): Promise<Item[]> {
    const values = await this.storage.getMany(["manifest", "recent", "extras"]);
    const { chunks, nextChunk, ...checkpoint } = parseStored<Manifest>(
      values.manifest,
      (data) => Array.isArray(data.chunks) && data.cursor >= 0 && data.nextChunk > 0,
    );
    this.checkpoint = checkpoint;
    this.nextChunk = nextChunk;
    this.extras = this.storedExtras = parseStored<PulledExtras>(
      values.extras,
      (data) => Array.isArray(data.tags) && Array.isArray(data.savedSearches),
    );

    const items: Item[] = [];
    await readEach(this.storage, chunks, (value, index) => {
      const rows = decodeChunk(value);
      this.chunks.push({ key: chunks[index] as string, ids: rows.map((item) => item.id) });
      for (const item of rows) items.push(item);
    });
    // A later entry replaces an earlier one when they are put into the tree.
    for (const item of decodeChunk(values.recent)) {
      this.recent.set(item.id, item);
      items.push(item);
    }
    return items;
  }

  add(rows: PulledRows): void {
    if (rows.size > 0) this.unsaved.push(rows);
  }

  /** Stores the state as it is now, once `ready` has resolved, and returns its checkpoint. */
  async save(ready: () => Promise<void>): Promise<Checkpoint> {
    const { checkpoint, extras } = this;
    const batches = [...this.unsaved];
    await ready();

    const changed: PulledRows = new Map(this.recent);
    for (const rows of batches) for (const [id, item] of rows) changed.set(id, item);
    const small = fitsRecent(changed);
    const recent = small ? (changed as Map<ItemId, Item>) : new Map<ItemId, Item>();
    const written: string[] = [];
    let { chunks } = this;
    try {
      if (!small) chunks = await this.fold(changed, written);
      const keys = chunks.map((chunk) => chunk.key);
      const manifest: Manifest = { ...checkpoint, chunks: keys, nextChunk: this.nextChunk };
      await this.storage.setMany({
        manifest: JSON.stringify(manifest),
        recent: encodeChunk([...recent.values()]),
        ...(extras !== this.storedExtras && { extras: JSON.stringify(extras) }),
      });
    } catch (error) {
      // The storage may be full, and each further try would only fill it more.
      await removeAll(this.storage, written);
      throw error;
    }

    const kept = new Set(chunks);
    const replaced = this.chunks.filter((chunk) => !kept.has(chunk)).map((chunk) => chunk.key);
    this.chunks = chunks;
    this.recent = recent;
    this.storedExtras = extras;
    this.unsaved.splice(0, batches.length);
    await removeAll(this.storage, replaced);
    return checkpoint;
  }

  /** Writes anew the chunks that `changed` touches, one at a time so that typing goes on. */
  private async fold(changed: PulledRows, written: string[]): Promise<ChunkIndex[]> {
    const chunks: ChunkIndex[] = [];
    const write = async (items: Item[]) => {
      for (const run of runs(items, storedChars, CHUNK_ROWS)) {
        const key = `chunk/${this.nextChunk++}`;
        written.push(key);
        await this.storage.setMany({ [key]: encodeChunk(run) });
        chunks.push({ key, ids: run.map((item) => item.id) });
      }
    };
    const last = this.chunks.at(-1);
    let tail: Item[] = [];

    for (const chunk of this.chunks) {
      const hasRoom = chunk === last && chunk.ids.length < CHUNK_ROWS;
      if (!hasRoom && !chunk.ids.some((id) => changed.has(id))) {
        chunks.push(chunk);
        continue;
      }
      const items = await this.takeChanged(chunk, changed);
      if (hasRoom) tail = items;
      else await write(items);
    }
    for (const item of changed.values()) if (item) tail.push(item);
    await write(tail);
    return chunks;
  }

  /** A chunk's items with those of `changed` moved into their places. */
  private async takeChanged({ key, ids }: ChunkIndex, changed: PulledRows): Promise<Item[]> {
    const isReplacedWhole = ids.every((id) => changed.has(id));
    const stored = isReplacedWhole ? [] : decodeChunk((await this.storage.getMany([key]))[key]);
    const items: Item[] = [];
    for (const [index, id] of ids.entries()) {
      const item = changed.has(id) ? changed.get(id) : stored[index];
      changed.delete(id);
      if (item) items.push(item);
    }
    return items;
  }
}

/** An erased row never fits: its text must leave the chunks at once. */
function fitsRecent(rows: PulledRows): boolean {
  if (rows.size > RECENT_ROWS) return false;
  let chars = 0;
  for (const item of rows.values()) chars += item ? storedChars(item) : Number.POSITIVE_INFINITY;
  return chars <= RECENT_CHARS;
}
