import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { PickedFile } from "./picked-file";

/** Offers a file to the share sheet. */
export async function saveFile(name: string, bytes: Uint8Array, type: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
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
