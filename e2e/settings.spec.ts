import { TestAccount } from "./support/account";
import { expect, expectAccessible, PHONE, test } from "./support/fixtures";
import { TestServer } from "./support/server";

const DARK = "rgb(27, 25, 24)";
const LIGHT = "rgb(251, 250, 248)";
const SCREENS = {
  "/": "Groceries",
  "/search": "Filters",
  "/saved": "Saved",
  "/tags": "home",
  "/settings": "Keyboard shortcuts",
  "/settings/shortcuts": "Zoom in",
  "/settings/supporter": "Restore purchase",
  "/settings/account": "Member since",
  "/settings/account/recently-deleted": "Recently deleted",
  "/sign-out": "Sign out",
  "/delete-account": "Delete account",
};

const ground = (page) => page.getByRole("main").last();

async function visitEveryScreen(page, color) {
  for (const [path, text] of Object.entries(SCREENS)) {
    await page.goto(path);
    await expect(ground(page).getByText(text).first()).toBeVisible();
    await expect(ground(page)).toHaveCSS("background-color", color);
    await expectAccessible(page);
  }
}

test("acceptance check 12: the dark theme covers every screen and outlasts a restart", async ({
  account,
  openDevice,
}) => {
  test.slow();
  await account.seed(["Groceries #home"]);
  const page = await openDevice({ ...PHONE, colorScheme: "light", path: "/settings" });
  await page.getByRole("radio", { name: "Dark" }).tap();
  await expect(ground(page)).toHaveCSS("background-color", DARK);
  await visitEveryScreen(page, DARK);
});

test("every screen follows a light system, and axe finds nothing serious", async ({
  account,
  openDevice,
}) => {
  test.slow();
  await account.seed(["Groceries #home"]);
  await visitEveryScreen(await openDevice({ colorScheme: "light" }), LIGHT);
});

test("a forced theme shows before the app's script has run", async ({ openDevice }) => {
  const page = await openDevice({
    colorScheme: "light",
    serviceWorkers: "block",
    path: "/settings",
  });
  await page.getByRole("radio", { name: "Dark" }).click();
  await page.route("**/*.js", (route) => route.abort());
  await page.reload();
  await expect(page.locator("#root")).toBeEmpty();
  await expect(page.locator("html")).toHaveCSS("background-color", DARK);
});

test("a theme chosen offline reaches the other device", async ({ openDevice }) => {
  const other = await openDevice({ colorScheme: "dark" });
  await expect(ground(other)).toHaveCSS("background-color", DARK);
  const page = await openDevice({ path: "/settings" });
  await page.getByRole("radio", { name: "Light" }).waitFor();
  await page.context().setOffline(true);
  await page.getByRole("radio", { name: "Light" }).click();
  await page.context().setOffline(false);
  await expect(ground(other)).toHaveCSS("background-color", LIGHT);
});

test("a test purchase makes the account a supporter on the server", async ({
  account,
  openDevice,
}) => {
  const page = await openDevice({ path: "/settings/supporter" });
  await expect(page.getByText("It takes no money")).toBeVisible();
  await page.getByRole("button", { name: "Restore purchase" }).click();
  await expect(page.getByText("There is no purchase to restore.")).toBeVisible();
  await page.getByRole("button", { name: "Buy for $4.99" }).click();
  await expect(page.getByText("You are a supporter")).toBeVisible();
  expect((await account.call("GET", "/account")).user.entitlement).toBe("supporter");
});

test("a purchase that never reached the server can be restored", async ({ openDevice }) => {
  const page = await openDevice({ path: "/settings/supporter" });
  await page.getByRole("button", { name: "Buy for $4.99" }).waitFor();
  await page.context().setOffline(true);
  await page.getByRole("button", { name: "Buy for $4.99" }).click();
  await expect(page.getByText("The server can't be reached")).toBeVisible();
  await page.context().setOffline(false);
  await page.getByRole("button", { name: "Restore purchase" }).click();
  await expect(page.getByText("You are a supporter")).toBeVisible();
});

test("a public server offers no test purchase", async ({ openDevice }) => {
  const server = await new TestServer({ PUBLIC_URL: "https://notes.example.com" }).start();
  try {
    const page = await openDevice({
      account: await TestAccount.signUp(server.url),
      path: "/settings/supporter",
    });
    await expect(page.getByText("Purchases are not available")).toBeVisible();
    await expect(page.getByRole("button", { name: /Buy/ })).toHaveCount(0);
    await page.close();
  } finally {
    await server.dispose();
  }
});
