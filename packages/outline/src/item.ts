import type { Item, ItemRecord } from "./model";
import { deriveText } from "./rich-text/derive";

const DEFAULTS: ItemRecord = {
  id: "",
  parentId: null,
  sortKey: "a0",
  content: "",
  kind: "note",
  done: false,
  completedAt: null,
  collapsed: false,
  startAt: null,
  startHasTime: false,
  startDay: null,
  dueAt: null,
  dueHasTime: false,
  dueDay: null,
  repeatRule: null,
  deleted: false,
  conflictCopy: false,
  updatedAt: 0,
  deviceId: "",
  stamp: 0,
};

/**
 * Builds an item from `fields`, taking the rest from `previous` or the defaults. Every field is
 * spelled out, with no call, so that all items share one compact shape and are quick to make
 * without a JIT. `null` clears a field.
 */
export function makeItem(id: string, fields: Partial<ItemRecord>, previous?: Item): Item {
  const old = previous ?? DEFAULTS;
  const content = fields.content ?? old.content;
  const text = previous?.content === content ? previous : deriveText(content);
  return {
    id,
    parentId: fields.parentId === undefined ? old.parentId : fields.parentId,
    sortKey: fields.sortKey ?? old.sortKey,
    content,
    plainText: text.plainText,
    tagIds: text.tagIds,
    refIds: text.refIds,
    kind: fields.kind ?? old.kind,
    done: fields.done ?? old.done,
    completedAt: fields.completedAt === undefined ? old.completedAt : fields.completedAt,
    collapsed: fields.collapsed ?? old.collapsed,
    startAt: fields.startAt === undefined ? old.startAt : fields.startAt,
    startHasTime: fields.startHasTime ?? old.startHasTime,
    startDay: fields.startDay === undefined ? old.startDay : fields.startDay,
    dueAt: fields.dueAt === undefined ? old.dueAt : fields.dueAt,
    dueHasTime: fields.dueHasTime ?? old.dueHasTime,
    dueDay: fields.dueDay === undefined ? old.dueDay : fields.dueDay,
    repeatRule: fields.repeatRule === undefined ? old.repeatRule : fields.repeatRule,
    deleted: fields.deleted ?? old.deleted,
    conflictCopy: fields.conflictCopy ?? old.conflictCopy,
    updatedAt: fields.updatedAt ?? old.updatedAt,
    deviceId: fields.deviceId ?? old.deviceId,
    stamp: fields.stamp ?? old.stamp,
  };
}

export const BLANK_ITEM = makeItem("", {});
