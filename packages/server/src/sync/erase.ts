import type { ItemId, ParentId } from "@nested-list-notes/outline/model";
import { updateUser } from "../account/users";
import { isAmong } from "../db/bulk";
import type { Db } from "../db/schema";
import { lockUser, nextStamp } from "../db/stamps";
import { ApiError } from "../errors";
import { batches, blankEntry, loadEntries, ownedBy, saveEntries } from "./rows";
import { WorkingTree } from "./working-tree";

/** Another device may have brought an item back since this one showed it as deleted. */
async function requireDeleted(trx: Db, userId: string, ids: ItemId[]): Promise<void> {
  const tree = new WorkingTree(trx, userId);
  await tree.load(ids);
  const checked = new Set<ItemId>();
  for (const id of ids) {
    if (!tree.get(id))
      throw new ApiError(404, "not_found", "There is no such item.", { field: "ids" });
    let step: ParentId = id;
    while (step !== null && !checked.has(step) && !tree.get(step)?.fields.deleted) {
      checked.add(step);
      step = tree.parentOf(step);
    }
    if (step === null) {
      throw new ApiError(409, "not_deleted", "Only a deleted item can be erased.", {
        field: "ids",
      });
    }
  }
}

async function childrenOf(trx: Db, userId: string, ids: ItemId[]): Promise<ItemId[]> {
  const children = [];
  for (const batch of batches(ids)) {
    const rows = await trx
      .selectFrom("records")
      .select("id")
      .where(ownedBy(userId))
      .where(isAmong(trx, "parent_id", batch))
      .execute();
    for (const { id } of rows) children.push(id);
  }
  return children;
}

/** Level by level: given a recursive query, PostgreSQL may scan the table once for each. */
async function withDescendants(trx: Db, userId: string, tops: ItemId[]): Promise<ItemId[]> {
  const found = new Set<ItemId>();
  for (let level = tops; level.length > 0; ) {
    for (const id of level) found.add(id);
    level = (await childrenOf(trx, userId, level)).filter((id) => !found.has(id));
  }
  return [...found];
}

/**
 * Leaves a final tombstone for exactly these items. A child that is not among them, as a backup
 * may hold, moves under Root.
 */
export async function eraseItems(trx: Db, userId: string, ids: ItemId[], now: number) {
  let stamp = (await lockUser(trx, userId)).last_stamp;
  for (const batch of batches(ids)) {
    const tombstones = batch.map((id) => {
      const tombstone = blankEntry("item", id);
      Object.assign(tombstone.fields, { deleted: true, erased: true });
      tombstone.stamp = stamp = nextStamp(stamp, now);
      return tombstone;
    });
    await saveEntries(trx, userId, "item", tombstones);
  }
  const orphans = await loadEntries(trx, userId, "item", await childrenOf(trx, userId, ids));
  for (const orphan of orphans) {
    orphan.fields.parentId = null;
    orphan.stamp = stamp = nextStamp(stamp, now);
  }
  await saveEntries(trx, userId, "item", orphans);
  await updateUser(trx, userId, { last_stamp: stamp });
}

export async function eraseBranches(trx: Db, userId: string, tops: ItemId[], now: number) {
  await lockUser(trx, userId);
  await requireDeleted(trx, userId, tops);
  await eraseItems(trx, userId, await withDescendants(trx, userId, tops), now);
}
