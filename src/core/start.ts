import { activateLanguage } from "@/i18n/i18n";
import { scheduleBackgroundSync } from "./background-sync";
import { restoreSession } from "./session";
import { followTheme } from "./theme";

/** Runs before the first render, so that reading the device's copy overlaps with it. */
export function startApp(): void {
  activateLanguage();
  followTheme();
  void restoreSession();
  scheduleBackgroundSync();
}
