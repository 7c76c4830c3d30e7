import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import {
  copyFileSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { createRequire } from "node:module";
import { basename, join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { writeServiceWorker } from "./service-worker";

const OUTPUT = "dist/web";
const DRAFT = "dist/web-draft";
const FINGERPRINT = "dist/web.fingerprint";
const SOURCE_FOLDERS = [
  "src",
  "public",
  "assets",
  "scripts",
  "packages/outline/src",
  "packages/sync/src",
];
const SOURCE_FILES = [
  "index.ts",
  "app.json",
  "pnpm-lock.yaml",
  "babel.config.js",
  "metro.config.js",
];
/** So that the first rows are laid out once, and in their own font. */
const FONT_PRELOAD =
  '<link rel="preload" as="font" crossorigin href="/fonts/figtree-latin-wght-normal.woff2">';

const { resolve } = createRequire(import.meta.url);

function filesIn(folder: string): string[] {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
}

function fingerprintSources(): string {
  const hash = createHash("sha256").update(process.env.EXPO_PUBLIC_SERVER_URL ?? "");
  for (const file of [...SOURCE_FILES, ...SOURCE_FOLDERS.flatMap(filesIn).sort()]) {
    if (!file.includes(".test.")) hash.update(file).update(readFileSync(file));
  }
  return hash.digest("hex");
}

/** Copies the font beside the app, and returns its rules. Text shows at once in the system's font. */
function addFont(): string {
  mkdirSync(join(DRAFT, "fonts"));
  return ["wght.css", "wght-italic.css"]
    .map((sheet) => readFileSync(resolve(`@fontsource-variable/figtree/${sheet}`), "utf8"))
    .join("")
    .replaceAll("Figtree Variable", "Figtree")
    .replace(/\.\/(files\/[\w.-]+)/g, (_, file: string) => {
      copyFileSync(
        resolve(`@fontsource-variable/figtree/${file}`),
        join(DRAFT, "fonts", basename(file)),
      );
      return `/fonts/${basename(file)}`;
    });
}

async function precompress(file: string): Promise<void> {
  const bytes = readFileSync(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  writeFileSync(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  writeFileSync(`${file}.gz`, await promisify(gzip)(bytes));
}

async function build(): Promise<void> {
  console.log("Building the web app. The first time takes a minute or two.");
  execFileSync(
    process.execPath,
    [resolve("expo/bin/cli"), "export", "--platform", "web", "--output-dir", DRAFT],
    {
      stdio: ["ignore", "ignore", "inherit"],
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  );
  const page = join(DRAFT, "index.html");
  const fonts = `${addFont()}</style>${FONT_PRELOAD}`;
  writeFileSync(page, readFileSync(page, "utf8").replace("</style>", fonts));
  writeServiceWorker(DRAFT, filesIn(DRAFT));
  await Promise.all(filesIn(join(DRAFT, "_expo")).map(precompress));
  rmSync(OUTPUT, { recursive: true, force: true });
  renameSync(DRAFT, OUTPUT);
}

const fingerprint = fingerprintSources();
const built = existsSync(FINGERPRINT) && existsSync(OUTPUT) && readFileSync(FINGERPRINT, "utf8");
if (built !== fingerprint) {
  await build();
  writeFileSync(FINGERPRINT, fingerprint);
}
