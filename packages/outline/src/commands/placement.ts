import type { ItemChange, ItemFields, ItemId, ParentId } from "../model";
import { makeRoom } from "../sort-keys";
import type { Tree } from "../tree";

export function changeItem(entityId: ItemId, payload: Partial<ItemFields>): ItemChange {
  return { entity: "item", entityId, payload };
}

export interface Placement {
  keys: string[];
  /** What must change first: neighbours with no key between them, and a collapsed parent. */
  changes: ItemChange[];
}

/**
 * Makes room for `count` items at `index` among the children of `parentId`. The index counts the
 * children without `movingId`; past their end, it means the end.
 */
export function placeAt(
  tree: Tree,
  parentId: ParentId,
  index: number,
  count = 1,
  movingId?: ItemId,
): Placement {
  const children = tree.childrenOf(parentId);
  const moving = movingId === undefined ? undefined : tree.get(movingId);
  const isAmongThem = moving?.parentId === parentId && !moving.deleted;
  const gap = isAmongThem ? tree.indexOf(moving) : children.length;
  const itemAt = (at: number) => children[at < gap ? at : at + 1]?.item;
  const end = children.length - (isAmongThem ? 1 : 0);

  const at = Math.max(0, Math.min(index, end));
  const { keys, rekeyed } = makeRoom((each) => itemAt(each)?.sortKey, at, count);
  const changes = [...rekeyed].map(([each, sortKey]) =>
    changeItem(itemAt(each)?.id as ItemId, { parentId, sortKey }),
  );
  if (parentId !== null && tree.get(parentId)?.collapsed) {
    changes.push(changeItem(parentId, { collapsed: false }));
  }
  return { keys, changes };
}
