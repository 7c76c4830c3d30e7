import { keyAt } from "./support/account";
import { expect, PHONE, test } from "./support/fixtures";
import {
  breadcrumb,
  chain,
  crumb,
  row,
  rowNames,
  scroller,
  scrollToRow,
  siblings,
  title,
  topOf,
} from "./support/zoom";

test("50,000 rows mount fewer than 100, at the start and at the end", async ({
  account,
  openDevice,
}) => {
  await account.write(siblings(50_000));
  const page = await openDevice();
  await expect(row(page, "row 1")).toBeVisible({ timeout: 30_000 });
  expect((await rowNames(page)).length).toBeLessThan(100);
  await page.getByRole("button", { name: "Add item" }).click();
  await page.keyboard.type("last");
  await expect(row(page, "last")).toBeInViewport();
  await expect(row(page, "row 50000")).toBeInViewport();
  expect((await rowNames(page)).length).toBeLessThan(100);

  await scroller(page).evaluate((view) => {
    view.scrollTop = 0;
  });
  await expect(row(page, "row 1")).toBeInViewport();
});

test("fast scrolling past the window's ends leaves no gaps, and rows stay in reading order", async ({
  account,
  openDevice,
}) => {
  await account.write(siblings(2000));
  const page = await openDevice({ ...PHONE, path: "/item/row-1200" });
  await crumb(page, "Root").tap();
  await topOf(page, "row 1200");
  expect(await scrollToRow(page, "row 700", -1)).toBe(0);
  expect(await scrollToRow(page, "row 1701")).toBe(0);
  const numbers = (await rowNames(page)).map((name) => Number(/\d+/.exec(name)[0]));
  expect(numbers).toEqual([...numbers].sort((a, b) => a - b));
});

test("a pull never moves the view, and the breadcrumb follows renames and moves", async ({
  account,
  openDevice,
}) => {
  const other = { id: "other", content: "Other", parentId: null, sortKey: keyAt(1) };
  await account.write([...chain(2), other, ...siblings(600, "level-2")]);
  const page = await openDevice({ path: "/item/level-2" });
  await expect(title(page)).toHaveText("level-2");
  await scrollToRow(page, "row 300");
  const top = await topOf(page, "row 300");
  const aboveView = [284, 285, 286];
  const atTopOfView = Array.from({ length: 8 }, (_, index) => 287 + index);

  const added = Array.from({ length: 700 }, (_, index) => ({
    id: `new-${index}`,
    content: "new",
    parentId: "row-5",
    sortKey: keyAt(index),
  }));
  const pulls = [
    added,
    [
      { id: "row-5", collapsed: true },
      { id: "row-10", deleted: true },
    ],
    aboveView.map((number) => ({ id: `row-${number}`, content: "taller\n".repeat(9) })),
    [{ id: "level-2", content: "A title that takes\nthree\nlines" }],
    atTopOfView.map((number) => ({ id: `row-${number}`, parentId: "other", sortKey: keyAt(0) })),
    [{ id: "level-1", parentId: "other", sortKey: keyAt(0) }],
  ];
  for (const [index, changes] of pulls.entries()) {
    await account.write([...changes, { id: "level-1", content: `pull ${index}` }]);
    await expect(crumb(page, `pull ${index}`)).toBeVisible();
    expect(await topOf(page, "row 300")).toBe(top);
  }
  await expect(breadcrumb(page)).toContainText("Root›Other›pull 5›A title");

  await page.getByRole("tab", { name: "Settings" }).click();
  await account.write([{ id: "row-20", deleted: true }]);
  await page.getByRole("tab", { name: "Outline" }).click();
  expect(await topOf(page, "row 300")).toBe(top);
});

test("rows deeper than the screen is wide keep a readable width, and show their level", async ({
  account,
  openDevice,
}) => {
  await account.write(chain(12));
  const page = await openDevice({ ...PHONE, viewport: { width: 320, height: 844 } });
  const deepest = row(page, "level-12");
  await expect(deepest).toHaveAttribute("aria-level", "12");
  await expect(deepest.getByText("12", { exact: true })).toBeVisible();
  const text = await deepest.locator("[dir=auto]", { hasText: "level-12" }).boundingBox();
  expect(text.width).toBeGreaterThan(150);
});

test("zooming out to the first row of a page that was left scrolled shows that row", async ({
  account,
  openDevice,
}) => {
  const ids = await account.seed(Array.from({ length: 100 }, (_, n) => `Line ${n}`));
  const page = await openDevice();
  const first = page.getByRole("treeitem", { name: "Line 0", exact: true });
  await first.hover();
  await page.mouse.wheel(0, 1200);
  await expect(first).toHaveCount(0);
  await page.getByRole("button", { name: "Jump to" }).click();
  await page.getByRole("dialog").locator("input").fill("Line 0");
  await page.getByRole("dialog").getByText("Line 0", { exact: true }).click();
  await expect(page).toHaveURL(new RegExp(ids["Line 0"]));
  await page
    .getByRole("navigation", { name: "Breadcrumb" })
    .getByRole("button", { name: "Root" })
    .click();
  await expect(first).toBeInViewport();
});

test("the wheel scrolls the outline from the margin beside it", async ({ account, openDevice }) => {
  await account.write(siblings(100));
  const page = await openDevice();
  await expect(row(page, "row 1")).toBeInViewport();
  await page.mouse.move(40, 300);
  await page.mouse.wheel(0, 1200);
  await expect(row(page, "row 40")).toBeInViewport();
});

test("the arrows walk and fold rows, past the edge of the view", async ({
  account,
  openDevice,
}) => {
  await account.write([...chain(2), ...siblings(60, "level-2")]);
  const page = await openDevice();
  await row(page, "level-1").press("ArrowDown");
  await page.keyboard.press("ArrowLeft");
  await expect(row(page, "row 1")).toBeHidden();
  await page.keyboard.press("ArrowRight");
  for (let number = 1; number <= 30; number++) {
    await expect(page.locator(`[data-item-id=row-${number}]`)).toBeAttached();
    await page.keyboard.press("ArrowDown");
  }
  await page.keyboard.press("ArrowUp");
  await expect(row(page, "row 29")).toBeFocused();
  await expect(row(page, "row 29")).toBeInViewport();
});
