import { focusManager, QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";

/**
 * Handed to each hook instead of a provider, which keeps react-query out of the first script.
 * Calls are tried even when the device seems offline, so that each ends in an answer or a message.
 */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", refetchOnReconnect: true, retry: false, gcTime: Infinity },
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener("change", (state) =>
    setFocused(state === "active"),
  );
  return () => subscription.remove();
});
