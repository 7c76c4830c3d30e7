import { PASSWORD, TestAccount } from "./support/account";
import { test } from "./support/account-fixtures";
import { expect, expectAccessible, PHONE } from "./support/fixtures";
import {
  button,
  endSession,
  expectSignedIn,
  field,
  shown,
  signIn,
  storedOnDevice,
  tab,
  tokenOf,
} from "./support/page";

const textsOf = async (account) => (await account.pull()).items.map(({ content }) => content);

async function statusOf({ url }, token) {
  return (await fetch(`${url}/account`, { headers: { authorization: `Bearer ${token}` } })).status;
}

async function typeItem(page, text) {
  await button(page, "Add item").first().click();
  await expect(page.getByRole("textbox", { name: "Item text" })).toBeFocused();
  await page.keyboard.type(text);
  await page.keyboard.press("Escape");
}

/** A device that has loaded all of the app, and then lost its network. */
async function openOffline(openDevice) {
  const page = await openDevice({ path: "/settings", serviceWorkers: "block" });
  await expect(button(page, /^Account, /)).toBeVisible();
  await tab(page, "Outline").click();
  await typeItem(page, "Written online");
  await page.context().setOffline(true);
  await typeItem(page, "Written offline");
  return page;
}

async function askToSignOut(page) {
  await tab(page, "Settings").click();
  await button(page, "Sign out").click();
  await expect(shown(page, "Sign out of this device?")).toBeVisible();
  await button(page, "Sign out").click();
}

test("signing out sends what waits, ends the token and leaves nothing on the device", async ({
  account,
  server,
  openDevice,
}) => {
  const page = await openDevice();
  const token = await tokenOf(page);
  await typeItem(page, "Private words");
  await askToSignOut(page);
  await expect(button(page, "Create account")).toBeVisible();
  await expect.poll(() => statusOf(server, token)).toBe(401);
  expect(await textsOf(account)).toEqual(["Private words"]);
  await expect.poll(() => storedOnDevice(page)).not.toContain(token);
  const stored = await storedOnDevice(page);
  for (const trace of ["Private words", account.email]) expect(stored).not.toContain(trace);
});

test("offline, it says what would be lost, and the token ends at the next contact", async ({
  server,
  openDevice,
}) => {
  const page = await openOffline(openDevice);
  const token = await tokenOf(page);
  await askToSignOut(page);
  await expect(shown(page, /\d changes? would be lost/)).toBeVisible();
  await expectAccessible(page);
  await button(page, "Stay signed in").click();
  await askToSignOut(page);
  await button(page, "Sign out anyway").click();
  await expect(button(page, "Create account")).toBeVisible();
  expect(await statusOf(server, token)).toBe(200);
  await page.context().setOffline(false);
  await expect.poll(() => statusOf(server, token)).toBe(401);
});

test("after a 401 unsent work waits for its own account, and another sees none of it", async ({
  account,
  server,
  openDevice,
}) => {
  const page = await openOffline(openDevice);
  await endSession(page, server);
  await page.context().setOffline(false);
  await expect(shown(page, /session has ended.*waits? here/)).toBeVisible();
  await Promise.all([
    page.waitForEvent("download"),
    button(page, "Export what is on this device").click(),
  ]);

  const second = await TestAccount.signUp(server.url);
  await signIn(page, second.email);
  await expect(shown(page, "Tap + to add your first item")).toBeVisible();
  await tab(page, "Settings").click();
  await expect(button(page, `Account, ${second.email}`)).toBeVisible();
  await askToSignOut(page);
  await signIn(page, account.email);
  await expect.poll(() => textsOf(account)).toContain("Written offline");
  expect(await textsOf(second)).toEqual([]);
});

test("signing out in one tab signs out the other", async ({ openDevice }) => {
  const first = await openDevice();
  await expectSignedIn(first);
  const second = await first.context().newPage();
  await second.goto("/");
  await askToSignOut(second);
  await expect(button(first, "Create account")).toBeVisible();
});

test("/delete-account deletes from a signed-out browser, and a device that returns clears its copy", async ({
  account,
  openDevice,
}) => {
  await account.seed(["Private words", "More"]);
  const away = await openOffline(openDevice);

  const page = await openDevice({ ...PHONE, account: null, path: "/delete-account" });
  await expect(page.getByRole("heading", { name: "Delete your account" })).toBeVisible();
  await signIn(page, account.email);
  await expect(shown(page, /^\d items$/)).toBeVisible();
  await Promise.all([page.waitForEvent("download"), button(page, "Download my data").click()]);
  await button(page, "Delete my account").click();
  await expect(shown(page, "Enter your password.")).toBeVisible();
  await field(page, "Password").fill(PASSWORD);
  await button(page, "Delete my account").click();

  await away.context().setOffline(false);
  for (const device of [page, away]) {
    await expect(shown(device, "The account was deleted")).toBeVisible();
    const stored = await storedOnDevice(device);
    for (const trace of ["Private words", "Written", account.email])
      expect(stored).not.toContain(trace);
  }
  await signIn(page, account.email);
  await expect(page.getByRole("alert")).toContainText("wrong");
});
