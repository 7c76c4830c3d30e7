import * as SecureStore from "expo-secure-store";

// Background sync reads the token while the phone is locked. It never moves to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A value that holds a token, from the keychain or keystore. */
export function readSecret<Value>(key: string): Value | null {
  return JSON.parse(SecureStore.getItem(key, OPTIONS) ?? "null");
}

export function writeSecret(key: string, value: unknown): void {
  SecureStore.setItem(key, JSON.stringify(value), OPTIONS);
}

/** Only a browser has other tabs that could change it. */
export function watchSecret(_key: string, _listener: () => void): void {}
