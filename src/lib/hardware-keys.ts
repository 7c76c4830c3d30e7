import { DeviceEventEmitter } from "react-native";
import type { KeyHandler, Shortcut } from "./key-press";

export const USES_COMMAND_KEY: boolean = false;

/** Android. The activity sends this event; see plugins/with-hardware-keys.js. */
export function listenForKeys(_wanted: readonly Shortcut[], handle: KeyHandler): () => void {
  const subscription = DeviceEventEmitter.addListener("hardwareKey", handle);
  return () => subscription.remove();
}
