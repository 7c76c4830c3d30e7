import type { Caret } from "@nested-list-notes/outline/edit";
import { lengthOf, parseContent } from "@nested-list-notes/outline/rich-text/spans";
import { useAccountStore } from "@/stores/account-store";
import { useEditing } from "@/stores/editing-store";

let readLiveSelection = () => {};

/** A browser reports a moved caret late, often after the next key. `read` asks it directly. */
export function setSelectionReader(read: () => void): void {
  readLiveSelection = read;
}

/** Opens the editor at `caret`; an offset past the text means its end. `anchor` selects text. */
export function startEditing({ itemId, offset }: Caret, anchor = offset): void {
  useEditing.setState(({ placements }) => ({
    itemId,
    anchor,
    head: offset,
    placements: placements + 1,
    switched: null,
  }));
}

/** Every key is in the tree already, so there is nothing to save. */
export function stopEditing(): void {
  if (useEditing.getState().itemId !== null) useEditing.setState({ itemId: null });
}

/** Records where the user has put the caret. */
export function noteSelection(anchor: number, head = anchor): void {
  const state = useEditing.getState();
  if (state.anchor !== anchor || state.head !== head) useEditing.setState({ anchor, head });
}

export function currentCaret(): Caret | null {
  readLiveSelection();
  const { itemId, head } = useEditing.getState();
  return itemId === null ? null : { itemId, offset: head };
}

export type EditedText = NonNullable<ReturnType<typeof editedText>>;

/** The text under the editor, with the selection last recorded and kept within it. */
export function editedText() {
  const { itemId, anchor, head } = useEditing.getState();
  const { account } = useAccountStore.getState();
  const item = account?.tree.getLive(itemId);
  if (!account || !item) return null;
  const spans = parseContent(item.content);
  const length = lengthOf(spans);
  const [from, to] = [Math.min(anchor, length), Math.min(head, length)];
  const range = { start: Math.min(from, to), end: Math.max(from, to) };
  return { account, tree: account.tree, item, spans, length, anchor: from, head: to, range };
}

/** As `editedText`, for a command that must act on the selection as it is at this instant. */
export function liveEditedText(): EditedText | null {
  readLiveSelection();
  return editedText();
}
