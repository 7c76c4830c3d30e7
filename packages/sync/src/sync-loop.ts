import type { Exchange } from "./exchange";
import type { Queue } from "./queue";
import { RequestFailure } from "./transport";

export type Refusal = "unauthorized" | "signed_out" | "account_deleted";

/** A push follows this long a pause in editing, or this much editing without one. */
const PAUSE_MS = 200;
const LONGEST_DELAY_MS = 700;
const FIRST_RETRY_MS = 500;
/** Short enough that devices are back within seconds of the server. */
const LAST_RETRY_MS = 5000;
/** For a server that answers, but not with a yes. */
const LAST_REFUSED_RETRY_MS = 15_000;
/** Keeps a proxy that ends waiting pulls at once from causing a stream of them. */
const WAIT_GAP_MS = 100;

type Timer = ReturnType<typeof setTimeout> | undefined;

function refusalOf({ status, reply }: RequestFailure): Refusal | null {
  if (status === 410 && reply.error === "account_deleted") return "account_deleted";
  if (status !== 401) return null;
  return reply.error === "signed_out" ? "signed_out" : "unauthorized";
}

/** Decides when to run a round: after an edit, after a failure, and all the time while in front. */
export class SyncLoop {
  /** The last round ended level with the server, and nothing has happened since. */
  level = false;
  failure: Error | null = null;
  private mode: "manual" | "front" | "back" | "stopped" = "manual";
  private running: Promise<void> | null = null;
  private request = { controller: new AbortController(), isWaiting: false };
  private timer: Timer;
  private latestPush: Timer;
  private failures = 0;
  /** A round was due while another was under way. */
  private isOverdue = false;

  constructor(
    private readonly exchange: Exchange,
    private readonly queue: Queue,
    private readonly listener: { onChange(): void; onRefused?(reason: Refusal): void },
  ) {}

  /** Syncs by itself from now on. Only in front does it hold a pull open. */
  start(inFront: boolean): void {
    if (this.mode === "stopped") return;
    this.mode = inFront ? "front" : "back";
    void this.syncNow();
  }

  async stop(): Promise<void> {
    this.mode = "stopped";
    this.clearTimers();
    this.request.controller.abort();
    await this.running;
  }

  edited(): void {
    this.level = false;
    // After a failure the retry's own timer is running.
    if (this.mode === "manual" || this.mode === "stopped" || this.failure) return;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.begin(), PAUSE_MS);
    this.latestPush ??= setTimeout(() => this.begin(), LONGEST_DELAY_MS);
  }

  /** Runs rounds until the device is level, or one fails, or pulls are held. */
  async syncNow(): Promise<void> {
    this.endWait();
    await this.running;
    do {
      this.begin();
      await this.running;
    } while (!this.level && !this.failure && this.mode !== "stopped" && !this.isHeld);
  }

  /** The network went or came back, so a request in flight may never be answered. */
  reconnect(): void {
    this.request.controller.abort();
    this.failures = 0;
    void this.syncNow();
  }

  private get isHeld(): boolean {
    return this.exchange.holds > 0 && this.queue.waiting === 0;
  }

  private endWait(): void {
    if (this.request.isWaiting) this.request.controller.abort();
  }

  private clearTimers(): void {
    clearTimeout(this.timer);
    clearTimeout(this.latestPush);
    this.timer = this.latestPush = undefined;
  }

  private begin(isWaiting = false): void {
    if (this.mode === "stopped") return;
    this.clearTimers();
    this.endWait();
    this.isOverdue = this.running !== null;
    if (this.isOverdue) return;
    this.request = { controller: new AbortController(), isWaiting };
    this.running = this.round().then(() => {
      this.running = null;
      if (this.isOverdue && !this.level && !this.failure) this.begin();
      else this.plan();
      this.listener.onChange();
    });
  }

  private async round(): Promise<void> {
    const { controller, isWaiting } = this.request;
    try {
      const applied = await this.exchange.round(controller.signal, isWaiting);
      this.level = applied && this.queue.waiting === 0;
      this.failure = null;
      this.failures = 0;
    } catch (error) {
      if (controller.signal.aborted) return;
      this.level = false;
      this.failure = error as Error;
      this.failures++;
      const refusal = error instanceof RequestFailure && refusalOf(error);
      if (!refusal) return;
      this.mode = "stopped";
      this.listener.onRefused?.(refusal);
    }
  }

  private plan(): void {
    if (this.mode === "manual" || this.mode === "stopped" || this.timer) return;
    const later = (delay: number, isWaiting = false) => {
      this.timer = setTimeout(() => this.begin(isWaiting), delay);
    };
    if (this.failure) {
      if (this.mode === "back" && this.queue.waiting === 0) return;
      const answered =
        this.failure instanceof RequestFailure && this.failure.status !== "unreachable";
      const longest = answered ? LAST_REFUSED_RETRY_MS : LAST_RETRY_MS;
      const delay = Math.min(longest, FIRST_RETRY_MS * 2 ** (this.failures - 1));
      later(delay * (0.5 + Math.random() / 2));
    } else if (!this.level) {
      if (!this.isHeld) later(0);
    } else if (this.mode === "front") later(WAIT_GAP_MS, true);
  }
}
