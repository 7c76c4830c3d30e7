import { Emitter } from "@nested-list-notes/outline/emitter";
import type { Item } from "@nested-list-notes/outline/model";
import { Journal } from "./journal";
import { Lane } from "./lane";
import { RowStore } from "./row-store";
import { DamagedStoreError, removeAll, type Storage, within } from "./storage";

const STORE_FORMAT = 1;

export class NewerStoreError extends Error {
  constructor() {
    super("The copy on this device was written by a newer version of the app");
  }
}

export interface OpenedStore {
  store: DeviceStore;
  items: Item[];
  /** The store was damaged, so it was left as it is and a new one begun beside it. */
  repaired: boolean;
}

/** Keys start with `<generation>/`. The newest generation is in use; older ones were damaged. */
function newestGeneration(keys: string[]): number {
  return keys.reduce((newest, key) => Math.max(newest, Number.parseInt(key, 10) || 0), 0);
}

async function isNewer(storage: Storage): Promise<boolean> {
  const { format } = await storage.getMany(["format"]);
  return Number(format) > STORE_FORMAT;
}

/**
 * One account's copy on this device. The journal and the rows are saved independently, so that a
 * keystroke never waits behind a large pull.
 */
export class DeviceStore {
  readonly journal: Journal;
  readonly rows: RowStore;
  private readonly events = new Emitter();
  /** Hears when saving has come to rest, well or badly. */
  readonly subscribe = this.events.subscribe;
  readonly journalLane = new Lane(
    () => this.journal.save(),
    () => this.events.emit(),
  );
  readonly rowLane = new Lane(
    () => this.saveRows(),
    () => this.events.emit(),
  );

  private constructor(
    storage: Storage,
    /** It took the place of a damaged or cleared one, and goes on under the same device id. */
    readonly isSuccessor: boolean,
  ) {
    this.journal = new Journal(storage);
    this.rows = new RowStore(storage);
  }

  /** The caller must be the only writer of `storage`. */
  static async open(storage: Storage, newId: () => string): Promise<OpenedStore> {
    const [keys, newer] = await Promise.all([storage.getAllKeys(), isNewer(storage)]);
    if (newer) throw new NewerStoreError();
    const generation = newestGeneration(keys);
    if (generation === 0) return DeviceStore.begin(storage, 1, newId());

    const prefix = `${generation}/`;
    const store = new DeviceStore(within(storage, prefix), generation > 1);
    try {
      const [items] = await Promise.all([store.rows.load(), store.journal.load()]);
      const used = new Set([...store.rows.keys, ...store.journal.keys].map((key) => prefix + key));
      const leftOver = keys.filter((key) => key.startsWith(prefix) && !used.has(key));
      // They do no harm, and failing storage is no reason to keep the outline shut.
      await removeAll(storage, leftOver).catch(() => {});
      store.dropSettled(store.rows.checkpoint.settled);
      return { store, items, repaired: false };
    } catch (error) {
      if (!(error instanceof DamagedStoreError)) throw error;
      return DeviceStore.begin(storage, generation + 1, newId());
    }
  }

  /** Removes everything but the changes that the server lacks, if those are to be kept. */
  static async clear(storage: Storage, keep: "unsent" | "nothing", newId: () => string) {
    // This version can't tell which part of a newer store is unsent.
    if (keep === "unsent" && (await isNewer(storage))) return;
    const keys = await storage.getAllKeys();
    const newest = newestGeneration(keys);
    if (keep === "unsent" && newest > 0) await DeviceStore.begin(storage, newest + 1, newId());
    await removeAll(
      storage,
      keys.filter((key) => keep === "nothing" || key !== "format"),
    );
  }

  /** Starts a generation in one atomic write, with the unsent work of the one before. */
  private static async begin(
    storage: Storage,
    generation: number,
    deviceId: string,
  ): Promise<OpenedStore> {
    let first: Record<string, string> | null = { format: String(STORE_FORMAT) };
    const deferring: Storage = {
      getAllKeys: () => storage.getAllKeys(),
      getMany: (keys) => storage.getMany(keys),
      removeMany: (keys) => storage.removeMany(keys),
      setMany: async (entries) =>
        first ? void Object.assign(first, entries) : storage.setMany(entries),
    };
    const store = new DeviceStore(within(deferring, `${generation}/`), generation > 1);
    store.journal.deviceId = deviceId;
    if (generation > 1) await store.journal.salvage(within(storage, `${generation - 1}/`));
    await store.rows.save(() => store.journal.save());
    await storage.setMany(first);
    first = null;
    return { store, items: [], repaired: generation > 1 };
  }

  get busy(): boolean {
    return this.journalLane.busy || this.rowLane.busy;
  }

  get failed(): boolean {
    return this.journalLane.failed || this.rowLane.failed;
  }

  async flush(): Promise<void> {
    await this.rowLane.flush();
    await this.journalLane.flush();
  }

  private async saveRows(): Promise<void> {
    // The checkpoint speaks of journal entries, so those must be stored first.
    const { settled } = await this.rows.save(async () => {
      if (!(await this.journalLane.flush())) throw new Error("The journal is not stored");
    });
    this.dropSettled(settled);
  }

  private dropSettled(settled: number): void {
    if (this.journal.remove((entry) => entry.seq <= settled && !entry.refusal)) {
      this.journalLane.request();
    }
  }
}
