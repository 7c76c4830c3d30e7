import { build } from "esbuild";
import { expect, test } from "vitest";

/** What is left once every file that imports none of the others has been taken away. */
function stuckFiles(inputs) {
  const left = new Set(Object.keys(inputs));
  const isStuck = (file) =>
    inputs[file].imports.some(({ path, kind }) => kind === "import-statement" && left.has(path));
  for (let size = -1; size !== left.size; ) {
    size = left.size;
    for (const file of left) if (!isStuck(file)) left.delete(file);
  }
  return [...left];
}

// Biome reads `./x` as x.ts, and so misses a circle that runs through x.web.ts or x.ios.ts.
test.each(["web", "ios", "android"])("the %s app imports in no circle", async (platform) => {
  const { metafile } = await build({
    entryPoints: ["index.ts"],
    bundle: true,
    write: false,
    metafile: true,
    packages: "external",
    external: ["*.css", "*.po"],
    resolveExtensions: [`.${platform}.tsx`, `.${platform}.ts`, ".tsx", ".ts"],
  });
  expect(Object.keys(metafile.inputs)).toContain("src/core/edits.ts");
  expect(stuckFiles(metafile.inputs)).toEqual([]);
});
