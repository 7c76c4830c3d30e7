import { randomUUID } from "node:crypto";
import { PASSWORD, TestAccount } from "./support/account";
import { test } from "./support/account-fixtures";
import { expect, expectAccessible, PHONE } from "./support/fixtures";
import { button, expectSignedIn, field, shown, signIn, tab } from "./support/page";
import { TestServer } from "./support/server";

const NEW_PASSWORD = "correct horse battery staple";
const person = () => ({
  sub: randomUUID(),
  email: `${randomUUID()}@example.com`,
  email_verified: true,
});

test("sign up, then sign in on a second device with the address in another case", async ({
  openDevice,
}) => {
  const page = await openDevice({ ...PHONE, account: null });
  await field(page, "E-mail").fill("ann@example.com");
  await field(page, "Password").fill("password123");
  await button(page, "Create account").click();
  await expect(page.getByRole("alert")).toContainText("too common");
  await button(page, "Show characters").click();
  await expect(field(page, "Password")).not.toHaveAttribute("type", "password");
  await expectAccessible(page);
  await field(page, "Password").fill(NEW_PASSWORD);
  await field(page, "Password").press("Enter");
  await expect(shown(page, "Tap + to add your first item")).toBeVisible();

  const second = await openDevice({ account: null });
  await signIn(second, " Ann@Example.COM ", NEW_PASSWORD);
  await tab(second, "Settings").click();
  await expect(button(second, "Account, ann@example.com")).toBeVisible();
});

test("a wrong password, a taken address and an unreachable server each get a plain message", async ({
  account,
  openDevice,
}) => {
  const page = await openDevice({ account: null });
  await signIn(page, account.email, "not the password");
  await expect(page.getByRole("alert")).toHaveText("The e-mail address or the password is wrong.");
  await button(page, "Create account").click();
  await expect(page.getByRole("alert")).toHaveText("This address already has an account.");
  await page.context().setOffline(true);
  await signIn(page, account.email);
  await expect(page.getByRole("alert")).toContainText("can't be reached");
  await expect(field(page, "Password")).toHaveValue(PASSWORD);
});

test("a forgotten password is reset by mail, which signs out the other device", async ({
  account,
  mailbox,
  openDevice,
}) => {
  const other = await openDevice();
  await expectSignedIn(other);
  const page = await openDevice({ ...PHONE, account: null });
  await field(page, "E-mail").fill(account.email);
  await button(page, "Forgot your password?").click();
  await button(page, "Send code").click();
  await field(page, "Code").fill(`Your code: ${await mailbox.takeCode(account.email, "Reset")}`);
  await field(page, "New password").fill(NEW_PASSWORD);
  await expectAccessible(page);
  await button(page, "Set password").click();
  await expectSignedIn(page);
  await expect(shown(other, "signed out from another device")).toBeVisible();
  await mailbox.take(account.email, "password was changed");
});

test("another server can be named, and the token goes only there", async ({
  server,
  openDevice,
}) => {
  const elsewhere = await new TestServer().start();
  try {
    const account = await TestAccount.signUp(elsewhere.url);
    await account.seed(["Kept elsewhere"]);
    const page = await openDevice({ account: null });
    const tokenOrigins = new Set();
    page.on("request", (request) => {
      if (request.headers().authorization) tokenOrigins.add(new URL(request.url()).origin);
    });
    await expect(button(page, "Continue with Google")).toBeVisible();
    await button(page, "Advanced").click();
    await expect(field(page, "Server address")).toHaveValue(server.url);
    await field(page, "Server address").fill(`${elsewhere.url}/`);
    await field(page, "E-mail").focus();
    await expect(button(page, "Continue with Google")).toBeHidden();
    await signIn(page, account.email);
    await expect(shown(page, "Kept elsewhere")).toBeVisible();
    expect([...tokenOrigins]).toEqual([elsewhere.url]);
    // A closing server answers 503 without CORS headers, which an open page would log.
    await page.close();
  } finally {
    await elsewhere.dispose();
  }
});

test("Google makes an account, which confirms its first password with a mailed code", async ({
  mailbox,
  provider,
  openDevice,
}) => {
  const claims = person();
  provider.claims = claims;
  const page = await openDevice({ account: null, path: "/settings/account/google" });
  await button(page, "Continue with Google").click();
  await expect(shown(page, "Google is your only way in")).toBeVisible();
  await button(page, "Set a password").click();
  await button(page, "Send code").click();
  await field(page, "Code").pressSequentially(
    await mailbox.takeCode(claims.email, "that it is you"),
  );
  await field(page, "New password").fill(NEW_PASSWORD);
  await button(page, "Save").click();
  await expect(button(page, "Unlink Google")).toBeVisible();
  await field(page, "Password").fill(NEW_PASSWORD);
  await button(page, "Unlink Google").click();
  await expect(shown(page, "Google is unlinked")).toBeVisible();
});

test("Apple's form is refused for a taken address until it is linked", async ({
  account,
  mailbox,
  provider,
  openDevice,
}) => {
  provider.claims = { ...person(), email: account.email };
  // The local server only redirects, so its page is given the form that Apple's would post.
  const postAnswer = ({ url }, request) => {
    const inputs = [...url.searchParams].map(
      ([name, value]) => `<input name="${name}" value="${value}">`,
    );
    const html = `<form method="post" action="${url.origin}${url.pathname}">${inputs.join("")}</form><script>document.forms[0].submit()</script>`;
    request.res.redirect = () => request.res.send(html);
  };
  const pressForApple = (page, name) => {
    provider.service.once("beforeAuthorizeRedirect", postAnswer);
    return button(page, name).click();
  };

  const newcomer = await openDevice({ account: null });
  await pressForApple(newcomer, "Continue with Apple");
  await expect(newcomer.getByRole("alert")).toContainText("Sign in to it, then link Apple");

  const page = await openDevice({ path: "/settings/account" });
  await button(page, /^Apple/).click();
  await button(page, "Verify your address").click();
  await field(page, "Code").fill(await mailbox.takeCode(account.email, "Verify"));
  await button(page, "Verify").click();
  await expect(button(page, "Link Apple")).toBeVisible();
  await field(page, "Password").fill(PASSWORD);
  await pressForApple(page, "Link Apple");
  await expect(button(page, /^Apple.*Linked/)).toBeVisible();

  await pressForApple(newcomer, "Continue with Apple");
  await expectSignedIn(newcomer);
});
