import { changeItem, placeAt } from "../commands/placement";
import { addSearches, criteriaOf, type NamedSearch } from "../commands/saved-searches";
import type { Edit, EditContext } from "../edit";
import { type Job, stage } from "../job";
import type { Change, ItemChange, ItemId, ParentId } from "../model";
import type { Outline } from "../outline";
import { parseContent, textToContent, toContent } from "../rich-text/spans";
import { keysBetween } from "../sort-keys";
import { decodeFile } from "./decode";
import { ImportError, MAX_IMPORT_BYTES } from "./import-error";
import type { Imported, ImportedItem } from "./imported";
import { readJson } from "./read-json";
import { readOpml } from "./read-opml";
import { isZip, outlineInZip } from "./read-zip";

/** A file that was checked whole, with new ids. Nothing has been written yet. */
export interface ImportPlan extends Omit<Imported, "items"> {
  /** The item that all the others go under. */
  rootId: ItemId;
  /** Parents first. */
  items: ItemChange[];
}

/** Goes by the content, since a file's name says little. */
function* readFile(bytes: Uint8Array): Job<Imported> {
  if (bytes.length > MAX_IMPORT_BYTES) throw new ImportError({ kind: "tooLarge" });
  const text = decodeFile(isZip(bytes) ? yield* stage(outlineInZip(bytes), 0, 0.1) : bytes);
  yield 0.1;
  const first = /\S/.exec(text)?.[0];
  if (first === "<") return yield* stage(readOpml(text), 0.1, 1);
  if (first === "{" || first === "[") return yield* stage(readJson(text), 0.1, 1);
  throw new ImportError({ kind: first ? "unknownFormat" : "empty" });
}

function* renumber(items: ImportedItem[], rootId: ItemId, newId: () => string): Job<ItemChange[]> {
  const ids = new Map<ItemId, ItemId>();
  const children = new Map<ParentId, ImportedItem[]>();
  for (const item of items) {
    if (ids.has(item.id)) throw new ImportError({ kind: "repeatedId", id: item.id });
    ids.set(item.id, newId());
    const siblings = children.get(item.parentId);
    if (siblings) siblings.push(item);
    else children.set(item.parentId, [item]);
    yield ids.size / items.length / 2;
  }
  for (const id of children.keys()) {
    if (id !== null && !ids.has(id)) throw new ImportError({ kind: "missingParent", id });
  }

  // A target outside the file gets an id that nothing has, and so shows as deleted.
  const remap = (content: string) =>
    toContent(
      parseContent(content).map((span) =>
        "ref" in span ? { ref: ids.get(span.ref) ?? newId() } : span,
      ),
    );
  const changes: ItemChange[] = [];
  const parents: ParentId[] = [null];
  for (const parent of parents) {
    const siblings = children.get(parent) ?? [];
    const parentId = parent === null ? rootId : ids.get(parent);
    const keys = keysBetween(null, null, siblings.length);
    for (const [index, { id, fields }] of siblings.entries()) {
      const payload = { ...fields, parentId, sortKey: keys[index] };
      if (fields.content.includes("<a data-ref")) payload.content = remap(fields.content);
      if (fields.repeatRule) payload.repeatRule = { ...fields.repeatRule, id: newId() };
      changes.push(changeItem(ids.get(id) as ItemId, payload));
      if (children.has(id)) parents.push(id);
      yield 0.5 + changes.length / items.length / 2;
    }
  }
  // Every parent exists, so an item that the top doesn't lead to hangs from a loop.
  if (changes.length < items.length) throw new ImportError({ kind: "loop" });
  return changes;
}

/** Reads JSON, OPML or the app's own zip. Throws an `ImportError` for anything else. */
export function* planImport(bytes: Uint8Array, newId: () => string): Job<ImportPlan> {
  const { items, tags, savedSearches } = yield* stage(readFile(bytes), 0, 0.7);
  if (items.length + savedSearches.length === 0) throw new ImportError({ kind: "noItems" });
  const rootId = newId();
  return {
    rootId,
    tags,
    savedSearches,
    items: yield* stage(renumber(items, rootId, newId), 0.7, 1),
  };
}

/** The whole import as one edit. Colours and saved searches that the outline has already stay as they are. */
export function applyImport(
  context: EditContext,
  outline: Outline,
  plan: ImportPlan,
  title: string,
): Edit {
  const { keys, changes } = placeAt(context.tree, null, Number.POSITIVE_INFINITY);
  const root = changeItem(plan.rootId, {
    content: textToContent(title),
    parentId: null,
    sortKey: keys[0],
  });
  const colors = plan.tags
    .filter(({ id, color }) => color && !outline.tags.get(id)?.color)
    .map(({ id, color }): Change => ({ entity: "tag", entityId: id, payload: { color } }));

  const describe = (search: NamedSearch) => JSON.stringify([search.name, criteriaOf(search)]);
  const known = new Set(outline.orderedSearches.map(describe));
  const unknown = plan.savedSearches.filter((search) => !known.has(describe(search)));
  const searches = addSearches(context, outline.orderedSearches, unknown)?.changes ?? [];
  return { changes: [...changes, root, ...plan.items, ...colors, ...searches] };
}
