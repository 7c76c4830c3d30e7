import { dayOf, dueOf, isOverdue, startOf } from "./dates";
import type { Job } from "./job";
import {
  type Day,
  type Item,
  type ItemId,
  NO_CRITERIA,
  type ParentId,
  type SearchCriteria,
} from "./model";
import { displayText } from "./rich-text/display-text";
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

/** An end of the due range is its day's midnight in UTC, so it is the same day on every device. */
export function boundOf(day: Day): number {
  return Date.parse(day);
}

export function dayOfBound(bound: number): Day {
  return new Date(bound).toISOString().slice(0, 10);
}

/** An edit replaces its item, so an entry can't go stale. ASCII text needs none. */
const foldedTexts = new WeakMap<Item, string>();

function searchableText(tree: Tree, item: Item): string {
  // A reference changes with its target, so it is read each time.
  if (item.refIds.length > 0) return fold(displayText(tree, item));
  if (!needsFolding(item.plainText)) return item.plainText;
  let folded = foldedTexts.get(item);
  if (folded === undefined) {
    folded = fold(item.plainText);
    foldedTexts.set(item, folded);
  }
  return folded;
}

/** Folds the text ahead of time, so that the first key is as quick as the rest in any language. */
export function* prepareSearch(tree: Tree): Job<void> {
  let count = 0;
  for (const { item } of tree.all()) {
    searchableText(tree, item);
    if (++count % 500 === 0) yield count / tree.size;
  }
}

/** One test for each criterion that is set, the cheapest first. */
function testsFor(tree: Tree, criteria: SearchCriteria, now: number): Test[] {
  const { query, tagIds, tagMode, status, dueFrom, dueTo } = criteria;
  const tests: Test[] = [];
  if (criteria.hasRefs) tests.push((item) => item.refIds.length > 0);
  if (status !== "all") {
    tests.push((item) => item.kind === "task" && item.done === (status === "done"));
  }
  if (tagIds.length > 0) {
    const holds = tagMode === "all" ? "every" : "some";
    tests.push((item) => tagIds[holds]((tagId) => item.tagIds.includes(tagId)));
  }
  if (criteria.overdue) tests.push((item) => isOverdue(item, now));
  if (criteria.startReached) tests.push((item) => (startOf(item) ?? Infinity) <= now);
  if (dueFrom !== null || dueTo !== null) {
    const first = dueFrom === null ? null : dayOfBound(dueFrom);
    const last = dueTo === null ? null : dayOfBound(dueTo);
    tests.push((item) => {
      const due = dueOf(item);
      if (due === null) return false;
      const day = dayOf(due);
      return day >= (first ?? day) && day <= (last ?? day);
    });
  }
  for (const pattern of queryPatterns(query)) {
    tests.push((item) => pattern.test(searchableText(tree, item)));
  }
  return tests;
}

/** Each tree's last search that ran to the end. One more letter can only thin out its results. */
const lastSearches = new WeakMap<Tree, { scope: string; query: string; found: Item[] }>();

/** The live items that meet every criterion, in reading order. With none set, that is all of them. */
export function searchItems(
  tree: Tree,
  criteria: Partial<SearchCriteria>,
  { now, withinId = null, limit = Infinity, excludeBranchId }: SearchOptions,
): Item[] {
  if (withinId !== null && !tree.isLive(withinId)) return [];
  const tests = testsFor(tree, { ...NO_CRITERIA, ...criteria }, now);
  const found: Item[] = [];
  const consider = (item: Item) => {
    for (let index = 0; index < tests.length; index++) if (!(tests[index] as Test)(item)) return;
    if (found.length < limit) found.push(item);
  };

  const { query: typed = "", ...filters } = criteria;
  const query = fold(typed);
  const time = (filters.overdue || filters.startReached) && now;
  const scope = JSON.stringify([tree.version, filters, time, withinId, excludeBranchId]);
  const last = lastSearches.get(tree);
  if (last?.scope === scope && query.startsWith(last.query)) last.found.forEach(consider);
  else {
    const excluded = excludeBranchId && tree.node(excludeBranchId);
    walk(tree.childrenOf(withinId), (node) => {
      if (found.length >= limit) return "stop";
      if (node === excluded) return "skip";
      consider(node.item);
    });
  }
  if (found.length < limit) lastSearches.set(tree, { scope, query, found: [...found] });
  return found;
}
