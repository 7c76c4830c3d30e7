import type { ReactNode } from "react";
import type { ScrollViewProps } from "react-native";
import { KeyboardAvoidingView, KeyboardAwareScrollView } from "react-native-keyboard-controller";

export { KeyboardProvider } from "react-native-keyboard-controller";

export function FormScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView bottomOffset={72} {...props} />;
}

/** Fills the window, less what the keyboard covers. */
export function AboveKeyboard({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
