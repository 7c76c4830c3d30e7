import { pasteLines } from "@nested-list-notes/outline/commands/paste";
import { changeItem } from "@nested-list-notes/outline/commands/placement";
import { restoreItem, setBranchCollapsed } from "@nested-list-notes/outline/commands/structure";
import { joinItems } from "@nested-list-notes/outline/commands/text";
import { Tree } from "@nested-list-notes/outline/tree";
import { openTestReplica } from "@nested-list-notes/sync/testing";
import { expect, onTestFinished, test } from "vitest";
import { contentsOf } from "../../outline/test/support/any-command";
import { Desk } from "../../outline/test/support/desk";
import { WorkingTree } from "../src/sync/working-tree";
import { createTestApp } from "./support/app";
import { signUp } from "./support/device";
import { httpTo } from "./support/replica";

const SIZE = 1000;
const DEEPEST = `level${SIZE - 1}`;

const many = (make) => Array.from({ length: SIZE }, (_, at) => make(at));
const create = (id, parentId) => changeItem(id, { content: id, parentId, sortKey: "a0" });
const markDeleted = (at) => changeItem(`level${at}`, { deleted: true });

async function openDesk() {
  const server = await createTestApp();
  onTestFinished(() => server.close());
  const replica = await openTestReplica({ http: httpTo(server, (await signUp(server)).token) });
  const desk = new Desk("", replica.outline);
  desk.write = (changes) => replica.write(changes);
  return { desk, replica };
}

/** Counts the look-ups of the device and of the server. A spy would keep each of the calls. */
function countLookUps() {
  const counter = { count: 0 };
  for (const [owner, name] of [
    [Tree.prototype, "get"],
    [WorkingTree.prototype, "parentOf"],
  ]) {
    const original = owner[name];
    owner[name] = function (id) {
      counter.count++;
      return original.call(this, id);
    };
    onTestFinished(() => void Object.assign(owner, { [name]: original }));
  }
  return counter;
}

test.each([
  [
    "joining an item with many children",
    (desk) => {
      // Queued changes to the grandchildren make the server load them too.
      desk.write(many((at) => changeItem(`grandchild${at}`, { kind: "task" })));
      desk.run(joinItems, `level${SIZE - 2}`, DEEPEST);
    },
    3 * SIZE - 1,
  ],
  [
    "pasting many lines",
    (desk) => {
      const lines = many(() => ({ depth: 0, spans: [{ text: "line" }] }));
      desk.run(pasteLines, DEEPEST, { start: 0, end: 0 }, lines, null);
    },
    4 * SIZE,
  ],
  [
    "restoring an item with all of its ancestors",
    (desk) => {
      desk.write(many(markDeleted).reverse());
      desk.run(restoreItem, DEEPEST);
    },
    3 * SIZE,
  ],
  [
    "folding a branch that is then deleted elsewhere",
    (desk) => {
      desk.run(setBranchCollapsed, null, true);
      desk.write([markDeleted(0)]);
    },
    0,
  ],
])("deep down, %s, with undo and redo, takes linear work", async (_, edit, liveCount) => {
  const { desk, replica } = await openDesk();
  desk.write([
    ...many((at) => create(`level${at}`, at > 0 ? `level${at - 1}` : null)),
    ...many((at) => create(`child${at}`, DEEPEST)),
    ...many((at) => create(`grandchild${at}`, `child${at}`)),
  ]);
  await replica.syncNow();

  const lookUps = countLookUps();
  edit(desk);
  const edited = contentsOf(desk.tree);
  desk.undo();
  desk.redo();
  expect(await replica.syncNow()).toBe(true);

  expect(edited).toHaveLength(liveCount);
  expect(contentsOf(desk.tree)).toEqual(edited);
  expect(lookUps.count).toBeLessThan(100 * SIZE);
});

test("each move of a run is checked against the tree that the earlier ones left", async () => {
  const { desk, replica } = await openDesk();
  const parents = { a: null, b: "a", c: "b", d: "a", x: null, y: "x" };
  desk.write(Object.entries(parents).map(([id, parentId]) => create(id, parentId)));
  const moves = { x: "c", b: null, a: "y" };
  desk.write(Object.entries(moves).map(([id, parentId]) => changeItem(id, { parentId })));
  expect(desk.drawing).toBe("b(c(x(y(a(d)))))");
  expect(await replica.syncNow()).toBe(true);
  expect(desk.drawing).toBe("b(c(x(y(a(d)))))");
});
