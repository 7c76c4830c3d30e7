import fc from "fast-check";
import { expect, test } from "vitest";
import { makeItem } from "../src/item";
import { compareOrder } from "../src/model";
import { Tree } from "../src/tree";
import { walk } from "../src/tree-node";

const ids = (nodes) => nodes.map((node) => node.item.id);

test("children follow their sort keys, then their ids", () => {
  const tree = new Tree();
  tree.put([makeItem("c", { sortKey: "a1" }), makeItem("b", { sortKey: "a1" })]);
  tree.put([makeItem("z", { sortKey: "Zz" })]);
  expect(ids(tree.childrenOf(null))).toEqual(["z", "b", "c"]);
});

test("a deleted ancestor hides tags, backlinks and due dates until it is restored", () => {
  const tree = new Tree();
  const content = '#home <a data-ref="target"></a>';
  tree.put([
    makeItem("top", {}),
    makeItem("target", {}),
    makeItem("child", { parentId: "top", content, dueAt: 1 }),
  ]);
  const counts = () => [
    tree.tagCounts().size,
    tree.backlinks("target").length,
    tree.withDueDate().length,
  ];
  tree.put([makeItem("top", { deleted: true })]);
  expect(counts()).toEqual([0, 0, 0]);
  tree.put([makeItem("top", { deleted: false })]);
  expect(counts()).toEqual([1, 1, 1]);
});

test("a chain of 100,000 items loads children first and is walked whole", () => {
  const tree = new Tree();
  const chain = Array.from({ length: 100_000 }, (_, n) =>
    makeItem(`${n}`, { parentId: n === 0 ? null : `${n - 1}` }),
  );
  tree.put(chain.toReversed());
  let deepest = 0;
  walk(tree.childrenOf(null), (_, depth) => {
    deepest = depth;
  });
  expect(deepest).toBe(99_999);
  expect(tree.isLive("99999")).toBe(true);
  expect(tree.pathTo("99999")).toHaveLength(100_000);
});

test("any run of puts and erasures agrees with a plain list of the items", () => {
  // A parent always has a lower number than its child, which rules out loops.
  const row = fc.record({
    n: fc.nat(40),
    parent: fc.nat(40),
    sortKey: fc.constantFrom("a0", "a1", "a2"),
    deleted: fc.nat(5).map((roll) => roll === 0),
  });
  const batch = fc.tuple(
    fc.oneof(fc.array(row, { maxLength: 4 }), fc.array(row, { minLength: 33, maxLength: 60 })),
    fc.array(fc.nat(40).map(String), { maxLength: 2 }),
  );
  const property = fc.property(fc.array(batch, { maxLength: 12 }), (batches) => {
    const tree = new Tree();
    const plain = new Map();
    const isLive = (id) =>
      id === null || (plain.has(id) && !plain.get(id).deleted && isLive(plain.get(id).parentId));
    for (const [rows, erased] of batches) {
      const items = rows.map(({ n, parent, ...fields }) =>
        makeItem(`${n}`, { ...fields, parentId: parent < n ? `${parent}` : null }),
      );
      tree.put(items, erased);
      for (const item of items) plain.set(item.id, item);
      for (const id of erased) plain.delete(id);

      for (const id of [null, ...plain.keys()]) {
        const children = [...plain.values()].filter((it) => it.parentId === id && !it.deleted);
        expect(ids(tree.childrenOf(id))).toEqual(children.sort(compareOrder).map((it) => it.id));
        if (id !== null) expect(tree.isLive(id)).toBe(isLive(id));
      }
    }
  });
  fc.assert(property, { seed: 7, numRuns: 300 });
});
