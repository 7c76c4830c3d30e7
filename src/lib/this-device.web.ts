import type { DeviceDescription } from "@nested-list-notes/sync/account-api";

// In order, since each also names those after it.
const BROWSERS = {
  Edg: "Edge",
  OPR: "Opera",
  Firefox: "Firefox",
  FxiOS: "Firefox",
  CriOS: "Chrome",
  Chrome: "Chrome",
  Safari: "Safari",
};
const SYSTEMS = {
  iPhone: "iPhone",
  iPad: "iPad",
  Android: "Android",
  CrOS: "ChromeOS",
  Windows: "Windows",
  Macintosh: "Mac",
  Linux: "Linux",
};

function firstNamed(names: Record<string, string>): string | undefined {
  return Object.entries(names).find(([mark]) => navigator.userAgent.includes(mark))?.[1];
}

/** A built web app comes from its server; under Metro it is told where that is. */
export function defaultServerUrl(): string {
  return (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || location.origin;
}

export function describeDevice(): DeviceDescription {
  const name = [firstNamed(BROWSERS), firstNamed(SYSTEMS)].filter(Boolean).join(", ");
  return { name, platform: "web" };
}
