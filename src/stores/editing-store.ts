import type { ItemId } from "@nested-list-notes/outline/model";
import type { Style } from "@nested-list-notes/outline/rich-text/spans";
import { create } from "zustand";

interface EditingState {
  /** The item whose text is being edited. */
  itemId: ItemId | null;
  /** Where the selection began and where its caret is now; equal when nothing is selected. */
  anchor: number;
  head: number;
  /** Rises whenever the app places the caret, and not when the user moves it. */
  placements: number;
  /** Styles switched with nothing selected, for what is typed next at `offset`. */
  switched: { offset: number; styles: Style[] } | null;
}

export const useEditing = create<EditingState>(() => ({
  itemId: null,
  anchor: 0,
  head: 0,
  placements: 0,
  switched: null,
}));
