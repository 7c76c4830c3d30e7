import type { Theme } from "@nested-list-notes/outline/model";
import { create } from "zustand";
import { forceAppearance } from "@/lib/appearance";
import { readPreference, writePreference } from "@/lib/preferences";

export const useTheme = create<{ theme: Theme }>(() => ({
  theme: readPreference<Theme>("theme") ?? "system",
}));

/** Shows `theme` and keeps it for the next start, which comes before the account is open. */
export function showTheme(theme: Theme): void {
  forceAppearance(theme);
  if (theme === useTheme.getState().theme) return;
  writePreference("theme", theme);
  useTheme.setState({ theme });
}
