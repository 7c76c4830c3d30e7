import type { Theme } from "@nested-list-notes/outline/model";
import { useAccountStore } from "@/stores/account-store";
import { showTheme, useTheme } from "@/stores/theme-store";
import { currentAccount } from "./open-account";

/** Shows the device's last theme at once, and from then on the open account's. */
export function followTheme(): void {
  showTheme(useTheme.getState().theme);
  let stop: (() => void) | undefined;
  useAccountStore.subscribe(({ account }) => {
    stop?.();
    const show = () => account?.outline.themeChoice && showTheme(account.outline.themeChoice.theme);
    stop = account?.outline.subscribe(show);
    show();
  });
}

export function chooseTheme(theme: Theme): void {
  const { replica, session } = currentAccount();
  replica.write([{ entity: "user", entityId: session.userId, payload: { theme } }]);
}
