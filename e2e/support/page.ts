import { expect } from "@playwright/test";
import { PASSWORD } from "./account";

// Screens further down the stack stay in the page, hidden.
export const field = (page, name) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true });
export const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
export const button = (page, name) =>
  page.getByRole("button", { name, exact: typeof name === "string" });
export const tab = (page, name) => page.getByRole("tab", { name });

export async function signIn(page, email, password = PASSWORD) {
  await field(page, "E-mail").fill(email);
  await field(page, "Password").fill(password);
  await button(page, "Sign in").click();
}

export function expectSignedIn(page) {
  return expect(tab(page, "Outline")).toBeVisible();
}

export async function openDetails(page, text) {
  await button(page, `Details of ${text}`).click();
  return page.getByRole("dialog");
}

export function tokenOf(page) {
  return page.evaluate(() => JSON.parse(localStorage.session).token);
}

/** Ends the page's session on the server, behind its back. */
export async function endSession(page, server) {
  const headers = { authorization: `Bearer ${await tokenOf(page)}` };
  await fetch(`${server.url}/auth/signout`, { method: "POST", headers });
}

/** All that the browser stores for the app, as text. */
export async function storedOnDevice(page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

export const GROUNDS = { light: "rgb(251, 250, 248)", dark: "rgb(27, 25, 24)" };
