import { defineConfig } from "vitest/config";

const limits = { testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    projects: [
      {
        test: { name: "client", include: ["packages/{outline,sync}/test/**/*.test.ts"], ...limits },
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
