import { test } from "./support/account-fixtures";
import { expect, expectAccessible, PHONE } from "./support/fixtures";
import { edit } from "./support/organising";
import { button, field, GROUNDS, openDetails, shown, tab } from "./support/page";
import { chain } from "./support/zoom";

// Every screen and sheet, in both themes. `openDevice` fails a test whose console isn't clean.

const ACCOUNT_PAGES = "name verify e-mail password apple google devices recently-deleted".split(
  " ",
);
const PATHS = [
  ...["search", "saved", "tags", "sign-out", "delete-account"],
  ...["settings", "settings/shortcuts", "settings/supporter", "settings/account"],
  ...ACCOUNT_PAGES.map((name) => `settings/account/${name}`),
];

/** A function that waits for `sign`, and then checks what is on screen. */
function inspector(page, theme) {
  return async (sign) => {
    await expect(sign).toBeInViewport();
    const ground = page.locator("main:not([inert])").last();
    await expect(ground).toHaveCSS("background-color", GROUNDS[theme]);
    // A colour that is still fading in would be measured as too faint.
    await page.evaluate(() =>
      Promise.allSettled(document.getAnimations().map((it) => it.finished)),
    );
    await expectAccessible(page);
  };
}

/** The names of the controls on show that are too low for a thumb. */
function lowControls() {
  return [...document.querySelectorAll("button, input, [role=checkbox], [role=radio], [role=tab]")]
    .filter((it) => it.checkVisibility() && !it.closest("[inert], [aria-hidden=true]"))
    .filter((it) => it.getBoundingClientRect().height < 44)
    .map((it) => it.ariaLabel ?? it.textContent);
}

async function fill(account) {
  const repeatRule = { id: "rule", mode: "schedule", interval: 1, unit: "week", weekdays: [1] };
  const due = { kind: "task", dueAt: Date.parse("2020-03-02T09:00Z"), dueHasTime: true };
  await account.write(chain(14));
  await account.seed([
    { id: "rent", content: "Rent #home", ...due, repeatRule },
    'See <a data-ref="rent"></a> and <a href="https://example.com">this</a> <code>code</code>',
    { content: "Paid", kind: "task", done: true, completedAt: 1 },
    { content: "Gone", deleted: true },
  ]);
  await account.saveSearches(["rent", "paid"]);
}

async function visitScreens(page, theme) {
  const inspect = inspector(page, theme);
  for (const path of PATHS) {
    await page.goto(`/${path}`);
    const heading = page.getByRole("heading", { level: 1 });
    await expect(heading).toBeVisible();
    await expect(page.getByRole("progressbar")).toHaveCount(0);
    await inspect(heading);
    expect(await page.evaluate(lowControls)).toEqual([]);
  }
  await page.goto("/settings/account/recently-deleted");
  await button(page, "Erase Gone").click();
  await inspect(button(page, "Keep"));
  await page.goto("/item/unknown");
  await inspect(shown(page, "Item not found"));
  await button(page, "Go to Root").click();
  await inspect(button(page, "Add item"));
}

async function visitSheets(page, theme) {
  const inspect = inspector(page, theme);
  const inspectSheet = async (name) => {
    const sheet = page.getByRole("dialog", { name });
    await inspect(button(sheet, "Close"));
    await page.keyboard.press("Escape");
    await expect(sheet).toBeHidden();
  };
  const open = async (opener, name) => {
    await button(page, opener).first().click();
    await inspectSheet(name);
  };

  await open("Jump to", "Jump to");
  await open("Page menu", "This page");
  await open(/^Sync: /, "Sync");
  await button(await openDetails(page, "Rent #home"), /^Due date:/).click();
  await inspectSheet("Rent #home");
  await openDetails(page, "Paid");
  await open("Move to…", "Move to…");

  await edit(page, "Paid");
  await inspect(button(page, "Indent"));
  await page.keyboard.press("ControlOrMeta+Shift+k");
  await inspectSheet("Add link");
  await edit(page, "Paid");
  await page.keyboard.type("[[");
  await inspectSheet("Refer to");

  await page.goto("/item/level-14");
  await open("Show all 14 levels", "Path");
  await open("Items at depth 14", "In level-13");

  await tab(page, "Search").click();
  await page.getByRole("searchbox").fill("rent");
  await inspect(page.getByTestId("result").first());
  await open("Filters", "Filters");
  await open("Save search", "Save search");
  await button(page, "Tags").click();
  await open("Colour of #home", "Colour of #home");
  await button(page, "Back").click();
  await tab(page, "Saved").click();
  await open("Options for rent", "rent");
}

test("acceptance check 12: the dark theme covers every screen and outlasts a restart", async ({
  account,
  openDevice,
}) => {
  await fill(account);
  const page = await openDevice({ ...PHONE, colorScheme: "light", path: "/settings" });
  await page.getByRole("radio", { name: "Dark" }).tap();
  await visitScreens(page, "dark");
});

test("every screen is accessible in the light theme", async ({ account, openDevice }) => {
  await fill(account);
  await visitScreens(await openDevice({ colorScheme: "light", path: null }), "light");
});

for (const [colorScheme, device] of Object.entries({ light: PHONE, dark: {} })) {
  test(`every sheet is accessible in the ${colorScheme} theme`, async ({ account, openDevice }) => {
    await fill(account);
    await visitSheets(await openDevice({ ...device, colorScheme }), colorScheme);
  });

  test(`signing in is accessible in the ${colorScheme} theme`, async ({ account, openDevice }) => {
    const page = await openDevice({ ...device, colorScheme, account: null });
    const inspect = inspector(page, colorScheme);
    await button(page, "Advanced").click();
    await button(page, "Sign in").click();
    await inspect(button(page, "Continue with Google"));
    await field(page, "E-mail").fill(account.email);
    await button(page, "Forgot your password?").click();
    await inspect(button(page, "Send code"));
    await button(page, "Send code").click();
    await inspect(field(page, "New password"));
  });
}
