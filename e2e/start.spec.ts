import { keyAt, TestAccount } from "./support/account";
import { DESKTOP, expect, PHONE, test } from "./support/fixtures";
import { button, shown, signIn, storedOnDevice } from "./support/page";
import { bullet, chain, row, rowNames, scrollToRow, siblings, title, topOf } from "./support/zoom";

const AWAY = "/health";
const earlyView = (page) => page.locator("[aria-busy=true]");
const recordKey = (page) =>
  page.evaluate(() => Object.keys(localStorage).find((key) => key.endsWith("last-view")));
const record = async (page) =>
  page.evaluate((key) => localStorage.getItem(key), await recordKey(page));

/** A device that shows `level-2`, which holds enough rows to be worth an early view. */
async function openLarge(account, openDevice, options = {}) {
  const other = { id: "other", content: "Other", parentId: "level-1", sortKey: keyAt(1) };
  await account.write([...chain(2), other, ...siblings(2000, "level-2")]);
  const page = await openDevice({ path: "/item/level-2", ...options });
  await expect(row(page, "row 1")).toBeVisible();
  await expect(button(page, /synced/i)).toBeVisible();
  return page;
}

/** Starts the app anew, while a tab that doesn't answer has the store. Returns the way to close that. */
async function restartHeld(page, path = "/") {
  await page.goto(AWAY);
  const holder = await page.context().newPage();
  await holder.goto(AWAY);
  await holder.evaluate(async () => {
    const { name } = (await indexedDB.databases()).find(({ name }) => name.endsWith("-lock"));
    const request = indexedDB.open(name);
    await new Promise((resolve) => request.addEventListener("success", resolve));
    globalThis.lock = request.result;
  });
  await page.bringToFront();
  await page.goto(path);
  return async () => {
    await holder.close();
    await expect(button(page, /synced/i)).toBeVisible();
  };
}

/** Each control in view: its name, its text and where it stands. */
function look(page) {
  return page.locator("button, [role=treeitem]").evaluateAll((controls) =>
    controls.flatMap((control) => {
      const { x, y, bottom } = control.getBoundingClientRect();
      const name = control.ariaLabel?.replace(/^Sync.*/, "Sync");
      const isInView = bottom > 0 && y < innerHeight - 60;
      return isInView
        ? `${name}: ${control.textContent} at ${Math.round(x)}, ${Math.round(y)}`
        : [];
    }),
  );
}

async function expectNoEarlyView(page) {
  await expect(page.getByRole("progressbar")).toBeVisible();
  expect(await rowNames(page)).toEqual([]);
}

for (const [name, device] of Object.entries({ phone: PHONE, desktop: DESKTOP })) {
  test(`on a ${name}, the early view looks like the outline that takes its place`, async ({
    account,
    openDevice,
  }) => {
    const page = await openLarge(account, openDevice, device);
    await account.write([
      { id: "row-61", content: 'see <a data-ref="other"></a> <b>soon</b> #plan' },
      { id: "row-1900", content: '<a data-ref="row-62"></a>' },
      { id: "row-1901", parentId: "row-63", sortKey: keyAt(0) },
      { id: "row-63", collapsed: true },
    ]);
    await scrollToRow(page, "row 60");
    await expect(button(page, "Expand row 63")).toBeVisible();
    const top = await topOf(page, "row 60");

    const release = await restartHeld(page);
    await expect(earlyView(page)).toBeAttached();
    expect(await topOf(page, "row 60")).toBe(top);
    const early = await look(page);
    expect(early.join()).toMatch(/see Other soon #plan.*1 backlink.*Expand row 63/);
    const element = await row(page, "row 60").elementHandle();

    await release();
    await expect(page).toHaveURL("/item/level-2");
    expect(await look(page)).toEqual(early);
    expect(await element.evaluate((it) => it.isConnected && it.ariaLabel)).toBe("row 60");
    expect(await scrollToRow(page, "row 300")).toBe(0);
  });
}

test("the early view turns down taps and keys with a word, and can be scrolled", async ({
  account,
  openDevice,
}) => {
  const page = await openLarge(account, openDevice);
  const { cursor } = await account.pull();
  const release = await restartHeld(page);
  await expect(row(page, "row 1")).toBeVisible();
  await page.keyboard.press("Control+Enter");
  await expect(shown(page, "Your outline was still opening")).toBeVisible();
  await bullet(page, "row 1").click();
  await row(page, "row 3").getByText("row 3").click();
  await row(page, "row 3").press("Enter");
  await button(page, "Add item").click();
  await page.getByRole("tab", { name: "Search" }).click();
  await expect(title(page)).toHaveText("level-2");
  await scrollToRow(page, "row 40");
  const top = await topOf(page, "row 40");

  await release();
  expect(await topOf(page, "row 40")).toBe(top);
  await expect(page.getByRole("textbox")).toHaveCount(0);
  expect((await account.pull()).cursor).toBe(cursor);
  await bullet(page, "row 40").click();
  await expect(title(page)).toHaveText("row 40");
});

test("a link to another page, or a step back to one, waits for the outline", async ({
  account,
  openDevice,
}) => {
  const page = await openLarge(account, openDevice);
  let release = await restartHeld(page, "/item/level-1");
  await expectNoEarlyView(page);
  await release();
  await expect(title(page)).toHaveText("level-1");

  await bullet(page, "level-2").click();
  await expect(title(page)).toHaveText("level-2");
  release = await restartHeld(page, AWAY);
  await page.evaluate(() => history.go(-1));
  await expect(earlyView(page)).toBeAttached();
  await page.goBack();
  await expectNoEarlyView(page);
  await release();
  await expect(title(page)).toHaveText("level-1");
});

test("a damaged record, or one of another version, only costs time", async ({
  account,
  openDevice,
}) => {
  const page = await openLarge(account, openDevice);
  await page.goto(AWAY);
  const [key, text] = [await recordKey(page), await record(page)];
  for (const spoilt of [
    text.slice(0, -9),
    JSON.stringify({ ...JSON.parse(text), chunk: "{}" }),
    JSON.stringify({ ...JSON.parse(text), format: 2 }),
  ]) {
    const release = await restartHeld(page, AWAY);
    await page.evaluate(([key, spoilt]) => localStorage.setItem(key, spoilt), [key, spoilt]);
    await page.goto("/");
    await expectNoEarlyView(page);
    await release();
    await expect(row(page, "row 1")).toBeVisible();
  }
});

test("the record loses erased text with the pull that tells of it", async ({
  account,
  openDevice,
}) => {
  const page = await openLarge(account, openDevice);
  await account.write([{ id: "row-3", content: "Private words" }]);
  await expect.poll(() => record(page)).toContain("Private words");
  await account.write([{ id: "row-3", deleted: true }]);
  await account.call("POST", "/items/erase", { ids: ["row-3"] });
  await expect(row(page, "Private words")).toBeHidden();
  expect(String(await record(page))).not.toContain("Private words");
});

test("the record goes with the content when another device signs this one out", async ({
  account,
  openDevice,
}) => {
  const page = await openLarge(account, openDevice);
  await page.goto(AWAY);
  expect(await record(page)).toContain("row 12");
  await account.call("DELETE", "/account/devices");
  await page.goto("/");
  await expect(button(page, "Create account")).toBeVisible();
  expect(await storedOnDevice(page)).not.toContain("row 12");
});

test("after an ended session, another account never sees the record", async ({
  account,
  server,
  openDevice,
}) => {
  const page = await openLarge(account, openDevice);
  await page.goto(AWAY);
  const token = await page.evaluate(() => JSON.parse(localStorage.session).token);
  const headers = { authorization: `Bearer ${token}` };
  await fetch(`${server.url}/auth/signout`, { method: "POST", headers });
  await page.goto("/");
  await signIn(page, (await TestAccount.signUp(server.url)).email);
  await expect(button(page, /synced/i)).toBeVisible();

  await page.addInitScript(() => {
    new MutationObserver(() => {
      globalThis.sawRows ||= document.querySelector("[role=treeitem]") !== null;
    }).observe(document, { childList: true, subtree: true });
  });
  await page.goto("/item/level-2");
  await expect(shown(page, "Item not found")).toBeVisible();
  expect(await page.evaluate("sawRows")).toBe(false);
});
