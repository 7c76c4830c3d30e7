import type { DeviceStore } from "./store/device-store";
import { type Entry, entryChars } from "./store/journal";
import type { PendingChange } from "./wire";

const BATCH_CHARS = 1_500_000;

const subjectOf = (change: PendingChange) => `${change.entity}/${change.entityId}`;

function isTyping(change: PendingChange): boolean {
  return "content" in change.payload && Object.keys(change.payload).length === 2;
}

/** The changes that the pulled rows don't reflect yet: acknowledged, waiting, or set aside. */
export class Queue {
  /** In order. Those before `next` are acknowledged. */
  private flowing: Entry[] = [];
  private next = 0;
  private aside: Entry[] = [];
  /** The fields that set-aside changes write, by entity. */
  private readonly blocked = new Map<string, Set<string>>();
  /** The records whose recovered row is set aside. */
  private readonly unrecovered = new Set<string>();
  /** Entries up to this one may have reached the server, so they are never altered. */
  private sent: number;

  constructor(
    private readonly store: DeviceStore,
    /** Whether the item exists only through changes of this device. */
    private readonly isUnpulled: (itemId: string) => boolean,
  ) {
    const { entries, acknowledged, lastSeq } = store.journal;
    this.sent = lastSeq;
    for (const entry of entries) {
      if (entry.refusal) this.block(entry);
      else this.flowing.push(entry);
      if (!entry.refusal && entry.seq <= acknowledged) this.next++;
    }
  }

  get waiting(): number {
    return this.flowing.length - this.next;
  }

  get setAside(): readonly Entry[] {
    return this.aside;
  }

  /** Every change that lies over the pulled rows, oldest first. */
  get changes(): PendingChange[] {
    const entries = this.flowing.concat(this.aside);
    if (this.aside.length > 0) entries.sort((a, b) => a.seq - b.seq);
    return entries.map((entry) => entry.change);
  }

  add(changes: readonly PendingChange[]): void {
    const [only] = changes;
    if (changes.length !== 1 || !only || !this.coalesce(only)) {
      const { journal } = this.store;
      const entries = changes.map((change): Entry => ({ seq: ++journal.lastSeq, change }));
      for (const entry of entries) this.route(entry);
      journal.append(entries);
    }
    this.store.journalLane.request();
  }

  /** The first waiting changes. From here on they count as sent. */
  takeBatch(maxCount: number): PendingChange[] {
    const batch: PendingChange[] = [];
    let chars = 0;
    for (const entry of this.flowing.slice(this.next, this.next + maxCount)) {
      chars += entryChars(entry);
      if (batch.length > 0 && chars > BATCH_CHARS) break;
      batch.push(entry.change);
      this.sent = Math.max(this.sent, entry.seq);
    }
    return batch;
  }

  acknowledge(count: number): void {
    this.next += count;
    this.store.journal.acknowledged = (this.flowing[this.next - 1] as Entry).seq;
    this.store.journalLane.request();
  }

  /** Sets a waiting change aside, with those that depend on it. False if there is none such. */
  refuse(changeId: string, reason: string): boolean {
    const index = this.flowing.findIndex((e, at) => at >= this.next && e.change.id === changeId);
    if (index < 0) return false;
    const later = this.flowing.splice(index);
    (later[0] as Entry).refusal = reason;
    for (const entry of later) {
      this.route(entry);
      if (entry.refusal) this.store.journal.touch(entry);
    }
    this.aside.sort((a, b) => a.seq - b.seq);
    this.store.journalLane.request();
    return true;
  }

  /** Forgets the acknowledged changes, which a pull now reflects, and returns the last one's place. */
  settle(): number {
    this.flowing = this.flowing.slice(this.next);
    this.next = 0;
    return this.store.journal.acknowledged;
  }

  /** Removes the set-aside changes and returns them. */
  takeSetAside(): PendingChange[] {
    const taken = new Set(this.aside);
    this.unblockAll();
    this.store.journal.remove((entry) => taken.has(entry));
    this.store.journalLane.request();
    return [...taken].map((entry) => entry.change);
  }

  /** Starts over with `first` ahead of everything, acknowledged or not, as `rewrite` leaves it. */
  requeue(first: PendingChange[], rewrite: (change: PendingChange) => PendingChange | null): void {
    const { journal } = this.store;
    const old = this.flowing.concat(this.aside).sort((a, b) => a.seq - b.seq);
    const gone = new Set(old);
    journal.remove((entry) => gone.has(entry));
    const entries = first.map((change): Entry => ({ seq: ++journal.lastSeq, change }));
    for (const entry of old) {
      const change = rewrite(entry.change);
      if (change) entries.push({ ...entry, seq: ++journal.lastSeq, change });
    }
    this.flowing = entries.filter((entry) => !entry.refusal);
    this.unblockAll();
    for (const entry of entries) if (entry.refusal) this.block(entry);
    this.next = 0;
    this.sent = journal.lastSeq;
    journal.append(entries);
    this.store.journalLane.request();
  }

  private coalesce(change: PendingChange): boolean {
    const last = this.flowing.at(-1);
    if (!last || last.seq <= this.sent || last.seq !== this.store.journal.lastSeq) return false;
    const older = last.change;
    const continues =
      isTyping(change) &&
      "content" in older.payload &&
      older.entityId === change.entityId &&
      older.base === change.base;
    if (!continues) return false;
    // The other groups of a wider change keep their own time, unless the item is new.
    if (!isTyping(older) && !this.isUnpulled(older.entityId)) return false;
    last.change = { ...older, payload: { ...older.payload, ...change.payload } } as PendingChange;
    this.store.journal.touch(last);
    return true;
  }

  private route(entry: Entry): void {
    if (!entry.refusal && this.aside.length > 0) entry.refusal = this.refusalBefore(entry.change);
    if (entry.refusal) this.block(entry);
    else this.flowing.push(entry);
  }

  /** The refusal that `change` shares, if it builds on a set-aside change. */
  private refusalBefore(change: PendingChange): string | undefined {
    const fields = this.blocked.get(subjectOf(change));
    const isUnborn = (id: string | null | undefined) =>
      Boolean(id && this.blocked.get(`item/${id}`)?.has("sortKey") && this.mayBeMissing(id));
    const depends =
      Object.keys(change.payload).some((field) => field !== "updatedAt" && fields?.has(field)) ||
      (change.entity === "savedSearch" && fields !== undefined) ||
      (change.entity === "item" &&
        (isUnborn(change.entityId) || isUnborn(change.payload.parentId)));
    return depends ? this.aside.at(-1)?.refusal : undefined;
  }

  /** A restored server may lack even an item that was pulled from it. */
  private mayBeMissing(itemId: string): boolean {
    return this.unrecovered.has(`item/${itemId}`) || this.isUnpulled(itemId);
  }

  private unblockAll(): void {
    this.aside = [];
    this.blocked.clear();
    this.unrecovered.clear();
  }

  private block(entry: Entry): void {
    this.aside.push(entry);
    const subject = subjectOf(entry.change);
    const fields = this.blocked.get(subject) ?? new Set();
    for (const field of Object.keys(entry.change.payload)) fields.add(field);
    this.blocked.set(subject, fields);
    if (entry.change.recovered) this.unrecovered.add(subject);
  }
}
