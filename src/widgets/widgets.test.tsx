import { readFileSync } from "node:fs";
import { dateFields } from "@nested-list-notes/outline/dates";
import { makeItem } from "@nested-list-notes/outline/item";
import { Tree } from "@nested-list-notes/outline/tree";
import { buildWidgetTree } from "react-native-android-widget/src/api/build-widget-tree";
import { widgetTimeline } from "@/core/widget-timeline";
import { activateLanguage } from "@/i18n/i18n";
import { loadIosLayout } from "../../test/support/ios-widget-runtime";
import { androidLayout } from "./android-layout";
import { iosLayout } from "./ios-layout";
import { viewAt, WIDGET_COLORS } from "./widget-data";

const march = (day, hour = 0) => new Date(2025, 2, day, hour).getTime();

function sample(theme = "system", now = march(10, 10)) {
  activateLanguage();
  const task = (id, content, at, hasTime) =>
    makeItem(id, { content, kind: "task", ...dateFields(null, { at, hasTime }) });
  const tree = new Tree();
  tree.put([
    task("milk", "Buy **milk**\n&amp; eggs", march(10), false),
    task("rent", "Pay <b>rent</b>", march(9), false),
    task("bins", "", march(11), false),
  ]);
  return viewAt(widgetTimeline(tree, march(10, 10), theme), now);
}

/** The values of `key` all through a layout, in order. */
function valuesOf(key, layout) {
  const values = [];
  JSON.stringify(layout, (name, value) => {
    if (name === key && value !== undefined) values.push(value);
    return value;
  });
  return values;
}

const TEXTS = ["Due today", "2", "Pay rent", "Overdue · Yesterday", "Buy **milk** & eggs", "Today"];
const LINKS = ["nestedlistnotes://item/rent", "nestedlistnotes://item/milk"];

describe("iOS", () => {
  let render;
  beforeAll(async () => {
    const layout = await loadIosLayout(iosLayout);
    render = (view, widgetFamily, colorScheme = "light") =>
      layout(view ? { view, colors: WIDGET_COLORS } : {}, { widgetFamily, colorScheme });
  });

  test("the home screen lists the items, each with its link", () => {
    const layout = render(sample(), "systemMedium");
    expect(valuesOf("text", layout)).toEqual(TEXTS);
    expect(valuesOf("destination", layout)).toEqual(LINKS);
  });

  test("the lock screen shows the count and the next title", () => {
    const layout = render(sample(), "accessoryRectangular");
    expect(valuesOf("text", layout)).toEqual(["2 due", "Pay rent", "Overdue · Yesterday"]);
    expect(valuesOf("url", layout)).toEqual([LINKS[0]]);
    expect(valuesOf("text", render(sample(), "accessoryInline"))).toEqual(["2 due · Pay rent"]);
  });

  test("follows the system's theme unless the app forces one", () => {
    const isDark = (theme, scheme) =>
      JSON.stringify(render(sample(theme), "systemMedium", scheme)).includes(
        WIDGET_COLORS.dark.background,
      );
    expect([isDark("system", "light"), isDark("system", "dark")]).toEqual([false, true]);
    expect([isDark("dark", "light"), isDark("light", "dark")]).toEqual([true, false]);
  });

  test("draws its placeholder, and is given no null to store", () => {
    expect(render(null, "systemMedium").type).toBe("SpacerView");
    const signedOut = widgetTimeline(null, march(10), "system");
    expect(JSON.stringify([signedOut, sample()])).not.toContain("null");
    expect(valuesOf("text", render(signedOut[0], "systemMedium"))).toContain(
      "Sign in to see what is due.",
    );
  });
});

describe("Android", () => {
  const render = (view, scheme = "light") => buildWidgetTree(androidLayout(view)[scheme]);

  test("lists the items, each with its link", () => {
    expect(valuesOf("text", render(sample()))).toEqual(TEXTS);
    expect(valuesOf("uri", render(sample()))).toEqual(LINKS);
  });

  test("draws the next day from the same timeline", () => {
    expect(valuesOf("text", render(sample("system", march(11)))).slice(-4)).toEqual([
      "Buy **milk** & eggs",
      "Overdue · Yesterday",
      "Untitled",
      "Today",
    ]);
  });

  test("follows the system's theme unless the app forces one", () => {
    const ground = (theme, scheme) =>
      render(sample(theme), scheme).props.backgroundColor.toLowerCase();
    expect(ground("system", "dark")).toContain(WIDGET_COLORS.dark.background.slice(1));
    expect(ground("light", "dark")).toContain(WIDGET_COLORS.light.background.slice(1));
  });
});

test.each(["light", "dark"])("the %s colours are the app's", (scheme) => {
  const block = readFileSync("src/global.css", "utf8")
    .split(`@utility ${scheme}-colors`)[1]
    .split("}")[0];
  for (const [name, value] of Object.entries(WIDGET_COLORS[scheme])) {
    expect(block).toContain(`--${name === "muted" ? "muted-foreground" : name}: ${value};`);
  }
});
