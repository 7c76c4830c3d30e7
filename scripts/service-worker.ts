import { createHash } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import { join, relative, sep } from "node:path";

const WORKER = new URL("./service-worker.template.js", import.meta.url);

/** Writes the worker that lets the web app in `folder`, made of `files`, open with no network. */
export function writeServiceWorker(folder: string, files: string[]): void {
  const template = readFileSync(WORKER, "utf8");
  const hash = createHash("sha256").update(template);
  const paths: string[] = [];
  for (const file of files.toSorted()) {
    if (/(\.br|\.gz|\.map|metadata\.json)$/.test(file)) continue;
    hash.update(readFileSync(file));
    paths.push(`/${relative(folder, file).replaceAll(sep, "/")}`);
  }
  const build = { version: hash.digest("hex").slice(0, 16), paths };
  writeFileSync(
    join(folder, "service-worker.js"),
    `const BUILD = ${JSON.stringify(build)};\n${template}`,
  );
}
