import { NO_CRITERIA } from "@nested-list-notes/outline/model";
import { walk } from "@nested-list-notes/outline/tree-node";

export const wordsOf = (item) => item.content.split(" ");

/**
 * The user. Every word that they type is new, so the end can be checked word by word: each must
 * still be there unless they overwrote or deleted it while it was on their screen.
 */
export class Writer {
  readonly owed = new Set();
  /** The word of the latest edit, which a crash in the middle of that edit may take. */
  lastWord = "";
  private count = 0;

  constructor(private readonly random) {}

  edit(device) {
    if (device.editor) return this.closeEditor(device);
    const { random } = this;
    const { replica, liveItems } = device;
    const { tree } = replica.outline;
    const item = random.pick(liveItems);
    const place = () => ({
      parentId: random.pick([null, ...liveItems])?.id ?? null,
      sortKey: `a${random.below(10)}`,
    });
    const change = (entityId, payload, entity = "item") =>
      replica.write([{ entity, entityId, payload }]);
    const add = () => change(`item-${this.count}`, { content: this.newWord(), ...place() });
    if (!item) return add();

    random.choose([
      [4, add],
      [6, () => change(item.id, { content: `${item.content} ${this.newWord()}` })],
      [
        1,
        () => {
          this.release(item);
          change(item.id, { content: this.newWord() });
        },
      ],
      [2, () => Object.assign(device, { editor: { item, release: replica.holdPulls() } })],
      [
        4,
        () => {
          const to = place();
          if (!tree.contains(item.id, to.parentId)) change(item.id, to);
        },
      ],
      [
        2,
        () => {
          walk([tree.node(item.id)], (node) => this.release(node.item));
          change(item.id, { deleted: true });
        },
      ],
      [
        1,
        () => {
          const marked = random.pick(device.items.filter(({ deleted }) => deleted));
          if (marked) change(marked.id, { deleted: false });
        },
      ],
      [1, () => change(item.id, { collapsed: !item.collapsed })],
      [1, () => change(item.id, { kind: "task", done: !item.done })],
      [0.3, () => change("work", { color: random.pick(["red", "green", null]) }, "tag")],
      [0.3, () => change("me", { theme: random.pick(["dark", "light"]) }, "user")],
      [
        0.3,
        () => {
          const search = { ...NO_CRITERIA, name: `${this.count}`, sortKey: place().sortKey };
          change(`search-${random.below(2)}`, search, "savedSearch");
        },
      ],
    ]);
  }

  /** Ends the word that was being composed, during which the app holds pulls back. */
  closeEditor(device) {
    const { item, release } = device.editor;
    const payload = { content: `${item.content} ${this.newWord()}` };
    device.replica.write([{ entity: "item", entityId: item.id, payload }]);
    device.editor = null;
    release();
  }

  private release(item) {
    for (const word of wordsOf(item)) this.owed.delete(word);
  }

  private newWord() {
    this.lastWord = `w${this.count++}`;
    this.owed.add(this.lastWord);
    return this.lastWord;
  }
}
