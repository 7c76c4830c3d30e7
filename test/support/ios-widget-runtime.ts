import { readFileSync } from "node:fs";
import { resolve } from "node:path";
import { runInNewContext } from "node:vm";
import { build, transform } from "esbuild";

const RUNTIME = resolve("node_modules/expo-widgets/bundle");

/** Does what the widget extension's own Metro settings do. */
const likeMetro = {
  name: "like-metro",
  setup(bundler) {
    // As CommonJS, so that a name that a stub lacks is undefined and not an error.
    bundler.onLoad({ filter: /-stub\.ts$/ }, async ({ path }) => ({
      contents: (await transform(readFileSync(path, "utf8"), { loader: "ts", format: "cjs" })).code,
    }));
    const filter = /^react-native(\/|-worklets|-reanimated)/;
    bundler.onResolve({ filter }, ({ path }) => ({ path, namespace: "empty" }));
    bundler.onLoad({ filter: /./, namespace: "empty" }, () => ({
      contents: "module.exports = {}",
    }));
  },
};

/** Loads a layout's string into the script that the iOS extension runs, and returns its renderer. */
export async function loadIosLayout(layout) {
  const { outputFiles } = await build({
    entryPoints: [`${RUNTIME}/index.ts`],
    bundle: true,
    write: false,
    logLevel: "silent",
    tsconfigRaw: { compilerOptions: { jsx: "react-jsx" } },
    define: { __DEV__: "false" },
    plugins: [likeMetro],
    alias: {
      expo: `${RUNTIME}/expo-stub.ts`,
      "expo-modules-core": `${RUNTIME}/expo-modules-core-stub.ts`,
      react: `${RUNTIME}/react-stub.ts`,
      "react/jsx-runtime": `${RUNTIME}/jsx-runtime-stub.ts`,
      "react-native": `${RUNTIME}/react-native-stub.ts`,
    },
  });
  return runInNewContext(
    `${outputFiles[0].text}; __expoWidgetLayout = (${layout}); __expoWidgetRender`,
  );
}
