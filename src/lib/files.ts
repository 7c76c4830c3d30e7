import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { PickedFile } from "./picked-file";

/** An Android app may read a shared file after the share sheet has closed, so it can't go at once. */
const shared = new Directory(Paths.cache, "shared");

/** Removes the app's copy of what it last offered to the share sheet. */
export function discardSavedFile(): void {
  if (shared.exists) shared.delete();
}

/** Offers a file to the share sheet. */
export async function saveFile(name: string, bytes: Uint8Array, type: string): Promise<void> {
  discardSavedFile();
  shared.create();
  const file = new File(shared, name);
  file.create();
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: type });
}

/** Any type can be picked: phones know none for OPML, and would grey those files out. */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return null;
  // The picker's own copy, in the cache.
  const file = new File(asset.uri);
  return { size: file.size, read: () => file.bytes(), release: () => file.delete() };
}
