import { startMailbox } from "../../packages/server/test/support/mailbox";
import { startProvider } from "../../packages/server/test/support/open-id-provider";
import { PASSWORD } from "./account";
import { test as base, expect } from "./fixtures";
import { TestServer } from "./server";

function forWorker(start) {
  return [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const started = await start();
      await use(started);
      await started.stop();
    },
    { scope: "worker" },
  ];
}

/** Its server sends mail to a local SMTP server, and offers Apple and Google through a local OpenID one. */
export const test = base.extend({
  mailbox: forWorker(startMailbox),
  provider: forWorker(startProvider),
  server: [
    async ({ mailbox, provider }, use) => {
      const server = await new TestServer({ SMTP_URL: mailbox.url, ...provider.env }).start();
      await use(server);
      await server.dispose();
    },
    { scope: "worker" },
  ],
});

// Screens further down the stack stay in the page, hidden.
export const field = (page, name) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true });
export const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
export const button = (page, name) =>
  page.getByRole("button", { name, exact: typeof name === "string" });

export async function signIn(page, email, password = PASSWORD) {
  await field(page, "E-mail").fill(email);
  await field(page, "Password").fill(password);
  await button(page, "Sign in").click();
}

export function expectOutline(page) {
  return expect(page.getByRole("tab", { name: "Outline" })).toBeVisible();
}

/** All that the browser stores for the app, as text. */
export async function storedOnDevice(page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

export async function typeItem(page, text) {
  await button(page, "Add item").first().click();
  await expect(page.getByRole("textbox", { name: "Item text" })).toBeFocused();
  await page.keyboard.type(text);
  await page.keyboard.press("Escape");
}
