import type { ReactNode } from "react";
import { View } from "react-native";
import { refusesInput } from "@/core/early-view";

export interface EarlyGuardProps {
  isEarly: boolean;
  children: ReactNode;
}

/** Keeps touches, and a screen reader's actions, from the early view. */
export function EarlyGuard({ isEarly, children }: EarlyGuardProps) {
  return (
    <View
      aria-hidden={isEarly}
      collapsable={false}
      onStartShouldSetResponderCapture={refusesInput}
      className="flex-1"
    >
      {children}
    </View>
  );
}
