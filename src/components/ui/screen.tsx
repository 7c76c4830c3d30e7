import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

interface ScreenProps {
  children: ReactNode;
}

/** The ground of every screen, clear of the status bar and of a notch at the side. */
export function Screen({ children }: ScreenProps) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      role="main"
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </View>
  );
}
