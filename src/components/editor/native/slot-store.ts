import type { View } from "react-native";
import { create } from "zustand";
import type { TextVariant } from "../text-looks";

/** The view of the edited item's text, over which the field lies. Null while it is not mounted. */
export const useSlot = create<{ view: View | null; variant: TextVariant }>(() => ({
  view: null,
  variant: "row",
}));
