/** Runs `save` one call at a time, and once more after any request that came during a call. */
export class Lane {
  failed = false;
  private wanted = false;
  private running: Promise<void> | null = null;

  constructor(
    private readonly save: () => Promise<void>,
    private readonly onIdle: () => void,
  ) {}

  get busy(): boolean {
    return this.running !== null;
  }

  request(): void {
    this.wanted = true;
    this.running ??= Promise.resolve().then(() => this.run());
  }

  /** Whether all that was asked for is stored. What failed before is tried again. */
  async flush(): Promise<boolean> {
    if (this.failed) this.request();
    await this.running;
    return !this.failed;
  }

  private async run(): Promise<void> {
    while (this.wanted) {
      this.wanted = false;
      try {
        await this.save();
        this.failed = false;
      } catch {
        this.failed = true;
      }
    }
    this.running = null;
    this.onIdle();
  }
}
