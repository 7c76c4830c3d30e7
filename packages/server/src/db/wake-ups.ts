/** Tells waiting pulls that their account has changed. */
export class WakeUps {
  private readonly listeners = new Map<string, Set<() => void>>();

  /** `broadcast` must end in `deliver` on every server process, this one included. */
  constructor(private readonly broadcast?: (userId: string) => Promise<unknown>) {}

  /** Call after the commit. */
  async wake(userId: string): Promise<void> {
    if (this.broadcast) await this.broadcast(userId);
    else this.deliver(userId);
  }

  deliver(userId: string): void {
    for (const listener of this.listeners.get(userId) ?? []) listener();
  }

  deliverToAll(): void {
    for (const userId of this.listeners.keys()) this.deliver(userId);
  }

  listen(userId: string, listener: () => void): () => void {
    const listeners = this.listeners.get(userId) ?? new Set();
    this.listeners.set(userId, listeners.add(listener));
    return () => {
      if (listeners.delete(listener) && listeners.size === 0) this.listeners.delete(userId);
    };
  }
}
