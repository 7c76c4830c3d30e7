import { Emitter } from "@nested-list-notes/outline/emitter";
import type { LocalCopy } from "./local-copy";
import { Gathered } from "./pulled";
import { type Http, pull, push, RequestFailure } from "./transport";
import type { Notice } from "./wire";

export interface Progress {
  done: number;
  total: number;
}

const BATCH_CHANGES = 4000;
const WAIT_SECONDS = 25;
/** Failures that say nothing against the change itself. */
const NOT_A_VERDICT = [401, 408, 409, 410, 429];

/** One round with the server: push in order, then pull. It knows nothing of timers. */
export class Exchange {
  readonly notices = new Emitter<Notice[]>();
  /** How far a pull of several pages has come. */
  progress: Progress | null = null;
  /** While above zero, pulled rows are not applied. */
  holds = 0;
  /** Kept from round to round, so that typing or a lost reply doesn't restart a long pull. */
  private gathered: Gathered | null = null;
  /** A repair is told once the pull has put it on screen. */
  private untold: Notice[] = [];
  private batchSize = BATCH_CHANGES;

  constructor(
    private readonly copy: LocalCopy,
    private readonly http: Http,
    private readonly onStep: () => void,
  ) {}

  /** Whether the device is now level with the server. With `wait`, the pull lasts until news. */
  async round(signal: AbortSignal, wait: boolean): Promise<boolean> {
    try {
      // A push that names no epoch could be acknowledged and then lost to a restore, unnoticed.
      if (this.copy.checkpoint.epoch === null && this.copy.queue.waiting > 0) {
        await this.pullPage(signal, false);
      }
      await this.pushWaiting(signal);
      let more = await this.pullPage(signal, wait);
      while (more && this.copy.queue.waiting === 0) more = await this.pullPage(signal, false);
    } catch (error) {
      const { epoch, restoredStamp } = error instanceof RequestFailure ? error.reply : {};
      if (epoch === undefined || restoredStamp === undefined) throw error;
      this.gathered = null;
      this.copy.recover(epoch, restoredStamp);
      return false;
    }
    if (!this.gathered || this.holds > 0 || this.copy.queue.waiting > 0) return false;
    const { gathered } = this;
    this.gathered = null;
    this.progress = null;
    this.copy.applyPull(gathered);
    if (this.untold.length > 0) this.notices.emit(this.untold.splice(0));
    return true;
  }

  private async pushWaiting(signal: AbortSignal): Promise<void> {
    const { queue, store } = this.copy;
    // What is typed meanwhile waits for the next round, or steady typing would send every key.
    for (let left = queue.waiting; left > 0 && queue.waiting > 0; this.onStep()) {
      const changes = queue.takeBatch(this.batchSize);
      // If the storage is failing, the server is the only safe place, so push all the same.
      await store.journalLane.flush();
      const { deviceId } = store.journal;
      const epoch = this.copy.checkpoint.epoch ?? undefined;
      try {
        const { notices } = await push(this.http, { deviceId, epoch, changes }, signal);
        queue.acknowledge(changes.length);
        left -= changes.length;
        this.untold = this.untold.concat(notices);
      } catch (error) {
        if (!(error instanceof RequestFailure)) throw error;
        const { status, reply, message } = error;
        const canSplit = changes.length > 1;
        if (canSplit && (status === 413 || status === "slow")) {
          this.batchSize = Math.ceil(changes.length / 2);
          if (status === 413) continue;
        }
        const isVerdict =
          typeof status === "number" && status < 500 && !NOT_A_VERDICT.includes(status);
        const changeId = status === 413 ? changes[0]?.id : reply.changeId;
        if (!isVerdict || !changeId || !queue.refuse(changeId, message)) throw error;
      }
    }
    this.batchSize = Math.min(BATCH_CHANGES, this.batchSize * 2);
  }

  /** Returns whether more pages follow. */
  private async pullPage(signal: AbortSignal, wait: boolean): Promise<boolean> {
    const { cursor, refill, epoch } = this.copy.checkpoint;
    const gathered = this.gathered ?? new Gathered(refill ? 0 : cursor);
    const page = await pull(
      this.http,
      { since: gathered.cursor, epoch: epoch ?? undefined, wait: wait ? WAIT_SECONDS : undefined },
      signal,
    );
    if (epoch === null) this.copy.advance({ epoch: page.epoch });
    gathered.add(page);
    this.gathered = gathered;
    const done = gathered.rows.size;
    if (page.more || this.progress) this.progress = { done, total: done + (page.remaining ?? 0) };
    this.onStep();
    return page.more;
  }
}
