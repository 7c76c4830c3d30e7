import { act, renderHook } from "@testing-library/react-native";
import { colorScheme } from "react-native-css";
import { hex as contrast } from "wcag-contrast";
import { useColor } from "@/hooks/use-color";
import { loadStyleSheet } from "../test/support/phone-styles";

const GROUNDS = ["background", "card", "muted"];
const TAGS = ["amber", "green", "blue", "violet", "rose", "slate"];
const TEXT_ON_GROUND = [
  ...["foreground", "muted-foreground", "accent", "destructive"].flatMap((text) =>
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

beforeAll(loadStyleSheet);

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
