import { History } from "../../src/history";
import { makeItem } from "../../src/item";
import { Outline } from "../../src/outline";
import { keysBetween } from "../../src/sort-keys";
import { walk } from "../../src/tree-node";

/** An outline with its history. It is drawn as text such as `a(b c) d`; each name is also an id. */
export class Desk {
  tree;
  history;
  now = 1_800_000_000_000;
  private ids = 0;

  constructor(
    drawing = "",
    readonly outline = new Outline(),
  ) {
    this.tree = outline.tree;
    this.history = new History(outline);
    const parents = [null];
    const tokens = drawing.match(/[()]|[^()\s]+/g) ?? [];
    const keys = keysBetween(null, null, tokens.length);
    tokens.forEach((token, at) => {
      if (token === "(") parents.push(tokens[at - 1]);
      else if (token === ")") parents.pop();
      else this.set(token, { content: token, parentId: parents.at(-1), sortKey: keys[at] });
    });
  }

  /** Changes an item behind the history's back, as another device would. */
  set(id, fields) {
    this.tree.put([makeItem(id, fields, this.tree.get(id))]);
  }

  write = (changes) => {
    const items = new Map();
    for (const { entity, entityId: id, payload } of changes) {
      if (entity === "item")
        items.set(id, makeItem(id, payload, items.get(id) ?? this.tree.get(id)));
      else if (entity === "tag") this.outline.putExtras({ tags: [{ id, ...payload }] });
      else {
        const stored = this.outline.savedSearches.get(id);
        this.outline.putExtras({ savedSearches: [{ id, deleted: false, ...stored, ...payload }] });
      }
    }
    this.tree.put([...items.values()]);
  };

  apply(edit, occasion = {}) {
    if (edit) this.history.apply(edit, this.write, { now: this.now, ...occasion });
    return edit;
  }

  run(command, ...args) {
    const context = { tree: this.tree, now: this.now, newId: () => `new${++this.ids}` };
    return this.apply(command(context, ...args));
  }

  undo() {
    return this.history.undo(this.write);
  }

  redo() {
    return this.history.redo(this.write);
  }

  get drawing() {
    let text = "";
    let last = 0;
    walk(this.tree.childrenOf(null), ({ item }, depth) => {
      text += depth > last ? "(" : `${")".repeat(last - depth)} `;
      text += item.content || "_";
      last = depth;
    });
    return text.trim() + ")".repeat(last);
  }
}
