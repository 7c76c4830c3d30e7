import { Text, View } from "react-native";
import { useItemLabel } from "@/hooks/use-item-label";
import { type DragPicture, useDrag } from "@/stores/drag-store";

/** Far enough above the pointer that a finger doesn't cover the label. */
const LABEL_LIFT = 60;
const LABEL_WIDTH = 200;

function DragLabel({ itemId, pointer, isRefused }: DragPicture) {
  const text = useItemLabel(itemId);
  const left = Math.max(8, pointer.x - LABEL_WIDTH / 2);
  return (
    <View
      className="absolute right-2 flex-row"
      style={{ left, top: Math.max(4, pointer.y - LABEL_LIFT) }}
    >
      <View
        className={`shrink rounded-lg border bg-card px-3 py-1.5 ${isRefused ? "border-destructive" : "border-accent"}`}
        style={{ maxWidth: LABEL_WIDTH }}
      >
        <Text numberOfLines={1} className="font-medium font-sans text-foreground text-sm">
          {text}
        </Text>
      </View>
    </View>
  );
}

/** Dims the dragged branch, and shows where and how deep it would land. */
export function DragLayer({ margin }: { margin: number }) {
  const picture = useDrag((state) => state.picture);
  if (!picture) return null;
  const { top, bottom, line } = picture;
  return (
    <View
      aria-hidden
      testID="drag-layer"
      className="pointer-events-none absolute inset-0 overflow-hidden"
    >
      <View
        className="absolute bg-muted opacity-70"
        style={{ top, left: margin, right: margin, height: Math.max(0, bottom - top) }}
      />
      {line ? (
        <View
          testID="landing-line"
          className="absolute h-2.5 flex-row items-center"
          style={{ left: line.x - 5, right: margin + 16, top: line.y - 5 }}
        >
          <View className="h-2.5 w-2.5 rounded-full border-2 border-accent" />
          <View className="h-0.5 flex-1 rounded-full bg-accent" />
        </View>
      ) : null}
      <DragLabel {...picture} />
    </View>
  );
}
