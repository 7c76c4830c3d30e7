import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { dateFields, dateOf, dayOf, dayStart, isDueBeforeStart, type LocalDate } from "./dates";
import type { Day, ItemDates, RepeatRule } from "./model";

export const MAX_INTERVAL = 365;
const MINUTE = 60_000;

/** The date that repeats, and the start date that comes before it when the item has both. */
interface Occurrence {
  anchor: LocalDate;
  lead: LocalDate | null;
  rule: RepeatRule;
}

export function isValidInterval(interval: number): boolean {
  return Number.isInteger(interval) && interval >= 1 && interval <= MAX_INTERVAL;
}

export function endDayOf(rule: Pick<RepeatRule, "endAt" | "endDay">): Day | null {
  return rule.endDay ?? (rule.endAt === undefined ? null : dayOf(rule.endAt));
}

function moved({ hasTime }: LocalDate, to: Date): LocalDate {
  return { at: hasTime ? to.getTime() : dayStart(to.getTime()), hasTime };
}

function plusDays(date: LocalDate, days: number): LocalDate {
  return moved(date, addDays(date.at, days));
}

function plusMonths(date: LocalDate, months: number, dayOfMonth: number): LocalDate {
  const month = addMonths(date.at, months);
  const day = Math.min(dayOfMonth, getDaysInMonth(month));
  const to = new Date(date.at);
  to.setFullYear(month.getFullYear(), month.getMonth(), day);
  return moved(date, to);
}

/** The day first set, if a short month has cut `date` back from it, or else the date's own day. */
function intendedDay({ at }: LocalDate, firstSet = 0): number {
  const day = new Date(at).getDate();
  // One day of slack, for a start that gave way to its due date at the end of the month.
  return day >= getDaysInMonth(at) - 1 && firstSet >= getDaysInMonth(at) ? firstSet : day;
}

function daysSinceMonday(weekday: number): number {
  return (weekday + 6) % 7;
}

function nextByMonths({ anchor, lead, rule }: Occurrence, now: number): Occurrence {
  const { interval } = rule;
  const anchorDay = intendedDay(anchor, rule.anchorDay);
  const missed = Math.floor(differenceInCalendarMonths(now, anchor.at) / interval);
  let months = Math.max(1, missed) * interval;
  if (plusMonths(anchor, months, anchorDay).at <= now) months += interval;

  const next = { anchor: plusMonths(anchor, months, anchorDay), rule: { ...rule, anchorDay } };
  if (!lead) return { ...next, lead };
  const startAnchorDay = intendedDay(lead, rule.startAnchorDay);
  return {
    anchor: next.anchor,
    lead: plusMonths(lead, months, startAnchorDay),
    rule: { ...next.rule, startAnchorDay },
  };
}

function nextByDays({ anchor, lead, rule }: Occurrence, now: number): Occurrence {
  const period = rule.interval * (rule.unit === "week" ? 7 : 1);
  const intoWeek = daysSinceMonday(new Date(anchor.at).getDay());
  // Where a period's occurrences fall, in days from the anchor.
  const offsets =
    rule.unit === "week" && rule.weekdays?.length
      ? rule.weekdays.map((weekday) => daysSinceMonday(weekday) - intoWeek).sort((a, b) => a - b)
      : [0];
  // Jumps over the missed periods, so that ten years cost no more than a day.
  const missed = Math.max(0, Math.floor(differenceInCalendarDays(now, anchor.at) / period));
  const days = [missed, missed + 1, missed + 2]
    .flatMap((count) => offsets.map((offset) => count * period + offset))
    .find((each) => each > 0 && plusDays(anchor, each).at > now) as number;
  return { anchor: plusDays(anchor, days), lead: lead && plusDays(lead, days), rule };
}

function nextAfterCompletion({ anchor, lead, rule }: Occurrence, now: number): Occurrence {
  const { interval, unit } = rule;
  // Dates are set and shown to the minute.
  const completed = { at: now - (now % MINUTE), hasTime: anchor.hasTime };
  const next =
    unit === "month"
      ? moved(completed, addMonths(completed.at, interval))
      : plusDays(completed, interval * (unit === "week" ? 7 : 1));
  if (lead?.hasTime && anchor.hasTime) {
    return { anchor: next, lead: { at: next.at - (anchor.at - lead.at), hasTime: true }, rule };
  }
  const days = differenceInCalendarDays(next.at, anchor.at);
  return { anchor: next, lead: lead && plusDays(lead, days), rule };
}

function advance(current: Occurrence, now: number): Occurrence {
  if (current.rule.mode === "afterComplete") return nextAfterCompletion(current, now);
  return current.rule.unit === "month" ? nextByMonths(current, now) : nextByDays(current, now);
}

/** The dates that a task completed at `now` reopens with, or null if it stays done. */
export function nextDates(item: ItemDates, now: number): ItemDates | null {
  const { repeatRule } = item;
  if (!repeatRule) return null;
  const start = dateOf(item, "start");
  const due = dateOf(item, "due");
  const undated = { at: now, hasTime: repeatRule.mode === "afterComplete" };
  const current = { anchor: due ?? start ?? undated, lead: due && start, rule: repeatRule };
  const { anchor, lead, rule } = advance(current, now);

  const endDay = endDayOf(rule);
  if (endDay !== null && dayOf(anchor.at) > endDay) return null;
  if (start && !due) return { ...dateFields(anchor, null), repeatRule: rule };
  // A short month can put both on its last day, with their times the wrong way round.
  const fitted = lead && isDueBeforeStart(lead, anchor) ? plusDays(lead, -1) : lead;
  return { ...dateFields(fitted, anchor), repeatRule: rule };
}
