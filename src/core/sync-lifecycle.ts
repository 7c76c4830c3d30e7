import type { Replica } from "@nested-list-notes/sync/replica";
import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

/** Keeps `replica` syncing as the app and the network come and go. Returns the way to stop. */
export function keepSyncing(replica: Replica): () => void {
  const follow = (state: string) => replica.start({ inFront: state !== "background" });
  follow(AppState.currentState);
  const appState = AppState.addEventListener("change", follow);
  const network = addNetworkStateListener(() => replica.networkChanged());
  return () => {
    appState.remove();
    network.remove();
  };
}
