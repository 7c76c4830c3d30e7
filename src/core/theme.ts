import type { Theme } from "@nested-list-notes/outline/model";
import { showTheme, useTheme } from "@/stores/theme-store";
import { whileAccountOpen } from "./follow-account";
import { currentAccount } from "./open-account";

/** Shows the device's last theme at once, and from then on the open account's. */
export function followTheme(): void {
  showTheme(useTheme.getState().theme);
  whileAccountOpen(({ outline }) => {
    const show = () => outline.themeChoice && showTheme(outline.themeChoice.theme);
    show();
    return outline.subscribe(show);
  });
}

export function chooseTheme(theme: Theme): void {
  const { replica, session } = currentAccount();
  replica.write([{ entity: "user", entityId: session.userId, payload: { theme } }]);
}
