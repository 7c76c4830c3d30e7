import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Header, type HeaderProps } from "./header";
import { FormScrollView } from "./keyboard";
import { Screen } from "./screen";

interface PageProps extends Partial<Omit<HeaderProps, "actions">> {
  /** Shows a back button that leaves the screen. */
  back?: boolean;
  /** A form's width instead of the full column. */
  narrow?: boolean;
  /** With no control to take the focus, the page takes it, so that a keyboard can scroll. */
  textOnly?: boolean;
  children: ReactNode;
}

/** A scrolling screen of cards or fields, which keeps the focused field above the keyboard. */
export function Page({ title, back, onBack, narrow, textOnly, children }: PageProps) {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen>
      {title ? <Header title={title} onBack={back ? () => navigation.goBack() : onBack} /> : null}
      <FormScrollView
        tabIndex={textOnly ? 0 : undefined}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom + 32 }}
      >
        <View
          className={`w-full gap-5 self-center px-4 pt-2 ${narrow ? "max-w-form" : "max-w-page"}`}
        >
          {children}
        </View>
      </FormScrollView>
    </Screen>
  );
}
