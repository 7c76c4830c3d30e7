import { startTransition } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import Toast from "react-native-toast-message";

export interface ToastMessage {
  text: string;
  tone?: "plain" | "error";
  action?: { label: string; run(): void };
  seconds?: number;
}

export function showToast(message: ToastMessage): void {
  const visibilityTime = (message.seconds ?? 5) * 1000;
  // The toast is a live region, which iOS doesn't have.
  if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(message.text);
  // The edit that it tells of is painted first.
  startTransition(() => Toast.show({ type: "line", props: message, visibilityTime }));
}

export function hideToast(): void {
  Toast.hide();
}
