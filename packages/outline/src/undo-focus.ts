import type { ItemChange, ItemId } from "./model";
import { diffText } from "./rich-text/diff";
import { flatText, parseContent } from "./rich-text/spans";
import type { Tree } from "./tree";

/** The item that best shows what `changes` did: one that changed, or a neighbour of one that went. */
export function itemToShow(tree: Tree, changes: readonly ItemChange[]): ItemId | null {
  const edited = changes.find(
    ({ entityId, payload }) => !("collapsed" in payload) && tree.isLive(entityId),
  );
  if (edited) return edited.entityId;
  // Folds are listed in reading order or its reverse, so the outermost is at one end.
  const [path = []] = [changes.at(-1), changes[0]]
    .map((change) => tree.pathTo(change?.entityId ?? null))
    .sort((a, b) => a.length - b.length);
  const item = path.at(-1);
  if (!item || tree.isLive(item.id)) return item?.id ?? null;
  const neighbour = tree.childrenOf(item.parentId)[Math.max(0, tree.indexOf(item) - 1)];
  return neighbour?.item.id ?? item.parentId;
}

/** The caret's offset at the end of what differs, once `oldContent` has become `newContent`. */
export function endOfDifference(oldContent: string, newContent: string): number {
  const textOf = (content: string) => flatText(parseContent(content));
  const { start, text } = diffText(textOf(oldContent), textOf(newContent));
  return start + text.length;
}
