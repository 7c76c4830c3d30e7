import { keysBetween } from "@nested-list-notes/outline/sort-keys";
import { walk } from "@nested-list-notes/outline/tree-node";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";
import { Profiler } from "react";
import { Platform } from "react-native";
import { OutlineRow } from "@/components/row/outline-row";
import { runShortcut } from "@/core/commands/shortcuts";
import { startEditing, stopEditing } from "@/core/editing";
import { insertReference } from "@/core/formatting";
import { useEditing } from "@/stores/editing-store";
import { closeSheet, useSheets } from "@/stores/sheet-store";
import { openTestAccount } from "../../../test/support/account";
import { field } from "../../../test/support/enriched-field";
import { renderInApp } from "../../../test/support/render";
import { EditorScrollView } from "./editor-scroll-view";
import { KeyboardToolbar } from "./keyboard-toolbar";
import { offsetOfTap } from "./native/tap-offset";

jest.mock("react-native-enriched-html", () => require("../../../test/support/enriched-field"));
jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn(), StringFormat: { HTML: "html" } }));
jest.mock("@/lib/notifications", () => require("../../../test/support/local-notifications"));
jest.mock("@/lib/navigation", () => ({
  ...jest.requireActual("@/lib/navigation"),
  navigationRef: { isReady: () => true, getCurrentRoute: () => ({ name: "Outline" }) },
}));

let account;
let drawn;

const write = (entityId, payload) => account.replica.write([{ entity: "item", entityId, payload }]);

/** Does something on the phone's side, then lets both sides catch up. */
async function onPhone(action = () => {}) {
  await act(async () => void action());
  do {
    await act(() => field.deliverEvents());
    field.runCommands();
  } while (!field.isIdle);
}

/** Opens the editor at the end of the last item. Items have the ids "0", "1" and so on. */
async function edit(...contents) {
  account = await openTestAccount();
  const keys = keysBetween(null, null, contents.length);
  for (const [id, content] of contents.entries()) {
    write(`${id}`, { content, parentId: null, sortKey: keys[id] });
  }
  renderInApp(
    <>
      <EditorScrollView>
        {keys.map((key, id) => (
          <Profiler key={key} id={`${id}`} onRender={(name) => drawn?.add(name)}>
            <OutlineRow itemId={`${id}`} depth={0} deepest={4} />
          </Profiler>
        ))}
      </EditorScrollView>
      <KeyboardToolbar />
    </>,
  );
  field.mounts = 0;
  await onPhone(() => startEditing({ itemId: `${contents.length - 1}`, offset: Infinity }));
  field.calls = [];
  drawn = new Set();
}

async function type(keys) {
  for (const key of keys) await onPhone(() => field.press(key));
}

const tap = (name) => onPhone(() => fireEvent.press(screen.getByRole("button", { name })));

function contents() {
  const lines = [];
  walk(account.tree.childrenOf(null), ({ item }, depth) => {
    lines.push(".".repeat(depth) + item.content);
  });
  return lines;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] }));
afterEach(async () => {
  await onPhone(() => {
    closeSheet();
    stopEditing();
  });
  jest.clearAllTimers();
});

test("the editor opens with the keyboard and the caret in place, and Done puts the keyboard away", async () => {
  await edit("abc");
  expect(field).toMatchObject({ text: "abc", start: 3, isFocused: true });
  await type("d");
  expect(contents()).toEqual(["abcd"]);
  await tap("Done editing");
  expect(field.isFocused).toBe(false);
});

test("typing redraws only its row and never reloads the field", async () => {
  await edit("other", "");
  await type("a < b &  c #tag");
  expect(contents()).toEqual(["other", "a &lt; b &amp;  c #tag"]);
  expect([...drawn]).toEqual(["1"]);
  expect(field.calls).toEqual([]);
});

test("one field keeps the focus from row to row, and each newline makes one sibling", async () => {
  await edit("");
  await type("a\nb");
  await tap("Indent");
  await type("\nc");
  expect(contents()).toEqual(["a", ".b", ".c"]);
  expect(field).toMatchObject({ text: "c", mounts: 1, isFocused: true });
});

test.each([0, 1, 2, 3, 5, 100])(
  "keys that outrun JavaScript by %i all land in place",
  async (lead) => {
    await edit("");
    for (const [count, key] of [..."one\ntwo\n\nx", "Backspace", ..."a\na\nend"].entries()) {
      field.press(key);
      if (count % (lead + 1) === lead) await act(() => field.deliverEvents());
      if (count % (lead + 2) === 0) field.runCommands();
    }
    await onPhone();
    expect(contents()).toEqual(["one", "two", "", "a", "a", "end"]);
    expect(field).toMatchObject({ text: "end", start: 3 });
  },
);

test("a correction that comes with Return is kept", async () => {
  await edit("teh");
  await onPhone(() => field.insert("the\n", 0));
  expect(contents()).toEqual(["the", ""]);
});

test("Backspace joins rows only when there is nothing left to delete", async () => {
  await edit("a", "b");
  await onPhone(() => {
    if (Platform.OS === "ios") return field.press("Backspace");
    // A composing keyboard reports the key after the change.
    field.insert("", 0);
    field.emit("onKeyPress", { key: "Backspace" });
  });
  expect(contents()).toEqual(["a", ""]);
  await act(() => jest.advanceTimersByTime(100));
  await type(["Backspace", "c"]);
  expect(contents()).toEqual(["ac"]);
});

test("the toolbar and the arrow keys move between rows, and the toolbar deletes one", async () => {
  await edit("a", "b", "");
  await tap("Edit the row above");
  await onPhone(() => runShortcut({ key: "ArrowUp" }));
  await type("1");
  await tap("Edit the row below");
  await tap("Delete");
  expect(contents()).toEqual(["a1", ""]);
});

test("spaces, line breaks, formats and references are untouched by an edit beside them", async () => {
  const link = '<a href="https://a.example/?a&amp;b"><code>l</code></a>';
  const content = `  a  <b>b</b>\u200B${link}\n\n<a data-ref="0"></a>\u00A0&lt;\n`;
  await edit('"Ann" &amp; Bo', content);
  await type("x");
  await onPhone(() => field.select(6));
  await type("y");
  expect(contents()[1]).toBe(`${content.replace("<b>b", "<b>by")}x`);
});

test("[[ asks for a reference, which is then deleted whole", async () => {
  await edit("Garden", "");
  await type("a [[");
  expect(useSheets.getState().request).toEqual({ name: "reference", from: 2 });
  await onPhone(() => insertReference("0", 2));
  await type("!");
  expect([field.text, contents()[1]]).toEqual(["a Garden!", 'a <a data-ref="0"></a>!']);
  await type(["Backspace", "Backspace"]);
  expect([field.text, contents()[1]]).toEqual(["a ", "a "]);
});

test("a sheet takes the keyboard and gives it back", async () => {
  await edit("a");
  await onPhone(() => useSheets.setState({ mounted: 1 }));
  expect(field.isFocused).toBe(false);
  await onPhone(() => useSheets.setState({ mounted: 0 }));
  expect([field.isFocused, useEditing.getState().itemId]).toEqual([true, "0"]);
});

test("a style applies to the selection, or to the next keys", async () => {
  await edit("ab");
  await tap("Bold");
  expect(field.calls).toEqual(["toggleBold"]);
  await type("cd");
  await onPhone(() => field.select(0, 1));
  await tap("Italic");
  expect(contents()).toEqual(["<i>a</i>b<b>cd</b>"]);
  expect(field).toMatchObject({ html: "<html><p><i>a</i>b<b>cd</b></p></html>", start: 0, end: 1 });
});

test("a pasted list is nested as the clipboard has it", async () => {
  await edit("");
  getStringAsync.mockResolvedValue(
    "<ul><li>a<ul><li><b>b</b><script>c</script></li></ul></li></ul>",
  );
  await onPhone(() => field.insert("a\nb"));
  expect(contents()).toEqual(["a", ".<b>b</b>"]);
  expect(field.text).toBe("b");
});

test("a pasted line keeps only the allowed formats", async () => {
  await edit("a");
  await onPhone(() => {
    field.insert("bold  link");
    field.html =
      '<html>\n<p>a<b><u>bold</u></b>&nbsp; <a href="javascript:x">link</a></p>\n</html>';
  });
  expect(contents()).toEqual(["a<b>bold</b>  link"]);
  expect(field.html).not.toMatch(/<u>|javascript/);
});

test("text past the limit is refused and taken out of the field", async () => {
  await edit("a");
  await onPhone(() => field.insert("x".repeat(100_000)));
  expect([field.text, ...contents()]).toEqual(["a", "a"]);
  expect(screen.getByText(/holds up to 100,000 characters/)).toBeTruthy();
});

test("a change from elsewhere shows in the field, and the next key keeps it", async () => {
  await edit("other", "buy milk");
  await onPhone(() => field.select(4));
  await onPhone(() => write("0", { content: "changed" }));
  expect(field.calls).toEqual([]);
  await onPhone(() => write("1", { content: "do buy milk" }));
  await type("x");
  expect(contents()).toEqual(["changed", "do buy xmilk"]);
});

test("a screen reader gets the row's level and state", async () => {
  await edit("parent", "b");
  await tap("Indent");
  const [text] = screen.getAllByHintText("Edits the text");
  expect(text).toHaveAccessibilityValue({ text: "Level 1" });
  expect(text).toBeExpanded();
  await tap("Collapse parent");
  expect(text).toBeCollapsed();
  expect(useEditing.getState().itemId).toBeNull();
});

test("a tap is placed by the lines of the text", () => {
  const line = (text, y) => ({ text, x: 0, y, width: 40, height: 24 });
  const lines = [line("nnnn\n", 0), line("nnnn", 24)];
  const taps = [
    [0, -5],
    [19, 10],
    [300, 10],
    [11, 60],
  ];
  expect(taps.map(([x, y]) => offsetOfTap(lines, x, y))).toEqual([0, 2, 4, 6]);
});
