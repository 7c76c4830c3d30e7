import { defineConfig } from "vitest/config";

const limits = { testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    // Every test's sign-up writes a mail to the outbox, and says so.
    onConsoleLog: (line) => !line.startsWith("No SMTP_URL is set"),
    projects: [
      {
        test: {
          name: "client",
          include: ["packages/{outline,sync}/test/**/*.test.ts", "test/import-circles.test.ts"],
          ...limits,
        },
      },
      {
        test: {
          name: "server",
          include: ["packages/server/test/**/*.test.ts"],
          globalSetup: "packages/server/test/support/global-setup.ts",
          ...limits,
        },
      },
    ],
  },
});
