import which from "which";

/** CHROMIUM_PATH, or the first browser found on PATH; `undefined` where there is none. */
export const chromiumPath =
  process.env.CHROMIUM_PATH ??
  ["chromium", "chromium-browser", "google-chrome"]
    .map((name) => which.sync(name, { nothrow: true }) ?? undefined)
    .find(Boolean);

export const launchOptions = { executablePath: chromiumPath };
