export type ItemId = string;
/** `null` is the root of the outline. */
export type ParentId = ItemId | null;
/** A calendar day as `YYYY-MM-DD`, the same in every time zone. */
export type Day = string;
export type Theme = "system" | "light" | "dark";

export const MAX_ITEM_LENGTH = 100_000;

export interface RepeatRule {
  id: string;
  mode: "schedule" | "afterComplete";
  interval: number;
  unit: "day" | "week" | "month";
  /** 0 is Sunday, as in `Date.getDay`. */
  weekdays?: number[];
  endAt?: number;
  /** The end date's calendar day, which wins over `endAt` in another time zone. */
  endDay?: Day;
  /** The day of the month first set, so that a short month doesn't pull later dates back. */
  anchorDay?: number;
  /** As `anchorDay`, for the start date of a task that also has a due date. */
  startAnchorDay?: number;
}

export interface ItemDates {
  startAt: number | null;
  startHasTime: boolean;
  startDay: Day | null;
  dueAt: number | null;
  dueHasTime: boolean;
  dueDay: Day | null;
  repeatRule: RepeatRule | null;
}

/** What an edit can set. */
export interface ItemFields extends ItemDates {
  content: string;
  parentId: ParentId;
  sortKey: string;
  kind: "note" | "task";
  done: boolean;
  completedAt: number | null;
  collapsed: boolean;
  deleted: boolean;
}

/** Fields that change, and conflict, together. A change always carries whole groups. */
export const ITEM_GROUPS = {
  text: ["content"],
  position: ["parentId", "sortKey"],
  status: ["kind", "done", "completedAt"],
  dates: ["startAt", "startHasTime", "startDay", "dueAt", "dueHasTime", "dueDay", "repeatRule"],
  collapsed: ["collapsed"],
  deleted: ["deleted"],
} as const satisfies Record<string, readonly (keyof ItemFields)[]>;

export interface Versioned {
  updatedAt: number;
  deviceId: string;
  /** The server's stamp when the row was last pulled; 0 until then. */
  stamp: number;
}

/** An item as it is stored and sent. */
export interface ItemRecord extends ItemFields, Versioned {
  id: ItemId;
  /** Set by the server on the losing text of two concurrent edits. */
  conflictCopy: boolean;
}

export interface DerivedText {
  /** The item's own words; a reference adds nothing to them. */
  plainText: string;
  tagIds: readonly string[];
  refIds: readonly ItemId[];
}

export type Item = Readonly<ItemRecord & DerivedText>;

export interface Tag extends Versioned {
  id: string;
  name: string;
  color: string | null;
}

export interface SearchCriteria {
  query: string;
  tagIds: string[];
  tagMode: "all" | "any";
  status: "open" | "done" | "all";
  dueFrom: number | null;
  dueTo: number | null;
  overdue: boolean;
  startReached: boolean;
  hasRefs: boolean;
}

export interface SavedSearchFields extends SearchCriteria {
  name: string;
  sortKey: string;
  deleted: boolean;
}

export const SAVED_SEARCH_GROUPS = {
  criteria: [
    "name",
    "query",
    "tagIds",
    "tagMode",
    "status",
    "dueFrom",
    "dueTo",
    "overdue",
    "startReached",
    "hasRefs",
  ],
  position: ["sortKey"],
  deleted: ["deleted"],
} as const satisfies Record<string, readonly (keyof SavedSearchFields)[]>;

export interface SavedSearch extends SavedSearchFields, Versioned {
  id: string;
}

export const NO_CRITERIA: SearchCriteria = {
  query: "",
  tagIds: [],
  tagMode: "all",
  status: "all",
  dueFrom: null,
  dueTo: null,
  overdue: false,
  startReached: false,
  hasRefs: false,
};

export interface ItemChange {
  entity: "item";
  entityId: ItemId;
  /** A new item needs `content`, `parentId` and `sortKey`. */
  payload: Partial<ItemFields>;
}

export type Change =
  | ItemChange
  | { entity: "tag"; entityId: string; payload: Pick<Tag, "color"> }
  | { entity: "savedSearch"; entityId: string; payload: Partial<SavedSearchFields> }
  | { entity: "user"; entityId: string; payload: { theme: Theme } };

export const GROUPS_OF: Record<Change["entity"], readonly (readonly string[])[]> = {
  item: Object.values(ITEM_GROUPS),
  savedSearch: Object.values(SAVED_SEARCH_GROUPS),
  tag: [["color"]],
  user: [["theme"]],
};

/** Siblings and saved searches sort by key, then by id, bytewise. */
export function compareOrder(
  a: { sortKey: string; id: string },
  b: { sortKey: string; id: string },
): number {
  if (a.sortKey !== b.sortKey) return a.sortKey < b.sortKey ? -1 : 1;
  if (a.id === b.id) return 0;
  return a.id < b.id ? -1 : 1;
}
