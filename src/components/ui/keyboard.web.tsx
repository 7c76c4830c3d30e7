// A browser makes room for its keyboard, and scrolls to the focused field, by itself.
export { Fragment as AboveKeyboard, Fragment as KeyboardProvider } from "react";
export { ScrollView as FormScrollView } from "react-native";
export const useKeyboardHeight = () => 0;
export function findFocusedField(): void {}
