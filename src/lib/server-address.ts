/** An address as typed, in the one form that names its server; null when it is none. */
export function parseServerUrl(typed: string): string | null {
  const text = typed.trim();
  try {
    const url = new URL(text.includes("://") ? text : `https://${text}`);
    return /^https?:$/.test(url.protocol) && !url.username && !/\s/.test(text) ? url.origin : null;
  } catch {
    return null;
  }
}
