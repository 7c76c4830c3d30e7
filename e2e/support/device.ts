import type { Browser, BrowserContext, BrowserContextOptions } from "@playwright/test";
import type { TestAccount } from "./account";

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };
export const DESKTOP = { viewport: { width: 1280, height: 800 } };

/** A browser profile of its own: signed in to `account` with a new token, or signed out. */
export async function newDevice(
  browser: Browser,
  serverUrl: string,
  account: TestAccount | null,
  options: BrowserContextOptions = {},
): Promise<BrowserContext> {
  const entered = await account?.signIn();
  const session = entered && {
    serverUrl,
    token: entered.token,
    userId: entered.userId,
    email: entered.email,
  };
  const localStorage = session ? [{ name: "session", value: JSON.stringify(session) }] : [];
  return browser.newContext({
    baseURL: serverUrl,
    locale: "en-GB",
    storageState: { cookies: [], origins: [{ origin: serverUrl, localStorage }] },
    ...DESKTOP,
    ...options,
  });
}
