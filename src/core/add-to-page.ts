import { addItem } from "@nested-list-notes/outline/commands/structure";
import { useZoom } from "@/stores/zoom-store";
import { currentCaret } from "./editing";
import { perform } from "./edits";
import { revealItem } from "./zoom";

/** Adds an item at the end of the zoomed page, and opens it for writing. */
export function addToPage(): void {
  const added = perform((context) => addItem(context, useZoom.getState().zoomId));
  const caret = currentCaret();
  if (added && caret) revealItem(caret.itemId);
}
