import { z } from "zod";
import { MAX_SEARCH_NAME_LENGTH } from "./commands/saved-searches";
import { MAX_INTERVAL } from "./repeat";
import { cleanText } from "./rich-text/clean";
import { normalizeTag } from "./rich-text/tags";

// What the server and an import accept in each field. Content is cleaned apart from these.

export const idSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/, "Must be 1 to 64 letters, digits, - or _");

/** Within what a `Date` can hold, with a day to spare for time zones. */
const instant = z.int().min(-8.6e15).max(8.6e15);
const day = z.iso.date();
const sortKey = z
  .string()
  .max(10_000)
  .regex(/^[0-9A-Za-z]+$/, "Must be letters and digits");
export const tagId = z
  .string()
  .max(80, { abort: true })
  .refine((name) => normalizeTag(name) === name, "Must be a tag's lower-case name");

function text(min: number, max: number) {
  return z
    .string()
    .overwrite(cleanText)
    .min(min)
    .refine(
      (value) => value.length <= 2 * max && [...value].length <= max,
      `Must be at most ${max} characters`,
    );
}

/** Refuses a list that is too long without looking at each of its entries. */
export function list<Entry extends z.ZodType>(entry: Entry, max: number) {
  return z.preprocess(
    (value) => (Array.isArray(value) ? value.slice(0, max + 1) : value),
    z.array(entry).max(max),
  );
}

const repeatRule = z.object({
  id: idSchema,
  mode: z.enum(["schedule", "afterComplete"]),
  interval: z.int().min(1).max(MAX_INTERVAL),
  unit: z.enum(["day", "week", "month"]),
  weekdays: list(z.int().min(0).max(6), 7).optional(),
  endAt: instant.optional(),
  endDay: day.optional(),
  anchorDay: z.int().min(1).max(31).optional(),
  startAnchorDay: z.int().min(1).max(31).optional(),
});

export const itemFields = z.object({
  content: z.string(),
  parentId: idSchema.nullable(),
  sortKey,
  kind: z.enum(["note", "task"]),
  done: z.boolean(),
  completedAt: instant.nullable(),
  startAt: instant.nullable(),
  startHasTime: z.boolean(),
  startDay: day.nullable(),
  dueAt: instant.nullable(),
  dueHasTime: z.boolean(),
  dueDay: day.nullable(),
  repeatRule: repeatRule.nullable(),
  collapsed: z.boolean(),
  deleted: z.boolean(),
  conflictCopy: z.boolean(),
});

export const tagFields = z.object({
  color: z
    .string()
    .regex(/^#?[\w-]{1,32}$/, "Must be a colour's name or hex code")
    .nullable(),
});

export const savedSearchFields = z.object({
  name: text(1, MAX_SEARCH_NAME_LENGTH),
  query: text(0, 100_000),
  tagIds: list(tagId, 1000),
  tagMode: z.enum(["all", "any"]),
  status: z.enum(["open", "done", "all"]),
  dueFrom: instant.nullable(),
  dueTo: instant.nullable(),
  overdue: z.boolean(),
  startReached: z.boolean(),
  hasRefs: z.boolean(),
  sortKey,
  deleted: z.boolean(),
});
