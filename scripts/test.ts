import { spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { chromiumPath } from "../e2e/support/chromium";

const CATALOGUE = "src/locales/en/messages.po";

function run(command: string): void {
  console.log(`\n> ${command}`);
  const { status } = spawnSync(command, { shell: true, stdio: "inherit" });
  if (status !== 0) process.exit(status ?? 1);
}

/** A production build shows a message's id where the catalogue lacks its text. */
function checkCatalogue(): void {
  const before = readFileSync(CATALOGUE, "utf8");
  run("lingui extract --clean");
  if (readFileSync(CATALOGUE, "utf8") === before) return;
  console.error(`\n${CATALOGUE} was stale, and has been brought up to date. Commit it.`);
  process.exit(1);
}

run("biome ci --error-on-warnings .");
checkCatalogue();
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
