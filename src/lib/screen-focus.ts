import type { Text, View } from "react-native";

// A phone's navigator moves the focus between screens by itself.

/** Gives a screen's heading the focus, unless something on show has it. */
export function catchFocus(_heading: Text | null): void {}

/** Returns the focus to where it was on this screen, and notes it until the returned function is called. */
export function resumeFocus(_screen: View | null): () => void {
  return () => {};
}
