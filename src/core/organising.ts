import { t } from "@lingui/core/macro";
import { deleteItem, moveTo, restoreItem } from "@nested-list-notes/outline/commands/structure";
import type { Caret } from "@nested-list-notes/outline/edit";
import type { ItemId, ParentId } from "@nested-list-notes/outline/model";
import { hasRow, rowAbove } from "@nested-list-notes/outline/visible-rows";
import { showToast } from "@/lib/toast";
import { useZoom } from "@/stores/zoom-store";
import { currentCaret, startEditing } from "./editing";
import { perform } from "./edits";
import { currentAccount } from "./open-account";
import { revealItem, zoomTo } from "./zoom";

/** Where a caret in the branch goes when that leaves the page: up a row, so that the keyboard stays. */
function caretWithout(id: ItemId): Caret | undefined {
  const { tree } = currentAccount();
  const editedId = currentCaret()?.itemId;
  const holdsCaret = editedId !== undefined && tree.contains(id, editedId);
  const itemId = holdsCaret && rowAbove(tree, useZoom.getState().zoomId, id);
  return itemId ? { itemId, offset: Number.POSITIVE_INFINITY } : undefined;
}

/** Deletes an item with all below it, and offers to bring it back. */
export function deleteBranch(id: ItemId): void {
  const { tree } = currentAccount();
  if (tree.contains(id, useZoom.getState().zoomId)) zoomTo(tree.get(id)?.parentId ?? null);

  const caret = caretWithout(id);
  const deleted = perform((context) => {
    const edit = deleteItem(context, id);
    return edit && { ...edit, caret };
  });
  if (!deleted) return;
  // Not `undo`, since other edits may follow before the button is pressed.
  const restore = () => perform((context) => restoreItem(context, id)) && revealItem(id);
  showToast({ text: t`Item deleted`, action: { label: t`Undo`, run: restore }, seconds: 5 });
}

/** Makes an item the last child of a parent that may be out of sight, and says so. */
export function moveBranch(id: ItemId, parentId: ParentId): void {
  const caret = caretWithout(id);
  if (!perform((context) => moveTo(context, id, parentId))) return;
  if (caret && !hasRow(currentAccount().tree, useZoom.getState().zoomId, id)) startEditing(caret);
  showToast({ text: t`Item moved`, action: { label: t`Show`, run: () => revealItem(id) } });
}
