import { Replica, type ReplicaOptions } from "./replica";
import type { Storage } from "./store/storage";
import type { Http } from "./transport";

export class MemoryStorage implements Storage {
  constructor(readonly values = new Map<string, string>()) {}

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    return Object.fromEntries(keys.map((key) => [key, this.values.get(key) ?? null]));
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    for (const [key, value] of Object.entries(entries)) this.values.set(key, value);
  }

  async removeMany(keys: string[]): Promise<void> {
    for (const key of keys) this.values.delete(key);
  }
}

const NO_NETWORK: Http = { request: () => Promise.reject(new Error("No network")) };

/** A real replica that, unless told otherwise, stores in memory and reaches no server. */
export function openTestReplica(options: Partial<ReplicaOptions> = {}): Promise<Replica> {
  return Replica.open({
    storage: new MemoryStorage(),
    http: NO_NETWORK,
    now: Date.now,
    newId: () => crypto.randomUUID(),
    ...options,
  });
}
