import type { Text, View } from "react-native";

const lastFocused = new WeakMap<HTMLElement, HTMLElement>();

function focusIfLost(element: HTMLElement | undefined): void {
  const active = document.activeElement;
  // The browser takes the focus from a screen that was just left only at its next frame.
  if (active === document.body || active?.closest("[inert]")) {
    element?.focus({ preventScroll: true });
  }
}

export function catchFocus(heading: Text | null): void {
  focusIfLost(heading as unknown as HTMLElement);
}

export function resumeFocus(view: View | null): () => void {
  const screen = view as unknown as HTMLElement;
  focusIfLost(lastFocused.get(screen));
  const note = (event: FocusEvent) => {
    const target = event.target as HTMLElement;
    // Going back to a field would raise a phone's keyboard.
    if (target.matches("input")) lastFocused.delete(screen);
    else lastFocused.set(screen, target);
  };
  screen.addEventListener("focusin", note);
  return () => screen.removeEventListener("focusin", note);
}
