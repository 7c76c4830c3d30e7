import { dayStart, dueOf, isOpenTask } from "./dates";
import { keepEarliest, type Timed } from "./earliest";
import type { Day, Item } from "./model";
import type { Tree } from "./tree";

const FEED_LINES = 5;
/** How long a widget stays right without the app being opened or synced. */
const FEED_DAYS = 31;

/** What is due, from one moment until the next entry's. */
export interface FeedEntry {
  from: number;
  /** How many items are due that day or overdue. */
  count: number;
  /** The first few of them, the most pressing first. */
  items: Item[];
  /** The first of them, or else the task that is due next. */
  next: Item | null;
}

interface FeedDay {
  start: number;
  end: number;
  taskCount: number;
  /** A note counts on its day only, since it is never overdue. */
  noteCount: number;
  notes: Timed[];
}

/** Finds the last instant of an item's due date. Many items share a day, which is read once. */
function deadlineReader(): (item: Item) => number {
  const byDay = new Map<Day | number | null, number>();
  return (item) => {
    if (item.dueHasTime) return item.dueAt as number;
    const key = item.dueDay ?? item.dueAt;
    const deadline = byDay.get(key) ?? dayStart(dueOf(item) as number, 1) - 1;
    byDay.set(key, deadline);
    return deadline;
  };
}

/** The widgets' one source: an entry for `now`, for each midnight, and for each line that turns overdue. */
export function dueFeed(tree: Tree, now: number): FeedEntry[] {
  const days = Array.from({ length: FEED_DAYS }, (_, index): FeedDay => {
    const start = index === 0 ? now : dayStart(now, index);
    return { start, end: dayStart(now, index + 1), taskCount: 0, noteCount: 0, notes: [] };
  });
  const today = dayStart(now);
  const horizon = dayStart(now, FEED_DAYS);
  const deadlineOf = deadlineReader();
  const tasks: Timed[] = [];

  for (const item of tree.withDueDate()) {
    const isTask = isOpenTask(item);
    if (!isTask && item.kind === "task") continue;
    const at = deadlineOf(item);
    if (isTask) keepEarliest(tasks, FEED_LINES, item, at);
    if (at >= horizon || (!isTask && at < today)) continue;
    const day = days.find(({ end }) => at < end) as FeedDay;
    if (isTask) day.taskCount++;
    else {
      day.noteCount++;
      keepEarliest(day.notes, FEED_LINES, item, at);
    }
  }

  let taskCount = 0;
  return days.flatMap((day) => {
    taskCount += day.taskCount;
    const lines = tasks.filter(({ at }) => at < day.end);
    const turnsOverdue = lines
      .map(({ at }) => at + 1)
      .filter((at) => at > day.start && at < day.end);
    for (const { item, at } of day.notes) keepEarliest(lines, FEED_LINES, item, at);
    const items = lines.map(({ item }) => item);
    const next = items[0] ?? tasks[0]?.item ?? null;
    const count = taskCount + day.noteCount;
    return [day.start, ...new Set(turnsOverdue)].map((from) => ({ from, count, items, next }));
  });
}
