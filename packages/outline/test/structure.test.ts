import { expect, test } from "vitest";
import {
  addItem,
  deleteItem,
  indent,
  moveAmongSiblings,
  moveTo,
  outdent,
  restoreItem,
  setBranchCollapsed,
} from "../src/commands/structure";
import { findLanding } from "../src/landing";
import { Desk } from "./support/desk";

test.each([
  ["indent makes the last child of the previous sibling", "a(b) c(d)", [indent, "c"], "a(b c(d))"],
  ["outdent leaves the other siblings where they are", "a(b c d) e", [outdent, "c"], "a(b d) c e"],
  ["outdent works below a zoom's own children", "a(b(c))", [outdent, "c", "a"], "a(b c)"],
  ["moving up", "a b c", [moveAmongSiblings, "c", -1], "a c b"],
  ["moving down", "a(x) b c", [moveAmongSiblings, "a", 1], "b a(x) c"],
  ["a move goes to the end unless told", "a(b) c", [moveTo, "b", null], "a c b"],
  ["a move's index leaves the item out", "a b c d", [moveTo, "a", null, 2], "b c a d"],
  ["adding at an index", "a(b c)", [addItem, "a", 1], "a(b _ c)"],
  ["delete takes the branch", "a(b(c)) d", [deleteItem, "b"], "a d"],
])("%s", (_, before, [command, ...args], after) => {
  const desk = new Desk(before);
  desk.run(command, ...args);
  expect(desk.drawing).toBe(after);
  desk.undo();
  expect(desk.drawing).toBe(before);
  desk.redo();
  expect(desk.drawing).toBe(after);
});

test.each([
  ["indenting a first sibling", [indent, "b"]],
  ["indenting the zoomed item", [indent, "d", "d"]],
  ["outdenting a top-level item", [outdent, "a"]],
  ["outdenting a zoom's direct child", [outdent, "b", "a"]],
  ["outdenting the zoomed item", [outdent, "b", "b"]],
  ["moving the first item up", [moveAmongSiblings, "a", -1]],
  ["moving the last item down", [moveAmongSiblings, "d", 1]],
  ["moving an item into itself", [moveTo, "a", "a"]],
  ["moving an item into its descendant", [moveTo, "a", "c"]],
  ["moving an item into a deleted one", [moveTo, "a", "gone"]],
  ["adding under a deleted item", [addItem, "gone"]],
  ["deleting an unknown item", [deleteItem, "nobody"]],
])("%s does nothing", (_, [command, ...args]) => {
  const desk = new Desk("a(b(c)) d gone");
  desk.set("gone", { deleted: true });
  expect(desk.run(command, ...args)).toBeNull();
});

test.each([
  ["indenting", [indent, "c"]],
  ["adding", [addItem, "a"]],
])("%s under a collapsed item expands it", (_, [command, ...args]) => {
  const desk = new Desk("a(b) c");
  desk.set("a", { collapsed: true });
  desk.run(command, ...args);
  expect(desk.tree.get("a").collapsed).toBe(false);
});

test("an item lands between two that have the same key", () => {
  const desk = new Desk("a b c d");
  for (const id of "abcd") desk.set(id, { sortKey: "a5" });
  desk.run(moveTo, "d", null, 1);
  expect(desk.drawing).toBe("a d b c");
});

test("collapsing all folds what has children inside the branch, and nothing else", () => {
  const desk = new Desk("a(b(c(d)) e) f(g)");
  const edit = desk.run(setBranchCollapsed, "a", true);
  expect(edit.changes.map((change) => change.entityId)).toEqual(["b", "c"]);
});

test("restoring an item brings back the deleted ancestors that it needs", () => {
  const desk = new Desk("a(b(c) d)");
  for (const id of "cda") desk.run(deleteItem, id);
  desk.run(restoreItem, "c");
  expect(desk.drawing).toBe("a(b(c))");
});

test.each([
  ["at the top", undefined, ["a", 0], 3, "x a(b(c)) d"],
  ["above a first child, whatever the wish", ["a", 0], ["b", 1], 0, "a(x b(c)) d"],
  ["under the row above", ["c", 2], ["d", 0], 9, "a(b(c(x))) d"],
  ["beside the row above", ["c", 2], ["d", 0], 2, "a(b(c x)) d"],
  ["a level further out", ["c", 2], ["d", 0], 1, "a(b(c) x) d"],
  ["no further out than the row below", ["c", 2], ["d", 0], -4, "a(b(c)) x d"],
])("a dragged item lands %s", (_, above, below, depth, after) => {
  for (const before of ["x a(b(c)) d", "a(b(c)) d x"]) {
    const desk = new Desk(before);
    const row = (pair) => pair && { id: pair[0], depth: pair[1] };
    const landing = findLanding(
      desk.tree,
      null,
      "x",
      { above: row(above), below: row(below) },
      depth,
    );
    desk.run(moveTo, "x", landing.parentId, landing.index);
    expect(desk.drawing).toBe(after);
  }
});
