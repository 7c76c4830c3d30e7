import { dayOf, dueOf, isOverdue, startOf } from "./dates";
import type { Job } from "./job";
import { type Day, type Item, NO_CRITERIA, type SearchCriteria } from "./model";
import { blocksOf, type SearchScope } from "./search-blocks";
import { fold, matcherOf, queryWords } from "./text-match";
import type { Tree } from "./tree";

interface SearchOptions extends SearchScope {
  now: number;
  /** Stops at this many results, so that a common word costs no full scan. */
  limit?: number;
}

type Test = (item: Item) => boolean;

/** An end of the due range is its day's midnight in UTC, so it is the same day on every device. */
export function boundOf(day: Day): number {
  return Date.parse(day);
}

export function dayOfBound(bound: number): Day {
  return new Date(bound).toISOString().slice(0, 10);
}

/** Folds the text ahead of time, so that the first key is as quick as the rest in any language. */
export function* prepareSearch(tree: Tree, scope: SearchScope): Job<void> {
  const { version } = tree;
  const blocks = blocksOf(tree, scope);
  for (const [index, block] of blocks.entries()) {
    if (tree.version !== version) return;
    block.text();
    yield index / blocks.length;
  }
}

/** One test for each filter that is set, the cheapest first. */
function testsFor(criteria: SearchCriteria, now: number): Test[] {
  const { tagIds, tagMode, status, dueFrom, dueTo } = criteria;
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
  return tests;
}

/** The live items that meet every criterion, in reading order. With none set, that is all of them. */
export function searchItems(
  tree: Tree,
  criteria: Partial<SearchCriteria>,
  { now, limit = Infinity, ...scope }: SearchOptions,
): Item[] {
  const tests = testsFor({ ...NO_CRITERIA, ...criteria }, now);
  const words = queryWords(criteria.query ?? "");
  const matches = matcherOf(criteria.query ?? "");
  const found: Item[] = [];
  for (const block of blocksOf(tree, scope)) {
    if (!words.every((word) => block.text().includes(word))) continue;
    const texts = words.length > 0 ? block.textOfEach() : [];
    for (const [index, item] of block.items.entries()) {
      if (!tests.every((test) => test(item))) continue;
      if (!matches(texts[index] as string)) continue;
      if (found.push(item) === limit) return found;
    }
  }
  return found;
}

/** The items of that very name, then those that start with it, then the other matches. */
export function bestMatches(tree: Tree, query: string, limit: number, scope: SearchScope): Item[] {
  const typed = fold(query.trim());
  const best = new Set<Item>();
  for (const isWhole of [true, false]) {
    for (const block of blocksOf(tree, scope)) {
      if (best.size >= limit) break;
      for (const item of block.startingWith(typed, isWhole)) best.add(item);
    }
  }
  for (const item of searchItems(tree, { query }, { ...scope, now: 0, limit })) best.add(item);
  return [...best].slice(0, limit);
}
