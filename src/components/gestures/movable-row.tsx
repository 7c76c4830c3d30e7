import type { ItemId } from "@nested-list-notes/outline/model";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useDrag } from "@/stores/drag-store";

interface MovableRowProps {
  itemId: ItemId;
  children: ReactNode;
}

/** Follows a swipe or a shake without redrawing the row inside it. */
export function MovableRow({ itemId, children }: MovableRowProps) {
  const x = useDrag(({ shifted }) => (shifted?.itemId === itemId ? shifted.x : 0));
  return (
    // Never flattened, or a first shift would re-parent the editor inside and end its focus.
    <View collapsable={false} style={x === 0 ? undefined : { transform: [{ translateX: x }] }}>
      {children}
    </View>
  );
}
