import { Parser } from "commonmark";
import fc from "fast-check";
import { expect, test } from "vitest";
import { criteriaOf } from "../src/commands/saved-searches";
import { exportAccount } from "../src/formats/export";
import { NO_CRITERIA } from "../src/model";
import { Outline } from "../src/outline";
import { displayText } from "../src/rich-text/display-text";
import { sanitizeContent } from "../src/rich-text/sanitize";
import { toContent } from "../src/rich-text/spans";
import { exported, finish, importRows, outlineOf, rowsOf } from "./formats-support";

const RUNS = { seed: 8, numRuns: 300 };
const AWKWARD = [
  ..."-+*_#>=`~|![]()\\&<\"' \n\t\u00a0\u0085\u2028\x01aé語🎉",
  ...[
    "1. ",
    "2)",
    "---",
    "    ",
    "**",
    "__",
    "```",
    "<b>",
    "</b>",
    "<br>",
    "&amp;",
    "&#10;",
    "]]>",
  ],
  ...[" #tag", "word", "[a]: b", "!(2021-02-23)", '<time startYear="2021">', "https://example.com"],
];

const text = fc.string({ unit: fc.constantFrom(...AWKWARD), maxLength: 6 });
const rarely = (value) => fc.constantFrom(undefined, undefined, undefined, value);
const span = fc.oneof(
  { weight: 1, arbitrary: fc.nat(12).map((index) => ({ ref: `item-${index}` })) },
  { weight: 5, arbitrary: fc.record({ text }) },
  {
    weight: 4,
    arbitrary: fc.record({
      text,
      bold: rarely(true),
      italic: rarely(true),
      strike: rarely(true),
      code: rarely(true),
      href: rarely('https://example.com/?a=(1)&amp;b="<2>" \\'),
    }),
  },
);
const status = fc.constantFrom({}, { kind: "task" }, { kind: "task", done: true, completedAt: 5 });
const rule = { id: "rule", mode: "schedule", interval: 2, unit: "month", anchorDay: 31 };
const dates = fc.constantFrom(
  {},
  { startAt: new Date(2027, 0, 30).getTime(), startDay: "2027-01-30" },
  { dueAt: Date.UTC(2027, 0, 31, 9), dueHasTime: true, repeatRule: rule },
);

function outlines(extras) {
  const item = fc.record({
    spans: fc.array(span, { maxLength: 4 }),
    parent: fc.nat(),
    collapsed: fc.boolean(),
    deleted: fc.nat(9).map((roll) => roll === 0),
    extras,
  });
  return fc.array(item, { maxLength: 12 }).map((sketches) => {
    const items = sketches.map(({ spans, parent, extras, ...fields }, index) => ({
      ...fields,
      ...Object.assign({}, ...extras),
      content: sanitizeContent(toContent(spans)),
      parentId: parent % (index + 1) === index ? null : `item-${parent % (index + 1)}`,
    }));
    return outlineOf([...items, { id: "last", content: "last" }]);
  });
}

/** Without what an import renews, and with each reference as its target's row. */
function comparable(rows) {
  const rowOf = (id) => rows.findIndex((row) => row.id === id);
  return rows.map(({ id, parentId, sortKey, refIds, content, repeatRule, ...kept }) => ({
    ...kept,
    content: content.replace(/<a data-ref="([\w-]+)">/g, (_, target) => `<${rowOf(target)}>`),
    repeatRule: repeatRule && { ...repeatRule, id: "" },
  }));
}

test("the zip comes back with the same tree, formats, tags, dates, repeats and references", () => {
  const property = fc.property(outlines(fc.tuple(status, dates)), (outline) => {
    const rows = importRows(exported(outline).zip);
    expect(comparable(rows)).toEqual(comparable(rowsOf(outline)));
    expect(rows.filter(({ id }) => outline.tree.get(id))).toEqual([]);
  });
  fc.assert(property, RUNS);
});

test("OPML comes back with the same tree, text, tasks and dates", () => {
  const property = fc.property(outlines(fc.tuple(status, dates)), (outline) => {
    const essence = (row) => {
      const { depth, kind, done, startDay, dueAt } = row;
      return { text: displayText(outline.tree, row), depth, kind, done, startDay, dueAt };
    };
    const rows = importRows(exported(outline).read("outline.opml"));
    expect(rows.map(essence)).toEqual(rowsOf(outline).map(essence));
  });
  fc.assert(property, RUNS);
});

/** What Markdown puts on an empty last line. */
const FILLER = /(^|\n)\u00a0$/;

/** The list items that CommonMark sees, with their text. Any other kind of block fails. */
function readMarkdown(markdown) {
  const rows = [];
  let depth = -1;
  const walker = new Parser().parse(markdown).walker();
  for (let step = walker.next(); step; step = walker.next()) {
    const { type, literal, listType } = step.node;
    if (type === "item") {
      expect(listType).toBe("bullet");
      depth += step.entering ? 1 : -1;
      if (step.entering) rows.push({ depth, text: "" });
    } else if (type === "text" || type === "code") rows.at(-1).text += literal;
    else if (type === "linebreak") rows.at(-1).text += "\n";
    else if (type === "html_inline") expect(literal).toMatch(/^<\/?(b|i|s|code)>$/);
    else expect(["document", "list", "paragraph", "strong", "emph", "link"]).toContain(type);
  }
  return rows.map((row) => ({ ...row, text: row.text.replace(FILLER, "$1") }));
}

test("a CommonMark parser sees the outline's nesting and text", () => {
  const property = fc.property(outlines(fc.constant([])), (outline) => {
    const rows = rowsOf(outline).map((row) => ({
      depth: row.depth,
      text: displayText(outline.tree, row).replace(FILLER, "$1"),
    }));
    expect(readMarkdown(exported(outline).read("outline.md"))).toEqual(rows);
  });
  fc.assert(property, RUNS);
});

test("Markdown reads well", () => {
  const repeatRule = { id: "r", mode: "schedule", interval: 2, unit: "week", weekdays: [1, 4] };
  const outline = outlineOf([
    { id: "a", content: '<b>Note:</b> <i>see</i> <a href="https://example.com">this</a> #home' },
    { parentId: "a", content: "Water", kind: "task", dueAt: 1, dueDay: "2027-03-01", repeatRule },
    { parentId: "a", content: "Run <code>ls *</code> &amp; wait", kind: "task", done: true },
    { content: "1. - # not a list" },
  ]);
  expect(exported(outline).read("outline.md").split("\n")).toEqual([
    "- **Note:** *see* [this](<https://example.com>) #home",
    "  - [ ] Water (due: 2027-03-01; repeat: every 2 weeks on Mon, Thu)",
    "  - [x] Run `ls *` & wait",
    "- 1\\. - # not a list",
    "",
  ]);
});

test("10,000 levels come back from JSON and OPML, which grow only with the count", () => {
  const chain = Array.from({ length: 10_000 }, (_, depth) => ({
    content: `Level ${depth}`,
    parentId: depth > 0 ? `item-${depth - 1}` : null,
  }));
  const { read } = exported(outlineOf(chain));
  for (const file of [read("outline.json"), read("outline.opml")]) {
    expect(file.length).toBeLessThan(10_000 * 100);
    expect(importRows(file).map(({ depth, content }) => `${depth} ${content}`)).toEqual(
      chain.map(({ content }, depth) => `${depth} ${content}`),
    );
  }
}, 60_000);

test("saved searches keep their criteria and order, and tags their colour", () => {
  const outline = outlineOf([]);
  const search = (name, sortKey, more) => ({ ...NO_CRITERIA, id: name, name, sortKey, ...more });
  outline.putExtras({
    tags: [{ id: "größe", color: "blue" }],
    savedSearches: [
      search("A", "a2", { query: '"x" <y>', dueTo: 86_400_000, overdue: true }),
      search("B", "a1", { tagIds: ["a", "b"], tagMode: "any" }),
      search("Gone", "a0", { deleted: true }),
    ],
  });
  const copy = new Outline();
  importRows(exported(outline).zip, copy);
  const essence = (each) => [each.name, criteriaOf(each)];
  expect(copy.orderedSearches.map(essence)).toEqual(outline.orderedSearches.map(essence));
  expect(copy.tags.get("größe").color).toBe("blue");
});

test("the account's data holds its details and deleted items, and imports without them", () => {
  const outline = outlineOf([{ content: "Kept" }, { content: "Binned", deleted: true }]);
  const bytes = finish(exportAccount(outline, 7, { email: "ada@example.com" }));
  expect(JSON.parse(Buffer.from(bytes).toString())).toMatchObject({
    version: 1,
    account: { email: "ada@example.com" },
    items: [{ content: "Kept" }],
    deletedItems: [{ content: "Binned" }],
  });
  expect(importRows(bytes)).toMatchObject([{ content: "Kept" }]);
});
