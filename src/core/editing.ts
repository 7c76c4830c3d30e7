import type { Caret } from "@nested-list-notes/outline/edit";
import { useEditing } from "@/stores/editing-store";

let commit: (() => void) | null = null;

/** Opens the editor at `caret`; an offset past the text means its end. `anchor` selects text. */
export function startEditing({ itemId, offset }: Caret, anchor = offset): void {
  if (itemId !== useEditing.getState().itemId) commitTyping();
  useEditing.setState(({ placements }) => ({
    itemId,
    anchor,
    head: offset,
    placements: placements + 1,
  }));
}

/** Closes the editor and keeps its text. */
export function stopEditing(): void {
  if (useEditing.getState().itemId === null) return;
  commitTyping();
  useEditing.setState({ itemId: null });
}

export function currentCaret(): Caret | null {
  const { itemId, head } = useEditing.getState();
  return itemId === null ? null : { itemId, offset: head };
}

/** Writes what the editor holds and the tree does not have yet, such as a word being composed. */
export function commitTyping(): void {
  const pending = commit;
  commit = null;
  pending?.();
}

/** Tells `commitTyping` how to write text that is not in the tree yet; null when there is none. */
export function setUncommitted(write: (() => void) | null): void {
  commit = write;
}
