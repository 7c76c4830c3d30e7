import { NO_CRITERIA, type ParentId, type SearchCriteria } from "@nested-list-notes/outline/model";
import { create } from "zustand";
import { useAccountStore } from "./account-store";

interface SearchState {
  criteria: SearchCriteria;
  /** The branch that the search is held to. It stays when a result is zoomed into. */
  withinId: ParentId;
  /** Set until the query bar has taken the focus. */
  wantsFocus: boolean;
}

export const useSearch = create<SearchState>(() => ({
  criteria: NO_CRITERIA,
  withinId: null,
  wantsFocus: false,
}));

export function setCriteria(changed: Partial<SearchCriteria>): void {
  useSearch.setState(({ criteria }) => ({ criteria: { ...criteria, ...changed } }));
}

// The next person to sign in must not see what the last one looked for.
useAccountStore.subscribe(({ account }, before) => {
  if (before.account && !account) useSearch.setState(useSearch.getInitialState());
});
