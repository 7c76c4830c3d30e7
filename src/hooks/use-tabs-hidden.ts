import { useSyncExternalStore } from "react";
import { Platform } from "react-native";
import { navigationRef } from "@/lib/navigation";

const subscribe = (listener: () => void) => navigationRef.addListener("state", listener);

function areTabsHidden(): boolean {
  return (
    Platform.OS === "web" && navigationRef.isReady() && navigationRef.getRootState()?.index !== 0
  );
}

/** A browser lays out no tab under a page. A list there would take its rows for 0 high, and mount all. */
export function useTabsHidden(): boolean {
  return useSyncExternalStore(subscribe, areTabsHidden);
}
