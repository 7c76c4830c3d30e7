import { SAVED_SEARCH_GROUPS } from "@nested-list-notes/outline/model";
import type { Notice, PendingChange, PushRequest } from "@nested-list-notes/sync/wire";
import { updateUser } from "../account/users";
import type { Db, Entity } from "../db/schema";
import { lockUser, nextStamp } from "../db/stamps";
import { claimChanges } from "./applied-changes";
import { restoredError } from "./epochs";
import { ItemMerge } from "./item-merge";
import { Refusal, requireFields } from "./refusal";
import { blankEntry, loadEntries, saveEntries } from "./rows";
import { mergeGroup, type Write, wins } from "./versions";
import { WorkingTree } from "./working-tree";

async function loadTree(trx: Db, userId: string, changes: PendingChange[]): Promise<WorkingTree> {
  const ids: string[] = [];
  let oldestDeleteBase = Number.POSITIVE_INFINITY;
  for (const { entity, entityId, payload, base, recovered, live } of changes) {
    if (entity !== "item") continue;
    ids.push(entityId);
    if (payload.parentId) ids.push(payload.parentId);
    if (payload.deleted || (recovered && !live))
      oldestDeleteBase = Math.min(oldestDeleteBase, base);
  }
  const tree = new WorkingTree(trx, userId);
  await tree.load(ids);
  // What a delete has not seen is usually nothing, however large the branch that it deletes.
  if (Number.isFinite(oldestDeleteBase)) await tree.loadSince(oldestDeleteBase);
  return tree;
}

async function loadNamed<E extends Entity>(
  trx: Db,
  userId: string,
  entity: E,
  changes: PendingChange[],
) {
  const ids = changes.filter((change) => change.entity === entity).map(({ entityId }) => entityId);
  const entries = await loadEntries(trx, userId, entity, ids);
  return new Map(entries.map((entry) => [entry.id, entry]));
}

/** Applies a push within `trx`: merged in memory, between one read and one write of its rows. */
export async function applyPush(
  trx: Db,
  userId: string,
  push: PushRequest,
  now: number,
): Promise<Notice[]> {
  const { deviceId, epoch } = push;
  const user = await lockUser(trx, userId);
  if (epoch !== undefined && epoch !== user.epoch) throw await restoredError(trx, user, epoch);
  const changes = await claimChanges(trx, userId, push, nextStamp(user.last_stamp, now));
  if (changes.length === 0) return [];

  const tree = await loadTree(trx, userId, changes);
  const tags = await loadNamed(trx, userId, "tag", changes);
  const searches = await loadNamed(trx, userId, "savedSearch", changes);
  const items = new ItemMerge(tree);

  function mergeChange({ entity, entityId: id, payload }: PendingChange, write: Write) {
    const { stamp, updatedAt } = write;
    if (entity === "item") return items.apply(id, payload, write);
    if (entity === "tag") {
      const tag = tags.get(id) ?? blankEntry("tag", id);
      mergeGroup(tag, "color", ["name", "color"], { name: id, color: payload.color }, write);
      tags.set(id, { ...tag, stamp });
    } else if (entity === "savedSearch") {
      if (!searches.has(id)) requireFields("search", payload, ["name", "sortKey"]);
      const search = searches.get(id) ?? blankEntry("savedSearch", id);
      for (const [group, names] of Object.entries(SAVED_SEARCH_GROUPS)) {
        mergeGroup(search, group, names, payload, write);
      }
      searches.set(id, { ...search, stamp });
    } else {
      user.stamp = stamp;
      if (!wins(write, { updatedAt: user.theme_updated_at, deviceId: user.theme_device_id }))
        return;
      user.theme = payload.theme;
      user.theme_updated_at = updatedAt;
      user.theme_device_id = deviceId;
    }
  }

  for (const change of changes) {
    const { id, payload, base, recovered, live, unseen } = change;
    const { updatedAt } = payload;
    const stamp = nextStamp(user.last_stamp, now);
    user.last_stamp = stamp;
    const writer = unseen ? null : deviceId;
    try {
      await mergeChange(change, { updatedAt, deviceId, stamp, writer, base, recovered, live });
    } catch (error) {
      throw error instanceof Refusal ? error.naming(id) : error;
    }
  }

  await tree.save();
  await saveEntries(trx, userId, "tag", [...tags.values()]);
  await saveEntries(trx, userId, "savedSearch", [...searches.values()]);
  const { last_stamp, stamp, theme, theme_updated_at, theme_device_id } = user;
  await updateUser(trx, userId, { last_stamp, stamp, theme, theme_updated_at, theme_device_id });
  return items.notices;
}
