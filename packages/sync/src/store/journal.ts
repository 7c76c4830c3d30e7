import type { PendingChange } from "../wire";
import { DamagedStoreError, parseStored, readEach, removeAll, runs, type Storage } from "./storage";

export interface Entry {
  /** Rises through the queue. */
  seq: number;
  change: PendingChange;
  /** Why the change was set aside. */
  refusal?: string;
}

interface Page {
  key: string;
  entries: Entry[];
  stored: boolean;
}

interface Head {
  deviceId: string;
  pages: string[];
  lastSeq: number;
  acknowledged: number;
}

const PAGE_ENTRIES = 1000;
/** Small writes share a page up to this size, so a long offline spell still makes few keys. */
const SHARED_PAGE_CHARS = 4000;

export function entryChars({ change }: Entry): number {
  return 300 + (change.entity === "item" ? (change.payload.content?.length ?? 0) : 1000);
}

const charsOf = (entries: Entry[]) => entries.reduce((sum, entry) => sum + entryChars(entry), 0);

const parseHead = (value: string | null | undefined) =>
  parseStored<Head>(
    value,
    (head) => typeof head.deviceId === "string" && Array.isArray(head.pages) && head.lastSeq >= 0,
  );

const parsePage = (value: string | null) =>
  parseStored<Entry[]>(value, (entries) =>
    entries.every(({ seq, change }) => seq > 0 && change.payload.updatedAt >= 0),
  );

function unlessDamaged<T>(read: () => T): T | null {
  try {
    return read();
  } catch (error) {
    if (error instanceof DamagedStoreError) return null;
    throw error;
  }
}

/** This device's changes in order, in pages. Writing the head commits the pages that it lists. */
export class Journal {
  deviceId = "";
  lastSeq = 0;
  /** The server has every entry up to this one, but for those set aside. */
  acknowledged = 0;
  private pages: Page[] = [];
  private readonly dirty = new Set<Page>();
  private readonly dropped: string[] = [];

  constructor(private readonly storage: Storage) {}

  get keys(): string[] {
    return ["journal", ...this.pages.map((page) => page.key)];
  }

  get entries(): Entry[] {
    return this.pages.flatMap((page) => page.entries);
  }

  async load(): Promise<void> {
    const head = parseHead((await this.storage.getMany(["journal"])).journal);
    this.deviceId = head.deviceId;
    this.lastSeq = head.lastSeq;
    this.acknowledged = head.acknowledged;
    await readEach(this.storage, head.pages, (value, index) => {
      this.pages.push({
        key: head.pages[index] as string,
        entries: parsePage(value),
        stored: true,
      });
    });
  }

  /** Takes over whatever unsent work can still be read in a damaged store. */
  async salvage(damaged: Storage): Promise<void> {
    const { journal } = await damaged.getMany(["journal"]);
    const head = unlessDamaged(() => parseHead(journal));
    const keys = head?.pages ?? (await damaged.getAllKeys()).filter((key) => /^page\//.test(key));
    const found: Entry[] = [];
    await readEach(damaged, keys, (value) => {
      for (const entry of unlessDamaged(() => parsePage(value)) ?? []) {
        if (entry.refusal || entry.seq > (head?.acknowledged ?? 0)) found.push(entry);
      }
    });
    found.sort((a, b) => a.seq - b.seq);
    if (head) this.deviceId = head.deviceId;
    this.append(found.map((entry) => ({ ...entry, seq: ++this.lastSeq })));
  }

  append(entries: Entry[]): void {
    const last = this.pages.at(-1);
    if (last && charsOf(last.entries) + charsOf(entries) <= SHARED_PAGE_CHARS) {
      last.entries = last.entries.concat(entries);
      this.dirty.add(last);
      return;
    }
    for (const run of runs(entries, entryChars, PAGE_ENTRIES)) {
      const page = { key: `page/${run[0]?.seq}`, entries: run, stored: false };
      this.pages.push(page);
      this.dirty.add(page);
    }
  }

  /** Notes that `entry` was altered in place. */
  touch({ seq }: Entry): void {
    for (let index = this.pages.length - 1; index >= 0; index--) {
      const page = this.pages[index] as Page;
      if ((page.entries[0] as Entry).seq <= seq) return void this.dirty.add(page);
    }
  }

  remove(isGone: (entry: Entry) => boolean): boolean {
    let removed = false;
    this.pages = this.pages.filter((page) => {
      if (!page.entries.some(isGone)) return true;
      removed = true;
      page.entries = page.entries.filter((entry) => !isGone(entry));
      if (page.entries.length > 0) return this.dirty.add(page);
      this.dirty.delete(page);
      this.dropped.push(page.key);
      return false;
    });
    return removed;
  }

  async save(): Promise<void> {
    const { deviceId, lastSeq, acknowledged } = this;
    const head: Head = { deviceId, lastSeq, acknowledged, pages: this.pages.map(({ key }) => key) };
    const dropped = [...this.dropped];
    const changed = [...this.dirty].map((page) => ({ page, entries: page.entries }));
    this.dirty.clear();

    try {
      const commit: Record<string, string> = { journal: JSON.stringify(head) };
      // Of a large write, new pages go first: nothing lists them until the head is written.
      const isLarge = changed.length > 4;
      const early = isLarge ? changed.filter(({ page }) => !page.stored) : [];
      for (const { page, entries } of changed) {
        if (page.stored || !isLarge) commit[page.key] = JSON.stringify(entries);
      }
      for (const { page, entries } of early) {
        await this.storage.setMany({ [page.key]: JSON.stringify(entries) });
      }
      await this.storage.setMany(commit);
    } catch (error) {
      const kept = new Set(this.pages);
      for (const { page } of changed) if (kept.has(page)) this.dirty.add(page);
      throw error;
    }
    for (const { page } of changed) page.stored = true;
    await removeAll(this.storage, dropped);
    this.dropped.splice(0, dropped.length);
  }
}
