import { defineConfig } from "vitest/config";

// For .ci/check-phone, which makes the native projects that this test reads.
export default defineConfig({ test: { include: ["test/prebuild.test.ts"] } });
