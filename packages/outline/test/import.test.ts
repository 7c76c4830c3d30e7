import { readFileSync } from "node:fs";
import { strToU8, zipSync } from "fflate";
import { describe, expect, test } from "vitest";
import { MAX_IMPORT_BYTES } from "../src/formats/import-error";
import { Outline } from "../src/outline";
import { exported, importRows, outlineOf } from "./formats-support";

const fixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));
const lines = (file) => importRows(file).map((row) => "  ".repeat(row.depth) + row.content);
const opml = (body, head = "") =>
  `<opml version="2.0"><head>${head}</head><body>${body}</body></opml>`;
const json = (items, more = {}) =>
  JSON.stringify({ format: "nested-list-notes", version: 1, items, ...more });
const attribute = (text) => text.replace(/[&<"]/g, (sign) => `&#${sign.charCodeAt(0)};`);

describe("dialects", () => {
  test("Workflowy", () => {
    expect(importRows(fixture("workflowy.opml"))).toMatchObject([
      { depth: 0, content: "<b>Trip</b> to <i>Rome</i> #travel", tagIds: ["travel"] },
      { depth: 1, content: "By train\nor by boat" },
      { depth: 1, content: "Tickets &amp; hotel", kind: "task", done: true },
      { content: "Leave Tue, Feb 23, 2021", dueDay: "2021-02-23", dueHasTime: false },
      { dueAt: new Date(2021, 1, 24, 9, 5).getTime(), dueHasTime: true },
      { startDay: "2021-03-01", dueDay: "2021-03-04" },
      { content: 'Read <a href="https://example.com/?a=1&amp;b=2">this</a> twice' },
      { content: "__init__ and **kwargs**" },
    ]);
  });

  test("Dynalist", () => {
    expect(importRows(fixture("dynalist.opml"))).toMatchObject([
      { content: "<b>Bold</b> <i>italic</i> <s>gone</s> <code>a__b__c</code> <b><i>both</i></b>" },
      { depth: 1, content: "A <i>note</i>" },
      { content: "Pay rent", kind: "task", done: false, dueDay: "2021-02-23" },
      { content: "Call", kind: "task", done: true, dueAt: Date.UTC(2021, 1, 23, 13, 30) },
      { content: "Water !(2021-02-23 | 1w)", dueDay: "2021-02-23" },
      { content: "Never !(2021-02-30)", dueAt: null },
      { content: '<a href="https://example.com/a_(b)">Docs</a> https://example.com/__x__' },
      { content: "2 ** 3 ** 4, a lone __ and &lt;b&gt;tags&lt;/b&gt;" },
    ]);
  });

  test("Dynalist is known by its dates where the file doesn't name it", () => {
    expect(lines(opml('<outline text="__x__ !(2021-02-23)"/>'))).toEqual(["<i>x</i>"]);
  });

  test("OmniOutliner and feed lists, in OPML 1.0", () => {
    expect(importRows(fixture("outliner.opml"))).toMatchObject([
      { content: "Checked", kind: "task", done: true },
      { content: "Unchecked", kind: "note" },
      { content: "", depth: 0 },
      { content: '<a href="https://example.com/">By title</a>', depth: 1 },
      { content: '<a href="https://example.com/feed">Feed</a>' },
      {
        content: '#read <a href="https://example.com/a">https://example.com/a</a>',
        tagIds: ["read"],
      },
      { content: "Script javascript:alert(1)" },
      { content: "a\u00a0b © &amp;own;" },
    ]);
  });

  test.each([
    "a <b or <rss>",
    "use the <b> element",
    "<b>x</b> in <div>y</div>",
    "<script>alert(1)</script>",
    "<!-- note -->",
    "1 < 2 & 3 > 2",
    "AT&T; R&D",
    "<title>x</title> &quot;",
    "<!-- note --> and &nbsp;",
    "<b>x</b> <?= y ?>",
    "<![CDATA[x]]> &lt;",
    "<i>so</i> </3 > you",
    "R&D; see ?a=1&copy=2",
  ])("%s stays text", (text) => {
    expect(importRows(opml(`<outline text="${attribute(text)}"/>`))[0].plainText).toBe(text);
  });

  test("in HTML, only a whole entity is decoded", () => {
    const text = '<a href="https://example.com/?a&reg">&copy;</a> ?a=1&copy=2&notes;&#35 &#65;';
    expect(lines(opml(`<outline text="${attribute(text)}"/>`))).toEqual([
      '<a href="https://example.com/?a&amp;reg">©</a> ?a=1&amp;copy=2&amp;notes;&amp;#35 A',
    ]);
  });
});

describe("ordinary files", () => {
  const file = (encoding) =>
    `<?xml version="1.0" encoding="${encoding}"?>\n${opml('\n<outline text="Größe"/>\n')}`;
  const utf16 = Buffer.from(`\ufeff${file("UTF-16")}`, "utf16le");
  test.each([
    ["a BOM", `\ufeff${file("UTF-8")}`],
    ["a blank line first", `\r\n \r\n${file("UTF-8")}`],
    ["CR line ends", file("UTF-8").replaceAll("\n", "\r")],
    ["a control character", file("UTF-8").replace("ö", "\vö")],
    ["UTF-16LE", utf16],
    ["UTF-16BE", Buffer.from(utf16).swap16()],
    ["UTF-8 that says UTF-16", file("utf-16")],
    ["ISO-8859-1", Buffer.from(`\n${file("ISO-8859-1")}`, "latin1")],
    ["JSON with a BOM", `\ufeff${json([{ id: "a", parentId: null, content: "Größe" }])}`],
    ["a zipped folder", zipSync({ "export/outline.opml": strToU8(file("UTF-8")) })],
  ])("%s", (_, bytes) => expect(lines(bytes)).toEqual(["Größe"]));

  test("JSON is cleaned, may list a child first, and can't refer outside itself", () => {
    const outline = outlineOf([{ id: "mine", content: "Mine" }]);
    const file = json([
      { id: "b", parentId: "a", content: '<a data-ref="mine"></a>' },
      { id: "a", parentId: null, content: '<img src=x onerror=y><a href="javascript:x">A</a>' },
    ]);
    expect(importRows(file, outline)).toMatchObject([{ content: "A" }, { depth: 1 }]);
    expect(outline.tree.backlinks("mine")).toEqual([]);
  });
});

test("an export in format version 1 opens whole, and adds no saved search twice", () => {
  const outline = new Outline();
  const rows = importRows(fixture("export-v1.json"), outline);
  expect(rows).toMatchObject([
    { depth: 0, content: "<b>Garden</b> #home", collapsed: true, tagIds: ["home"] },
    {
      depth: 1,
      kind: "task",
      done: false,
      startDay: "2027-03-01",
      dueAt: 1804150800000,
      dueHasTime: true,
      repeatRule: {
        mode: "schedule",
        interval: 2,
        unit: "week",
        weekdays: [1, 4],
        endDay: "2027-09-30",
      },
    },
    {
      depth: 1,
      done: true,
      completedAt: 1799222400000,
      plainText: "Seeds & bulbs\nfrom the market",
    },
    { depth: 0, refIds: [rows[1].id] },
  ]);
  expect(outline.tags.get("home").color).toBe("green");

  outline.putExtras({ tags: [{ id: "home", color: "rose" }] });
  importRows(fixture("export-v1.json"), outline);
  expect(outline.tags.get("home").color).toBe("rose");
  expect(outline.orderedSearches).toMatchObject([
    { name: "At home", tagIds: ["home"], status: "open" },
    { name: "Bulbs", query: "bulbs" },
  ]);
});

describe("refusals", () => {
  const item = (id, parentId = null, more = {}) => ({ id, parentId, content: id, ...more });
  const { zip } = exported(outlineOf([{ content: "One" }]));
  /** A zip whose directory gives another size than the true one. */
  const claiming = (size) => {
    const bytes = Buffer.from(zipSync({ "outline.json": strToU8(`{${" ".repeat(1e6)}}`) }));
    bytes.writeUInt32LE(size, bytes.lastIndexOf("PK\x01\x02") + 24);
    return bytes;
  };
  const padded = zipSync({ "outline.json": new Uint8Array(MAX_IMPORT_BYTES / 900) }, { level: 0 });
  const bomb = Buffer.from(padded);
  bomb.writeUInt32LE(MAX_IMPORT_BYTES + 1, bomb.lastIndexOf("PK\x01\x02") + 24);

  test.each([
    ["nothing", "", { kind: "empty" }],
    ["blank lines", "\ufeff\n\n", { kind: "empty" }],
    ["a picture", Buffer.from("\x89PNG\r\n\x1a\n\0\0\0\r", "latin1"), { kind: "binary" }],
    ["plain text", "- milk\n- eggs", { kind: "unknownFormat" }],
    [
      "undeclared Latin-1",
      Buffer.from(opml('<outline text="é"/>'), "latin1"),
      { kind: "encoding" },
    ],
    ["a cut UTF-8 character", strToU8('<opml a="語').subarray(0, -1), { kind: "cutShort" }],
    [
      "a cut UTF-16 character",
      Buffer.from("\ufeff<opml>", "utf16le").subarray(0, -1),
      { kind: "cutShort" },
    ],
    ["an unknown encoding", '<?xml version="1.0" encoding="x-new"?>', { encoding: "X-NEW" }],
    ["invalid XML", `\n${opml("\n<outline text=a/>")}`, { kind: "invalidXml", line: 3 }],
    ...["c", "&lt;"].map((later) => [
      `a stray & before ${later}`,
      opml(`<!-- & -->\n<outline text="a & b"/>\n<outline text="${later}"/>\n`),
      { kind: "invalidXml", line: 2, detail: "& must be written as &amp;" },
    ]),
    ["a fault after a comment's &", opml("<!-- & -->\n</outline>"), { line: 2 }],
    ["a fault far down", opml(`${"<outline/>\r\n".repeat(9000)}<a b>\n`), { line: 9001 }],
    ["other XML", "<rss><outline/></rss>", { kind: "notOpml" }],
    ["OPML without items", opml(""), { kind: "noItems" }],
    ["invalid JSON", "{a: 1}", { kind: "invalidJson" }],
    ["other JSON", '[{"id": "a"}]', { kind: "foreignJson" }],
    ["a newer version", json("new shape", { version: 2 }), { kind: "newerVersion", version: 2 }],
    ["a version in quotes", json([], { version: "1" }), { field: "version" }],
    ["a wrong field", json([item("a", null, { dueAt: "soon" })]), { field: "items[0].dueAt" }],
    ["a repeated id", json([item("a"), item("a")]), { kind: "repeatedId", id: "a" }],
    ["a loop", json([item("a"), item("b", "c"), item("c", "b")]), { kind: "loop" }],
    ["its own parent", json([item("a", "a")]), { kind: "loop" }],
    ["a missing parent", json([item("a", "z")]), { kind: "missingParent", id: "z" }],
    ["a long item", opml(`<outline text="${"x".repeat(100_001)}"/>`), { kind: "itemTooLong" }],
    ["a cut zip", zip.subarray(0, -30), { kind: "damagedZip" }],
    ["another zip", zipSync({ "notes.txt": strToU8("x") }), { kind: "noOutlineInZip" }],
    ["a zip that unpacks to too much", bomb, { kind: "tooLarge" }],
    ["a zip that hides its size", claiming(100), { kind: "damagedZip" }],
  ])("%s", (_, file, problem) => {
    const outline = new Outline();
    expect(() => importRows(file, outline)).toThrow(
      expect.objectContaining({ problem: expect.objectContaining(problem) }),
    );
    expect(outline.tree.size).toBe(0);
  });

  test.each([0, 6])("no damaged byte in a zip of level %i changes the text", (level) => {
    const file = strToU8(opml('<outline text="Pay 1500 by Friday"/>'));
    const whole = zipSync({ "outline.opml": file }, { level });
    const outcomes = new Set();
    for (let at = 4; at < whole.length; at++) {
      try {
        outcomes.add(lines(whole.with(at, whole[at] ^ 1)).join());
      } catch (error) {
        outcomes.add(error.problem.kind);
      }
    }
    expect(outcomes).toEqual(new Set(["Pay 1500 by Friday", "damagedZip", "noOutlineInZip"]));
  });

  test.each(["workflowy.opml", "export-v1.json"])("%s is refused wherever it is cut", (name) => {
    const text = fixture(name).toString().trimEnd();
    for (let length = 1; length < text.length; length++) {
      expect(() => importRows(text.slice(0, length))).toThrow(/cutShort|invalidJson/);
    }
  });
});
