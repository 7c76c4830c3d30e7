import { isOpenTask } from "./dates";
import { keepEarliest, type Timed } from "./earliest";
import type { Item, ItemId } from "./model";
import type { Tree } from "./tree";

/** iOS keeps 64 for an app. */
const MAX_REMINDERS = 60;

export interface Reminder {
  itemId: ItemId;
  at: number;
  title: string;
}

function remindsAt(item: Item | undefined): number | null {
  return item?.dueHasTime && isOpenTask(item) ? item.dueAt : null;
}

/** What to cancel and to schedule, so that `pending` covers the nearest timed tasks. */
export function planReminders(
  tree: Tree,
  now: number,
  pending: readonly Reminder[],
  titleOf: (item: Item) => string,
): { cancel: ItemId[]; schedule: Reminder[] } {
  const nearest: Timed[] = [];
  for (const item of tree.withDueDate()) {
    const at = remindsAt(item);
    if (at !== null && at > now) keepEarliest(nearest, MAX_REMINDERS, item, at);
  }
  const wanted = new Map(
    nearest.map(({ item, at }) => [item.id, { itemId: item.id, at, title: titleOf(item) }]),
  );

  const cancel: ItemId[] = [];
  for (const { itemId, at, title } of pending) {
    const reminder = wanted.get(itemId);
    // The system may deliver late, and a reminder on its way must not be withdrawn.
    const isOnItsWay = at <= now && tree.isLive(itemId) && remindsAt(tree.get(itemId)) === at;
    if (reminder?.at === at && reminder.title === title) wanted.delete(itemId);
    else if (!reminder && !isOnItsWay) cancel.push(itemId);
  }
  return { cancel, schedule: [...wanted.values()] };
}
