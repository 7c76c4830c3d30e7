import { getRandomValues } from "expo-crypto";
import { v7 } from "uuid";

/** Starts with the time, so that new items lie side by side in the server's indexes. */
export function newId(): string {
  return v7({ random: getRandomValues(new Uint8Array(16)) });
}
