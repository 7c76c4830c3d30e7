import { t } from "@lingui/core/macro";
import {
  type DatesPatch,
  datesProblem,
  setDates,
  toggleDone,
  undoCompletion,
} from "@nested-list-notes/outline/commands/tasks";
import { dateOf, isOpenTask } from "@nested-list-notes/outline/dates";
import type { Item, ItemId } from "@nested-list-notes/outline/model";
import { MAX_INTERVAL } from "@nested-list-notes/outline/repeat";
import { showToast } from "@/lib/toast";
import { useAccountStore } from "@/stores/account-store";
import { dateLabel } from "./date-labels";
import { perform } from "./edits";
import { askForReminders } from "./reminder-permission";

function itemWith(id: ItemId): Item | undefined {
  return useAccountStore.getState().account?.tree.get(id);
}

function askIfTimed(item: Item | undefined): void {
  if (item?.dueHasTime && isOpenTask(item)) void askForReminders();
}

function whatComesNext(item: Item): string {
  const next = dateOf(item, "due") ?? dateOf(item, "start");
  if (item.done || !next) return t`Done. That was its last repeat.`;
  const date = dateLabel(next, Date.now(), "in-sentence");
  return item.dueAt === null ? t`Done. Next start: ${date}` : t`Done. Next due: ${date}`;
}

export function toggleTask(id: ItemId): void {
  const before = itemWith(id);
  if (!before || !perform((context) => toggleDone(context, id))) return;
  const after = itemWith(id) as Item;
  if (!before.dueHasTime || before.kind === "note") askIfTimed(after);
  if (!isOpenTask(before) || !before.repeatRule) return;
  // Not `undo`, since other edits may follow before the button is pressed.
  const run = () => perform((context) => undoCompletion(context, before));
  showToast({ text: whatComesNext(after), action: { label: t`Undo`, run } });
}

/** Answers with why the change is refused, or null once it is made. */
export function changeDates(id: ItemId, patch: DatesPatch): string | null {
  const item = itemWith(id);
  const problem = item && datesProblem(item, patch);
  if (problem === "due-before-start") return t`Due must be after start`;
  if (problem === "interval") return t`Enter a whole number from 1 to ${MAX_INTERVAL}`;
  if (perform((context) => setDates(context, id, patch))) askIfTimed(itemWith(id));
  return null;
}
