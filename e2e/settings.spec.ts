import { TestAccount } from "./support/account";
import { expect, test } from "./support/fixtures";
import { GROUNDS } from "./support/page";
import { TestServer } from "./support/server";

const ground = (page) => page.getByRole("main").last();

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
  await expect(page.locator("html")).toHaveCSS("background-color", GROUNDS.dark);
});

test("a theme chosen offline reaches the other device", async ({ openDevice }) => {
  const other = await openDevice({ colorScheme: "dark" });
  await expect(ground(other)).toHaveCSS("background-color", GROUNDS.dark);
  const page = await openDevice({ path: "/settings" });
  await page.getByRole("radio", { name: "Light" }).waitFor();
  await page.context().setOffline(true);
  await page.getByRole("radio", { name: "Light" }).click();
  await page.context().setOffline(false);
  await expect(ground(other)).toHaveCSS("background-color", GROUNDS.light);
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
