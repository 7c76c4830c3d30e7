import { z } from "zod";
import { idSchema, itemFields, savedSearchFields, tagFields, tagId } from "../field-schemas";
import type { Job } from "../job";
import { ImportError } from "./import-error";
import type { Imported, ImportedItem } from "./imported";
import { importedContent } from "./imported-content";
import { JSON_FORMAT, JSON_VERSION } from "./json-format";

const formatSchema = z.object({ format: z.literal(JSON_FORMAT) });
const versionSchema = z.object({ version: z.int().min(1) });

/** The lists are checked entry by entry, which can pause, and stops at the first fault. */
const bodySchema = z.object({
  items: z.array(z.unknown()),
  tags: z.array(z.unknown()).default([]),
  savedSearches: z.array(z.unknown()).default([]),
});

const itemSchema = itemFields
  .omit({ sortKey: true, deleted: true, conflictCopy: true })
  .partial()
  .required({ content: true, parentId: true })
  .extend({ id: idSchema });
const tagSchema = tagFields.extend({ id: tagId });
const searchSchema = savedSearchFields.omit({ sortKey: true, deleted: true });

function check<Value>(schema: z.ZodType<Value>, value: unknown, ...place: PropertyKey[]): Value {
  const { data, error } = schema.safeParse(value);
  const issue = error?.issues[0];
  if (!issue) return data as Value;
  const field = z.core.toDotPath([...place, ...issue.path]);
  throw new ImportError({ kind: "invalidField", field, detail: issue.message });
}

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ImportError(
      /[}\]]$/.test(text.trimEnd().slice(-1))
        ? { kind: "invalidJson", detail: (error as Error).message }
        : { kind: "cutShort" },
    );
  }
}

export function* readJson(text: string): Job<Imported> {
  const document = parse(text);
  if (!formatSchema.safeParse(document).success) throw new ImportError({ kind: "foreignJson" });
  const { version } = check(versionSchema, document);
  if (version > JSON_VERSION) throw new ImportError({ kind: "newerVersion", version });

  const body = check(bodySchema, document);
  const items: ImportedItem[] = [];
  for (const [index, entry] of body.items.entries()) {
    const { id, parentId, ...fields } = check(itemSchema, entry, "items", index);
    fields.content = importedContent(fields.content);
    items.push({ id, parentId, fields });
    yield index / body.items.length;
  }
  return {
    items,
    tags: body.tags.map((entry, index) => check(tagSchema, entry, "tags", index)),
    savedSearches: body.savedSearches.map((entry, index) =>
      check(searchSchema, entry, "savedSearches", index),
    ),
  };
}
