import type { ItemId, ParentId } from "@nested-list-notes/outline/model";
import type { View } from "react-native";
import { create } from "zustand";

/** What a drag draws over the list, measured from the list's top left. */
export interface DragPicture {
  itemId: ItemId;
  pointer: { x: number; y: number };
  /** The part of the dragged branch that is on screen. */
  top: number;
  bottom: number;
  /** Where the item would land. */
  line: { x: number; y: number } | null;
  isRefused: boolean;
}

interface DragState {
  picture: DragPicture | null;
  /** The row that is being swiped or shaken, and how far it stands from its place. */
  shifted: { itemId: ItemId; x: number } | null;
  /** The crumb that the dragged item would be dropped on; `null` is Root. */
  overCrumb: ParentId | undefined;
}

export const useDrag = create<DragState>(() => ({
  picture: null,
  shifted: null,
  overCrumb: undefined,
}));

/** The crumbs on screen, which take drops. */
export const crumbViews = new Map<View, ParentId>();

/** A ref for a crumb's view. */
export function crumbRef(id: ParentId): (view: View) => () => void {
  return (view) => {
    crumbViews.set(view, id);
    return () => void crumbViews.delete(view);
  };
}
