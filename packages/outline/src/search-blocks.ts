import type { Item, ItemId, ParentId } from "./model";
import { displayText } from "./rich-text/display-text";
import { foldTogether, SEPARATOR, takeApart } from "./text-match";
import type { Tree } from "./tree";
import { walk } from "./tree-node";

const BLOCK_SIZE = 250;

export interface SearchScope {
  /** Looks only below this item. */
  withinId?: ParentId;
  /** Leaves out this item and all below it. */
  excludeBranchId?: ItemId;
}

/** A run of items in reading order. Their text is one string, so one look can rule them all out. */
class SearchBlock {
  readonly items: Item[] = [];
  private joined: string | undefined;

  constructor(private readonly tree: Tree) {}

  /** Folded, and made when first needed. */
  text(): string {
    this.joined ??= foldTogether(this.items.map((item) => displayText(this.tree, item)));
    return this.joined;
  }

  textOfEach(): string[] {
    return takeApart(this.text());
  }

  /** The items whose folded text begins with `start`, or with `isWhole`, is just that. */
  startingWith(start: string, isWhole: boolean): Item[] {
    const opening = isWhole ? start + SEPARATOR : start;
    if (!this.text().includes(start) || !this.text().includes(SEPARATOR + opening)) return [];
    const texts = this.textOfEach();
    return this.items.filter((_, index) => (texts[index] + SEPARATOR).startsWith(opening));
  }
}

/** Each tree's last blocks, which hold until it is edited or searched in another scope. */
const lastBlocks = new WeakMap<Tree, { key: string; blocks: SearchBlock[] }>();

export function blocksOf(tree: Tree, { withinId = null, excludeBranchId }: SearchScope) {
  const key = `${tree.version} ${withinId} ${excludeBranchId}`;
  const last = lastBlocks.get(tree);
  if (last?.key === key) return last.blocks;

  const blocks: SearchBlock[] = [];
  const excluded = excludeBranchId && tree.node(excludeBranchId);
  let count = 0;
  walk(withinId === null || tree.isLive(withinId) ? tree.childrenOf(withinId) : [], (node) => {
    if (node === excluded) return "skip";
    if (count++ % BLOCK_SIZE === 0) blocks.push(new SearchBlock(tree));
    (blocks[blocks.length - 1] as SearchBlock).items.push(node.item);
  });
  lastBlocks.set(tree, { key, blocks });
  return blocks;
}
