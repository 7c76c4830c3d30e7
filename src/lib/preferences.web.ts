export function readPreference<Value>(key: string): Value | null {
  return JSON.parse(localStorage.getItem(key) ?? "null");
}

export function writePreference(key: string, value: unknown): void {
  try {
    if (value === null) localStorage.removeItem(key);
    else localStorage.setItem(key, JSON.stringify(value));
  } catch {
    // A full disk must not stop the edit or the zoom that led here.
  }
}
