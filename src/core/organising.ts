import { t } from "@lingui/core/macro";
import { deleteItem, moveTo, restoreItem } from "@nested-list-notes/outline/commands/structure";
import type { ItemId, ParentId } from "@nested-list-notes/outline/model";
import { rowAbove } from "@nested-list-notes/outline/visible-rows";
import { showToast } from "@/lib/toast";
import { useZoom } from "@/stores/zoom-store";
import { currentCaret, stopEditing } from "./editing";
import { perform } from "./edits";
import { currentAccount } from "./open-account";
import { revealItem, zoomTo } from "./zoom";

/** Deletes an item with all below it, and offers to bring it back. */
export function deleteBranch(id: ItemId): void {
  const { tree } = currentAccount();
  const { zoomId } = useZoom.getState();
  const editedId = currentCaret()?.itemId;
  // A caret in the branch moves up a row, so that the keyboard stays.
  const holdsCaret = editedId !== undefined && tree.contains(id, editedId);
  const holdsZoom = tree.contains(id, zoomId);
  const above = holdsCaret && !holdsZoom ? rowAbove(tree, zoomId, id) : null;
  if (holdsCaret && !above) stopEditing();
  if (holdsZoom) zoomTo(tree.get(id)?.parentId ?? null);

  const caret = above ? { itemId: above, offset: Number.POSITIVE_INFINITY } : undefined;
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
  if (perform((context) => moveTo(context, id, parentId))) {
    showToast({ text: t`Item moved`, action: { label: t`Show`, run: () => revealItem(id) } });
  }
}
