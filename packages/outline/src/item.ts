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

/** Unlike `??`, this lets `null` clear a field. */
function given<Value>(value: Value | undefined, otherwise: Value): Value {
  return value === undefined ? otherwise : value;
}

/**
 * Builds an item from `fields`, taking the rest from `previous` or the defaults. Every field is
 * spelled out so that all items share one compact object shape.
 */
export function makeItem(id: string, fields: Partial<ItemRecord>, previous?: Item): Item {
  const old = previous ?? DEFAULTS;
  const content = fields.content ?? old.content;
  const text = previous?.content === content ? previous : deriveText(content);
  return {
    id,
    parentId: given(fields.parentId, old.parentId),
    sortKey: fields.sortKey ?? old.sortKey,
    content,
    plainText: text.plainText,
    tagIds: text.tagIds,
    refIds: text.refIds,
    kind: fields.kind ?? old.kind,
    done: fields.done ?? old.done,
    completedAt: given(fields.completedAt, old.completedAt),
    collapsed: fields.collapsed ?? old.collapsed,
    startAt: given(fields.startAt, old.startAt),
    startHasTime: fields.startHasTime ?? old.startHasTime,
    startDay: given(fields.startDay, old.startDay),
    dueAt: given(fields.dueAt, old.dueAt),
    dueHasTime: fields.dueHasTime ?? old.dueHasTime,
    dueDay: given(fields.dueDay, old.dueDay),
    repeatRule: given(fields.repeatRule, old.repeatRule),
    deleted: fields.deleted ?? old.deleted,
    conflictCopy: fields.conflictCopy ?? old.conflictCopy,
    updatedAt: fields.updatedAt ?? old.updatedAt,
    deviceId: fields.deviceId ?? old.deviceId,
    stamp: fields.stamp ?? old.stamp,
  };
}
