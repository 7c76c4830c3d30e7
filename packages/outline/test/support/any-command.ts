import fc from "fast-check";
import { pasteLines } from "../../src/commands/paste";
import * as structure from "../../src/commands/structure";
import { setDates, setKind, toggleDone } from "../../src/commands/tasks";
import { joinItems, setText, splitItem } from "../../src/commands/text";
import { ITEM_GROUPS } from "../../src/model";
import { walk } from "../../src/tree-node";
import { rowAbove } from "../../src/visible-rows";

const caretAt = (offset) => ({ start: offset % 3, end: offset % 3 });
const line = (depth, text) => ({ depth, spans: [{ text }] });

/** Each takes an item, another item or Root, and a small number. The items may be deleted ones. */
const COMMANDS = {
  add: (context, _, other, n) => structure.addItem(context, other, n),
  indent: (context, id) => structure.indent(context, id),
  outdent: (context, id) => structure.outdent(context, id),
  move: (context, id, other, n) => structure.moveTo(context, id, other, n),
  step: (context, id, _, n) => structure.moveAmongSiblings(context, id, n % 2 ? 1 : -1),
  fold: (context, id, _, n) => structure.setCollapsed(context, id, n % 2 === 0),
  foldAll: (context, _, other, n) => structure.setBranchCollapsed(context, other, n % 2 === 0),
  delete: (context, id) => structure.deleteItem(context, id),
  restore: (context, id) => structure.restoreItem(context, id),
  type: (context, id, _, n) => setText(context, id, n ? `t${n} <b>b</b> #tag` : ""),
  refer: (context, id, other) => setText(context, id, `<a data-ref="${other ?? id}"></a>`),
  split: (context, id, _, n) => splitItem(context, id, caretAt(n)),
  join: (context, id) => {
    const above = rowAbove(context.tree, null, id);
    const edit = above && joinItems(context, above, id);
    return typeof edit === "string" ? null : edit;
  },
  paste: (context, id, _, n) =>
    pasteLines(context, id, caretAt(n), [line(0, "p"), line(1, "q"), line(n % 3, "r")], null),
  kind: (context, id, _, n) => setKind(context, id, n % 2 ? "task" : "note"),
  done: (context, id) => toggleDone(context, id),
  dates: (context, id, _, n) =>
    setDates(context, id, {
      due: n ? { at: context.now + n * 86_400_000, hasTime: true } : null,
      repeat: n % 2 ? { mode: "schedule", interval: n, unit: "week", weekdays: [1, 4] } : null,
    }),
};

export const anyStep = fc.tuple(
  fc.constantFrom(...Object.keys(COMMANDS), "undo", "undo", "redo"),
  fc.nat(50),
  fc.nat(50),
  fc.nat(5),
);

export function takeStep(desk, [name, first, second, n]) {
  if (name === "undo" || name === "redo") return desk[name]();
  const ids = [...desk.tree.all()].map((node) => node.item.id);
  return desk.run(
    COMMANDS[name],
    ids[first % ids.length],
    ids[second % (ids.length + 1)] ?? null,
    n,
  );
}

/** Every field of every live item, in reading order. */
export function contentsOf(tree) {
  const fields = ["id", ...Object.values(ITEM_GROUPS).flat()];
  const items = [];
  walk(tree.childrenOf(null), ({ item }) => {
    items.push(Object.fromEntries(fields.map((field) => [field, item[field]])));
  });
  return items;
}
