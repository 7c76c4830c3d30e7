import { openTestReplica } from "@nested-list-notes/sync/testing";
import { FragileStorage } from "../../../sync/test/support/fragile-storage";

/** A real replica whose requests wait for the simulation to decide their fate. */
export class SimulatedDevice {
  storage = new FragileStorage();
  replica;
  /** The request under way: its axios config, and how to end it. */
  request = null;
  isSyncing = false;
  isOffline = false;
  /** Text that was read into an editor and has not been written back. */
  editor = null;

  constructor(private readonly environment) {}

  /** Starts anew from what is stored at this moment. */
  async restart() {
    this.storage.writesLeft = 0;
    const storage = new FragileStorage(new Map(this.storage.values));
    Object.assign(this, { storage, request: null, isSyncing: false, editor: null });
    const request = (config) =>
      new Promise((resolve, reject) => {
        if (this.storage === storage) this.request = { config, resolve, reject };
      });
    this.replica = await openTestReplica({ ...this.environment, storage, http: { request } });
    return this;
  }

  startSync() {
    if (this.isSyncing) return;
    this.isSyncing = true;
    const { replica } = this;
    void replica.syncNow().then(() => {
      if (this.replica === replica) this.isSyncing = false;
    });
  }

  /** In an order that owes nothing to the server's random ids. */
  get items() {
    const items = [...this.replica.outline.tree.all()].map((node) => node.item);
    return items.sort((a, b) => a.content.localeCompare(b.content) || a.stamp - b.stamp);
  }

  get liveItems() {
    return this.items.filter((item) => this.replica.outline.tree.isLive(item.id));
  }

  /** All that must be alike on every device. */
  get state() {
    const { tree, tags, orderedSearches, themeChoice } = this.replica.outline;
    return {
      items: Object.fromEntries(
        this.items.map((item) => [item.id, { ...item, live: tree.isLive(item.id) }]),
      ),
      tags: Object.fromEntries(tags),
      orderedSearches,
      theme: themeChoice?.theme,
    };
  }
}
