import { slices } from "@nested-list-notes/outline/collections";

/** The part of AsyncStorage that the store uses. One `setMany` is atomic; nothing else is. */
export interface Storage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** At three bytes a character this keeps a value under 1 MB, which Android can read back. */
const VALUE_CHARS = 300_000;
/** SQLite takes at most 999 parameters in a statement. */
const KEYS_PER_CALL = 800;
/** A phone copies each reply whole on its way from SQLite. */
const KEYS_PER_READ = 32;

/** A value is missing or unreadable, as opposed to the storage itself failing. */
export class DamagedStoreError extends Error {}

/** Cuts `list` into runs of at most `maxCount` entries and, unless of one entry, `VALUE_CHARS`. */
export function* runs<T>(
  list: Iterable<T>,
  charsOf: (entry: T) => number,
  maxCount: number,
): Generator<T[]> {
  let run: T[] = [];
  let chars = 0;
  for (const entry of list) {
    const size = charsOf(entry);
    if (run.length > 0 && (run.length === maxCount || chars + size > VALUE_CHARS)) {
      yield run;
      run = [];
      chars = 0;
    }
    run.push(entry);
    chars += size;
  }
  if (run.length > 0) yield run;
}

export async function removeAll(storage: Storage, keys: readonly string[]): Promise<void> {
  for (const slice of slices(keys, KEYS_PER_CALL)) await storage.removeMany(slice);
}

/**
 * Reads all of `keys` before it hands over the first. Parsing is then one task, so a tap during it
 * waits for the whole outline.
 */
export async function readEach(
  storage: Storage,
  keys: readonly string[],
  take: (value: string | null, index: number) => void,
): Promise<void> {
  const batches = [...slices(keys, KEYS_PER_READ)];
  const values = await Promise.all(batches.map((batch) => storage.getMany(batch)));
  let index = 0;
  for (const batch of batches) {
    // Taken off the list, so that what has been parsed can be freed.
    const read = values.shift();
    for (const key of batch) take(read?.[key] ?? null, index++);
  }
}

export function parseStored<T>(value: string | null | undefined, isWhole: (data: T) => boolean): T {
  try {
    const data = JSON.parse(value ?? "") as T;
    if (isWhole(data)) return data;
  } catch {}
  throw new DamagedStoreError();
}

/** The keys of `storage` that start with `prefix`, as a storage of their own. */
export function within(storage: Storage, prefix: string): Storage {
  const full = (keys: string[]) => keys.map((key) => prefix + key);
  return {
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
    async getMany(keys) {
      const values = await storage.getMany(full(keys));
      return Object.fromEntries(keys.map((key) => [key, values[prefix + key] ?? null]));
    },
    setMany: (entries) =>
      storage.setMany(
        Object.fromEntries(Object.entries(entries).map(([key, value]) => [prefix + key, value])),
      ),
    removeMany: (keys) => storage.removeMany(full(keys)),
  };
}
