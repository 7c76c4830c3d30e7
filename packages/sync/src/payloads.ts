import { type Change, GROUPS_OF } from "@nested-list-notes/outline/model";
import type { PendingChange } from "./wire";

type Fields = Record<string, unknown>;
export type DatedChange = Change & { payload: { updatedAt: number } };

/** The groups that `change` touches, with the fields that it leaves out taken from `current`. */
export function wholeGroups(change: Change, current: object, updatedAt: number): Fields {
  const given = change.payload as Fields;
  const payload: Fields = { updatedAt };
  for (const group of GROUPS_OF[change.entity]) {
    if (!group.some((field) => given[field] !== undefined)) continue;
    for (const field of group) {
      payload[field] = given[field] === undefined ? (current as Fields)[field] : given[field];
    }
  }
  return payload;
}

/**
 * Gives each change the values that later ones set, so that a fault which the user has since put
 * right is not sent again. Positions stay: a later parent may not exist yet. All get the first
 * one's base, since what was pulled after it lay hidden beneath it.
 */
export function withLatestValues(changes: readonly PendingChange[]): PendingChange[] {
  const latest = new Map<string, Fields>();
  for (const { entity, entityId, payload, base } of changes) {
    const { parentId: _parent, sortKey: _key, updatedAt: _time, ...values } = payload as Fields;
    latest.set(entity + entityId, { base, ...latest.get(entity + entityId), ...values });
  }
  return changes.map((change) => {
    const values = latest.get(change.entity + change.entityId) as Fields;
    const payload: Fields = { ...change.payload };
    for (const field of Object.keys(payload)) if (field in values) payload[field] = values[field];
    return { ...change, payload, base: values.base } as PendingChange;
  });
}
