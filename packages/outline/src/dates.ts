import type { Day, Item, ItemDates } from "./model";

/** A start or due date as this device sees it. Without a time, `at` is local midnight. */
export interface LocalDate {
  at: number;
  hasTime: boolean;
}

export type DateName = "start" | "due";
type StartFields = Pick<ItemDates, "startAt" | "startHasTime" | "startDay">;
type DueFields = Pick<ItemDates, "dueAt" | "dueHasTime" | "dueDay">;

function pad(value: number, digits: number): string {
  return String(value).padStart(digits, "0");
}

export function dayOf(at: number): Day {
  const date = new Date(at);
  return `${pad(date.getFullYear(), 4)}-${pad(date.getMonth() + 1, 2)}-${pad(date.getDate(), 2)}`;
}

/** The first instant of `day` in this time zone. */
export function midnightOf(day: Day): number {
  return new Date(`${day}T00:00:00`).getTime();
}

/** The first instant of the day that `at` falls in, or of a day that many `daysLater`. */
export function dayStart(at: number, daysLater = 0): number {
  return new Date(at).setHours(24 * daysLater, 0, 0, 0);
}

function localInstant(at: number | null, hasTime: boolean, day: Day | null): number | null {
  if (at === null || hasTime) return at;
  // `at` is midnight where the date was set, which may be another day here.
  return day === null ? dayStart(at) : midnightOf(day);
}

export function startOf(item: StartFields): number | null {
  return localInstant(item.startAt, item.startHasTime, item.startDay);
}

export function dueOf(item: DueFields): number | null {
  return localInstant(item.dueAt, item.dueHasTime, item.dueDay);
}

export function dateOf(item: StartFields & DueFields, name: DateName): LocalDate | null {
  const at = name === "start" ? startOf(item) : dueOf(item);
  if (at === null) return null;
  return { at, hasTime: name === "start" ? item.startHasTime : item.dueHasTime };
}

/** The first instant at which `date` lies in the past. One without a time lasts its whole day. */
export function endOf({ at, hasTime }: LocalDate): number {
  return hasTime ? at + 1 : dayStart(at, 1);
}

export function isOpenTask(item: Pick<Item, "kind" | "done">): boolean {
  return item.kind === "task" && !item.done;
}

export function isOverdue(item: Pick<Item, "kind" | "done"> & DueFields, now: number): boolean {
  const at = isOpenTask(item) ? dueOf(item) : null;
  return at !== null && at < now && endOf({ at, hasTime: item.dueHasTime }) <= now;
}

export function isDueBeforeStart(start: LocalDate | null, due: LocalDate | null): boolean {
  return start !== null && due !== null && endOf(due) <= start.at;
}

function stored(date: LocalDate | null) {
  if (date === null) return { at: null, hasTime: false, day: null };
  if (date.hasTime) return { ...date, day: null };
  return { at: dayStart(date.at), hasTime: false, day: dayOf(date.at) };
}

/** The fields that hold a start and a due date. */
export function dateFields(
  startDate: LocalDate | null,
  dueDate: LocalDate | null,
): StartFields & DueFields {
  const start = stored(startDate);
  const due = stored(dueDate);
  return {
    startAt: start.at,
    startHasTime: start.hasTime,
    startDay: start.day,
    dueAt: due.at,
    dueHasTime: due.hasTime,
    dueDay: due.day,
  };
}
