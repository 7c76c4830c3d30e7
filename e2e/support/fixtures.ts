import AxeBuilder from "@axe-core/playwright";
import { type BrowserContextOptions, test as base, expect, type Page } from "@playwright/test";
import { TestAccount } from "./account";
import { newDevice } from "./device";
import { TestServer } from "./server";

export { DESKTOP, PHONE } from "./device";
export { expect };

interface DeviceOptions extends BrowserContextOptions {
  /** The test's account unless given; `null` is signed out. */
  account?: TestAccount | null;
  serverUrl?: string;
  /** `null` leaves the page blank, for a test that must prepare it first. */
  path?: string | null;
  /** Starts the page's clock at this time. */
  time?: Date | string;
}

export const test = base.extend<
  { account: TestAccount; openDevice(options?: DeviceOptions): Promise<Page> },
  { server: TestServer }
>({
  server: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const server = await new TestServer().start();
      await use(server);
      await server.dispose();
    },
    { scope: "worker" },
  ],

  account: async ({ server }, use) => use(await TestAccount.signUp(server.url)),

  /** Opens the app on a new device. An uncaught error or a console complaint fails the test. */
  openDevice: async ({ browser, server, account: own }, use) => {
    const contexts = [];
    const complaints = [];
    await use(async ({ account = own, serverUrl, path = "/", time, ...options } = {}) => {
      const context = await newDevice(
        browser,
        serverUrl ?? account?.serverUrl ?? server.url,
        account,
        options,
      );
      contexts.push(context);
      context.on("weberror", (event) => complaints.push(event.error().stack));
      context.on("console", (line) => {
        // The browser logs every refused or offline request by itself.
        const isOurs =
          !/Failed to load resource|Service Worker registration blocked|error occurred when fetching the script/.test(
            line.text(),
          );
        if (isOurs && ["error", "warning"].includes(line.type())) complaints.push(line.text());
      });
      if (time) await context.clock.install({ time });
      const page = await context.newPage();
      if (path !== null) await page.goto(path);
      return page;
    });
    for (const context of contexts) await context.close();
    expect(complaints).toEqual([]);
  },
});

/** Fails on what axe-core calls serious or critical. */
export async function expectAccessible(page: Page) {
  // The app has no frames, so axe needs no second page to gather its results in.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ["violations"] });
  const { violations } = await axe.analyze();
  const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
  expect(serious.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`))).toEqual(
    [],
  );
}
