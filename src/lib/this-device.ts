import type { DeviceDescription } from "@nested-list-notes/sync/account-api";
import { deviceName, modelName } from "expo-device";
import { Platform } from "react-native";

/** The server for someone who names no other. It is set when the app is built. */
export function defaultServerUrl(): string {
  return process.env.EXPO_PUBLIC_SERVER_URL ?? "";
}

export function describeDevice(): DeviceDescription {
  const platform = Platform.OS === "ios" ? "ios" : "android";
  // Since iOS 16 an app is told only "iPhone" as the device's name.
  const name = platform === "ios" ? modelName : (deviceName ?? modelName);
  return { name: name?.slice(0, 60) ?? "", platform };
}
