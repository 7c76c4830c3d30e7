import { criteriaOf } from "../commands/saved-searches";
import { BLANK_ITEM } from "../item";
import { ITEM_GROUPS, type Item } from "../model";
import { JSON_FORMAT, JSON_VERSION } from "./json-format";
import type { Snapshot } from "./snapshot";

/** Left out where they are at their default. */
const OPTIONAL_FIELDS = [
  ...ITEM_GROUPS.status,
  ...ITEM_GROUPS.dates,
  ...ITEM_GROUPS.collapsed,
  "updatedAt",
] as const;

/** What a copy of the account's data holds beyond an export. */
export interface AccountData {
  account: object;
  deletedItems: readonly Item[];
}

function itemRecord(item: Item): object {
  const { id, parentId, content, tagIds } = item;
  const record: Record<string, unknown> = { id, parentId, content };
  if (tagIds.length > 0) record.tagIds = tagIds;
  for (const field of OPTIONAL_FIELDS)
    if (item[field] !== BLANK_ITEM[field]) record[field] = item[field];
  return record;
}

function* list<Entry>(name: string, entries: readonly Entry[], record: (entry: Entry) => object) {
  yield `,\n"${name}": [`;
  for (const [index, entry] of entries.entries()) {
    yield `${index > 0 ? "," : ""}\n${JSON.stringify(record(entry))}`;
  }
  yield "\n]";
}

/** A flat list with one item a line, so that neither the file nor a parser minds the depth. */
export function* writeJson(snapshot: Snapshot, accountData?: AccountData): Generator<string> {
  const { rows, tags, savedSearches, now } = snapshot;
  yield `{\n"format": "${JSON_FORMAT}",\n"version": ${JSON_VERSION},\n"exportedAt": ${now}`;
  if (accountData) yield `,\n"account": ${JSON.stringify(accountData.account, null, 2)}`;
  const colored = tags.filter(({ color }) => color);
  yield* list("tags", colored, ({ id, color }) => ({ id, color }));
  yield* list("savedSearches", savedSearches, (each) => ({ name: each.name, ...criteriaOf(each) }));
  yield* list("items", rows, ({ item }) => itemRecord(item));
  if (accountData) yield* list("deletedItems", accountData.deletedItems, itemRecord);
  yield "\n}\n";
}
