import { File, Paths } from "expo-file-system";

function fileFor(key: string): File {
  return new File(Paths.document, `preference-${key.replace(/[^\w-]/g, "_")}.json`);
}

/** A small value that belongs to this device, readable before the first paint. */
export function readPreference<Value>(key: string): Value | null {
  try {
    return JSON.parse(fileFor(key).textSync());
  } catch {
    // Never written, or cut short by a crash: either way the default applies.
    return null;
  }
}

/** `null` removes the value. */
export function writePreference(key: string, value: unknown): void {
  const file = fileFor(key);
  try {
    if (value !== null) file.write(JSON.stringify(value));
    else if (file.exists) file.delete();
  } catch {
    // A full disk must not stop the edit or the zoom that led here.
  }
}
