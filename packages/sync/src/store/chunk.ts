import { BLANK_ITEM, makeItem } from "@nested-list-notes/outline/item";
import { ITEM_GROUPS, type Item, type ItemRecord } from "@nested-list-notes/outline/model";
import { parseStored } from "./storage";

/** A column of values that repeat: each is stored once, and so is held in memory once. */
interface Repeating<Value> {
  values: Value[];
  picks: number[];
}

/** Items by column, which parses about twice as fast as by row. */
interface Chunk {
  ids: string[];
  sortKeys: string[];
  contents: string[];
  /** Each as its difference from the one before, which is short. */
  updatedAts: number[];
  stamps: number[];
  parentIds: Repeating<string | null>;
  deviceIds: Repeating<string>;
  /** The other fields, where they differ from the default. */
  others: Repeating<Partial<ItemRecord>>;
}

const OTHER_FIELDS = [
  ...ITEM_GROUPS.status,
  ...ITEM_GROUPS.collapsed,
  ...ITEM_GROUPS.dates,
  ...ITEM_GROUPS.deleted,
  "conflictCopy",
] as const;

export function storedChars(item: Item): number {
  return item.content.length + item.sortKey.length + 200;
}

function repeating<Value>(column: Value[]): Repeating<Value> {
  const places = new Map<Value, number>();
  const picks = column.map((value) => {
    if (!places.has(value)) places.set(value, places.size);
    return places.get(value) as number;
  });
  return { values: [...places.keys()], picks };
}

function differences(column: number[]): number[] {
  return column.map((value, index) => value - (column[index - 1] ?? 0));
}

function otherFields(item: Item): string {
  const fields = OTHER_FIELDS.filter((field) => item[field] !== BLANK_ITEM[field]);
  if (fields.length === 0) return "{}";
  return JSON.stringify(Object.fromEntries(fields.map((field) => [field, item[field]])));
}

export function encodeChunk(items: readonly Item[]): string {
  const others = repeating(items.map(otherFields));
  return JSON.stringify({
    ids: items.map((item) => item.id),
    sortKeys: items.map((item) => item.sortKey),
    contents: items.map((item) => item.content),
    updatedAts: differences(items.map((item) => item.updatedAt)),
    stamps: differences(items.map((item) => item.stamp)),
    parentIds: repeating(items.map((item) => item.parentId)),
    deviceIds: repeating(items.map((item) => item.deviceId)),
    others: { ...others, values: others.values.map((text) => JSON.parse(text)) },
  } satisfies Chunk);
}

function isWhole(chunk: Chunk): boolean {
  const texts = [chunk.ids, chunk.sortKeys, chunk.contents];
  const repeats = [chunk.parentIds, chunk.deviceIds, chunk.others];
  const columns = [...texts, chunk.updatedAts, chunk.stamps, ...repeats.map(({ picks }) => picks)];
  return (
    columns.every((column) => column.length === chunk.ids.length) &&
    texts.every((column) => column.every((text) => typeof text === "string")) &&
    repeats.every(({ values, picks }) => picks.every((pick) => pick < values.length))
  );
}

function at<Value>({ values, picks }: Repeating<Value>, index: number): Value {
  return values[picks[index] as number] as Value;
}

export function decodeChunk(value: string | null | undefined): Item[] {
  const chunk = parseStored(value, isWhole);
  const { values, picks } = chunk.others;
  const templates = { values: values.map((fields) => makeItem("", fields)), picks };
  let updatedAt = 0;
  let stamp = 0;
  return chunk.ids.map((id, index) => {
    updatedAt += chunk.updatedAts[index] as number;
    stamp += chunk.stamps[index] as number;
    const fields = {
      parentId: at(chunk.parentIds, index),
      sortKey: chunk.sortKeys[index],
      content: chunk.contents[index],
      updatedAt,
      deviceId: at(chunk.deviceIds, index),
      stamp,
    };
    return makeItem(id, fields, at(templates, index));
  });
}
