import type { Storage } from "@nested-list-notes/sync/store/storage";
import { createAsyncStorage } from "@react-native-async-storage/async-storage";

export interface AccountAddress {
  serverUrl: string;
  userId: string;
}

/** One name for each server and account. On a phone it becomes a file's name. */
export function storageName({ serverUrl, userId }: AccountAddress): string {
  const escaped = (text: string) =>
    text.replace(/[^a-z\d-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
  return `outline-${escaped(userId)}-${escaped(serverUrl)}`;
}

export function accountStorage(address: AccountAddress): Storage {
  return createAsyncStorage(storageName(address));
}
