import type { ItemId, ParentId } from "@nested-list-notes/outline/model";
import type { View } from "react-native";
import { create } from "zustand";

interface DragState {
  /** The row that is being swiped or shaken, and how far it stands from its place. */
  shifted: { itemId: ItemId; x: number } | null;
  /** The crumb that the dragged item would be dropped on; `null` is Root. */
  overCrumb: ParentId | undefined;
}

export const useDrag = create<DragState>(() => ({ shifted: null, overCrumb: undefined }));

/** The crumbs on screen, which take drops. */
export const crumbViews = new Map<View, ParentId>();

/** A ref for a crumb's view. */
export function crumbRef(id: ParentId): (view: View) => () => void {
  return (view) => {
    crumbViews.set(view, id);
    return () => void crumbViews.delete(view);
  };
}
