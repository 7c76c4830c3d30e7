import { dateFields, dateOf, dayStart, isDueBeforeStart, type LocalDate } from "../dates";
import type { Edit, EditContext } from "../edit";
import { ITEM_GROUPS, type Item, type ItemFields, type ItemId, type RepeatRule } from "../model";
import { isValidInterval, nextDates } from "../repeat";
import { changeItem } from "./placement";

export type Repeat = Omit<RepeatRule, "id">;

/** What is left out stays as it is; `null` clears. */
export interface DatesPatch {
  start?: LocalDate | null;
  due?: LocalDate | null;
  repeat?: Repeat | null;
}

const OPEN_TASK = { kind: "task", done: false, completedAt: null } as const;

function editOf(id: ItemId, payload: Partial<ItemFields>): Edit {
  return { changes: [changeItem(id, payload)] };
}

/** Takes back a completion, given the item as it was before. */
export function undoCompletion(context: EditContext, before: Item): Edit | null {
  if (!context.tree.isLive(before.id)) return null;
  const dates = Object.fromEntries(ITEM_GROUPS.dates.map((field) => [field, before[field]]));
  return editOf(before.id, { ...OPEN_TASK, ...dates });
}

export function setKind(context: EditContext, id: ItemId, kind: Item["kind"]): Edit | null {
  const item = context.tree.getLive(id);
  return item && item.kind !== kind ? editOf(id, { ...OPEN_TASK, kind }) : null;
}

/** Makes a note a task, reopens a done task, and completes an open one or moves it to its next dates. */
export function toggleDone(context: EditContext, id: ItemId): Edit | null {
  const item = context.tree.getLive(id);
  if (!item) return null;
  if (item.kind === "note" || item.done) return editOf(id, { ...OPEN_TASK });
  const { now } = context;
  return editOf(id, nextDates(item, now) ?? { kind: "task", done: true, completedAt: now });
}

function patchedDates(item: Item, patch: DatesPatch) {
  const { start = dateOf(item, "start"), due = dateOf(item, "due") } = patch;
  return { start, due };
}

/** Why `setDates` would refuse `patch`. */
export function datesProblem(
  item: Item,
  patch: DatesPatch,
): "due-before-start" | "interval" | null {
  if (patch.repeat && !isValidInterval(patch.repeat.interval)) return "interval";
  if (patch.start === undefined && patch.due === undefined) return null;
  const { start, due } = patchedDates(item, patch);
  return isDueBeforeStart(start, due) ? "due-before-start" : null;
}

function patchedRule(context: EditContext, item: Item, patch: DatesPatch): RepeatRule | null {
  const { repeat = item.repeatRule } = patch;
  if (!repeat) return null;
  const rule: RepeatRule = {
    ...repeat,
    id: item.repeatRule?.id ?? context.newId(),
  };
  const movesDay = (name: "start" | "due") => {
    const [before, after] = [dateOf(item, name), patch[name]];
    return after !== undefined && (before && dayStart(before.at)) !== (after && dayStart(after.at));
  };
  // Months count from the day that the user set last.
  if (movesDay("start")) delete rule.startAnchorDay;
  if (movesDay("due") || (item.dueAt === null && movesDay("start"))) delete rule.anchorDay;
  return rule;
}

/** A first due date or repeat makes a note a task, and a first schedule with no date is due today. */
export function setDates(context: EditContext, id: ItemId, patch: DatesPatch): Edit | null {
  const item = context.tree.getLive(id);
  if (!item || datesProblem(item, patch)) return null;
  const { start, due } = patchedDates(item, patch);
  const startsSchedule = patch.repeat?.mode === "schedule" && item.repeatRule?.mode !== "schedule";
  const firstDue = startsSchedule && !start ? { at: context.now, hasTime: false } : null;
  const gainsDue = Boolean(patch.due) && item.dueAt === null;
  const gainsRepeat = Boolean(patch.repeat) && item.repeatRule === null;
  return editOf(id, {
    ...dateFields(start, due ?? firstDue),
    repeatRule: patchedRule(context, item, patch),
    ...(item.kind === "note" && (gainsDue || gainsRepeat) ? OPEN_TASK : null),
  });
}
