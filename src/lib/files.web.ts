import { getDocumentAsync } from "expo-document-picker";
import type { PickedFile } from "./picked-file";

/** Safari starts reading a download only after it has asked the user. */
const DOWNLOAD_START_MS = 60_000;

/** A download is the user's own, and the app keeps no copy. */
export function discardSavedFile(): void {}

export async function saveFile(name: string, bytes: Uint8Array, type: string): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return null;
  const { file, uri } = asset;
  return {
    size: file.size,
    read: async () => new Uint8Array(await file.arrayBuffer()),
    release: () => URL.revokeObjectURL(uri),
  };
}
