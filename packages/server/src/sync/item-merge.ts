import { createHash, randomUUID } from "node:crypto";
import { ITEM_GROUPS, type ItemId, type ParentId } from "@nested-list-notes/outline/model";
import type { Notice } from "@nested-list-notes/sync/wire";
import { Refusal, requireFields } from "./refusal";
import { blankEntry, type StoredItem } from "./rows";
import { isUnseen, mergeGroup, type Version, type Write, wins } from "./versions";
import type { ItemEntry, WorkingTree } from "./working-tree";

type Payload = Partial<StoredItem>;

const GUARDED_GROUPS = ["text", "position", "deleted"];

/** The same for all that one device types into one item before it next pulls. */
function copyIdFor(itemId: ItemId, { deviceId, base }: Write): ItemId {
  const hex = createHash("sha256").update(`${itemId} ${deviceId} ${base}`).digest("hex");
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, "$1-$2-8$3-a$4-$5");
}

function byServer({ updatedAt, deviceId }: Version, stamp: number): Version {
  return { updatedAt, deviceId, stamp, writer: null };
}

/** A row that comes back from a branch which was deleted on its own device. */
function isBuried({ recovered, live }: Write): boolean {
  return Boolean(recovered && !live);
}

/** A retried change keeps its old base, so it can come after its device has typed in the copy. */
function wasTypedIn({ versions }: ItemEntry): boolean {
  return versions.text?.stamp !== versions.copied?.stamp;
}

/** Merges one push's item changes into the tree, repairing whatever would lose work. */
export class ItemMerge {
  private readonly found = new Map<string, Notice>();
  /** Items known to have no deleted ancestor, so that a deep import checks each of them once. */
  private readonly live = new Set<ItemId>();

  constructor(private readonly tree: WorkingTree) {}

  get notices(): Notice[] {
    return [...this.found.values()];
  }

  async apply(id: ItemId, payload: Payload, write: Write): Promise<void> {
    const item = this.tree.get(id);
    if (!item) return this.create(id, payload, write);
    this.tree.put(item, write.stamp);
    const { content, deleted } = payload;
    if (item.fields.erased) {
      if (content && !deleted && !write.recovered) await this.mergeText(item, content, write);
      return;
    }

    const before = { ...item.fields };
    const moves = "parentId" in payload || "sortKey" in payload;
    if (moves) this.move(item, payload, write);
    const hasNewParent = item.fields.parentId !== before.parentId;
    if (hasNewParent && isBuried(write) && this.holdsUnseenWork(item, write)) {
      this.revive(id, { ...write, live: true });
    }
    if (content !== undefined) await this.mergeText(item, content, write);
    this.mergePlainGroups(item, payload, write);

    if (deleted && !item.fields.deleted && this.holdsUnseenWork(item, write)) {
      this.notify("deleteIgnored", id);
    } else if (deleted !== undefined) {
      mergeGroup(item, "deleted", ITEM_GROUPS.deleted, payload, write);
      if (item.fields.deleted) this.forgetLive(id);
      if (deleted) return;
    }
    // A recovered row repeats all its groups, so only what it changes counts as work.
    const isWork = write.recovered
      ? hasNewParent ||
        item.fields.content !== before.content ||
        item.fields.deleted !== before.deleted
      : moves || content !== undefined || deleted === false;
    if (isWork) this.revive(id, write);
  }

  private notify(kind: Notice["kind"], itemId: ItemId): void {
    this.found.set(kind + itemId, { kind, itemId });
  }

  private create(id: ItemId, payload: Payload, write: Write): void {
    requireFields("item", payload, ["content", "parentId", "sortKey"]);
    const item = blankEntry("item", id);
    item.fields.conflictCopy = payload.conflictCopy ?? false;
    this.move(item, payload, write);
    mergeGroup(item, "text", ITEM_GROUPS.text, payload, write);
    mergeGroup(item, "deleted", ITEM_GROUPS.deleted, payload, write);
    this.mergePlainGroups(item, payload, write);
    if (!payload.deleted) this.revive(id, write);
  }

  private mergePlainGroups(item: ItemEntry, payload: Payload, write: Write): void {
    for (const group of ["status", "dates", "collapsed"] as const) {
      mergeGroup(item, group, ITEM_GROUPS[group], payload, write);
    }
  }

  private move(item: ItemEntry, payload: Payload, write: Write): void {
    const { parentId = item.fields.parentId } = payload;
    const stored = item.versions.position;
    const isNewParent = parentId !== null && parentId !== item.fields.parentId;
    const parent = isNewParent ? this.tree.get(parentId) : undefined;
    if (isNewParent && !parent) {
      throw new Refusal("unknown_parent", "parentId", "The parent does not exist.");
    }
    if (!wins(write, stored)) return;
    if (stored && parent && this.tree.wouldLoop(item.id, parentId)) {
      item.versions.position = byServer(stored, write.stamp);
      this.notify("moveRefused", item.id);
      return;
    }
    mergeGroup(item, "position", ITEM_GROUPS.position, payload, write);
    if (parent?.fields.erased) {
      item.fields.parentId = null;
      item.versions.position = byServer(write, write.stamp);
      this.notify("rescued", item.id);
    } else if (parent && !this.live.has(parent.id)) {
      this.forgetLive(item.id);
    }
    this.tree.put(item, write.stamp);
  }

  /** A text that loses goes to the item's copy, by this same rule. */
  private async mergeText(item: ItemEntry, content: string, write: Write): Promise<void> {
    let target = item;
    const givesWay = () =>
      wins(write, target.versions.text) && (target === item || !wasTypedIn(target));
    while (target.fields.erased || (target.fields.content !== content && !givesWay())) {
      if (content === "") return;
      const copyId = copyIdFor(target.id, write);
      await this.tree.load([copyId]);
      const copy = this.tree.get(copyId);
      if (!copy) return this.addCopy(copyId, target, content, write, write);
      target = copy;
    }

    const stored = target.versions.text;
    const before = target.fields.content;
    if (stored && isUnseen(stored, write) && before !== content && before !== "") {
      this.addCopy(randomUUID(), target, before, stored, write);
    }
    mergeGroup(target, "text", ITEM_GROUPS.text, { content }, write);
    if (target !== item) {
      target.versions.copied = write;
      this.tree.put(target, write.stamp);
      this.revive(target.id, write);
    } else if (item.fields.content !== before && !write.recovered) {
      // Whoever edits a copy has made it their own.
      item.fields.conflictCopy = false;
    }
  }

  /** Puts a losing text just below `original`, or under Root where that was erased. */
  private addCopy(id: ItemId, original: ItemEntry, content: string, typed: Version, write: Write) {
    const { parentId, sortKey, erased } = original.fields;
    const copy = blankEntry("item", id);
    Object.assign(copy.fields, {
      content,
      parentId,
      sortKey: `${sortKey}1`,
      conflictCopy: !erased,
    });
    const text = { ...typed, stamp: write.stamp };
    copy.versions = { text, copied: text, position: byServer(typed, write.stamp) };
    this.tree.put(copy, write.stamp);
    this.notify(erased ? "rescued" : "conflictCopy", id);
    this.revive(id, write);
  }

  /** Anything unseen was stamped after the write's base, and so is among the loaded items. */
  private holdsUnseenWork(top: ItemEntry, write: Write): boolean {
    const branch = [top.id];
    for (const id of branch) {
      const item = this.tree.get(id);
      if (item?.fields.deleted) continue;
      if (GUARDED_GROUPS.some((group) => isUnseen(item?.versions[group], write))) return true;
      for (const child of this.tree.childrenOf(id)) branch.push(child);
    }
    return false;
  }

  private revive(id: ItemId, write: Write): void {
    if (isBuried(write)) return;
    let topmost: ParentId = null;
    let step: ParentId = id;
    for (; step !== null && !this.live.has(step); step = this.tree.parentOf(step)) {
      this.live.add(step);
      const item = this.tree.get(step);
      if (!item?.fields.deleted) continue;
      const { updatedAt, deviceId } = item.versions.deleted ?? write;
      item.fields.deleted = false;
      item.versions.deleted = {
        updatedAt: updatedAt + 1,
        deviceId,
        stamp: write.stamp,
        writer: null,
      };
      this.tree.put(item, write.stamp);
      topmost = step;
    }
    if (topmost !== null) this.notify("revived", topmost);
  }

  private forgetLive(top: ItemId): void {
    const branch = [top];
    for (const id of branch) {
      if (this.live.delete(id)) for (const child of this.tree.childrenOf(id)) branch.push(child);
    }
  }
}
