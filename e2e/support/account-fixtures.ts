import { startMailbox } from "../../packages/server/test/support/mailbox";
import { startProvider } from "../../packages/server/test/support/open-id-provider";
import { test as base } from "./fixtures";
import { TestServer } from "./server";

function forWorker(start) {
  return [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const started = await start();
      await use(started);
      await started.stop();
    },
    { scope: "worker" },
  ];
}

/** Its server sends mail to a local SMTP server, and offers Apple and Google through a local OpenID one. */
export const test = base.extend({
  mailbox: forWorker(startMailbox),
  provider: forWorker(startProvider),
  server: [
    async ({ mailbox, provider }, use) => {
      const server = await new TestServer({ SMTP_URL: mailbox.url, ...provider.env }).start();
      await use(server);
      await server.dispose();
    },
    { scope: "worker" },
  ],
});
