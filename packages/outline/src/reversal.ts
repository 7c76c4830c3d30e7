import { Forecast } from "./forecast";
import { makeItem } from "./item";
import { type Change, GROUPS_OF, type ItemId } from "./model";
import type { Outline } from "./outline";
import type { Tree } from "./tree";
import { walk } from "./tree-node";

type Fields = Record<string, unknown>;
type Entity = Exclude<Change["entity"], "user">;

/** Whole groups of one record, as an edit found them and as it left them. */
interface Difference {
  entity: Entity;
  entityId: string;
  before: Fields;
  after: Fields;
}

/** All that it takes to take an edit back. */
export interface Reversal {
  differences: Difference[];
  /** The text of each item that the edit added. */
  added: Map<ItemId, string>;
}

function read(outline: Outline, entity: Entity, id: string): Fields | undefined {
  if (entity === "item") return outline.tree.get(id);
  if (entity === "tag") return { color: outline.tags.get(id)?.color ?? null };
  return outline.savedSearches.get(id) as Fields | undefined;
}

/** The server may hand a repeat rule back with its fields in another order. */
function isSame(a: unknown, b: unknown): boolean {
  if (!a || !b || typeof a !== "object" || typeof b !== "object") return a === b;
  const fields = Object.keys({ ...a, ...b }).sort();
  return JSON.stringify(a, fields) === JSON.stringify(b, fields);
}

/** To be called before `changes` are applied. */
export function reversalOf(outline: Outline, changes: readonly Change[]): Reversal {
  const differences = new Map<string, Difference>();
  const added = new Map<ItemId, string>();
  for (const { entity, entityId, payload } of changes) {
    if (entity === "user") continue;
    const stored = read(outline, entity, entityId);
    if (!stored && entity === "item") {
      added.set(entityId, payload.content ?? added.get(entityId) ?? "");
      continue;
    }
    const key = `${entity} ${entityId}`;
    const difference = differences.get(key) ?? { entity, entityId, before: {}, after: {} };
    differences.set(key, difference);
    const found = stored ?? { deleted: true };
    const left: Fields = {
      ...found,
      ...difference.after,
      ...(stored ? payload : { deleted: false }),
    };
    for (const group of GROUPS_OF[entity]) {
      if (
        group.every((field) => isSame(found[field], left[field]) && !(field in difference.after))
      ) {
        continue;
      }
      for (const field of group) {
        difference.before[field] = found[field];
        difference.after[field] = left[field];
      }
    }
  }
  const real = [...differences.values()].filter(({ after }) => Object.keys(after).length > 0);
  return { differences: real, added };
}

/** The old values of the groups that still stand as the edit left them. */
function untouchedGroups(
  outline: Outline,
  { entity, entityId, before, after }: Difference,
): Fields {
  const stored = read(outline, entity, entityId);
  const payload: Fields = {};
  if (!stored) return payload;
  for (const group of GROUPS_OF[entity]) {
    if (!group.every((field) => field in after && isSame(stored[field], after[field]))) continue;
    for (const field of group) payload[field] = before[field];
  }
  // An emptied item that has been written in since must not be hidden with that text.
  if (payload.deleted && "content" in before && !("content" in payload)) return {};
  return payload;
}

/** Hides the top of each added branch, unless it has come to hold somebody's other work. */
function removals(tree: Tree, added: Reversal["added"], forecast: Forecast): Change[] {
  const changes: Change[] = [];
  for (const entityId of added.keys()) {
    const top = tree.node(entityId);
    if (!top?.live || (top.parent && added.has(top.parent.item.id))) continue;
    let size = 0;
    let isUntouched = true;
    walk([top], ({ item }) => {
      if (forecast.hasMoved(item.id)) return "skip";
      size++;
      isUntouched = added.get(item.id) === item.content;
      if (!isUntouched) return "stop";
    });
    // Without text, a lone item stays out of the list of deleted items.
    const payload = size === 1 ? { content: "", deleted: true } : { deleted: true };
    if (isUntouched) changes.push({ entity: "item", entityId, payload });
  }
  return changes;
}

/**
 * The changes that take an edit back, leaving alone whatever has been changed since. Restores come
 * first and deletes last, because the server revives an item that is moved or written in.
 */
export function revert(outline: Outline, { differences, added }: Reversal): Change[] {
  const { tree } = outline;
  const phase = (payload: Fields) => ("deleted" in payload ? (payload.deleted ? 2 : 0) : 1);
  const candidates = differences
    .map((each) => ({ ...each, payload: untouchedGroups(outline, each) }))
    .filter(({ payload }) => Object.keys(payload).length > 0)
    .reverse()
    .sort((a, b) => phase(a.payload) - phase(b.payload));

  const restores = candidates.filter(({ payload }) => payload.deleted === false);
  const forecast = new Forecast(tree, new Set(restores.map(({ entityId }) => entityId)));
  const changes: Change[] = [];
  for (const { entity, entityId, payload } of candidates) {
    const item = entity === "item" ? tree.get(entityId) : undefined;
    if (item && !payload.deleted && !forecast.accept(makeItem(entityId, payload, item))) continue;
    changes.push({ entity, entityId, payload } as Change);
  }
  return changes.concat(removals(tree, added, forecast));
}
