import fc from "fast-check";
import { expect, test } from "vitest";
import { LoopGuard } from "../src/loop-guard";
import { Desk } from "./support/desk";

test("through any run of moves, it answers as a walk to the top does", () => {
  const item = fc.constantFrom(..."abcdefg");
  const move = fc.tuple(item, fc.option(item));
  const property = fc.property(fc.array(fc.tuple(move, move), { minLength: 20 }), (steps) => {
    const desk = new Desk("a(b(c(d))) e(f) g");
    const { tree } = desk;
    const guard = new LoopGuard((id) => tree.get(id).parentId);
    for (const [asked, [id, parentId]] of steps) {
      expect(guard.wouldLoop(...asked)).toBe(tree.contains(...asked));
      if (tree.contains(id, parentId)) continue;
      desk.set(id, { parentId });
      guard.moved(id);
    }
  });
  fc.assert(property, { seed: 7, numRuns: 200 });
});
