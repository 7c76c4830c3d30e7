import type { ItemId } from "@nested-list-notes/outline/model";
import { create } from "zustand";

/** The sheets that the outline opens. Each gets the other fields of its request, and `onClose`. */
export type SheetRequest =
  | { name: "details"; itemId: ItemId }
  | { name: "move"; itemId: ItemId }
  | { name: "jump" }
  | { name: "ancestors" }
  | { name: "level"; parentId: ItemId | null }
  | { name: "view" }
  | { name: "reference"; from: number }
  | { name: "link" }
  | { name: "sync" };

export type SheetProps<Name extends SheetRequest["name"]> = Omit<
  Extract<SheetRequest, { name: Name }>,
  "name"
> & { onClose(): void };

interface SheetState {
  request: SheetRequest | null;
  /** Counts sheets that screens mount for themselves too. */
  mounted: number;
}

export const useSheets = create<SheetState>(() => ({ request: null, mounted: 0 }));

/** Replaces the sheet that is open, if any. */
export function openSheet(request: SheetRequest): void {
  useSheets.setState({ request });
}

export function closeSheet(): void {
  useSheets.setState({ request: null });
}

export function isSheetOpen({ request, mounted } = useSheets.getState()): boolean {
  return request !== null || mounted > 0;
}
