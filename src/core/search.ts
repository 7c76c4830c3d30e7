import { NO_CRITERIA, type ParentId, type SearchCriteria } from "@nested-list-notes/outline/model";
import { showTab } from "@/lib/navigation";
import { useSearch } from "@/stores/search-store";
import { closeSheet } from "@/stores/sheet-store";

/** Runs a new search of the whole outline. */
export function openSearch(criteria: Partial<SearchCriteria>): void {
  useSearch.setState({ criteria: { ...NO_CRITERIA, ...criteria }, withinId: null });
  closeSheet();
  showTab("Search");
}

/** Puts the caret in the query bar, with the last search still there. */
export function focusSearch(withinId: ParentId): void {
  useSearch.setState({ withinId, wantsFocus: true });
  closeSheet();
  showTab("Search");
}
