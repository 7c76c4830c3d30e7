import type { View } from "react-native";

declare global {
  interface Window {
    CloseWatcher?: new () => EventTarget & { destroy(): void };
  }
}

const FOCUSABLE = 'input:enabled, textarea:enabled, button:enabled, a[href], [tabindex="0"]';
const open: HTMLElement[] = [];
let lastWaysBack: ReturnType<typeof waysBackTo> = [];

/** A sheet that takes another's place inherits its opener. */
export function noteOpener(): void {
  const opener = document.activeElement as HTMLElement;
  if (!open.some((sheet) => sheet.contains(opener))) lastWaysBack = waysBackTo(opener);
}

export function holdFocus(view: View | null, dismiss: () => void): () => void {
  const sheet = view as unknown as HTMLElement;
  const waysBack = lastWaysBack;
  open.push(sheet);
  if (!sheet.contains(document.activeElement)) sheet.focus({ preventScroll: true });
  // Has Android's back gesture close the sheet, and not leave the page. Safari has neither.
  const backGesture = window.CloseWatcher && new window.CloseWatcher();
  backGesture?.addEventListener("close", dismiss);

  const onKey = (event: KeyboardEvent) => {
    if (open.at(-1) !== sheet || event.isComposing) return;
    if (event.key === "Escape") {
      event.preventDefault();
      event.stopPropagation();
      dismiss();
    } else if (event.key === "Tab") {
      keepTabInside(sheet, event);
    }
  };
  window.addEventListener("keydown", onKey, true);

  return () => {
    window.removeEventListener("keydown", onKey, true);
    backGesture?.destroy();
    open.splice(open.indexOf(sheet), 1);
    queueMicrotask(() => {
      for (const { stop, itemId } of waysBack) {
        // Whatever the sheet led to may have taken the focus already.
        if (document.activeElement !== document.body) return;
        if (itemIdOf(stop) === itemId) stop.focus({ preventScroll: true });
      }
    });
  };
}

/** The list reuses a row's elements for other items. */
function itemIdOf(element: HTMLElement): string | undefined {
  return element.closest<HTMLElement>("[data-item-id]")?.dataset.itemId;
}

/** The opener, then the buttons before it, for when the sheet deletes what it was opened from. */
function waysBackTo(opener: HTMLElement) {
  const buttons = [...document.querySelectorAll<HTMLElement>("button")];
  const before = buttons.slice(0, Math.max(0, buttons.indexOf(opener))).reverse();
  return [opener, ...before].map((stop) => ({ stop, itemId: itemIdOf(stop) }));
}

function keepTabInside(sheet: HTMLElement, event: KeyboardEvent): void {
  const stops = [...sheet.querySelectorAll<HTMLElement>(FOCUSABLE)].filter(
    (it) => it.tabIndex >= 0,
  );
  if (event.shiftKey) stops.reverse();
  const active = document.activeElement;
  if (active !== stops.at(-1) && active !== sheet && sheet.contains(active)) return;
  event.preventDefault();
  stops[0]?.focus();
}
