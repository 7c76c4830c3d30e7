import { File, Paths } from "expo-file-system";

/** The cache stays out of the phone's backups, and the system may empty it. */
type Folder = "document" | "cache";

function fileFor(key: string, folder: Folder): File {
  return new File(Paths[folder], `preference-${key.replace(/[^\w-]/g, "_")}.json`);
}

/** A small value that belongs to this device, readable before the first paint. */
export function readPreference<Value>(key: string, folder: Folder = "document"): Value | null {
  try {
    return JSON.parse(fileFor(key, folder).textSync());
  } catch {
    // Never written, or cut short by a crash: either way the default applies.
    return null;
  }
}

/** `null` removes the value. */
export function writePreference(key: string, value: unknown, folder: Folder = "document"): void {
  const file = fileFor(key, folder);
  try {
    if (value !== null) file.write(JSON.stringify(value));
    else if (file.exists) file.delete();
  } catch {
    // A full disk must not stop the edit or the zoom that led here.
  }
}
