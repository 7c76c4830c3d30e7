import type { KeyHandler, Shortcut } from "./key-press";

export const USES_COMMAND_KEY = /Mac|iPhone|iPad/.test(navigator.platform);

const KEYS_BY_PLACE: Record<string, string> = {
  Period: ".",
  Comma: ",",
  BracketLeft: "[",
  BracketRight: "]",
};

/** A layout without Latin letters has its shortcuts where an English one has them. */
function keyOf({ key, code }: KeyboardEvent): string {
  if (key.length > 1) return key;
  if (key < "\u0370") return key.toLowerCase();
  return KEYS_BY_PLACE[code] ?? code.replace(/^Key/, "").toLowerCase();
}

export function listenForKeys(_wanted: readonly Shortcut[], handle: KeyHandler): () => void {
  const onKeyDown = (event: KeyboardEvent) => {
    const { metaKey, ctrlKey, shiftKey: shift, altKey: alt } = event;
    const target = event.target as HTMLElement;
    const [mod, otherMod] = USES_COMMAND_KEY ? [metaKey, ctrlKey] : [ctrlKey, metaKey];
    // The row editor is no form field, so a key in one of these is that field's own.
    if (otherMod || target.matches("input, textarea")) return;
    // Safari ends a composition before the key that ended it, which it marks as 229.
    if (event.isComposing || event.keyCode === 229) return;

    const focusedItemId = target.closest<HTMLElement>("[data-item-id]")?.dataset.itemId;
    if (!handle({ key: keyOf(event), mod, shift, alt, focusedItemId })) return;
    event.preventDefault();
    event.stopPropagation();
  };
  // Captured, so that shortcuts come before the editor's own keys.
  window.addEventListener("keydown", onKeyDown, true);
  return () => window.removeEventListener("keydown", onKeyDown, true);
}
