import type { Change, ItemId } from "./model";
import type { Tree } from "./tree";

/** A place in an item's text. A reference counts as one character. */
export interface Caret {
  itemId: ItemId;
  offset: number;
}

/** What a command wants done. It is applied whole, and undone as one step. */
export interface Edit {
  changes: Change[];
  /** Where typing carries on. */
  caret?: Caret;
}

/** Commands are pure: all that they know of the world is handed to them. */
export interface EditContext {
  tree: Tree;
  now: number;
  newId(): string;
}
