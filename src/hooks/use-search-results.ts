import type { Item, ParentId, SearchCriteria } from "@nested-list-notes/outline/model";
import { searchItems } from "@nested-list-notes/outline/search";
import type { Tree } from "@nested-list-notes/outline/tree";
import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTree } from "./use-tree";

/** Dates are set to the minute, so "overdue" can't change more often. */
const MINUTE_MS = 60_000;

/** Scans again after an edit or as time passes, but not while the results are out of sight. */
function resultsReader(
  criteria: SearchCriteria,
  withinId: ParentId,
  limit: number,
  isShown: () => boolean,
) {
  let last: { state: string; items: Item[] } | undefined;
  return (tree: Tree) => {
    const now = Date.now();
    const state = `${tree.version} ${Math.floor(now / MINUTE_MS)}`;
    if (!last || (last.state !== state && isShown())) {
      last = { state, items: searchItems(tree, criteria, { now, withinId, limit }) };
    }
    return last.items;
  };
}

export function useSearchResults(criteria: SearchCriteria, withinId: ParentId, limit: number) {
  const { isFocused } = useNavigation();
  // Renders on coming back, which catches up with what has changed meanwhile.
  useIsFocused();
  return useTree(
    useMemo(
      () => resultsReader(criteria, withinId, limit, isFocused),
      [criteria, withinId, limit, isFocused],
    ),
  );
}
