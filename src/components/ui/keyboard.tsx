import type { ReactNode } from "react";
import { type ScrollViewProps, TextInput, type View } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  useKeyboardState,
} from "react-native-keyboard-controller";

export { KeyboardProvider } from "react-native-keyboard-controller";

/** Room under a focused field, for its hint or its error. */
const FIELD_MARGIN = 72;

export function useKeyboardHeight(): number {
  return useKeyboardState((state) => state.height);
}

/** Tells how far down in `content` the view must reach to show the focused field, if there is one. */
export function findFocusedField(content: View | null, onFound: (bottom: number) => void): void {
  if (!content) return;
  TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_x, y, _width, height) =>
    onFound(y + height + FIELD_MARGIN),
  );
}

export function FormScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView bottomOffset={FIELD_MARGIN} {...props} />;
}

/** Fills the window, less what the keyboard covers. */
export function AboveKeyboard({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
