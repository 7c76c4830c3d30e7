import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { cleanHref, hrefOfTyped } from "../src/rich-text/clean";
import { deriveText } from "../src/rich-text/derive";
import { diffText, offsetAfter } from "../src/rich-text/diff";
import { displayText } from "../src/rich-text/display-text";
import { formatRange, linkAround, typingFormat } from "../src/rich-text/formats";
import { sanitizeContent } from "../src/rich-text/sanitize";
import { isTooLong, parseContent, textToContent, toContent } from "../src/rich-text/spans";
import { normalizeTag, withoutTag, withTag } from "../src/rich-text/tags";
import { Desk } from "./support/desk";

const SEEDED = { seed: 7, numRuns: 500 };
const ref = (id) => `<a data-ref="${id}"></a>`;

describe("the sanitiser", () => {
  test.each([
    ["a<script>alert(1)</script>b", "ab"],
    ['a<img src=x onerror="alert(1)">b', "ab"],
    ['<a href="javascript:alert(1)">x</a>', "x"],
    ['<a href=" JaVa&#10;script:alert(1)">x</a>', "x"],
    ['<a href="data:text/html,hi">x</a>', "x"],
    ["<svg><a href='https://a.example'>x</a></svg><style>b{}</style>y", "y"],
    [`<a data-ref='x"><script>'>y</a>`, "y"],
    ['<b onclick="x()" class="y">a</b>', "<b>a</b>"],
    ["<strong>a</strong><em>b</em><del>c</del><u>d</u>", "<b>a</b><i>b</i><s>c</s>d"],
    ["<i><b>a</b></i><b>b", "<b><i>a</i>b</b>"],
    ["<p>a</p>\n  <p>b<br>c</p>", "a\nb\nc"],
    ["a < b & c", "a &lt; b &amp; c"],
    ["  a  b\r\n", "  a  b\n"],
    ["a\0b\uD800c😀", "ab\uFFFDc😀"],
    ['<a data-ref="x-1">old name</a>', ref("x-1")],
    [
      `<a href='https://a.example/?b&c="d"'>x</a>`,
      '<a href="https://a.example/?b&amp;c=&quot;d&quot;">x</a>',
    ],
  ])("turns %j into %j", (html, content) => {
    expect(sanitizeContent(html)).toBe(content);
  });

  test("gives only canonical content, which it then leaves alone", () => {
    const pieces = `<b>|</b>|<i>|</i>|<code>|<p>|</p>|<br>|<script>|</script>|<a href="https://a.example/?a&b">|</a>|${ref("x")}|<!--|-->|<|>|&|&amp;|&lt|&#0;|&#13;|&#xD800;|\uD83D|\uDE00|\0|\r|\n| |a|"`;
    const soup = fc.array(fc.constantFrom(...pieces.split("|")), { maxLength: 20, size: "max" });
    fc.assert(
      fc.property(soup, (parts) => {
        const content = sanitizeContent(parts.join(""));
        expect(sanitizeContent(content)).toBe(content);
        expect(toContent(parseContent(content))).toBe(content);
      }),
      SEEDED,
    );
  });

  test("reads 200,000 nested elements", () => {
    expect(sanitizeContent(`${"<b><i>".repeat(100_000)}a`)).toBe("<b><i>a</i></b>");
  });
});

test("text that looks like markup stays text", () => {
  const text = 'a < b & c <b>&amp; <a data-ref="x"></a>';
  const derived = deriveText(sanitizeContent(textToContent(text)));
  expect(derived).toEqual({ plainText: text, tagIds: [], refIds: [] });
});

test("the limit counts characters and not markup", () => {
  expect(isTooLong(`<b>${"&lt;".repeat(100_000)}</b>`)).toBe(false);
  expect(isTooLong("a".repeat(100_001))).toBe(true);
  expect(isTooLong(`<a href="https://a.example/${"a".repeat(1_000_000)}">a</a>`)).toBe(true);
});

test("links lead to http, https or mailto only", () => {
  expect(["ftp://a.example", "/item/1", "https://", "tel:1"].map(cleanHref)).toEqual(
    Array(4).fill(undefined),
  );
  expect(
    [" example.com/a ", "ada@example.com", "http://a", "javascript:a.b", "a b"].map(hrefOfTyped),
  ).toEqual(["https://example.com/a", "mailto:ada@example.com", "http://a", undefined, undefined]);
});

describe("tags", () => {
  test.each([
    ["#Größe", ["größe"]],
    ["#Gro\u0308ße #größe", ["größe"]],
    ["#日本語、#हिन्दी", ["日本語", "हिन्दी"]],
    ["#TITLE", ["title"]],
    ["(#a-1), #b.", ["a-1", "b"]],
    ["<b>#wo</b>rk", ["work"]],
    ["C# example.com/#top # a#b", []],
    ['<code>a #b</code> <a href="https://a.example">see #top</a>', []],
    [`#${"a".repeat(40)} #${"b".repeat(41)}`, ["a".repeat(40)]],
  ])("%j has %j", (content, tagIds) => {
    expect(deriveText(content).tagIds).toEqual(tagIds);
  });

  test("a name is normalised or refused", () => {
    expect([" #Home ", "", "a b", "a_b"].map(normalizeTag)).toEqual(["home", null, null, null]);
  });

  test("adding and removing one edits the text", () => {
    expect(withTag("<code>a</code>", "Home")).toBe("<code>a</code> #home");
    expect(withTag("a #HOME", "home")).toBe("a #HOME");
    expect(withTag("", "home")).toBe("#home");
    expect(withoutTag("#Home a <b>#home</b> #homes", "home")).toBe("a #homes");
  });
});

describe("references", () => {
  const shown = (desk, id) => displayText(desk.tree, desk.tree.get(id));

  test("show the target's current text, one level deep", () => {
    const desk = new Desk("a b");
    desk.set("a", { content: `ask ${ref("b")}` });
    desk.set("b", { content: `<b>Bo</b> ${ref("a")}` });
    expect([shown(desk, "a"), shown(desk, "b")]).toEqual(["ask Bo", "Bo ask"]);
    desk.set("b", { content: "Bea" });
    expect(shown(desk, "a")).toBe("ask Bea");
  });

  test("count for nothing below a deleted item", () => {
    const desk = new Desk("a p(b)");
    desk.set("a", { content: ref("b") });
    desk.set("b", { content: `#tag ${ref("a")}` });
    desk.set("p", { deleted: true });
    expect(shown(desk, "a")).toBe("(deleted item)");
    expect(desk.tree.backlinks("a")).toEqual([]);
    expect(desk.tree.tagCounts().size).toBe(0);
  });
});

describe("formats", () => {
  const href = "https://a.example";
  const spans = parseContent(`<b>ab</b><a href="${href}">c<i>d</i></a>e`);

  test("typing carries a style on, and a link only from inside", () => {
    const formats = [0, 2, 3, 4].map((at) => typingFormat(spans, { start: at, end: at }));
    expect(formats).toEqual([{ bold: true }, { bold: true }, { href }, { italic: true }]);
  });

  test("a range is restyled, and a link is found whole", () => {
    expect(
      toContent(formatRange(spans, { start: 1, end: 5 }, { bold: false, href: undefined })),
    ).toBe("<b>a</b>bc<i>d</i>e");
    expect(linkAround(spans, { start: 3, end: 3 })).toEqual({ start: 2, end: 4, href });
  });
});

describe("the change between two texts", () => {
  test("ends at the caret when a letter is doubled", () => {
    expect(diffText("aa", "aaa", 1)).toEqual({ start: 0, end: 0, text: "a" });
    expect(diffText("aaa", "aa", 1)).toEqual({ start: 1, end: 2, text: "" });
  });

  test("rebuilds the new text and splits no emoji", () => {
    const text = fc
      .array(fc.constantFrom("a", "b", "😀", "😁", "🈀"))
      .map((parts) => parts.join(""));
    fc.assert(
      fc.property(text, text, fc.nat(12), (before, after, caret) => {
        const change = diffText(before, after, caret);
        const parts = [before.slice(0, change.start), change.text, before.slice(change.end)];
        expect(parts.join("")).toBe(after);
        expect(parts.every((part) => part.isWellFormed())).toBe(true);
      }),
      SEEDED,
    );
  });

  test("carries an offset with its text", () => {
    const change = diffText("buy milk", "buy oat milk");
    expect([2, 8].map((offset) => offsetAfter(change, offset))).toEqual([2, 12]);
  });
});
