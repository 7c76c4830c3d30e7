import type { Edit, EditContext } from "../edit";
import {
  type Change,
  NO_CRITERIA,
  type SavedSearch,
  type SavedSearchFields,
  type SearchCriteria,
} from "../model";
import { makeRoom } from "../sort-keys";

export const MAX_SEARCH_NAME_LENGTH = 60;

export type NamedSearch = SearchCriteria & { name: string };

/** The name as it is saved, or null if that is empty or too long. */
export function searchName(typed: string): string | null {
  const name = typed.replace(/\s+/g, " ").trim();
  return name !== "" && [...name].length <= MAX_SEARCH_NAME_LENGTH ? name : null;
}

/** The criteria alone, always in the same order. */
export function criteriaOf(search: SearchCriteria): SearchCriteria {
  const keys = Object.keys(NO_CRITERIA) as (keyof SearchCriteria)[];
  return Object.assign({}, NO_CRITERIA, Object.fromEntries(keys.map((key) => [key, search[key]])));
}

function changeSearch(entityId: string, payload: Partial<SavedSearchFields>): Change {
  return { entity: "savedSearch", entityId, payload };
}

function placeAmong(searches: readonly SavedSearch[], index: number, count: number) {
  const { keys, rekeyed } = makeRoom((at) => searches[at]?.sortKey, index, count);
  const changes = [...rekeyed].map(([at, sortKey]) =>
    changeSearch((searches[at] as SavedSearch).id, { sortKey }),
  );
  return { keys, changes };
}

/** Puts `added` after the searches that are `saved` already. */
export function addSearches(
  { newId }: EditContext,
  saved: readonly SavedSearch[],
  added: readonly NamedSearch[],
): Edit | null {
  if (added.length === 0) return null;
  const { keys, changes } = placeAmong(saved, saved.length, added.length);
  for (const [index, search] of added.entries()) {
    const fields = { name: search.name, sortKey: keys[index], deleted: false };
    changes.push(changeSearch(newId(), { ...criteriaOf(search), ...fields }));
  }
  return { changes };
}

export function renameSearch(id: string, name: string): Edit {
  return { changes: [changeSearch(id, { name })] };
}

export function setSearchDeleted(id: string, deleted: boolean): Edit {
  return { changes: [changeSearch(id, { deleted })] };
}

/** `index` is where the search stands afterwards. */
export function moveSearch(saved: readonly SavedSearch[], id: string, index: number): Edit | null {
  const others = saved.filter((search) => search.id !== id);
  if (others.length === saved.length || !saved[index] || saved[index].id === id) return null;
  const { keys, changes } = placeAmong(others, index, 1);
  return { changes: [...changes, changeSearch(id, { sortKey: keys[0] })] };
}
