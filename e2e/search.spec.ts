import { expect, expectAccessible, PHONE, test } from "./support/fixtures";
import { centreOf, finger } from "./support/organising";
import { button, tab } from "./support/page";

const results = (page) => page.getByTestId("result").filter({ visible: true });
const savedRows = (page) => page.getByRole("listitem").filter({ has: page.getByTestId("grip") });

async function saveSearch(page, query, name) {
  await page.getByRole("searchbox").fill(query);
  await button(page, "Save search").click();
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await button(page, "Save").click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

const gripOf = (page, index) => centreOf(page.getByTestId("grip").nth(index));

const drags = {
  async mouse(page, from, to) {
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    await page.mouse.move(to.x, to.y, { steps: 12 });
    await page.mouse.up();
  },
  async touch(page, from, to) {
    const touch = await finger(page);
    await touch.down(from);
    await touch.moveTo(to, 12);
    await touch.up();
  },
};

for (const [pointer, drag] of Object.entries(drags)) {
  test(`acceptance check 9: saved searches dragged by ${pointer} keep their order on a new device`, async ({
    openDevice,
  }) => {
    const page = await openDevice(pointer === "touch" ? PHONE : {});
    await tab(page, "Search").click();
    for (const name of ["A", "B", "C"]) await saveSearch(page, `word ${name}`, name);
    await tab(page, "Saved").click();
    await expect(savedRows(page)).toHaveText([/^A/, /^B/, /^C/]);
    await drag(page, await gripOf(page, 2), await gripOf(page, 0));
    await expect(savedRows(page)).toHaveText([/^C/, /^A/, /^B/]);
    await tab(page, "Outline").click();
    await expect(button(page, "Sync: synced")).toBeVisible();

    const fresh = await openDevice();
    await tab(fresh, "Saved").click();
    await expect(savedRows(fresh)).toHaveText([/^C/, /^A/, /^B/]);
    await button(fresh, "B").click();
    await expect(fresh.getByRole("searchbox")).toHaveValue("word B");
  });
}

test("a saved search that is held at an edge scrolls a long list", async ({
  account,
  openDevice,
}) => {
  await account.saveSearches(Array.from({ length: 25 }, (_, index) => `S${index + 1}`));
  const page = await openDevice({ ...PHONE, path: "/saved" });
  const touch = await finger(page);
  for (const [from, to, y, end] of [
    [0, 24, 835, "S25"],
    [24, 0, 20, "S2"],
  ]) {
    const grip = await gripOf(page, from);
    await touch.down(grip);
    await touch.moveTo({ x: grip.x, y });
    // The held row comes fully into view only once the list has scrolled to its end.
    for (const name of [end, "S1"]) await expect(button(page, name)).toBeInViewport({ ratio: 1 });
    await touch.up();
    await expect(savedRows(page).nth(to)).toHaveText("S1");
  }
});

test("results come as you type, a tap zooms, and Back returns to them", async ({
  account,
  openDevice,
}) => {
  const ids = await account.seed([
    { content: "Paris", children: [{ content: "Eat", children: ["Café (.* Flore", "Cafeteria"] }] },
    "Decaf",
  ]);
  const page = await openDevice();
  await expect(button(page, "Zoom into Paris")).toBeVisible();
  await page.keyboard.press("Control+f");
  await expect(page.getByRole("searchbox")).toBeFocused();
  // The field selects its text one task after it takes the focus.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
  await page.keyboard.type("CAFE");
  await expect(results(page)).toHaveText([/Flore.*Paris.*Eat/, /Cafeteria/]);
  await expect(page.getByTestId("match")).toHaveText(["Café", "Cafe"]);

  await page.getByRole("searchbox").fill("(.*");
  await expect(results(page)).toHaveCount(1);
  await results(page).click();
  await expect(page).toHaveURL(`/item/${ids["Café (.* Flore"]}`);
  await page.goBack();
  await expect(page.getByRole("searchbox")).toHaveValue("(.*");
  await expect(results(page)).toHaveCount(1);

  await account.write([{ id: ids.Decaf, content: "Also (.*" }]);
  await expect(results(page)).toHaveCount(2);
});

test("a search can be held to the zoomed branch, and scrolls to its last result", async ({
  account,
  openDevice,
}) => {
  const children = Array.from({ length: 250 }, (_, index) => `Book ${index + 1}`);
  const ids = await account.seed(["Book shop", { content: "Shelf", children }]);
  const page = await openDevice({ path: `/item/${ids.Shelf}` });
  await tab(page, "Search").click();
  await page.getByRole("searchbox").fill("book");
  await expect(results(page).filter({ hasText: "Book shop" })).toBeVisible();
  await page.getByRole("checkbox", { name: "Only in “Shelf”" }).click();
  await expect(results(page).filter({ hasText: "Book shop" })).toBeHidden();

  await page.mouse.move(640, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(results(page).filter({ hasText: "Book 250" })).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await expect(page.getByText("250 results")).toBeVisible();
});

test("a page over the tabs leaves only a screenful of results mounted", async ({
  account,
  openDevice,
}) => {
  await account.seed(Array.from({ length: 500 }, (_, index) => `Book ${index}`));
  const page = await openDevice({ path: "/search" });
  await page.getByRole("searchbox").fill("book");
  for (const [tabName, opener] of [
    ["Search", "Tags"],
    ["Settings", /^Account, /],
  ]) {
    await tab(page, tabName).click();
    await button(page, opener).click();
    await button(page, "Back").click();
    await tab(page, "Search").click();
    await expect(results(page).first()).toContainText("Book 0");
    expect(await page.getByTestId("result").count()).toBeLessThan(30);
  }
});

test("filters narrow the results, and tags have counts and a colour that syncs", async ({
  account,
  openDevice,
}) => {
  const due = (dueDay) => ({ kind: "task" as const, dueAt: Date.parse(dueDay), dueDay });
  await account.seed([
    { content: "Fix the tap #home", ...due("2027-03-09") },
    { content: "Paint #home #Größe", ...due("2027-03-11") },
    { content: "Gone #home #old", deleted: true },
    "Idea #größe",
  ]);
  const page = await openDevice({ ...PHONE, time: "2027-03-10T12:00:00" });
  await tab(page, "Search").click();
  await button(page, "Tags").click();
  await expect(page.getByRole("button", { name: /^#/ })).toHaveText([
    "#größe2 items",
    "#home2 items",
  ]);
  await button(page, "Colour of #home").click();
  await page.getByRole("radio", { name: "Green" }).click();
  await button(page, "Close").click();
  await button(page, "#home, 2 items").click();
  await expect(results(page)).toHaveText([/Fix the tap/, /Paint/]);

  await button(page, "Filters").click();
  await page.getByRole("checkbox", { name: "#größe" }).click();
  await expect(results(page)).toHaveText([/Paint/]);
  await page.getByRole("radio", { name: "Any of them" }).click();
  await expect(results(page)).toHaveCount(3);
  await button(page, "Due from: Not set").click();
  await button(page, "Tomorrow").click();
  await expect(results(page)).toHaveText([/Paint/]);
  await expectAccessible(page);
  await button(page, "Clear filters").click();
  await page.getByRole("checkbox", { name: "Overdue" }).click();
  await button(page, "Show results").click();
  await expect(results(page)).toHaveText([/Fix the tap/]);
  await page.getByRole("checkbox", { name: "Done: Fix the tap" }).tap();
  await expect(page.getByText("Nothing found")).toBeVisible();
  await page.getByRole("checkbox", { name: "Overdue", checked: true }).click();
  await expect(page.getByText("Find any item")).toBeVisible();

  const other = await openDevice({ path: "/tags" });
  await button(other, "Colour of #home").click();
  await expect(other.getByRole("radio", { name: "Green" })).toBeChecked();
});
