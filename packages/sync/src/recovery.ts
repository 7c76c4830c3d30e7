import type { Change, Item, ItemId, Versioned } from "@nested-list-notes/outline/model";
import type { Overlay } from "./overlay";
import { type DatedChange, wholeGroups } from "./payloads";
import type { PulledExtras } from "./pulled";
import type { PendingChange } from "./wire";

type RecoveredRow = DatedChange & Pick<PendingChange, "live" | "unseen">;

function wholeRow(entity: Change["entity"], row: Versioned & { id: string }): DatedChange {
  const change = { entity, entityId: row.id, payload: row } as Change;
  return { ...change, payload: wholeGroups(change, row, row.updatedAt) } as DatedChange;
}

/**
 * Tells the rows that were pulled beneath a refused change. The server would take them for this
 * device's own writing, and let the change replace or delete them when it is retried.
 */
function unseenBy(queued: readonly PendingChange[]): (row: Item) => boolean {
  const textBases = new Map<ItemId, number>();
  let deleteBase = Number.POSITIVE_INFINITY;
  for (const { entity, entityId, payload, base, recovered } of queued) {
    if (entity !== "item" || recovered) continue;
    if (payload.deleted) deleteBase = Math.min(deleteBase, base);
    if (payload.content === undefined) continue;
    textBases.set(entityId, Math.min(base, textBases.get(entityId) ?? base));
  }
  return ({ id, stamp }) => stamp > Math.min(deleteBase, textBases.get(id) ?? deleteBase);
}

/** The pulled rows stamped after `stamp`, as changes that would make them again, parents first. */
export function rowsAfter(
  stamp: number,
  overlay: Overlay,
  { tags, savedSearches, user }: PulledExtras,
  queued: readonly PendingChange[],
): RecoveredRow[] {
  const changes: RecoveredRow[] = [];
  const isUnseen = unseenBy(queued);
  const isLive = new Map<ItemId, boolean>();
  for (const node of overlay.outline.tree.all()) {
    const path: Item[] = [];
    let item = overlay.pulledItem(node.item.id);
    for (; item && !isLive.has(item.id); item = overlay.pulledItem(item.parentId ?? "")) {
      isLive.set(item.id, true);
      path.push(item);
    }
    for (const row of path.reverse()) {
      const live = !row.deleted && (isLive.get(row.parentId ?? "") ?? true);
      isLive.set(row.id, live);
      if (row.stamp <= stamp) continue;
      const change = wholeRow("item", row);
      if (row.conflictCopy) Object.assign(change.payload, { conflictCopy: true });
      changes.push({ ...change, live, unseen: isUnseen(row) });
    }
  }
  for (const tag of tags) if (tag.stamp > stamp) changes.push(wholeRow("tag", tag));
  for (const search of savedSearches) {
    if (search.stamp > stamp) changes.push(wholeRow("savedSearch", search));
  }
  if (user && user.stamp > stamp) changes.push(wholeRow("user", user));
  return changes;
}
