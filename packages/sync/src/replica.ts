import { Emitter } from "@nested-list-notes/outline/emitter";
import type { Change } from "@nested-list-notes/outline/model";
import type { Outline } from "@nested-list-notes/outline/outline";
import { Exchange, type Progress } from "./exchange";
import { type Environment, LocalCopy } from "./local-copy";
import { DeviceStore, type OpenedStore } from "./store/device-store";
import type { Entry } from "./store/journal";
import type { Storage } from "./store/storage";
import { type Refusal, SyncLoop } from "./sync-loop";
import { type Http, RequestFailure } from "./transport";
import type { Notice, User } from "./wire";

export interface ReplicaOptions extends Environment {
  storage: Storage;
  http: Http;
  /** The server no longer accepts this session. Syncing has stopped for good. */
  onRefused?(reason: Refusal): void;
}

export interface SyncStatus {
  /** "synced" only once everything is sent, pulled and stored. */
  state: "synced" | "syncing" | "offline" | "error";
  /** Changes that the server has yet to acknowledge. */
  waiting: number;
  /** Changes that the server refused, and those that depend on them. */
  setAside: number;
  lastSyncedAt: number | null;
  /** Whether this device has ever pulled the whole account. */
  filled: boolean;
  progress: Progress | null;
  storageFailed: boolean;
  /** What the server said, when it turns down sync as a whole. */
  problem: string | null;
}

/** An account's outline on this device, stored and kept level with the server. */
export class Replica {
  readonly outline: Outline;
  /** The stored copy was damaged, and is being refilled from the server. */
  readonly repaired: boolean;
  /** A new object after each change. */
  status: SyncStatus;

  private readonly copy: LocalCopy;
  private readonly exchange: Exchange;
  private readonly loop: SyncLoop;
  private readonly statusEvents = new Emitter();
  private readonly userEvents = new Emitter<User>();
  private announcedUser: User | null;
  private closed = false;

  /** Hears of changes to `status`. */
  readonly subscribe = this.statusEvents.subscribe;
  readonly onUser = this.userEvents.subscribe;
  readonly onNotices: (listener: (notices: Notice[]) => void) => () => void;

  /** Reads the device's copy. Nothing is sent until `start` or `syncNow`. */
  static async open(options: ReplicaOptions): Promise<Replica> {
    return new Replica(await DeviceStore.open(options.storage, options.newId), options);
  }

  private constructor(opened: OpenedStore, options: ReplicaOptions) {
    const onChange = () => this.announce();
    this.copy = new LocalCopy(opened, options);
    this.outline = this.copy.outline;
    this.repaired = opened.repaired;
    this.exchange = new Exchange(this.copy, options.http, onChange);
    this.onNotices = this.exchange.notices.subscribe;
    this.loop = new SyncLoop(this.exchange, this.copy.queue, {
      onChange,
      onRefused: options.onRefused,
    });
    this.status = this.readStatus();
    this.announcedUser = this.user;
    opened.store.subscribe(onChange);
  }

  /** The `base` of whatever is read from the outline now. */
  get cursor(): number {
    return this.copy.checkpoint.cursor;
  }

  get user(): User | null {
    return this.copy.store.rows.extras.user;
  }

  get setAside(): readonly Entry[] {
    return this.copy.queue.setAside;
  }

  /** Applies, journals and queues `changes`, all or nothing. Parents come before their children. */
  write(changes: readonly Change[]): void {
    if (this.closed) throw new Error("This account is no longer open");
    if (changes.length === 0) return;
    this.copy.write(changes);
    this.edited();
  }

  /** Keeps pulled rows back until the returned function is called. */
  holdPulls(): () => void {
    let held = true;
    this.exchange.holds++;
    return () => {
      if (!held) return;
      held = false;
      this.exchange.holds--;
      if (!this.loop.level) this.edited();
    };
  }

  /** Resolves once all is stored, or storing has failed; see `status.storageFailed`. */
  saved(): Promise<void> {
    return this.copy.store.flush();
  }

  /** Whether everything was sent and pulled within `limitMs`. */
  async syncNow(limitMs?: number): Promise<boolean> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const finished = await new Promise<boolean>((resolve) => {
      if (limitMs !== undefined) timer = setTimeout(resolve, limitMs, false);
      void this.loop
        .syncNow()
        .then(() => this.saved())
        .then(() => resolve(true));
    });
    clearTimeout(timer);
    return finished && this.loop.level && this.copy.queue.setAside.length === 0;
  }

  /** Syncs by itself from now on. Call it again when the app comes to the front or leaves it. */
  start({ inFront }: { inFront: boolean }): void {
    this.loop.start(inFront);
  }

  networkChanged(): void {
    this.loop.reconnect();
  }

  retrySetAside(): void {
    this.copy.retrySetAside();
    this.edited();
  }

  discardSetAside(): void {
    this.copy.discardSetAside();
    this.announce();
  }

  async close(): Promise<void> {
    await this.loop.stop();
    this.closed = true;
    await this.saved();
  }

  private edited(): void {
    this.loop.edited();
    this.announce();
  }

  private readStatus(): SyncStatus {
    const { queue, store, checkpoint } = this.copy;
    const { failure, level } = this.loop;
    const status = failure instanceof RequestFailure ? failure.status : null;
    const isPassing = typeof status === "string" || [408, 429].includes(status ?? 0);
    const problem = failure && !isPassing && Number(status) < 500 ? failure.message : null;

    let state: SyncStatus["state"] = "syncing";
    if (store.failed || problem || queue.setAside.length > 0) state = "error";
    else if (status === "unreachable") state = "offline";
    // A waiting pull that ends with no news is stored too, which is not worth showing.
    else if (level && (!store.busy || this.status?.state === "synced")) state = "synced";
    return {
      state,
      waiting: queue.waiting,
      setAside: queue.setAside.length,
      lastSyncedAt: checkpoint.syncedAt,
      filled: checkpoint.syncedAt !== null,
      progress: this.exchange.progress,
      storageFailed: store.failed,
      problem,
    };
  }

  private announce(): void {
    const { user, status } = this;
    if (user && user !== this.announcedUser) {
      this.announcedUser = user;
      this.userEvents.emit(user);
    }
    const next = this.readStatus();
    const fields = Object.keys(next) as (keyof SyncStatus)[];
    if (fields.every((field) => next[field] === status[field])) return;
    this.status = next;
    this.statusEvents.emit();
  }
}
