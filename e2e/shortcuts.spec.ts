import { test as base, expect } from "./support/fixtures";
import { bullet, edit, expectOutline, row, sketch } from "./support/organising";

const test = base.extend({
  /** Seeds an outline and opens it with the caret at the end of one row. */
  editing: async ({ account, openDevice }, use) =>
    use(async (drawing, text) => {
      const ids = await account.seed(sketch(drawing));
      const page = await openDevice();
      await edit(page, text);
      const press = (key) => page.keyboard.press(key.replace("Mod", "ControlOrMeta"));
      return { page, ids, press };
    }),
});

test("⌘↵ makes a note a task, and then ticks and unticks it", async ({ editing }) => {
  const { page, press } = await editing("a", "a");
  for (const checked of [false, true, false]) {
    await press("Mod+Enter");
    await expect(page.getByRole("checkbox")).toBeChecked({ checked });
  }
  await expect(page.getByRole("treeitem")).toHaveCount(1);
});

test("⌘. zooms in and ⌘, zooms out, and typing carries on", async ({ account, editing }) => {
  const { page, ids, press } = await editing("a(b)", "b");
  await press("Mod+.");
  await expect(page).toHaveURL(`/item/${ids.b}`);
  await press("1");
  await press("Mod+,");
  await expect(page).toHaveURL(`/item/${ids.a}`);
  await press("2");
  await expectOutline(account, "a(b12)");
});

test("⌘F searches, and shortcuts leave the search field alone", async ({ account, editing }) => {
  const { page, press } = await editing("a", "a");
  await press("1");
  await press("Mod+f");
  await expect(page.locator("input:focus")).toBeVisible();
  await page.keyboard.type("x");
  await press("Mod+z");
  await expect(page.locator("input:focus")).toHaveValue("");
  await expectOutline(account, "a1");
});

test("⌘K moves, and no shortcut works behind its sheet", async ({ account, editing }) => {
  const { page, press } = await editing("attic box", "box");
  await press("Mod+k");
  const picker = page.getByRole("dialog", { name: "Move to…" });
  await picker.getByRole("button", { name: "Close" }).focus();
  await press("Mod+ArrowUp");
  await expect(page.locator("[data-item-id]")).toHaveText(["attic", "box"]);
  await picker.locator("input").fill("attic");
  await press("Enter");
  await expectOutline(account, "attic(box)");
});

test("⌘↑, ⌘↓, Tab and Shift-Tab move the row and keep the caret", async ({ account, editing }) => {
  const { press } = await editing("a b xz(c)", "xz");
  await press("ArrowLeft");
  for (const key of ["Mod+ArrowUp", "Mod+ArrowUp", "Mod+ArrowUp", "Tab", "1"]) await press(key);
  await expectOutline(account, "x1z(c) a b");
  for (const key of ["Mod+ArrowDown", "Tab", "2"]) await press(key);
  await expectOutline(account, "a(x12z(c)) b");
  for (const key of ["Shift+Tab", "3"]) await press(key);
  await expectOutline(account, "a x123z(c) b");
});

test("⌘Z undoes typing and commands, and ⇧⌘Z redoes them", async ({ account, editing }) => {
  const { page, press } = await editing("a", "a");
  for (const key of ["Enter", "b", "Tab"]) await press(key);
  for (const drawing of ["a b", "a _", "a"]) {
    await press("Mod+z");
    await expectOutline(account, drawing);
  }
  for (let step = 0; step < 3; step++) await press("Mod+Shift+z");
  await page.keyboard.type("c");
  await expectOutline(account, "a(bc)");
});

test("⌘Z leaves alone what another device has changed since", async ({ account, editing }) => {
  const { page, ids, press } = await editing("a", "a");
  await press("1");
  await expectOutline(account, "a1");
  await account.write([{ id: ids.a, content: "theirs" }]);
  await expect(bullet(page, "theirs")).toBeVisible();
  await press("Mod+z");
  await expect(page.getByText("changed on another device")).toBeVisible();
  await expect(bullet(page, "theirs")).toBeVisible();
});

test("edits stay inside the zoom, and an undo outside it comes into view", async ({
  account,
  editing,
}) => {
  const { page, press } = await editing("a(b) c(d)", "d");
  await press("1");
  await bullet(page, "a").click();
  await edit(page, "b");
  await press("Shift+Tab");
  await press("Mod+z");
  await expect(bullet(page, "d")).toBeInViewport();
  await expectOutline(account, "a(b) c(d)");
});

test("outside the editor, Tab moves the focus and shortcuts act on the focused row", async ({
  account,
  editing,
}) => {
  const { page, press } = await editing("a b c", "c");
  await press("Escape");
  await expect(row(page, "c")).toBeFocused();
  await press("Mod+ArrowUp");
  await press("Mod+ArrowUp");
  await press("Tab");
  await expect(bullet(page, "c")).toBeFocused();
  await expectOutline(account, "c a b");
});

test("Tab does nothing while an input method is composing", async ({ editing }) => {
  const { page } = await editing("a b", "b");
  const tab = { key: "Tab", bubbles: true, cancelable: true };
  const last = page.getByRole("treeitem").last();
  await page.locator(":focus").dispatchEvent("keydown", { ...tab, isComposing: true });
  await expect(last).toHaveAttribute("aria-level", "1");
  await page.locator(":focus").dispatchEvent("keydown", tab);
  await expect(last).toHaveAttribute("aria-level", "2");
});

test("Settings lists the shortcuts", async ({ openDevice }) => {
  const page = await openDevice({ path: "/settings/shortcuts" });
  await expect(page.getByText("Move to…").locator("xpath=../..")).toContainText(/(Ctrl \+|⌘) K/);
});
