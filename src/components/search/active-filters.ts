import { t } from "@lingui/core/macro";
import { midnightOf } from "@nested-list-notes/outline/dates";
import type { SearchCriteria } from "@nested-list-notes/outline/model";
import { dayOfBound } from "@nested-list-notes/outline/search";
import { formatAs } from "@/lib/date-format";

interface ActiveFilter {
  label: string;
  /** The criteria that switch it off. */
  off: Partial<SearchCriteria>;
}

function boundLabel(bound: number): string {
  return formatAs("dayInYear", midnightOf(dayOfBound(bound)));
}

/** The filters that are on, in words. The query is not among them. */
export function activeFilters(criteria: SearchCriteria): ActiveFilter[] {
  const { tagIds, tagMode, status, dueFrom, dueTo } = criteria;
  const filters = tagIds.map(
    (name, index): ActiveFilter => ({
      label: index > 0 && tagMode === "any" ? t`or #${name}` : `#${name}`,
      off: { tagIds: tagIds.filter((other) => other !== name) },
    }),
  );
  const add = (label: string, off: ActiveFilter["off"]) => filters.push({ label, off });
  if (status !== "all") add(status === "open" ? t`Open tasks` : t`Done tasks`, { status: "all" });
  if (dueFrom !== null) {
    const day = boundLabel(dueFrom);
    add(t`Due from ${day}`, { dueFrom: null });
  }
  if (dueTo !== null) {
    const day = boundLabel(dueTo);
    add(t`Due until ${day}`, { dueTo: null });
  }
  if (criteria.overdue) add(t`Overdue`, { overdue: false });
  if (criteria.startReached) add(t`Start reached`, { startReached: false });
  if (criteria.hasRefs) add(t`Has references`, { hasRefs: false });
  return filters;
}

/** One line that says what a search looks for; empty if it looks for nothing. */
export function describeSearch(criteria: SearchCriteria): string {
  const labels = activeFilters(criteria).map(({ label }) => label);
  const tags = labels.splice(0, criteria.tagIds.length).join(" ");
  return [criteria.query.trim(), tags, ...labels].filter(Boolean).join(" · ");
}
