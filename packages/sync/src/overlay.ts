import { makeItem } from "@nested-list-notes/outline/item";
import { LoopGuard } from "@nested-list-notes/outline/loop-guard";
import {
  type Item,
  type ItemId,
  NO_CRITERIA,
  type SavedSearch,
  type Versioned,
} from "@nested-list-notes/outline/model";
import { Outline } from "@nested-list-notes/outline/outline";
import type { PulledExtras, PulledRows } from "./pulled";
import type { PendingChange } from "./wire";

const BLANK_SEARCH = { ...NO_CRITERIA, name: "", sortKey: "a0", deleted: false };
const UNVERSIONED: Versioned = { updatedAt: 0, deviceId: "", stamp: 0 };

/** Keeps the outline equal to the pulled rows with this device's changes laid over them. */
export class Overlay {
  readonly outline = new Outline();
  /** For each item that was changed here, the pulled row beneath it, or null if there is none. */
  private beneath: PulledRows = new Map();
  /** What the next `show` puts into the tree. */
  private staged: PulledRows = new Map();
  private hasChangedExtras = false;
  private readonly parentOf = (id: ItemId) => this.item(id)?.parentId ?? null;
  private loops = new LoopGuard(this.parentOf);

  constructor(private readonly deviceId: string) {}

  /** An item as it stands after the changes laid so far, shown or not. */
  item(id: ItemId): Item | undefined {
    const staged = this.staged.get(id);
    return staged === undefined ? this.outline.tree.get(id) : (staged ?? undefined);
  }

  /** The item as the server last sent it. */
  pulledItem(id: ItemId): Item | undefined {
    const row = this.beneath.get(id);
    return row === undefined ? this.outline.tree.get(id) : (row ?? undefined);
  }

  lay(change: PendingChange): void {
    const { outline, deviceId } = this;
    const id = change.entityId;
    this.hasChangedExtras ||= change.entity !== "item";
    if (change.entity === "item") {
      this.layItem(change);
    } else if (change.entity === "tag") {
      outline.putExtras({ tags: [{ id, name: id, stamp: 0, deviceId, ...change.payload }] });
    } else if (change.entity === "user") {
      outline.putExtras({ themeChoice: { stamp: 0, deviceId, ...change.payload } });
    } else {
      const old = outline.savedSearches.get(id) ?? { ...BLANK_SEARCH, id, stamp: 0 };
      outline.putExtras({ savedSearches: [{ ...old, deviceId, ...change.payload }] });
    }
  }

  /** Takes every change off again, and stages `rows` in their place. */
  lift(rows: PulledRows): void {
    this.staged = this.beneath;
    this.beneath = new Map();
    this.loops = new LoopGuard(this.parentOf);
    for (const [id, item] of rows) this.staged.set(id, item);
  }

  /** Shows `extras` with no change over them. */
  liftExtras({ tags, savedSearches, user }: PulledExtras, arePulledAnew: boolean): void {
    if (!arePulledAnew && !this.hasChangedExtras) return;
    this.hasChangedExtras = false;
    const { outline } = this;
    const uncoloured = [...outline.tags.values()].map((tag) => ({ ...tag, color: null }));
    const withdrawn = outline.orderedSearches.map((s): SavedSearch => ({ ...s, deleted: true }));
    const { theme, updatedAt, deviceId, stamp } = user ?? { ...UNVERSIONED, theme: "system" };
    outline.putExtras({
      tags: [...uncoloured, ...tags],
      savedSearches: [...withdrawn, ...savedSearches],
      themeChoice: user || outline.themeChoice ? { theme, updatedAt, deviceId, stamp } : null,
    });
  }

  show(): void {
    const { tree } = this.outline;
    const items: Item[] = [];
    const erased: ItemId[] = [];
    for (const [id, item] of this.staged) {
      if (item) items.push(item);
      else if (tree.get(id)) erased.push(id);
    }
    this.staged = new Map();
    tree.put(items, erased);
  }

  private layItem({ entityId: id, payload }: PendingChange & { entity: "item" }): void {
    const old = this.item(id);
    // With no row to change, only text is worth showing.
    if (!old && payload.content === undefined) return;
    const fields = Object.assign({ deviceId: this.deviceId }, payload);
    const { parentId } = payload;
    if (parentId && parentId !== old?.parentId && !this.canHold(parentId, old)) {
      fields.parentId = old?.parentId ?? null;
      fields.sortKey = old?.sortKey ?? payload.sortKey;
    }
    if (!this.beneath.has(id)) this.beneath.set(id, old ?? null);
    const item = makeItem(id, fields, old);
    this.staged.set(id, item);
    if (item.parentId !== old?.parentId) this.loops.moved(id);
  }

  /** A change made over older rows can name a parent that is gone, or now lies below the item. */
  private canHold(parentId: ItemId, moving: Item | undefined): boolean {
    if (!this.item(parentId)) return false;
    return !moving || !this.loops.wouldLoop(moving.id, parentId);
  }
}
