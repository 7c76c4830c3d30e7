import { type Item, type ItemId, NO_CRITERIA, type ParentId, type SearchCriteria } from "./model";
import { fold, needsFolding, queryPatterns } from "./text-match";
import type { Tree } from "./tree";
import { walk } from "./tree-node";

export interface SearchOptions {
  now: number;
  /** Looks only below this item. */
  withinId?: ParentId;
  /** Stops at this many results, so that a common word costs no full scan. */
  limit?: number;
  /** Leaves out this item and all below it. */
  excludeBranchId?: ItemId;
}

type Test = (item: Item) => boolean;

/** An edit replaces its item, so an entry can't go stale. ASCII text needs none. */
const foldedTexts = new WeakMap<Item, string>();

function searchableText(item: Item): string {
  if (!needsFolding(item.plainText)) return item.plainText;
  let folded = foldedTexts.get(item);
  if (folded === undefined) {
    folded = fold(item.plainText);
    foldedTexts.set(item, folded);
  }
  return folded;
}

/** One test for each criterion that is set, the cheapest first. */
function testsFor(criteria: SearchCriteria): Test[] {
  const { query, tagIds, tagMode, status, hasRefs } = criteria;
  const tests: Test[] = [];
  if (hasRefs) tests.push((item) => item.refIds.length > 0);
  if (status !== "all") {
    tests.push((item) => item.kind === "task" && item.done === (status === "done"));
  }
  if (tagIds.length > 0) {
    const holds = tagMode === "all" ? "every" : "some";
    tests.push((item) => tagIds[holds]((tagId) => item.tagIds.includes(tagId)));
  }
  for (const pattern of queryPatterns(query)) {
    tests.push((item) => pattern.test(searchableText(item)));
  }
  return tests;
}

/** The live items that meet every criterion, in reading order. With none set, that is all of them. */
export function searchItems(
  tree: Tree,
  criteria: Partial<SearchCriteria>,
  { withinId = null, limit = Number.POSITIVE_INFINITY, excludeBranchId }: SearchOptions,
): Item[] {
  if (withinId !== null && !tree.isLive(withinId)) return [];
  const tests = testsFor({ ...NO_CRITERIA, ...criteria });
  const excluded = excludeBranchId && tree.node(excludeBranchId);
  const found: Item[] = [];
  walk(tree.childrenOf(withinId), (node) => {
    if (found.length >= limit) return "stop";
    if (node === excluded) return "skip";
    for (let index = 0; index < tests.length; index++) {
      if (!(tests[index] as Test)(node.item)) return;
    }
    found.push(node.item);
  });
  return found;
}
