import { readFileSync } from "node:fs";
import { PASSWORD } from "./support/account";
import { test } from "./support/account-fixtures";
import { expect, PHONE } from "./support/fixtures";
import {
  button,
  expectSignedIn,
  field,
  shown,
  signIn,
  storedOnDevice,
  tab,
  tokenOf,
} from "./support/page";

const ACCOUNT = "/settings/account";

test("a name stays text, reaches the other device, and shows offline", async ({
  account,
  openDevice,
}) => {
  const other = await openDevice({ path: ACCOUNT });
  const page = await openDevice({ ...PHONE, path: "/settings", serviceWorkers: "block" });
  await button(page, /^Account, /).click();
  await button(page, /^Name/).click();
  await field(page, "Display name").fill("<b>x</b>");
  await button(page, "Save").click();
  await expect(button(page, /^Name/)).toContainText("<b>x</b>");
  await expect(button(other, /^Name/)).toContainText("<b>x</b>");

  await account.call("PATCH", "/account", { displayName: "<b>x</b>\nand y" });
  await expect(button(page, /^Name/)).toContainText("<b>x</b> and y");
  await page.context().route(
    (url) => /^\/(account|sync)/.test(url.pathname),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(shown(page, "from the last contact")).toBeVisible();
  await expect(button(page, /^Name/)).toContainText("<b>x</b> and y");
});

test("the address is verified, then changed", async ({ account, mailbox, openDevice }) => {
  const page = await openDevice({ ...PHONE, path: ACCOUNT });
  await button(page, "Verify your address").click();
  const first = await mailbox.takeCode(account.email, "Verify");
  await button(page, "Send again").click();
  const second = await mailbox.takeCode(account.email, "Verify");
  await field(page, "Code").fill(first);
  await button(page, "Verify").click();
  await expect(shown(page, "wrong or no longer valid")).toBeVisible();
  await field(page, "Code").fill(second);
  await button(page, "Verify").click();
  await button(page, /^E-mail.*Verified/).click();

  const email = `new-${account.email}`;
  await field(page, "New e-mail").fill(email);
  await field(page, "Password").fill("not the password");
  await button(page, "Continue").click();
  await expect(shown(page, "That password is wrong.")).toBeVisible();
  await field(page, "Password").fill(PASSWORD);
  await button(page, "Continue").click();
  await field(page, "Code").fill(await mailbox.takeCode(email, "new address"));
  await button(page, "Change address").click();
  await expect(button(page, /^E-mail/)).toContainText(email);
  await mailbox.take(account.email, "address was changed");
  await button(page, "Back").click();
  await tab(page, "Settings").click();
  await expect(button(page, `Account, ${email}`)).toBeVisible();
});

test("a new password signs out the other device, which clears its copy", async ({
  account,
  openDevice,
}) => {
  await account.seed(["Private words"]);
  const other = await openDevice();
  await expect.poll(() => storedOnDevice(other)).toContain("Private words");
  const page = await openDevice({ path: `${ACCOUNT}/password` });
  await field(page, "Current password").fill(PASSWORD);
  await field(page, "New password").fill("correct horse battery staple");
  await button(page, "Save").click();
  await expect(shown(page, "Password saved")).toBeVisible();

  await expect(shown(other, "signed out from another device")).toBeVisible();
  expect(await storedOnDevice(other)).not.toContain("Private words");
  await signIn(other, account.email, "correct horse battery staple");
  await expect(shown(other, "Private words")).toBeVisible();
});

test("devices are signed out one at a time, or all at once", async ({ account, openDevice }) => {
  const other = await openDevice({ account: null });
  await signIn(other, account.email);
  await expectSignedIn(other);
  const page = await openDevice({ ...PHONE, path: `${ACCOUNT}/devices` });
  await expect(shown(page, /Web · Last used/)).toBeVisible();
  await button(page, /^Sign out Chrome/).click();
  await expect(shown(other, "signed out from another device")).toBeVisible();
  await button(page, "Sign out all other devices").click();
  await expect(shown(page, "No other device is signed in.")).toBeVisible();
  await expect(account.pull()).rejects.toThrow("signed_out");
});

test("the content is counted and downloaded with the account's details", async ({
  account,
  openDevice,
}) => {
  const ids = await account.seed([
    { content: "Trip #travel", children: [{ content: "Pack", kind: "task" }] },
    { content: "Old #gone", children: ["Older"] },
  ]);
  await account.write([{ id: ids["Old #gone"], deleted: true }]);
  const page = await openDevice({ path: ACCOUNT });
  for (const name of ["Items: 2", "Tasks: 1", "Tags: 1", "Saved searches: 0"]) {
    await expect(page.getByRole("group", { name })).toBeVisible();
  }
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    button(page, "Download my data").click(),
  ]);
  const file = readFileSync(await download.path(), "utf8");
  expect(JSON.parse(file).account).toMatchObject({
    email: account.email,
    hasPassword: true,
    devices: [{}, {}],
  });
  expect(file).toContain("Trip #travel");
  expect(file).not.toContain(await tokenOf(page));
});
