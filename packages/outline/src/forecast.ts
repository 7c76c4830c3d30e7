import { LoopGuard } from "./loop-guard";
import type { Item, ItemId, ParentId } from "./model";
import type { Tree } from "./tree";

/** The tree as it will be once the changes accepted so far are applied. */
export class Forecast {
  private readonly parents = new Map<ItemId, ParentId>();
  private readonly loops = new LoopGuard((id) => this.parentOf(id));
  /** What the walks so far have found, so that no ancestor is looked at twice. */
  private readonly liveness = new Map<ItemId, boolean>();

  constructor(
    private readonly tree: Tree,
    /** These count as restored from the start, since a child's turn may come before its parent's. */
    private readonly restored: Set<ItemId>,
  ) {}

  hasMoved(id: ItemId): boolean {
    return this.parents.has(id);
  }

  /** Takes in a changed item, unless it would be deleted, in a deleted branch or below itself. */
  accept({ id, parentId, deleted }: Item): boolean {
    const moves = parentId !== this.parentOf(id);
    const hasPlace = moves
      ? this.isLive(parentId) && !this.loops.wouldLoop(id, parentId)
      : this.tree.isLive(id) || this.isLive(parentId);
    if (deleted || !hasPlace) {
      if (this.restored.delete(id) && this.liveness.get(id)) this.liveness.clear();
      return false;
    }
    if (moves) {
      this.parents.set(id, parentId);
      this.loops.moved(id);
      if (this.liveness.get(id) === false) this.liveness.clear();
    }
    return true;
  }

  private parentOf(id: ItemId): ParentId {
    return (this.hasMoved(id) ? this.parents.get(id) : this.tree.get(id)?.parentId) ?? null;
  }

  private isLive(id: ParentId): boolean {
    const passed: ItemId[] = [];
    let live: boolean | undefined;
    for (let step = id; step !== null && live === undefined; step = this.parentOf(step)) {
      const item = this.tree.get(step);
      const isGone = !item || (item.deleted && !this.restored.has(step));
      live = isGone ? false : this.liveness.get(step);
      passed.push(step);
    }
    live ??= true;
    for (const step of passed) this.liveness.set(step, live);
    return live;
  }
}
