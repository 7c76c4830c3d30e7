import type { Item, ItemRecord } from "./model";
import { deriveText } from "./rich-text/derive";

/**
 * Builds an item from `fields`, taking the rest from `previous` or the defaults. Every field is
 * spelled out so that all items share one compact object shape.
 */
export function makeItem(id: string, fields: Partial<ItemRecord>, previous?: Item): Item {
  const from: Partial<ItemRecord> = previous ? { ...previous, ...fields } : fields;
  const content = from.content ?? "";
  const text = previous?.content === content ? previous : deriveText(content);
  return {
    id,
    parentId: from.parentId ?? null,
    sortKey: from.sortKey ?? "a0",
    content,
    plainText: text.plainText,
    tagIds: text.tagIds,
    refIds: text.refIds,
    kind: from.kind ?? "note",
    done: from.done ?? false,
    completedAt: from.completedAt ?? null,
    collapsed: from.collapsed ?? false,
    startAt: from.startAt ?? null,
    startHasTime: from.startHasTime ?? false,
    startDay: from.startDay ?? null,
    dueAt: from.dueAt ?? null,
    dueHasTime: from.dueHasTime ?? false,
    dueDay: from.dueDay ?? null,
    repeatRule: from.repeatRule ?? null,
    deleted: from.deleted ?? false,
    conflictCopy: from.conflictCopy ?? false,
    updatedAt: from.updatedAt ?? 0,
    deviceId: from.deviceId ?? "",
    stamp: from.stamp ?? 0,
  };
}
