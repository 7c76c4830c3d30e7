import { type ReactNode, useRef, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

interface EvenListProps {
  count: number;
  rowHeight: number;
  /** The row at the top when it opens. */
  startIndex: number;
  renderRow(index: number): ReactNode;
}

/**
 * A long list of rows of one height. FlashList and FlatList both lose their initial index in a
 * sheet, which gets its height after their first layout.
 */
export function EvenList({ count, rowHeight, startIndex, renderRow }: EvenListProps) {
  const view = useRef<ScrollView>(null);
  const isDragged = useRef(false);
  const [topIndex, setTopIndex] = useState(startIndex);
  const screenful = Math.ceil(useWindowDimensions().height / rowHeight);
  const first = Math.max(0, topIndex - screenful);
  const end = Math.min(count, topIndex + 2 * screenful);
  const goToStart = () => {
    if (!isDragged.current) view.current?.scrollTo({ y: startIndex * rowHeight, animated: false });
  };

  return (
    <ScrollView
      ref={view}
      className="flex-1 web:[overflow-anchor:none]"
      contentContainerStyle={{ height: count * rowHeight, paddingTop: first * rowHeight }}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={goToStart}
      onContentSizeChange={goToStart}
      onScrollBeginDrag={() => {
        isDragged.current = true;
      }}
      onScroll={({ nativeEvent }) =>
        setTopIndex(Math.floor(nativeEvent.contentOffset.y / rowHeight))
      }
    >
      {Array.from({ length: end - first }, (_, offset) => first + offset).map((index) => (
        <View key={index} style={{ height: rowHeight }}>
          {renderRow(index)}
        </View>
      ))}
    </ScrollView>
  );
}
