import type { View } from "react-native";

const FOCUSABLE = 'input:enabled, textarea:enabled, button:enabled, a[href], [tabindex="0"]';
const open: HTMLElement[] = [];

export function holdFocus(view: View | null, dismiss: () => void): () => void {
  const sheet = view as unknown as HTMLElement;
  const opener = document.activeElement as HTMLElement | null;
  open.push(sheet);
  if (!sheet.contains(opener)) sheet.focus({ preventScroll: true });

  const onKey = (event: KeyboardEvent) => {
    if (open.at(-1) !== sheet || event.isComposing) return;
    if (event.key === "Escape") {
      event.stopPropagation();
      dismiss();
    } else if (event.key === "Tab") {
      keepTabInside(sheet, event);
    }
  };
  window.addEventListener("keydown", onKey, true);

  return () => {
    window.removeEventListener("keydown", onKey, true);
    open.splice(open.indexOf(sheet), 1);
    // Whatever the sheet led to may have taken the focus already.
    queueMicrotask(() => {
      if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
    });
  };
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
