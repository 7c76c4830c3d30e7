import fc from "fast-check";
import { expect, test } from "vitest";
import { makeItem } from "../src/item";
import { pageExcerpt } from "../src/page-excerpt";
import { displayText } from "../src/rich-text/display-text";
import { Tree } from "../src/tree";
import { rowWindow } from "../src/visible-rows";

function treeOf(items) {
  const tree = new Tree();
  tree.put(items.map(({ id, ...fields }) => makeItem(id, fields)));
  return tree;
}

const many = (count, fieldsOf) =>
  Array.from({ length: count }, (_, index) => ({ id: `i${index}`, ...fieldsOf(index) }));
const chain = (depth) => many(depth, (index) => ({ parentId: index ? `i${index - 1}` : null }));
const reference = (id) => `<a data-ref="${id}"></a>`;

/** All that a screen shows of a page. */
function drawn(tree, zoomId, aroundId) {
  const texts = (items) => items.map((item) => displayText(tree, item));
  const zoomed = tree.get(zoomId);
  return {
    crumbs: texts(tree.pathTo(zoomId)),
    backlinks: texts(tree.backlinks(zoomId)),
    position: zoomed && [tree.indexOf(zoomed), tree.childrenOf(zoomed.parentId).length],
    rows: rowWindow(tree, zoomId, { aroundId, above: 30, below: 90 }).rows.map(({ id, depth }) => ({
      depth,
      item: tree.get(id),
      text: displayText(tree, tree.get(id)),
      hasChildren: tree.childrenOf(id).length > 0,
      backlinks: tree.backlinks(id).length,
    })),
  };
}

const oneIn = (count) => fc.nat(count - 1).map((n) => n === 0);
const anyItem = fc.record({
  parent: fc.nat(),
  target: fc.nat(1500),
  collapsed: oneIn(12),
  deleted: oneIn(40),
});

test("any page is drawn from its excerpt as from the whole tree, with no deleted text", () => {
  const anyItems = fc.array(anyItem, { minLength: 500, maxLength: 500 });
  fc.assert(
    fc.property(anyItems, fc.nat(12), fc.nat(499), (drafts, zoom, around) => {
      const tree = treeOf(
        many(drafts.length, (index) => {
          const { parent, target, ...flags } = drafts[index];
          const content = `text ${index}${target < 600 ? reference(`i${target}`) : ""}`;
          return { content, parentId: index < 3 ? null : `i${parent % index}`, ...flags };
        }),
      );
      const zoomId = tree.isLive(`i${zoom}`) && zoom < 9 ? `i${zoom}` : null;
      const excerpt = pageExcerpt(tree, zoomId, `i${around}`);
      expect(excerpt.filter(({ id }) => !tree.isLive(id))).toEqual([]);
      const small = treeOf(excerpt);
      const aroundId = rowWindow(tree, zoomId, { aroundId: `i${around}`, above: 0, below: 0 })
        .rows[0]?.id;
      expect(drawn(small, zoomId, aroundId)).toEqual(drawn(tree, zoomId, aroundId));
    }),
    { seed: 5, numRuns: 40 },
  );
});

test("an excerpt stays small beside a long list, and with a reference 5,000 levels down", () => {
  const flat = treeOf(many(5000, () => ({})));
  expect(pageExcerpt(flat, null, "i2500")).toHaveLength(121);

  const [top, ...below] = chain(5000);
  const deep = treeOf([{ ...top, collapsed: true, content: reference("i4999") }, ...below]);
  expect(pageExcerpt(deep, null, null).map(({ id }) => id)).toEqual(["i0", "i1", "i2", "i4999"]);
});

test.each([
  ["ancestors", chain(2000), "i1999"],
  ["siblings", many(2000, () => ({})), "i5"],
  ["backlinks", many(2000, () => ({ content: reference("i0") })), null],
  ["long texts", many(3, () => ({ content: "x".repeat(90_000) })), null],
])("a page with too many %s has none", (_, items, zoomId) => {
  expect(pageExcerpt(treeOf(items), zoomId, null)).toBeNull();
});
