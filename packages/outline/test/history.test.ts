import { expect, test } from "vitest";
import { changeItem } from "../src/commands/placement";
import { addItem, deleteItem, indent, moveTo, outdent } from "../src/commands/structure";
import { endOfDifference, itemToShow } from "../src/undo-focus";
import { Desk } from "./support/desk";

function type(desk, id, content, pause = 100) {
  desk.now += pause;
  desk.apply({ changes: [changeItem(id, { content })] }, { coalesce: id });
}

function addBranch(desk, size) {
  const changes = Array.from({ length: size }, (_, at) =>
    changeItem(`n${at}`, {
      content: `n${at}`,
      parentId: at ? `n${at >> 3}` : null,
      sortKey: "b00",
    }),
  );
  desk.apply({ changes });
}

test("typing is undone a burst at a time", () => {
  const desk = new Desk("a b");
  for (const content of ["a1", "a12"]) type(desk, "a", content);
  type(desk, "a", "a123", 5000);
  type(desk, "b", "b1");
  const drawings = [1, 2, 3].map(() => desk.undo() && desk.drawing);
  expect(drawings).toEqual(["a123 b", "a12 b", "a b"]);
  expect(desk.undo()).toBeNull();
});

test("typing does not merge across another device's text", () => {
  const desk = new Desk("a");
  type(desk, "a", "mine");
  desk.set("a", { content: "theirs" });
  type(desk, "a", "theirs!");
  desk.undo();
  expect(desk.undo().changes).toEqual([]);
  expect(desk.drawing).toBe("theirs");
});

test("a new edit ends what could be redone", () => {
  const desk = new Desk("a b");
  desk.run(indent, "b");
  desk.undo();
  type(desk, "a", "x");
  expect(desk.redo()).toBeNull();
});

test("undo sends whole groups, and only those that no other device has changed", () => {
  const desk = new Desk("a");
  desk.apply({ changes: [changeItem("a", { content: "mine", kind: "task" })] });
  desk.set("a", { content: "theirs" });
  expect(desk.undo().changes).toEqual([
    changeItem("a", { kind: "note", done: false, completedAt: null }),
  ]);
});

test.each([
  ["make a loop", (desk) => desk.set("a", { parentId: "b" }), "b(a)"],
  ["move an item into a deleted parent", (desk) => desk.set("a", { deleted: true }), "b"],
  ["move an item into an erased parent", (desk) => desk.tree.put([], ["a"]), "b"],
  ["revive an item that was deleted elsewhere", (desk) => desk.set("b", { deleted: true }), "a"],
])("undo does not %s", (_, elsewhere, after) => {
  const desk = new Desk("a(b)");
  desk.run(outdent, "b");
  elsewhere(desk);
  expect(desk.undo().changes).toEqual([]);
  expect(desk.drawing).toBe(after);
});

test("undoing an added item empties it, so that it is not listed as deleted", () => {
  const desk = new Desk();
  addBranch(desk, 1);
  expect(desk.undo().changes).toEqual([changeItem("n0", { content: "", deleted: true })]);
  desk.redo();
  expect(desk.drawing).toBe("n0");
});

test.each([
  ["text", (desk) => desk.set("new1", { content: "theirs" }), "theirs"],
  ["child", (desk) => desk.set("x", { content: "x", parentId: "new1" }), "_(x)"],
])(
  "undoing an add keeps an item with another device's %s, also after a redo",
  (_, elsewhere, after) => {
    for (const rounds of [0, 1]) {
      const desk = new Desk();
      desk.run(addItem, null);
      for (let round = 0; round < rounds; round++) desk.undo() && desk.redo();
      elsewhere(desk);
      desk.undo();
      expect(desk.drawing).toBe(after);
    }
  },
);

test("undoing 50,000 added items marks only the top one", () => {
  const desk = new Desk("a");
  addBranch(desk, 50_000);
  expect(desk.undo().changes).toEqual([changeItem("n0", { deleted: true })]);
  expect(desk.drawing).toBe("a");
  desk.redo();
  expect(desk.tree.isLive("n49999")).toBe(true);
});

test("restores are sent first and deletes last, because the server revives what is moved", () => {
  const desk = new Desk("a b(c)");
  desk.apply({
    changes: [changeItem("c", { parentId: "a" }), changeItem("b", { content: "", deleted: true })],
  });
  expect(desk.undo().changes.map((change) => change.entityId)).toEqual(["b", "c"]);
  expect(desk.redo().changes.map((change) => change.entityId)).toEqual(["c", "b"]);
});

test("saved searches and tag colours are undone too", () => {
  const desk = new Desk();
  desk.apply({
    changes: [{ entity: "savedSearch", entityId: "s", payload: { name: "Due", sortKey: "a0" } }],
  });
  desk.apply({ changes: [{ entity: "tag", entityId: "home", payload: { color: "blue" } }] });
  desk.undo();
  desk.undo();
  expect([desk.outline.orderedSearches, desk.outline.tags.get("home").color]).toEqual([[], null]);
  desk.redo();
  expect(desk.outline.orderedSearches).toMatchObject([{ name: "Due" }]);
});

test("a write that fails leaves the history as it was", () => {
  const desk = new Desk("a b");
  desk.run(indent, "b");
  const refuse = () => {
    throw new Error("closed");
  };
  expect(() => desk.history.undo(refuse)).toThrow("closed");
  desk.undo();
  expect(desk.drawing).toBe("a b");
});

test.each([
  ["by number", 1, 500],
  ["by size", 100_000, 39],
])("the oldest steps are forgotten %s", (_, length, kept) => {
  const desk = new Desk("a");
  for (let step = 0; step < 600; step++) type(desk, "a", String(step % 10).repeat(length), 5000);
  let steps = 0;
  while (desk.undo()) steps++;
  expect(steps).toBe(kept);
});

test("an undo points at the item that changed, or at a neighbour of one that went", () => {
  const desk = new Desk("a(b c) d");
  desk.run(moveTo, "c", "d");
  expect(itemToShow(desk.tree, desk.undo().changes)).toBe("c");
  desk.run(deleteItem, "c");
  desk.undo();
  expect(itemToShow(desk.tree, desk.redo().changes)).toBe("b");
});

test.each([
  ["one two three", "one three", 5],
  ["a", "a<b>bc</b>", 3],
  ["x &amp; yy", "x &amp; y", 5],
])("the caret follows %s becoming %s", (was, is, offset) => {
  expect(endOfDifference(was, is)).toBe(offset);
});
