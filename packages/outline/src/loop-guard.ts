import type { ItemId, ParentId } from "./model";

/**
 * Checks a run of moves for loops. It keeps the path to the last parent that it was asked about,
 * so many moves deep in a tree cost one walk to the top, not one each.
 */
export class LoopGuard {
  /** From the top level down. */
  private readonly path: ItemId[] = [];
  private readonly onPath = new Set<ItemId>();

  constructor(private readonly parentOf: (id: ItemId) => ParentId) {}

  /** Whether `parentId` is `id` or lies below it. */
  wouldLoop(id: ItemId, parentId: ParentId): boolean {
    const { path, onPath } = this;
    const missing: ItemId[] = [];
    let fork = parentId;
    for (; fork !== null && !onPath.has(fork); fork = this.parentOf(fork)) missing.push(fork);
    while ((path.at(-1) ?? null) !== fork) this.shorten();
    for (const step of missing.reverse()) {
      path.push(step);
      onPath.add(step);
    }
    return onPath.has(id);
  }

  /** To be called whenever an item gets another parent. */
  moved(id: ItemId): void {
    while (this.onPath.has(id)) this.shorten();
  }

  private shorten(): void {
    this.onPath.delete(this.path.pop() as ItemId);
  }
}
