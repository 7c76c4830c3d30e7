import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { moveSearch, searchName } from "../src/commands/saved-searches";
import { countErased, deletedBranches } from "../src/deleted-branches";
import { makeItem } from "../src/item";
import { NO_CRITERIA } from "../src/model";
import { bestMatches, boundOf, searchItems } from "../src/search";
import { matchRanges } from "../src/text-match";
import { applyChanges, outlineOf } from "./formats-support";

const NOW = new Date(2027, 2, 10, 12).getTime();
const at = (day, hour = 0) => new Date(2027, 2, day, hour).getTime();

function find(items, criteria, options = {}) {
  const { tree } = outlineOf(items);
  return searchItems(tree, criteria, { now: NOW, ...options }).map(({ id }) => id);
}

describe("text", () => {
  test.each([
    ["cafe", "Café au lait"],
    ["CAFÉ", "cafe\u0301"],
    ["grosse", "Größe"],
    ["lodz", "Łódź"],
    ["istanbul", "İstanbul"],
    ["ΟΔΟΣ", "οδοστρωτήρας"],
    ["don’t", "don't"],
    ["本語", "日本語"],
    ["milk buy", "Buy oat milk"],
    ['"oat milk"', "Buy <b>oat</b>\nmilk"],
    ["“oat mi", "Buy oat milk"],
    ["(.*", "a (.* b"],
    ["a<b", "a&lt;b"],
  ])("%s finds %s", (query, content) => {
    expect(find([{ id: "a", content }, { content: "other" }], { query })).toEqual(["a"]);
  });

  test.each([
    ["(.*", "anything (at all)"],
    ["milk bread", "Buy oat milk"],
    ['"milk oat"', "Buy oat milk"],
    ["href", '<a href="https://example.com">link</a>'],
    ["कि", "का"],
  ])("%s does not find %s", (query, content) => {
    expect(find([{ content }], { query })).toEqual([]);
  });

  test("the best matches are the very name, then its beginnings, wherever they stand", () => {
    const { tree } = outlineOf([
      ...Array.from({ length: 600 }, (_, n) => ({ id: `inside-${n}`, content: "The cafe" })),
      { id: "start", content: "Cafeteria" },
      { id: "whole", content: "Café" },
    ]);
    const best = (scope) => bestMatches(tree, " CAFE ", 3, scope).map(({ id }) => id);
    const [first, second] = tree.childrenOf(null).map(({ item }) => item.id);
    expect(best({})).toEqual(["whole", "start", first]);
    expect(best({ excludeBranchId: "whole" })).toEqual(["start", first, second]);
  });

  test("a reference is found by the words that its target has now", () => {
    const { tree } = outlineOf([
      { id: "a", content: 'See <a data-ref="b"></a>' },
      { id: "b", content: "Rome" },
    ]);
    const ids = (query) => searchItems(tree, { query }, { now: NOW }).map(({ id }) => id);
    expect(ids("rome")).toEqual(["a", "b"]);
    tree.put([makeItem("b", { content: "Zürich" }, tree.get("b"))]);
    expect(ids("rome")).toEqual([]);
    expect(ids("see zurich")).toEqual(["a"]);
  });

  test.each([
    ["Größe und Maß", "ss", ["ß", "ß"]],
    ["🎉 cafe\u0301 bar", "cafe", ["cafe\u0301"]],
    ["Planning a plan", "plan nni", ["Planni", "plan"]],
    ["한국어 공부", "국어", ["국어"]],
  ])("in %s, %s marks %j", (text, query, marked) => {
    expect(matchRanges(text, query).map(({ start, end }) => text.slice(start, end))).toEqual(
      marked,
    );
  });
});

describe("filters", () => {
  const task = { kind: "task" };
  const items = [
    { id: "note", content: "#home" },
    { id: "late", content: "#home #work", ...task, dueAt: at(10, 9), dueHasTime: true },
    { id: "today", content: "#work", ...task, dueAt: at(10), dueDay: "2027-03-10" },
    { id: "done", content: "x", ...task, done: true, dueAt: at(9), dueDay: "2027-03-09" },
    { id: "begun", content: "x", startAt: at(10), startDay: "2027-03-10" },
    { id: "later", content: "x", startAt: at(10, 13), startHasTime: true },
    { id: "night", content: "x", dueAt: at(11, 23), dueHasTime: true },
    { id: "refers", content: '<a data-ref="note"></a>' },
  ];
  test.each([
    [{ tagIds: ["home", "work"] }, ["late"]],
    [{ tagIds: ["home", "work"], tagMode: "any" }, ["note", "late", "today"]],
    [{ status: "open" }, ["late", "today"]],
    [{ status: "done" }, ["done"]],
    [{ overdue: true }, ["late"]],
    [{ startReached: true }, ["begun"]],
    [{ hasRefs: true }, ["refers"]],
    [{ dueFrom: boundOf("2027-03-10"), dueTo: boundOf("2027-03-11") }, ["late", "today", "night"]],
    [{ dueTo: boundOf("2027-03-09") }, ["done"]],
    [{ status: "open", query: "home" }, ["late"]],
  ])("%j", (criteria, ids) => expect(find(items, criteria)).toEqual(ids));
});

describe("reach", () => {
  const items = [
    { id: "a", content: "x", collapsed: true },
    { id: "b", content: "x" },
    { id: "a1", parentId: "a", content: "x" },
    { id: "gone", parentId: "a", content: "x", deleted: true },
    { id: "below", parentId: "gone", content: "x" },
  ];
  test.each([
    [{}, ["a", "a1", "b"]],
    [{ limit: 2 }, ["a", "a1"]],
    [{ withinId: "a" }, ["a1"]],
    [{ withinId: "gone" }, []],
    [{ excludeBranchId: "a" }, ["b"]],
  ])("%j", (options, ids) => expect(find(items, { query: "x" }, options)).toEqual(ids));
});

describe("saved searches", () => {
  test("a name has 1 to 60 characters", () => {
    expect(searchName("  Next\nweek ")).toBe("Next week");
    expect(searchName("🎉".repeat(60))).toHaveLength(120);
    expect(searchName(" ")).toBeNull();
    expect(searchName("x".repeat(61))).toBeNull();
  });

  test("a search moves between two that were given the same key", () => {
    const outline = outlineOf([]);
    const savedSearches = ["a", "b", "c"].map((id) => ({ ...NO_CRITERIA, id, sortKey: "a0" }));
    outline.putExtras({ savedSearches });
    applyChanges(outline, moveSearch(outline.orderedSearches, "c", 1).changes);
    expect(outline.orderedSearches.map(({ id }) => id)).toEqual(["a", "c", "b"]);
    expect(moveSearch(outline.orderedSearches, "c", 1)).toBeNull();
    expect(moveSearch(outline.orderedSearches, "a", -1)).toBeNull();
  });
});

test("deleted branches are listed if they hold text, and erasing counts the ones inside", () => {
  const { tree } = outlineOf([
    { id: "blank", content: " ", deleted: true },
    { id: "outer", content: "", deleted: true, updatedAt: 2 },
    { id: "child", parentId: "outer", content: "Child" },
    { id: "inner", parentId: "child", content: "Inner", deleted: true, updatedAt: 1 },
  ]);
  const listed = deletedBranches(tree).map(({ top, named, size }) => [top.id, named.id, size]);
  expect(listed).toEqual([
    ["outer", "child", 2],
    ["inner", "inner", 1],
  ]);
  expect(countErased(tree, ["outer"])).toBe(3);
  expect(countErased(tree, ["inner", "outer"])).toBe(3);
  expect(countErased(tree, ["inner"])).toBe(1);
});

test("a phrase, or several words, match within one item and never across two", () => {
  const { tree } = outlineOf([]);
  const texts = Array.from({ length: 600 }, (_, index) => (index % 2 ? "wine list" : "dry red"));
  texts[555] = "red wine";
  const sortKey = (index) => `a${String(index).padStart(3, "0")}`;
  tree.put(
    texts.map((content, index) => makeItem(`${index}`, { content, sortKey: sortKey(index) })),
  );
  for (const query of ['"red wine"', "wine red"]) {
    expect(searchItems(tree, { query }, { now: NOW }).map(({ id }) => id)).toEqual(["555"]);
  }
});

test("typing key by key, with edits in between, finds what a fresh search finds", () => {
  const text = fc.string({
    unit: fc.constantFrom("a", "b", "É", "ß", "s", " ", '"'),
    maxLength: 6,
  });
  const property = fc.property(
    fc.array(text),
    text,
    text,
    fc.nat(6),
    (texts, query, added, limit) => {
      const { tree } = outlineOf([]);
      tree.put(texts.map((content, index) => makeItem(`${index}`, { content })));
      for (let length = 1; length <= query.length; length++) {
        if (length === 3) tree.put([makeItem("added", { content: added })]);
        const fresh = outlineOf([]).tree;
        fresh.put([...tree.all()].map(({ item }) => item));
        const search = (within) =>
          searchItems(within, { query: query.slice(0, length) }, { now: NOW, limit });
        expect(search(tree)).toEqual(search(fresh));
      }
    },
  );
  fc.assert(property, { seed: 3, numRuns: 300 });
});
