import { PASSWORD } from "./support/account";
import { expect, test } from "./support/fixtures";
import { expectOutline } from "./support/organising";
import { button, field, shown, tab } from "./support/page";
import { row, sheet, siblings } from "./support/zoom";

// No test here clicks, or puts the focus anywhere but by a key.

async function press(page, ...keys) {
  for (const key of keys) await page.keyboard.press(key);
}

/** Presses Tab until `target` has the focus. No stop on the way may be hidden. */
async function tabTo(target) {
  await expect(target).toBeVisible();
  const state = (element) => {
    if (document.activeElement.closest('[aria-hidden="true"]')) return "on a hidden control";
    return document.activeElement === element ? "there" : "on the way";
  };
  for (let stops = 0; stops < 50 && (await target.evaluate(state)) === "on the way"; stops++) {
    await press(target.page(), "Tab");
  }
  expect(await target.evaluate(state)).toBe("there");
}

async function activate(target) {
  await tabTo(target);
  await press(target.page(), "Enter");
}

test("signing in after a wrong password, and writing the first items", async ({
  account,
  openDevice,
}) => {
  const page = await openDevice({ account: null });
  await tabTo(field(page, "E-mail"));
  await page.keyboard.type(`${account.email}\n`);
  await expect(field(page, "Password")).toBeFocused();
  await page.keyboard.type("wrong\n");
  await expect(page.getByRole("alert")).toContainText("wrong");
  await expect(field(page, "Password")).toBeFocused();
  await press(page, "ControlOrMeta+a");
  await page.keyboard.type(`${PASSWORD}\n`);

  await expect(shown(page, "Tap + to add your first item")).toBeVisible();
  await activate(button(page, "Add item"));
  await expect(page.getByRole("textbox", { name: "Item text" })).toBeFocused();
  await press(page, "a", "Enter", "b", "Tab");
  await expectOutline(account, "a(b)");
});

test("Details takes a date from the calendar, drops a tag and gives the focus back", async ({
  account,
  openDevice,
}) => {
  await account.seed(["Rent #old"]);
  const page = await openDevice({ time: "2027-01-31T12:00:00" });
  await activate(button(page, "Details of Rent #old"));
  await activate(button(page, /^Due date:/));
  for (const [key, day] of [
    ["PageDown", "28 February"],
    ["ArrowRight", "1 March"],
    ["ArrowDown", "8 March"],
    ["ArrowLeft", "7 March"],
    ["ArrowUp", "28 February"],
    ["PageUp", "28 January"],
  ]) {
    await press(page, key);
    await expect(button(page, new RegExp(`\\b${day} 2027`))).toBeFocused();
  }
  await press(page, "Shift+Tab", "Enter");
  await expect(button(page, "Next year")).toBeFocused();
  await press(page, "Tab", "Enter");
  await expect(button(page, /^Due date:.* 28 Jan 2028/)).toBeFocused();

  await activate(button(page, "Remove tag #old"));
  await expect(button(page, "Add tag")).toBeFocused();
  await press(page, "Escape");
  await expect(button(page, "Details of Rent")).toBeFocused();
});

test("after a delete from Details, the focus is on the row above", async ({
  account,
  openDevice,
}) => {
  await account.seed(["a", "b", "c"]);
  const page = await openDevice();
  await tabTo(row(page, "a"));
  for (const text of ["b", "c"]) {
    await press(page, "ArrowDown");
    await activate(button(page, `Details of ${text}`));
    await activate(button(page, "Delete"));
    await expect(button(page, "Details of a")).toBeFocused();
  }
  await expectOutline(account, "a");
});

test("Tab leaves a long outline after one row's controls, in both directions", async ({
  account,
  openDevice,
}) => {
  await account.write(siblings(200));
  const page = await openDevice();
  await tabTo(row(page, "row 1"));
  await press(page, "ArrowDown", "ArrowDown", "Shift+Tab");
  await expect(button(page, "Page menu")).toBeFocused();
  await press(page, "Tab", "ArrowDown", "ArrowDown", "Tab", "Tab");
  await expect(button(page, "Details of row 3")).toBeFocused();
  await press(page, "Tab");
  await expect(button(page, "Add item")).toBeFocused();
});

test("a sheet with a field, also one that took another's place, gives the focus back", async ({
  account,
  openDevice,
}) => {
  await account.seed(["a", "b"]);
  const page = await openDevice();
  await tabTo(row(page, "a"));
  await press(page, "ArrowDown", "ControlOrMeta+j");
  await expect(field(page, "Find an item")).toBeFocused();
  await press(page, "Escape");
  await expect(row(page, "b")).toBeFocused();

  await activate(button(page, "Details of b"));
  await activate(button(sheet(page), "Move to…"));
  await expect(field(page, "Find an item")).toBeFocused();
  await press(page, "Escape");
  await expect(button(page, "Details of b")).toBeFocused();
});

test("Tab goes through search results in order, past the edge of the view", async ({
  account,
  openDevice,
}) => {
  await account.write(siblings(60));
  const page = await openDevice({ path: "/search" });
  await expect(page).toHaveTitle("Search – Nested List Notes");
  await tabTo(page.getByRole("searchbox"));
  await page.keyboard.type("row");
  const result = (number) => button(page, new RegExp(`^row ${number} `));
  await tabTo(result(1));
  for (let number = 2; number <= 40; number++) {
    await expect(result(number)).toBeAttached();
    await press(page, "Tab");
    await expect(result(number)).toBeFocused();
  }
});

test("saved searches are reordered, renamed and run", async ({ account, openDevice }) => {
  await account.saveSearches(["A", "B", "C"]);
  const page = await openDevice({ path: "/search" });
  await tabTo(tab(page, "Outline"));
  await press(page, "ArrowLeft", "ArrowLeft", "Space");
  await activate(button(page, "Options for C"));
  await activate(button(page, "Move up"));
  await expect(shown(page, "Position 2 of 3")).toBeVisible();
  await press(page, "Enter");
  await expect(button(page, "Move down")).toBeFocused();
  await activate(button(page, "Rename"));
  await expect(field(page, "Name")).toBeFocused();
  await press(page, "ControlOrMeta+a", "Z", "Enter");
  await expect(page.getByRole("listitem")).toHaveText([/^Z/, "A", "B"]);
  await expect(button(page, "Options for Z")).toBeFocused();
  await press(page, "Shift+Tab", "Enter");
  await expect(page.getByRole("searchbox")).toHaveValue("C");
});

test("a page takes the focus, and going back returns it to the row that opened it", async ({
  openDevice,
}) => {
  const page = await openDevice({ path: "/settings" });
  await activate(button(page, /^Account, /));
  await expect(page.getByRole("heading", { name: "Account" })).toBeFocused();
  await activate(button(page, /^Name/));
  await expect(field(page, "Display name")).toBeFocused();
  await page.keyboard.type("Me\n");
  await expect(button(page, /^Name.*Me/)).toBeFocused();
  await activate(button(page, "Verify your address"));
  await expect(field(page, "Code")).toBeFocused();
  await page.keyboard.type("123\n");
  await expect(page.getByRole("alert")).toContainText("8 digits");
  await press(page, "4");
  await expect(field(page, "Code")).toHaveValue("1234");
  await activate(button(page, "Back"));
  await expect(button(page, "Verify your address")).toBeFocused();
  await activate(button(page, "Back"));
  await expect(button(page, /^Account, /)).toBeFocused();

  await tabTo(button(page, "Export"));
  await Promise.all([page.waitForEvent("download"), press(page, "Enter")]);
  await expect(button(page, "Export")).toBeFocused();
});
