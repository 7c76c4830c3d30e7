import { v4 } from "uuid";

/** expo-crypto's `randomUUID` exists only on HTTPS and localhost, not on a home network's plain HTTP. */
export function newId(): string {
  return v4();
}
