import type { NamedSearch } from "../commands/saved-searches";
import type { ItemFields, ItemId, ParentId, Tag } from "../model";

export type ImportedFields = Pick<ItemFields, "content"> &
  Partial<Omit<ItemFields, "parentId" | "sortKey" | "deleted">>;

/** The ids are the file's own, and the content is sanitised. */
export interface ImportedItem {
  id: ItemId;
  parentId: ParentId;
  fields: ImportedFields;
}

/** What a reader found in a file. Siblings stand in their order. */
export interface Imported {
  items: ImportedItem[];
  tags: Pick<Tag, "id" | "color">[];
  savedSearches: NamedSearch[];
}
