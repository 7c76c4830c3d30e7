/** A key with its modifiers. */
export interface Shortcut {
  /** As in `KeyboardEvent.key`, with letters in lower case. */
  key: string;
  /** ⌘ on Apple's platforms, Ctrl elsewhere. */
  mod?: boolean;
  shift?: boolean;
  alt?: boolean;
}

export interface KeyPress extends Shortcut {
  /** The row that has the keyboard's focus without being edited. */
  focusedItemId?: string;
}

/** Answers whether the key was taken. */
export type KeyHandler = (press: KeyPress) => boolean;
