import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { dateFields, dateOf, dayOf, isDueBeforeStart, type LocalDate } from "../dates";
import type { Item, ItemDates, RepeatRule } from "../model";
import { endDayOf } from "../repeat";

const WEEKDAYS = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];
const ISO_DATE = /^\d{4}-\d\d-\d\d(T|$)/;

function readDate(text: string): LocalDate {
  const at = ISO_DATE.test(text) ? parseISO(text).getTime() : Number.NaN;
  return { at, hasTime: text.includes("T") };
}

/** The fields for a start and a due date in ISO 8601, or null unless they are real and in order. */
export function readDates(startText?: string, dueText?: string): Partial<ItemDates> | null {
  const start = startText ? readDate(startText) : null;
  const due = dueText ? readDate(dueText) : null;
  if (Number.isNaN(start?.at) || Number.isNaN(due?.at) || isDueBeforeStart(start, due)) return null;
  return dateFields(start, due);
}

/** One date is a due date. Two are the start and the due date. */
export function readPeriod(first: string, last?: string): Partial<ItemDates> | null {
  return last ? readDates(first, last) : readDates(undefined, first);
}

function writeRepeat(rule: RepeatRule): string {
  const { mode, interval, unit, weekdays } = rule;
  const period = `${interval} ${unit}${interval > 1 ? "s" : ""}`;
  let text = mode === "schedule" ? `every ${period}` : `${period} after completion`;
  if (weekdays?.length) text += ` on ${weekdays.map((day) => WEEKDAYS[day]).join(", ")}`;
  const end = endDayOf(rule);
  return end ? `${text} until ${end}` : text;
}

/** An item's dates and repeat, for the formats that have no fields for them. */
export function dateTexts(item: Item): [name: string, value: string][] {
  const texts: [string, string][] = [];
  for (const name of ["start", "due"] as const) {
    const date = dateOf(item, name);
    if (date) texts.push([name, date.hasTime ? formatISO(date.at) : dayOf(date.at)]);
  }
  if (item.repeatRule) texts.push(["repeat", writeRepeat(item.repeatRule)]);
  return texts;
}
