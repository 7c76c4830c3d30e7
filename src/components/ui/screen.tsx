import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useEffect, useRef } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { resumeFocus } from "@/lib/screen-focus";

interface ScreenProps {
  children: ReactNode;
}

/** The ground of every screen, clear of the status bar and of a notch at the side. */
export function Screen({ children }: ScreenProps) {
  const { top, left, right } = useSafeAreaInsets();
  const isShown = useIsFocused();
  const ground = useRef<View>(null);
  useEffect(() => (isShown ? resumeFocus(ground.current) : undefined), [isShown]);
  return (
    <View
      ref={ground}
      role="main"
      // A browser keeps the other tabs under this one, where Tab would reach their controls.
      {...{ inert: !isShown }}
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </View>
  );
}
