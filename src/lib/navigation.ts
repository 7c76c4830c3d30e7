import { createNavigationContainerRef, type NavigatorScreenParams } from "@react-navigation/native";
import type { AccountParams } from "./account-routes";

export type TabParams = Record<"Outline" | "Search" | "Saved" | "Settings", undefined>;

/** Screens that open over the tabs, with their paths. */
export const PAGE_PATHS = {
  Tags: "tags",
  Shortcuts: "settings/shortcuts",
  Purchase: "settings/supporter",
} as const;

export type StackParams = AccountParams &
  Record<keyof typeof PAGE_PATHS, undefined> & {
    Tabs: NavigatorScreenParams<TabParams> | undefined;
  };

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}

export const navigationRef = createNavigationContainerRef<StackParams>();

/** Shows a tab, closing any screens that lie over the tabs. */
export function showTab(screen: keyof TabParams): void {
  if (navigationRef.isReady() && navigationRef.getCurrentRoute()?.name !== screen) {
    navigationRef.navigate("Tabs", { screen }, { pop: true });
  }
}
