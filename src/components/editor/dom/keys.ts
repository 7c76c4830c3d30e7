import { diffText } from "@nested-list-notes/outline/rich-text/diff";
import { flatText } from "@nested-list-notes/outline/rich-text/spans";
import { editedText, liveEditedText, stopEditing } from "@/core/editing";
import { redo, undo } from "@/core/edits";
import { acceptTyping, joinRows, moveToRow, pressReturn, typeText } from "@/core/typing";
import { characterBox, offsetOf, selectionIn, textIn } from "./offsets";

/** Where the caret is to land in the row that an up or down arrow has led to. */
export interface Landing {
  x: number;
  step: -1 | 1;
}

/** Kept over a run of up and down arrows, so that a short row doesn't pull the caret left. */
let column: number | null = null;

export function forgetColumn(): void {
  column = null;
}

function crossVertically(element: HTMLElement, step: -1 | 1): Landing | null {
  const text = editedText();
  if (!text) return null;
  const box = element.getBoundingClientRect();
  const caret = characterBox(element, text.head);
  const edge = characterBox(element, step === 1 ? text.length : 0);
  const endsEmpty = step === 1 && text.item.plainText.endsWith("\n");
  const isAtEdge = text.head === (step === 1 ? text.length : 0);
  const isOnEdgeLine = caret && edge && Math.abs(caret.top - edge.top) < caret.height / 2;
  if (!isAtEdge && (endsEmpty || !isOnEdgeLine)) return null;
  column ??= caret?.left ?? box.left;
  return moveToRow(step) ? { x: column, step } : null;
}

/** The keys that act across rows. A key that is left alone goes on to `beforeinput`. */
export function onKeyDown(event: KeyboardEvent, land: (landing: Landing) => void): void {
  const element = event.currentTarget as HTMLElement;
  const { key } = event;
  const step = key === "ArrowUp" || key === "ArrowLeft" || key === "Backspace" ? -1 : 1;
  const isVertical = key === "ArrowUp" || key === "ArrowDown";
  if (!isVertical) forgetColumn();
  if (event.isComposing || event.metaKey || event.ctrlKey || event.altKey) return;
  if (key === "Escape") {
    const row = element.closest<HTMLElement>("[data-item-id]");
    stopEditing();
    row?.focus({ preventScroll: true });
    return;
  }

  const isSideways = key === "ArrowLeft" || key === "ArrowRight";
  const deletes = key === "Backspace" || key === "Delete";
  const text = (isVertical || isSideways || deletes) && !event.shiftKey && liveEditedText();
  if (!text || text.anchor !== text.head) return;
  if (isVertical) {
    const landing = crossVertically(element, step);
    if (!landing) return;
    land(landing);
  } else {
    const isMirrored = isSideways && element.matches(":dir(rtl)");
    const way = isMirrored ? (-step as -1 | 1) : step;
    if (text.head !== (way === 1 ? text.length : 0)) return;
    if (deletes) joinRows(way);
    else moveToRow(way);
  }
  event.preventDefault();
}

/** Lets the browser type and delete plain text, and does or refuses everything else itself. */
export function onBeforeInput(event: InputEvent): void {
  const element = event.currentTarget as HTMLElement;
  const { inputType } = event;
  const text = liveEditedText();
  if (!text || !event.cancelable || event.isComposing) return;
  if (/^insert(Text|Replacement|.*Composition)|Composition/.test(inputType)) return;

  if (inputType === "insertParagraph") pressReturn();
  else if (inputType === "insertLineBreak") typeText("\n");
  else if (inputType === "historyUndo") undo();
  else if (inputType === "historyRedo") redo();
  else if (inputType.startsWith("delete") && inputType !== "deleteByDrag") {
    const [target] = event.getTargetRanges();
    if (text.range.end === 0 && inputType.endsWith("Backward")) joinRows(-1);
    // Beside a line break or a reference, browsers add or drop characters of their own.
    else if (!target || !/[\n\uFFFC]/.test(flatText(text.spans))) return;
    else {
      const start = offsetOf(element, target.startContainer, target.startOffset);
      typeText("", { start, end: offsetOf(element, target.endContainer, target.endOffset) });
    }
  }
  event.preventDefault();
}

/** Only the change in plain text is taken from the page, so no markup can come in this way. */
export function onInput(event: Event): void {
  const element = event.currentTarget as HTMLElement;
  const text = editedText();
  if (!text) return;
  const caret = selectionIn(element)?.head;
  const change = diffText(flatText(text.spans), textIn(element), caret);
  if (change.text !== "" || change.start < change.end) acceptTyping(change.text, change, caret);
}
