// The browser's editor: one editable element that moves from row to row. It is given each row's
// text before the next key can arrive, and keeps the focus while that row is not mounted.

import { t } from "@lingui/core/macro";
import { flatText } from "@nested-list-notes/outline/rich-text/spans";
import {
  type EditedText,
  editedText,
  noteSelection,
  setSelectionReader,
  stopEditing,
} from "@/core/editing";
import { followEditing, holdPullsUntilPause } from "@/core/follow-editing";
import { paste } from "@/core/typing";
import { revealItem } from "@/core/zoom";
import { useEditing } from "@/stores/editing-store";
import { isSheetOpen, useSheets } from "@/stores/sheet-store";
import { linesOnClipboard } from "./clipboard";
import { drawText } from "./draw";
import { forgetColumn, type Landing, onBeforeInput, onInput, onKeyDown } from "./keys";
import { characterBox, offsetAtPoint, pointAt, selectionIn, textIn } from "./offsets";

const CARET_MARGIN = 12;

const element = document.createElement("div");
const shelf = document.createElement("div");
let slot: HTMLElement | null = null;
/** What the element shows, and the selection that it and the store last agreed on. */
let shown: { itemId: string; placements: number; anchor: number; head: number } | null = null;
let isComposing = false;
let landing: Landing | null = null;
let needsCaret = false;
let frame = 0;

const hasFocus = () => document.activeElement === element;

function readSelection(): void {
  if (shown?.placements !== useEditing.getState().placements || needsCaret || !hasFocus()) return;
  const selection = selectionIn(element);
  if (!selection || (selection.anchor === shown.anchor && selection.head === shown.head)) return;
  Object.assign(shown, selection);
  noteSelection(selection.anchor, selection.head);
}

function scrollToCaret(): void {
  const text = editedText();
  if (!text) return;
  if (element.parentNode === shelf) {
    revealItem(text.item.id);
    return;
  }
  const scroller = element.closest("[data-scroller]");
  if (!scroller) return;
  const view = scroller.getBoundingClientRect();
  const whole = element.getBoundingClientRect();
  const caret = whole.height < view.height / 3 ? whole : characterBox(element, text.head);
  const above = (caret ?? whole).top - CARET_MARGIN - view.top;
  const below = (caret ?? whole).bottom + CARET_MARGIN - view.bottom;
  if (below > 0) scroller.scrollTop += below;
  else if (above < 0) scroller.scrollTop += above;
}

/** Waits a frame, for the list to lay out its rows. */
function revealCaret(): void {
  cancelAnimationFrame(frame);
  frame = requestAnimationFrame(scrollToCaret);
}

function land({ x, step }: Landing): void {
  const { top, bottom, left, right } = element.getBoundingClientRect();
  const y = step === 1 ? top : bottom;
  scrollToCaret();
  const moved = element.getBoundingClientRect().top - top;
  noteSelection(offsetAtPoint(element, Math.max(left + 1, Math.min(x, right - 1)), y + moved));
}

function moveInto(home: HTMLElement): boolean {
  if (element.parentNode === home) return false;
  element.className = `outline-none! ${home.dataset.padding ?? ""}`;
  home.append(element);
  return true;
}

function select({ anchor, head }: EditedText): void {
  const now = selectionIn(element);
  if (now?.anchor === anchor && now.head === head) return;
  getSelection()?.setBaseAndExtent(...pointAt(element, anchor), ...pointAt(element, head));
}

/** Brings the element's place, text, focus and selection in line with the store and the tree. */
function show(takesCaret = true): void {
  let text = editedText();
  if (!text) {
    shown = null;
    element.remove();
    return;
  }
  const itemId = text.item.id;
  // React is about to take the old row's slot away, still before the next key, and calls again.
  if (slot && slot.dataset.slot !== itemId) return;
  const { placements } = useEditing.getState();
  const hadFocus = hasFocus();
  const wasPlaced = placements !== shown?.placements;
  const moved = moveInto(slot ?? shelf);
  // Touching the nodes or the selection would end the word that is being composed.
  isComposing &&= !moved && shown?.itemId === itemId && textIn(element) === flatText(text.spans);
  const redrawn = !isComposing && drawText(element, text);

  if (landing && element.parentNode !== shelf) {
    land(landing);
    landing = null;
    text = editedText() ?? text;
  }
  const { anchor, head } = text;
  const differs = redrawn || moved || wasPlaced || anchor !== shown?.anchor || head !== shown.head;
  shown = { itemId, placements, anchor, head };
  if (wasPlaced) revealCaret();
  needsCaret ||= differs || !hadFocus;
  if (takesCaret) placeCaret(text);
}

function placeCaret(text: EditedText): void {
  if (needsCaret && !isComposing && useSheets.getState().mounted === 0) {
    element.focus({ preventScroll: true });
    select(text);
  }
  needsCaret = false;
}

/** The ref of the element in which the edited item's text belongs. */
export function housesEditor(home: HTMLElement | null): () => void {
  slot = home;
  // The row needs its text to be measured. The focus waits for the list to put the row in its place.
  show(false);
  queueMicrotask(show);
  return () => {
    if (slot !== home) return;
    readSelection();
    slot = null;
    // The next row usually takes the element in this same commit, which saves a move and a layout.
    queueMicrotask(show);
  };
}

/** Moving the element blurs it for an instant, and so does leaving the window or opening a sheet. */
function onBlur(): void {
  const { placements } = useEditing.getState();
  setTimeout(() => {
    const isLeft = !hasFocus() && !isSheetOpen();
    if (isLeft && placements === useEditing.getState().placements) stopEditing();
  });
}

/** A press on a button leaves the focus, and with it a phone's keyboard, where it is. */
function keepFocus(event: MouseEvent): void {
  if (hasFocus() && (event.target as Element).closest("button, [role=toolbar]")) {
    event.preventDefault();
  }
}

function onPaste(event: ClipboardEvent): void {
  event.preventDefault();
  if (event.clipboardData) paste(linesOnClipboard(event.clipboardData));
}

let isStarted = false;

/** The editor lasts as long as the page. */
export function startEditor(): void {
  if (isStarted) return;
  isStarted = true;
  shelf.className =
    "pointer-events-none fixed top-0 h-px w-80 overflow-hidden whitespace-pre-wrap opacity-0";
  document.body.append(shelf);
  Object.assign(element, { contentEditable: "true", dir: "auto", role: "textbox" });
  Object.assign(element, { ariaMultiLine: "true", ariaLabel: t`Item text` });

  element.addEventListener("keydown", (event) => {
    landing = null;
    onKeyDown(event, (next) => {
      landing = next;
    });
  });
  element.addEventListener("beforeinput", onBeforeInput);
  element.addEventListener("input", (event) => {
    isComposing = (event as InputEvent).isComposing;
    if (isComposing) holdPullsUntilPause();
    onInput(event);
    show();
  });
  element.addEventListener("compositionend", () => {
    isComposing = false;
    show();
  });
  element.addEventListener("paste", onPaste);
  element.addEventListener("pointerdown", forgetColumn);
  element.addEventListener("blur", onBlur);
  document.addEventListener("selectionchange", readSelection);
  document.addEventListener("mousedown", keepFocus);
  addEventListener("resize", revealCaret);
  setSelectionReader(readSelection);
  followEditing(show);
}
