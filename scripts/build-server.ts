import { build } from "esbuild";
import { dependencies } from "../package.json";

await build({
  entryPoints: ["packages/server/src/cli.ts"],
  outfile: "dist/server/bin/nested-list-notes.mjs",
  bundle: true,
  platform: "node",
  format: "esm",
  target: "node20.19",
  // The package depends only on the native modules, which npm must install for the user's machine.
  external: Object.keys(dependencies),
  banner: {
    js: `#!/usr/bin/env node
import { createRequire as createBundleRequire } from "node:module";
const require = createBundleRequire(import.meta.url);`,
  },
});
