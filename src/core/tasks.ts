import { t } from "@lingui/core/macro";
import { toggleDone } from "@nested-list-notes/outline/commands/tasks";
import { dateOf, isOpenTask } from "@nested-list-notes/outline/dates";
import type { Item, ItemId } from "@nested-list-notes/outline/model";
import { showToast } from "@/lib/toast";
import { useAccountStore } from "@/stores/account-store";
import { dateLabel } from "./date-labels";
import { perform, undo } from "./edits";

function whatComesNext(item: Item): string {
  const next = dateOf(item, "due") ?? dateOf(item, "start");
  if (item.done || !next) return t`Done. That was its last repeat.`;
  const date = dateLabel(next, Date.now());
  return item.dueAt === null ? t`Done. Next start: ${date}` : t`Done. Next due: ${date}`;
}

export function toggleTask(id: ItemId): void {
  const tree = useAccountStore.getState().account?.tree;
  const before = tree?.get(id);
  if (!before || !perform((context) => toggleDone(context, id))) return;
  if (!isOpenTask(before) || !before.repeatRule) return;
  // The box stays empty, so the toast is what shows that the tick counted.
  showToast({ text: whatComesNext(tree?.get(id) as Item), action: { label: t`Undo`, run: undo } });
}
