import { t } from "@lingui/core/macro";
import { dateOf, dayStart, isOverdue, type LocalDate } from "@nested-list-notes/outline/dates";
import { dueFeed } from "@nested-list-notes/outline/due-feed";
import type { Item, Theme } from "@nested-list-notes/outline/model";
import { Tree } from "@nested-list-notes/outline/tree";
import { formatAs } from "@/lib/date-format";
import { zoomPath } from "@/lib/paths";
import type { WidgetLine, WidgetView } from "@/widgets/widget-data";
import { dateLabel } from "./date-labels";
import { itemLabel } from "./item-label";

function lineFor(tree: Tree, item: Item, now: number): WidgetLine {
  const { at, hasTime } = dateOf(item, "due") as LocalDate;
  const isTimeToday = hasTime && dayStart(at) === dayStart(now);
  const date = isTimeToday ? formatAs("time", at) : dateLabel({ at, hasTime: false }, now);
  const overdue = isOverdue(item, now);
  return {
    id: item.id,
    title: itemLabel(tree, item),
    when: overdue ? t`Overdue · ${date}` : date,
    overdue,
    url: `nestedlistnotes:/${zoomPath(item.id)}`,
  };
}

/** The due feed in words, for both platforms' widgets and the preview. No tree means signed out. */
export function widgetTimeline(account: Tree | null, now: number, theme: Theme): WidgetView[] {
  const tree = account ?? new Tree();
  return dueFeed(tree, now).map(({ from, count, items, next }) => ({
    from,
    heading: t`Due today`,
    count,
    summary: count === 0 ? t`Nothing due` : t`${count} due`,
    lines: items.map((item) => lineFor(tree, item, from)),
    emptyText: account ? t`Nothing is due today.` : t`Sign in to see what is due.`,
    ...(next && { next: lineFor(tree, next, from) }),
    theme,
  }));
}
