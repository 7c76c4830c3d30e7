import { BLANK_ITEM } from "@nested-list-notes/outline/item";
import { type Change, NO_CRITERIA, type Versioned } from "@nested-list-notes/outline/model";
import type { Outline } from "@nested-list-notes/outline/outline";
import { Overlay } from "./overlay";
import { type DatedChange, wholeGroups, withLatestValues } from "./payloads";
import { type Gathered, mergeExtras, NO_EXTRAS, type PulledRows } from "./pulled";
import { Queue } from "./queue";
import { rowsAfter } from "./recovery";
import type { DeviceStore, OpenedStore } from "./store/device-store";
import type { Checkpoint } from "./store/row-store";
import type { PendingChange } from "./wire";

export interface Environment {
  now(): number;
  newId(): string;
}

const DEFAULTS = { item: BLANK_ITEM, savedSearch: NO_CRITERIA, tag: {}, user: {} };

/** An edit made after seeing another wins over it, whatever the clocks say. */
function timeAfter(seen: Versioned | null | undefined, now: number): number {
  return Math.max(now, (seen?.updatedAt ?? 0) + 1);
}

function versionOf({ entity, entityId, payload }: DatedChange): string {
  return `${entity}/${entityId}/${payload.updatedAt}`;
}

/** An account's outline on this device: what was pulled, and the changes that lie over it. */
export class LocalCopy {
  readonly store: DeviceStore;
  readonly outline: Outline;
  readonly queue: Queue;
  private readonly overlay: Overlay;
  /** Change ids are this and a count, which is far quicker than a UUID for each. */
  private readonly idPrefix: string;
  private idCount = 0;

  constructor(
    { store, items }: OpenedStore,
    private readonly environment: Environment,
  ) {
    this.store = store;
    this.idPrefix = environment.newId();
    this.overlay = new Overlay(store.journal.deviceId);
    this.outline = this.overlay.outline;
    this.queue = new Queue(store, (id) => !this.overlay.pulledItem(id));
    this.outline.tree.put(items);
    this.layQueue(new Map(), true);
  }

  get checkpoint(): Checkpoint {
    return this.store.rows.checkpoint;
  }

  write(changes: readonly Change[]): void {
    const now = this.environment.now();
    const pending = changes.map((change) => {
      const current = this.currentOf(change);
      const updatedAt = timeAfter(current, now);
      const payload = wholeGroups(change, current ?? DEFAULTS[change.entity], updatedAt);
      const made = this.pending(
        { entity: change.entity, entityId: change.entityId, payload } as DatedChange,
        this.checkpoint.cursor,
        now,
      );
      if (made.entity === "item" && made.payload.deleted) this.spareHiddenText(made);
      this.overlay.lay(made);
      return made;
    });
    this.queue.add(pending);
    this.overlay.show();
  }

  /** Only with no change waiting, and for a pull begun after the last one was acknowledged. */
  applyPull(pull: Gathered): void {
    const { rows } = this.store;
    const { refill } = this.checkpoint;
    if (refill) {
      for (const { item } of this.outline.tree.all()) {
        if (!pull.rows.has(item.id)) pull.rows.set(item.id, null);
      }
    }
    const before = rows.extras;
    rows.extras = mergeExtras(refill ? NO_EXTRAS : before, pull.extras);
    rows.add(pull.rows);
    this.advance({
      cursor: pull.cursor,
      refill: false,
      settled: this.queue.settle(),
      syncedAt: this.environment.now(),
    });
    this.layQueue(pull.rows, rows.extras !== before);
  }

  advance(progress: Partial<Checkpoint>): void {
    this.store.rows.checkpoint = { ...this.checkpoint, ...progress };
    this.store.rowLane.request();
  }

  /** The server went back to a backup: queue all that it may have lost, then pull everything. */
  recover(epoch: string, restoredStamp: number): void {
    const stamp = Math.min(restoredStamp, this.checkpoint.cursor);
    const now = this.environment.now();
    const lost = rowsAfter(stamp, this.overlay, this.store.rows.extras, this.queue.changes);
    const remade = new Set(lost.map(versionOf));
    // A row that was refused after an earlier restore is held nowhere but in the queue.
    const isRemade = (change: PendingChange) => change.recovered && remade.has(versionOf(change));
    this.queue.requeue(
      lost.map((change) => ({ ...change, ...this.pending(change, stamp, now), recovered: true })),
      (change) => (isRemade(change) ? null : { ...change, base: Math.min(change.base, stamp) }),
    );
    this.advance({ epoch, cursor: stamp, refill: true });
  }

  retrySetAside(): void {
    const now = this.environment.now();
    const placed = new Set<string>();
    // Recovered rows are not shown, but the server will have them before their children.
    const recovered = new Set<string>();
    const changes = withLatestValues(this.queue.takeSetAside()).map((change) => {
      const retried = { ...change, id: this.nextChangeId() };
      if (retried.entity !== "item") return retried;
      const { entityId: id } = retried;
      const pulled = this.overlay.pulledItem(id);
      // It is what the user sees and may type on in, so it must win over the row beneath it.
      const payload = { ...retried.payload, updatedAt: timeAfter(pulled, now) };
      // Text whose item or parent the server lacks goes where it is shown: under Root.
      const hasNoPlace = payload.parentId
        ? !this.overlay.item(payload.parentId) && !recovered.has(payload.parentId)
        : !pulled && !placed.has(id) && payload.content !== undefined;
      placed.add(id);
      if (retried.recovered) recovered.add(id);
      const sortKey = payload.sortKey ?? this.overlay.item(id)?.sortKey;
      return {
        ...retried,
        payload: hasNoPlace ? { ...payload, parentId: null, sortKey } : payload,
      };
    });
    this.queue.add(changes);
    this.layQueue(new Map(), false);
  }

  discardSetAside(): void {
    this.queue.takeSetAside();
    this.layQueue(new Map(), false);
  }

  /** Has the server ignore a delete whose branch holds text that this device could not show. */
  private spareHiddenText(deletion: PendingChange): void {
    if (this.store.isSuccessor && this.checkpoint.syncedAt === null) deletion.unseen = true;
    // A refused change lies over whatever has been pulled for its item since.
    for (const { change } of this.queue.setAside) {
      const sawLess = change.base < deletion.base || (change.unseen && !deletion.unseen);
      if (!sawLess || !this.outline.tree.contains(deletion.entityId, change.entityId)) continue;
      deletion.base = Math.min(deletion.base, change.base);
      if (change.unseen) deletion.unseen = true;
    }
  }

  private layQueue(rows: PulledRows, hasNewExtras: boolean): void {
    this.overlay.lift(rows);
    this.overlay.liftExtras(this.store.rows.extras, hasNewExtras);
    for (const change of this.queue.changes) if (!change.recovered) this.overlay.lay(change);
    this.overlay.show();
  }

  private currentOf({ entity, entityId }: Change): Versioned | null | undefined {
    if (entity === "item") return this.overlay.item(entityId);
    if (entity === "user") return this.outline.themeChoice;
    return (entity === "tag" ? this.outline.tags : this.outline.savedSearches).get(entityId);
  }

  private pending(change: DatedChange, base: number, createdAt: number): PendingChange {
    const { entity, entityId, payload } = change;
    return { id: this.nextChangeId(), entity, entityId, payload, createdAt, base } as PendingChange;
  }

  private nextChangeId(): string {
    return `${this.idPrefix}-${(this.idCount++).toString(36)}`;
  }
}
