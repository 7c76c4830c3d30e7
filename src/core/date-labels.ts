import { t } from "@lingui/core/macro";
import { dateOf, dayStart, isOverdue, type LocalDate } from "@nested-list-notes/outline/dates";
import type { Item } from "@nested-list-notes/outline/model";
import { formatAs } from "@/lib/date-format";

type Place = "alone" | "in-sentence";

function dayLabel(at: number, now: number, place: Place): string {
  const day = dayStart(at);
  const isAlone = place === "alone";
  if (day === dayStart(now)) return isAlone ? t`Today` : t`today`;
  if (day === dayStart(now, 1)) return isAlone ? t`Tomorrow` : t`tomorrow`;
  if (day === dayStart(now, -1)) return isAlone ? t`Yesterday` : t`yesterday`;
  const isThisYear = new Date(at).getFullYear() === new Date(now).getFullYear();
  return formatAs(isThisYear ? "day" : "dayInYear", at);
}

/** "Today", "Tomorrow, 9:00 AM" or "Jul 20", as seen at `now`. */
export function dateLabel({ at, hasTime }: LocalDate, now: number, place: Place = "alone"): string {
  const day = dayLabel(at, now, place);
  return hasTime ? `${day}, ${formatAs("time", at)}` : day;
}

/** What a row says of its dates. It is empty for an item with none. */
export function datesLabel(item: Item, now: number): string {
  const start = dateOf(item, "start");
  const due = dateOf(item, "due");
  const last = due ?? start;
  if (!last) return "";
  const date = dateLabel(last, now);
  if (isOverdue(item, now)) return t`Overdue · ${date}`;
  if (start && start.at !== last.at) return `${dateLabel(start, now)} – ${date}`;
  const when = dateLabel(last, now, "in-sentence");
  return due ? t`Due ${when}` : t`Starts ${when}`;
}
