import type { Theme } from "@nested-list-notes/outline/model";
import { Appearance } from "react-native";

export function forceAppearance(theme: Theme): void {
  Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);
}
