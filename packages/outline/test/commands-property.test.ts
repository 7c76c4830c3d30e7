import fc from "fast-check";
import { expect, test } from "vitest";
import { compareOrder } from "../src/model";
import { anyStep, contentsOf, takeStep } from "./support/any-command";
import { Desk } from "./support/desk";

/** Checks the tree against what its items alone say. */
function expectValid(tree) {
  const items = [...tree.all()].map((node) => node.item);
  for (const item of items) {
    let isLive = true;
    for (let at = item, steps = 0; at; at = tree.get(at.parentId)) {
      if (++steps > items.length) throw new Error(`${item.id} is inside itself`);
      if (at.parentId !== null && !tree.get(at.parentId)) throw new Error(`${at.id} has no parent`);
      isLive &&= !at.deleted;
    }
    expect(tree.isLive(item.id)).toBe(isLive);
  }
  for (const id of [null, ...items.map((item) => item.id)]) {
    const children = items.filter((it) => it.parentId === id && !it.deleted).sort(compareOrder);
    expect(tree.childrenOf(id).map((node) => node.item.id)).toEqual(children.map((it) => it.id));
  }
}

test("any run of commands leaves a valid tree, undo restores the start and redo the end", () => {
  fc.assert(
    fc.property(fc.array(anyStep, { minLength: 10, maxLength: 40 }), (steps) => {
      const desk = new Desk("aa(bb(cc dd) ee) ff gg(hh) ii");
      for (const id of ["ff", "gg"]) desk.set(id, { sortKey: desk.tree.get("ii").sortKey });
      const start = contentsOf(desk.tree);
      for (const step of steps) takeStep(desk, step);
      expectValid(desk.tree);

      const end = contentsOf(desk.tree);
      let undone = 0;
      while (desk.undo()) undone++;
      expectValid(desk.tree);
      expect(contentsOf(desk.tree)).toEqual(start);
      while (undone-- > 0) desk.redo();
      expect(contentsOf(desk.tree)).toEqual(end);
    }),
    { seed: 7, numRuns: 500 },
  );
});
