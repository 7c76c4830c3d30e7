import { t } from "@lingui/core/macro";
import { dateOf, dayStart, isOverdue, type LocalDate } from "@nested-list-notes/outline/dates";
import type { Item } from "@nested-list-notes/outline/model";
import { formatAs } from "@/lib/date-format";

function dayLabel(at: number, now: number): string {
  const day = dayStart(at);
  if (day === dayStart(now)) return t`Today`;
  if (day === dayStart(now, 1)) return t`Tomorrow`;
  if (day === dayStart(now, -1)) return t`Yesterday`;
  const isThisYear = new Date(at).getFullYear() === new Date(now).getFullYear();
  return formatAs(isThisYear ? "day" : "dayInYear", at);
}

/** "Today", "Tomorrow, 9:00 AM" or "Jul 20", as seen at `now`. */
export function dateLabel({ at, hasTime }: LocalDate, now: number): string {
  const day = dayLabel(at, now);
  return hasTime ? `${day}, ${formatAs("time", at)}` : day;
}

/** What a row says of its dates. It is empty for an item with none. */
export function datesLabel(item: Item, now: number): string {
  const start = dateOf(item, "start");
  const due = dateOf(item, "due");
  const from = start && dateLabel(start, now);
  if (!due) return from ? t`Starts ${from}` : "";
  const date = dateLabel(due, now);
  if (isOverdue(item, now)) return t`Overdue · ${date}`;
  return from && from !== date ? `${from} – ${date}` : t`Due ${date}`;
}
