import { AccessibilityInfo } from "react-native";

/** A phone has no title bar. */
export function setPageTitle(_title: string | null): void {}

export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}
