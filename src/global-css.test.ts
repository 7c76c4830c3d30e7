import { execFileSync } from "node:child_process";
import { act, renderHook } from "@testing-library/react-native";
import { colorScheme } from "react-native-css";
import { StyleCollection } from "react-native-css/native";
import { hex as contrast } from "wcag-contrast";
import { useColor } from "@/hooks/use-color";

const COMPILE = `
  const from = "src/global.css";
  require("postcss")([require("@tailwindcss/postcss")({ optimize: true })])
    .process(require("node:fs").readFileSync(from), { from })
    .then(({ css }) => console.log(JSON.stringify(require("react-native-css/compiler").compile(css).stylesheet())));
`;

const GROUNDS = ["background", "card", "muted"];
const TAGS = ["amber", "green", "blue", "violet", "rose", "slate"];
const TEXT_ON_GROUND = [
  ...["foreground", "muted-foreground", "accent", "destructive", "success"].flatMap((text) =>
    GROUNDS.map((ground) => [text, ground]),
  ),
  ...TAGS.flatMap((name) =>
    [`tag-${name}-soft`, "background"].map((ground) => [`tag-${name}`, ground]),
  ),
  ["primary-foreground", "primary"],
  ["accent", "accent-soft"],
  ["foreground", "accent-soft"],
  ["muted-foreground", "accent-soft"],
  ["destructive", "destructive-soft"],
  ["background", "destructive"],
];

function colorOf(token) {
  return renderHook(() => useColor(token)).result.current;
}

// Tailwind needs Node's own module loader, so the sheet is compiled in a process of its own.
beforeAll(() =>
  StyleCollection.inject(JSON.parse(execFileSync("node", ["-e", COMPILE]).toString())),
);

test("a colour follows the theme on a phone", () => {
  act(() => colorScheme.set("light"));
  const { result } = renderHook(() => useColor("background"));
  expect(result.current).toBe("#fbfaf8");
  act(() => colorScheme.set("dark"));
  expect(result.current).toBe("#1b1918");
});

test.each(["light", "dark"])("text and outlines keep their contrast in the %s theme", (theme) => {
  act(() => colorScheme.set(theme));
  const below = (least) => (pair) => !(contrast(...pair.map(colorOf)) >= least);
  expect(TEXT_ON_GROUND.filter(below(4.5))).toEqual([]);
  expect(["background", "card"].map((ground) => ["outline", ground]).filter(below(3))).toEqual([]);
});
