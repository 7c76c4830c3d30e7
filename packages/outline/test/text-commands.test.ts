import { describe, expect, test } from "vitest";
import { pasteLines } from "../src/commands/paste";
import { addFirstChild, joinItems, setText, splitItem } from "../src/commands/text";
import { linesOfHtml, linesOfText } from "../src/rich-text/pasted-lines";
import { readHtml } from "../src/rich-text/read-html";
import { toContent } from "../src/rich-text/spans";
import { walk } from "../src/tree-node";
import { Desk } from "./support/desk";

const at = (start, end = start) => ({ start, end });

/** Each item's content, after one dot for each level. */
function contents({ tree }) {
  const lines = [];
  walk(tree.childrenOf(null), ({ item }) => {
    lines.push(".".repeat(tree.pathTo(item.id).length - 1) + item.content);
  });
  return lines;
}

const obstacle = ({ tree }, aboveId, id) => joinItems({ tree }, aboveId, id);

test("text past the limit is refused", () => {
  const desk = new Desk("a");
  expect(desk.run(setText, "a", "x".repeat(100_001))).toBeNull();
  expect(desk.run(setText, "a", "x".repeat(100_000))).not.toBeNull();
});

describe("Return", () => {
  test("at the end makes a sibling below", () => {
    const desk = new Desk("ab(c) d");
    const { caret } = desk.run(splitItem, "ab", at(2));
    expect(contents(desk)).toEqual(["ab", ".c", "", "d"]);
    expect(caret).toEqual({ itemId: desk.tree.childrenOf(null)[1].item.id, offset: 0 });
  });

  test("in the middle splits the text and keeps its formats", () => {
    const desk = new Desk("a");
    desk.set("a", { content: '<b>one-two</b><a data-ref="a"></a>' });
    desk.run(splitItem, "a", at(3, 4));
    expect(contents(desk)).toEqual(["<b>one</b>", '<b>two</b><a data-ref="a"></a>']);
  });

  test("at the start puts an empty row above, so the item keeps its text", () => {
    const desk = new Desk("ab(c)");
    expect(desk.run(splitItem, "ab", at(0)).caret).toEqual({ itemId: "ab", offset: 0 });
    expect(contents(desk)).toEqual(["", "ab", ".c"]);
    expect(desk.tree.get("ab").content).toBe("ab");
  });

  test("on the title makes a first child and leaves the collapsed flag", () => {
    const desk = new Desk("a(b)");
    desk.set("a", { collapsed: true });
    desk.run(addFirstChild, "a");
    expect(contents(desk)).toEqual(["a", ".", ".b"]);
    expect(desk.tree.get("a").collapsed).toBe(true);
  });
});

describe("Backspace at the start", () => {
  test("joins the row to the one above, keeps its children, and leaves nothing to restore", () => {
    const desk = new Desk("a b(c d)");
    expect(desk.run(joinItems, "a", "b").caret).toEqual({ itemId: "a", offset: 1 });
    expect(contents(desk)).toEqual(["ab", ".c", ".d"]);
    expect(desk.tree.get("b")).toMatchObject({ content: "", deleted: true });
    desk.history.undo(desk.write);
    expect(contents(desk)).toEqual(["a", "b", ".c", ".d"]);
  });

  test("of a first child leaves its children in its place", () => {
    const desk = new Desk("a(b(c) d)");
    desk.run(joinItems, "a", "b");
    expect(contents(desk)).toEqual(["ab", ".c", ".d"]);
  });

  test("is refused if it would drop dates, break a reference or pass the limit", () => {
    const desk = new Desk("a b c d");
    desk.set("a", { content: '<a data-ref="c"></a>' });
    desk.set("b", { dueAt: 1 });
    desk.set("d", { content: "x".repeat(100_000) });
    expect(obstacle(desk, "a", "b")).toBe("dates");
    expect(obstacle(desk, "b", "c")).toBe("references");
    expect(obstacle(desk, "c", "d")).toBe("length");
  });

  test("removes an empty row above, so that the item keeps its dates", () => {
    const desk = new Desk("a b");
    desk.set("a", { content: "" });
    desk.set("b", { dueAt: 1 });
    desk.run(joinItems, "a", "b");
    expect(desk.tree.childrenOf(null).map(({ item }) => item.id)).toEqual(["b"]);
  });
});

describe("pasted lines", () => {
  const drawn = (lines) => lines.map(({ depth, spans }) => ".".repeat(depth) + toContent(spans));
  const ofHtml = (html) => drawn(linesOfHtml((reader) => readHtml(html, reader)));

  test("nest by their indentation, without bullets or blank lines", () => {
    const text = "  - a < b\r\n\t\t* c\n\n      d\n  e\nf\n";
    expect(drawn(linesOfText(text))).toEqual(["a &lt; b", ".c", ".d", "e", "f"]);
  });

  test("stay as they are when there is one, and an address becomes a link", () => {
    expect(drawn(linesOfText("  - a \n"))).toEqual(["  - a "]);
    expect(drawn(linesOfText("https://a.example"))).toEqual([
      '<a href="https://a.example">https://a.example</a>',
    ]);
  });

  test.each([
    ["Dune: https://a.example/d?x=1.", ["https://a.example/d?x=1"]],
    [
      "(see http://a.example/Oak_(tree)), or <https://b.example>",
      ["http://a.example/Oak_(tree)", "https://b.example"],
    ],
    ["not https:// nor xhttp://a.example nor javascript:alert(1)", []],
  ])("link the addresses among their words: %s", (text, hrefs) => {
    const [{ spans }] = linesOfText(text);
    expect(spans.flatMap(({ href }) => href ?? [])).toEqual(hrefs);
    expect(spans.map((span) => span.text).join("")).toBe(text);
  });

  test.each([
    [
      "<ul>\n <li>a <b>b</b>\n  <ol><li>c<li>d</ol></li>\n <li>e</li></ul>",
      ["a <b>b</b>", ".c", ".d", "e"],
    ],
    ["<ul><li><p>a</p></li><ul><li><p>b</p></li></ul></ul>", ["a", ".b"]],
    [
      '<b style="font-weight:normal"><span style="font-weight:700">a</span><span> b</span></b>',
      ["<b>a</b> b"],
    ],
    ['<div style="white-space: pre"><div>a  b</div><div>  c</div></div>', ["a  b", ".c"]],
    ["<table><tr><td>a</td><td>b</td></tr><tr><td>c</td></tr></table>", ["a b", "c"]],
    ['<h1>a</h1><script>b</script><img onerror="c"><a href="javascript:d">e</a>', ["a", "e"]],
  ])("come from %j", (html, lines) => {
    expect(ofHtml(html)).toEqual(lines);
  });

  const lines = linesOfText("1\n 2\n3\n 4");
  test.each([
    ["in the middle join the text on both sides", at(1), null, ["a1", ".2", ".c", "3", ".4b", "d"]],
    ["at the start go above the item", at(0), null, ["1", ".2", "3", ".4", "ab", ".c", "d"]],
    [
      "in the title become its first children",
      at(1),
      "ab",
      ["ab", ".1", "..2", ".3", "..4", ".c", "d"],
    ],
  ])("%s", (_, range, rootId, expected) => {
    const desk = new Desk("ab(c) d");
    const { caret } = desk.run(pasteLines, "ab", range, lines, rootId);
    expect(contents(desk)).toEqual(expected);
    expect(desk.tree.get(caret.itemId).content.slice(0, caret.offset)).toBe("4");
  });

  test("are refused whole if one is too long", () => {
    const long = linesOfText(`a\n${"x".repeat(100_001)}`);
    expect(new Desk("a").run(pasteLines, "a", at(1), long, null)).toBeNull();
  });

  test("are undone in one step, 10,000 at once", () => {
    const desk = new Desk("a");
    const text = Array.from({ length: 10_000 }, (_, n) => `${" ".repeat(n % 3)}${n}`).join("\n");
    desk.run(pasteLines, "a", at(1), linesOfText(text), null);
    expect(contents(desk)).toHaveLength(10_000);
    desk.history.undo(desk.write);
    expect(contents(desk)).toEqual(["a"]);
  });
});
