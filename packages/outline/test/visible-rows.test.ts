import fc from "fast-check";
import { expect, test } from "vitest";
import { makeItem } from "../src/item";
import { Tree } from "../src/tree";
import { walk } from "../src/tree-node";
import { hasRow, rowAbove, rowBelow, rowFor, rowWindow } from "../src/visible-rows";

function treeOf(items) {
  const tree = new Tree();
  tree.put(items.map(({ id, ...fields }) => makeItem(id, fields)));
  return tree;
}

const sometimes = fc.nat(5).map((n) => n === 0);
const anyTree = fc
  .array(fc.record({ parent: fc.nat(), collapsed: sometimes, deleted: sometimes }), {
    maxLength: 40,
  })
  .map((items) =>
    items.map(({ parent, ...flags }, index) => ({
      id: `i${index}`,
      parentId: parent % (index + 1) === index ? null : `i${parent % (index + 1)}`,
      ...flags,
    })),
  );

test("any window, and the rows above and below, agree with the flattened page", () => {
  fc.assert(
    fc.property(anyTree, fc.nat(), fc.nat(8), fc.nat(8), (items, pick, above, below) => {
      const tree = treeOf(items);
      const roots = [null, ...items.map(({ id }) => id).filter((id) => tree.isLive(id))];
      const rootId = roots[pick % 2 ? 0 : pick % roots.length];
      const all = [];
      walk(tree.childrenOf(rootId), ({ item }, depth) => {
        all.push({ id: item.id, depth, parentId: item.parentId, sortKey: item.sortKey });
        return item.collapsed && "skip";
      });

      for (const { id } of items) {
        expect(hasRow(tree, rootId, id)).toBe(all.some((row) => row.id === id));
      }
      all.forEach(({ id }, index) => {
        expect(rowAbove(tree, rootId, id)).toBe(all[index - 1]?.id ?? null);
        expect(rowBelow(tree, rootId, id)).toBe(all[index + 1]?.id ?? null);
        expect(rowWindow(tree, rootId, { aroundId: id, above, below })).toEqual({
          rows: all.slice(Math.max(0, index - above), index + below + 1),
          moreAbove: index > above,
          moreBelow: index + below + 1 < all.length,
        });
      });
    }),
    { seed: 3 },
  );
});

test("a hidden item is stood for by the outermost collapsed item below the zoom", () => {
  const tree = treeOf([
    { id: "a", collapsed: true },
    { id: "b", parentId: "a", collapsed: true },
    { id: "c", parentId: "b" },
    { id: "other" },
  ]);
  expect([null, "a", "b", "other"].map((rootId) => rowFor(tree, rootId, "c")?.id)).toEqual([
    "a",
    "b",
    "c",
    undefined,
  ]);
});

test("a window stops early at the first row that it is given", () => {
  const tree = treeOf(["a", "b", "c", "d"].map((id) => ({ id })));
  const window = rowWindow(tree, null, { aroundId: "d", above: 9, below: 9, firstId: "b" });
  expect(window.rows.map(({ id }) => id)).toEqual(["b", "c", "d"]);
  expect(window.moreAbove).toBe(true);
});

test("rows are found 100,000 levels down", () => {
  const tree = treeOf([
    ...Array.from({ length: 100_000 }, (_, n) => ({
      id: `i${n}`,
      parentId: n ? `i${n - 1}` : null,
    })),
    { id: "last" },
  ]);
  const { rows } = rowWindow(tree, null, { aroundId: "last", above: 1, below: 1 });
  expect(rows.map(({ id, depth }) => [id, depth])).toEqual([
    ["i99999", 99_999],
    ["last", 0],
  ]);
});
