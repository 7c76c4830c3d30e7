import { t } from "@lingui/core/macro";
import type { Caret, Edit, EditContext } from "@nested-list-notes/outline/edit";
import { History } from "@nested-list-notes/outline/history";
import type { Change } from "@nested-list-notes/outline/model";
import type { Outline } from "@nested-list-notes/outline/outline";
import type { Tree } from "@nested-list-notes/outline/tree";
import { endOfDifference, itemToShow } from "@nested-list-notes/outline/undo-focus";
import { newId } from "@/lib/ids";
import { showToast } from "@/lib/toast";
import { useAccountStore } from "@/stores/account-store";
import { useZoom } from "@/stores/zoom-store";
import { currentCaret, startEditing, stopEditing } from "./editing";
import { revealItem } from "./zoom";

/** Weak, so that a history goes when its account is closed. */
const histories = new WeakMap<Outline, History>();

function historyOf(outline: Outline): History {
  const history = histories.get(outline) ?? new History(outline);
  histories.set(outline, history);
  return history;
}

interface PerformOptions {
  /** Marks typing: edits that follow closely with the same key are undone together. */
  coalesce?: string;
}

/** A zoomed item shows its children whatever its flag says, so placing one there need not expand it. */
function sparingZoomedFold(edit: Edit): Edit {
  if (edit.changes.length === 1) return edit;
  const { zoomId } = useZoom.getState();
  const changes = edit.changes.filter(
    ({ entityId, payload }) => entityId !== zoomId || !("collapsed" in payload),
  );
  return { ...edit, changes };
}

/** The one way to change the outline. Answers whether the command had anything to do. */
export function perform(
  command: (context: EditContext) => Edit | null,
  { coalesce }: PerformOptions = {},
): boolean {
  const { account } = useAccountStore.getState();
  if (!account) return false;

  const { outline, tree, replica } = account;
  const now = Date.now();
  const wanted = command({ tree, now, newId });
  if (!wanted) return false;
  const edit = sparingZoomedFold(wanted);
  const write = (changes: Change[]) => replica.write(changes);
  // Typing has moved the caret already, so its undo finds the place from the text.
  const caret = (coalesce === undefined && currentCaret()) || undefined;
  historyOf(outline).apply(edit, write, { now, caret, coalesce });
  if (edit.caret) startEditing(edit.caret);
  return true;
}

/** Whether `perform` would have anything to do. */
export function canPerform(command: (context: EditContext) => Edit | null): boolean {
  const tree = useAccountStore.getState().account?.tree;
  return tree !== undefined && command({ tree, now: Date.now(), newId }) !== null;
}

/** Where `changes` leave the caret, if all that they do is change one item's text. */
function caretInText(tree: Tree, [change, other]: Change[]): Caret | undefined {
  if (other || change?.entity !== "item" || change.payload.content === undefined) return;
  const itemId = change.entityId;
  return {
    itemId,
    offset: endOfDifference(tree.get(itemId)?.content ?? "", change.payload.content),
  };
}

function travel(direction: "undo" | "redo"): void {
  const { account } = useAccountStore.getState();
  if (!account) return;

  const { outline, tree, replica } = account;
  const editedId = currentCaret()?.itemId;
  let textCaret: Caret | undefined;
  const edit = historyOf(outline)[direction]((changes) => {
    textCaret = caretInText(tree, changes);
    replica.write(changes);
  });
  if (!edit) return;
  if (edit.changes.length === 0) {
    showToast({ text: t`That has been changed on another device since, so it stays as it is.` });
    return;
  }

  const changes = edit.changes.filter((change) => change.entity === "item");
  const lostItsRow = editedId !== undefined && !tree.isLive(editedId);
  const caret = edit.caret ?? textCaret;
  const carriesOn =
    editedId !== undefined &&
    caret !== undefined &&
    tree.isLive(caret.itemId) &&
    (lostItsRow || changes.some(({ entityId }) => entityId === caret.itemId));
  if (lostItsRow && !carriesOn) stopEditing();

  const shownId = carriesOn ? caret.itemId : itemToShow(tree, changes);
  if (shownId !== null) revealItem(shownId);
  if (carriesOn) startEditing(caret);
}

export function undo(): void {
  travel("undo");
}

export function redo(): void {
  travel("redo");
}
