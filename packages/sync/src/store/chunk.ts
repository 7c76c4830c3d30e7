import { makeItem } from "@nested-list-notes/outline/item";
import type { Item, ItemRecord } from "@nested-list-notes/outline/model";
import { parseStored } from "./storage";

type Row = [
  id: string,
  parent: number,
  sortKey: string,
  content: string,
  updatedAt: number,
  device: number,
  stamp: number,
  rest?: Partial<ItemRecord>,
];

/** Parents and devices are indexes into `names`, so that items share those strings in memory. */
interface Chunk {
  names: (string | null)[];
  rows: Row[];
}

const BLANK = makeItem("", {});
/** Stored only where they differ from the default. */
const RARE_FIELDS = [
  "kind",
  "done",
  "completedAt",
  "collapsed",
  "startAt",
  "startHasTime",
  "startDay",
  "dueAt",
  "dueHasTime",
  "dueDay",
  "repeatRule",
  "deleted",
  "conflictCopy",
] as const;

export function storedChars(item: Item): number {
  return item.content.length + item.sortKey.length + 200;
}

export function encodeChunk(items: readonly Item[]): string {
  const names = new Map<string | null, number>();
  const indexOf = (name: string | null) => {
    if (!names.has(name)) names.set(name, names.size);
    return names.get(name) as number;
  };
  const rows = items.map((item) => {
    const { id, parentId, sortKey, content, updatedAt, deviceId, stamp } = item;
    const row: Row = [id, indexOf(parentId), sortKey, content, updatedAt, indexOf(deviceId), stamp];
    for (const field of RARE_FIELDS) {
      if (item[field] !== BLANK[field]) row[7] = { ...row[7], [field]: item[field] };
    }
    return row;
  });
  return JSON.stringify({ names: [...names.keys()], rows } satisfies Chunk);
}

function isWhole({ names, rows }: Chunk): boolean {
  return rows.every(
    (row) =>
      typeof row[0] === "string" &&
      names[row[1]] !== undefined &&
      typeof row[2] === "string" &&
      typeof row[3] === "string",
  );
}

export function decodeChunk(value: string | null | undefined): Item[] {
  const { names, rows } = parseStored(value, isWhole);
  return rows.map((row) => {
    const record = {
      parentId: names[row[1]],
      sortKey: row[2],
      content: row[3],
      updatedAt: row[4],
      deviceId: names[row[5]] as string,
      stamp: row[6],
    };
    return makeItem(row[0], row[7] ? Object.assign(row[7], record) : record);
  });
}
