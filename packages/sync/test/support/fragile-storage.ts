import { MemoryStorage } from "../../src/testing";

const NEVER = new Promise(() => {});

/** Storage that can refuse writes, or stop dead after a number of them as a killed process does. */
export class FragileStorage extends MemoryStorage {
  writesLeft = Number.POSITIVE_INFINITY;
  isFull = false;

  override async setMany(entries) {
    if (this.writesLeft-- <= 0) await NEVER;
    if (this.isFull) throw new Error("The storage is full");
    return super.setMany(entries);
  }

  override async removeMany(keys) {
    if (this.writesLeft-- <= 0) await NEVER;
    return super.removeMany(keys);
  }
}
