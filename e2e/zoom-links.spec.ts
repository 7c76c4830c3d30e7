import { PASSWORD, TestAccount } from "./support/account";
import { expect, test } from "./support/fixtures";
import { breadcrumb, bullet, chain, row, sheet, siblings, title } from "./support/zoom";

const tab = (page, name) => page.getByRole("tab", { name });

test("a copied link leads through Sign-in to its item", async ({ account, openDevice }) => {
  await account.write(chain(3));
  const first = await openDevice({
    path: "/item/level-2",
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await first.getByRole("button", { name: "Page menu" }).click();
  await sheet(first).getByRole("button", { name: "Copy link" }).click();
  await expect(first.getByText("Link copied")).toBeVisible();
  const link = await first.evaluate(() => navigator.clipboard.readText());
  expect(link).toBe(`${account.serverUrl}/item/level-2`);

  const page = await openDevice({ account: null, path: link });
  await page.getByLabel("E-mail").fill(account.email);
  await page.getByLabel("Password", { exact: true }).fill(PASSWORD);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  await expect(title(page)).toHaveText("level-2");
  await expect(page).toHaveURL(link);
});

test("an unknown id and another account's read alike, and an item shows once it arrives", async ({
  server,
  account,
  openDevice,
}) => {
  await (await TestAccount.signUp(server.url)).write(siblings(1));
  const page = await openDevice({ path: "/item/row-1" });
  await expect(page.getByText("Item not found")).toBeVisible();
  const foreign = await page.getByRole("main").innerText();
  await page.getByRole("button", { name: "Go to Root" }).click();
  await expect(page.getByText("Tap + to add your first item")).toBeVisible();

  await page.goto("/item/level-1");
  await expect(page.getByText("Item not found")).toBeVisible();
  expect(await page.getByRole("main").innerText()).toBe(foreign);
  await expect(page.getByRole("button", { name: "Add item" })).toBeHidden();
  await account.write(chain(1));
  await expect(title(page)).toHaveText("level-1");

  await page.goto("/item/row-1");
  await expect(page.getByText("Item not found")).toBeVisible();
  await page.goto("/");
  await expect(title(page)).toHaveText("level-1");

  await page.goto("/no/such/page");
  await expect(breadcrumb(page)).toBeVisible();
});

test("back and forward walk through zooms, tabs and pages, and the Outline tab goes to Root", async ({
  account,
  openDevice,
}) => {
  await account.write(chain(3));
  const page = await openDevice();
  await bullet(page, "level-1").click();
  await tab(page, "Search").click();
  await page
    .getByRole("main")
    .getByRole("textbox")
    .or(page.getByRole("searchbox"))
    .first()
    .fill("level-3");
  await page.getByTestId("result").press("Enter");
  await expect(page).toHaveURL("/item/level-3");
  await expect(title(page)).toBeFocused();
  await page.goBack();
  await expect(tab(page, "Search")).toHaveAttribute("aria-selected", "true");
  await expect(page.getByTestId("result")).toBeVisible();
  await page.goBack();
  await expect(title(page)).toHaveText("level-1");

  await tab(page, "Settings").click();
  await page.getByRole("button", { name: "Keyboard shortcuts" }).click();
  await expect(page).toHaveURL("/settings/shortcuts");
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await expect(page).toHaveURL("/settings");
  await page.goForward();
  await page.reload();
  await expect(title(page)).toHaveText("Keyboard shortcuts");
  await page.goBack();
  await expect(tab(page, "Settings")).toHaveAttribute("aria-selected", "true");

  await tab(page, "Outline").click();
  await expect(page).toHaveURL("/item/level-1");
  await tab(page, "Outline").click();
  await expect(breadcrumb(page)).toHaveText("Root");
});

test("a quick second click on a chip or a tab presses it again", async ({
  account,
  openDevice,
}) => {
  await account.write(chain(2));
  const page = await openDevice({ path: "/item/level-1" });
  // As long as a hand holds the button, which gives the browser time to select the label.
  const click = { delay: 80 };
  await tab(page, "Search").click();
  await page.getByText("Only in “level-1”").dblclick(click);
  await expect(page.getByRole("checkbox", { name: "Only in “level-1”" })).not.toBeChecked();
  await tab(page, "Outline").getByText("Outline").dblclick(click);
  await expect(breadcrumb(page)).toHaveText("Root");
});

test("back skips deleted items", async ({ account, openDevice }) => {
  await account.seed(["A", "B", "C"].map((id) => ({ id, content: id })));
  const page = await openDevice({ path: "/item/A" });
  await page.getByRole("button", { name: "Next sibling" }).dblclick();
  await account.write([{ id: "B", deleted: true }]);
  await expect(page.getByText("2 of 2")).toBeVisible();
  await page.goBack();
  await expect(title(page)).toHaveText("A");
  await page.goForward();
  await expect(title(page)).toHaveText("C");
});

for (const fate of ["deleted", "erased"]) {
  test(`a restart reopens the last zoom, or its ancestor if it was ${fate} meanwhile`, async ({
    account,
    openDevice,
  }) => {
    await account.write(chain(4));
    const page = await openDevice();
    await bullet(page, "level-3").click();
    await page.goto("about:blank");
    await page.goto("/");
    await expect(page).toHaveURL("/item/level-3");
    await expect(row(await openDevice(), "level-1")).toBeVisible();

    await page.goto("about:blank");
    await account.write([{ id: "level-2", deleted: true }]);
    if (fate === "erased") await account.call("POST", "/items/erase", { ids: ["level-2"] });
    await page.goto("/");
    await expect(title(page)).toHaveText("level-1");
    await expect(page.getByText("The item that you were in has been deleted.")).toBeVisible();
  });
}

test("two hundred zooms leave one page mounted", async ({ account, openDevice }) => {
  await account.write(siblings(204));
  const page = await openDevice({ path: "/item/row-3" });
  await expect(title(page)).toHaveText("row 3");
  const elements = () => page.locator("*").count();
  const before = await elements();
  for (let zoom = 0; zoom < 200; zoom++) await page.keyboard.press("Alt+ArrowDown");
  await expect(title(page)).toHaveText("row 203");
  expect(await elements()).toBeLessThan(before + 20);
});
