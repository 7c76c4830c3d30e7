import type { KeyPress, Shortcut } from "@/lib/key-press";
import { navigationRef } from "@/lib/navigation";
import { useAccountStore } from "@/stores/account-store";
import { useEditing } from "@/stores/editing-store";
import { isSheetOpen } from "@/stores/sheet-store";
import { useZoom } from "@/stores/zoom-store";
import { refusesInput } from "../early-view";
import { commands } from "./table";

const MODIFIERS = ["mod", "shift", "alt"] as const;

function isSameKey(a: Shortcut, b: Shortcut): boolean {
  return a.key === b.key && MODIFIERS.every((name) => !a[name] === !b[name]);
}

/** Outside the editor a bare key, such as Tab, is left to move the focus. */
function applies(shortcut: Shortcut, isEditing: boolean): boolean {
  return isEditing || Boolean(shortcut.mod || shortcut.alt);
}

export function activeShortcuts(isEditing: boolean): Shortcut[] {
  return commands.flatMap(({ shortcut }) =>
    shortcut && applies(shortcut, isEditing) ? shortcut : [],
  );
}

/** Runs the command that `press` stands for, on the edited, the focused or the zoomed item. */
export function runShortcut(press: KeyPress): boolean {
  const command = commands.find(({ shortcut }) => shortcut && isSameKey(shortcut, press));
  if (command && applies(press, false) && refusesInput()) return true;
  if (!command || isSheetOpen() || !useAccountStore.getState().account) return false;

  const isOnOutline =
    navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === "Outline";
  const editedId = isOnOutline ? useEditing.getState().itemId : null;
  if (!applies(press, editedId !== null)) return false;

  const itemId = isOnOutline
    ? (editedId ?? press.focusedItemId ?? useZoom.getState().zoomId)
    : null;
  const isEnabled = command.isEnabled?.({ itemId }) ?? true;
  if (isEnabled) command.run({ itemId });
  // In the editor, a shortcut with nothing to do must not move the caret or the focus instead.
  return isEnabled || editedId !== null;
}
