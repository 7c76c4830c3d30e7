import { spawnSync } from "node:child_process";
import { chromiumPath } from "../e2e/support/chromium";

function run(command: string): void {
  console.log(`\n> ${command}`);
  const { status } = spawnSync(command, { shell: true, stdio: "inherit" });
  if (status !== 0) process.exit(status ?? 1);
}

run("biome ci --error-on-warnings .");
run("tsc -p .");
run("tsc -p packages");
run("vitest run");
run("jest");

if (chromiumPath) {
  run("tsx scripts/build-web.ts");
  run("playwright test");
} else {
  console.error(
    "\nSkipped the browser tests: Chromium is missing. Install it (on Debian: apt-get install chromium), or set CHROMIUM_PATH to a Chrome that you have.",
  );
  if (process.env.CI) process.exit(1);
}
