import type { SavedSearch } from "@nested-list-notes/outline/model";
import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { GestureHandlerRootView, ScrollView } from "react-native-gesture-handler";
import { SavedRow } from "./saved-row";

/** The share of a dragged row's part outside the view that scrolls in with each frame. */
const PULL = 0.25;

interface Drag {
  id: string;
  /** The list's scroll offset when the row was picked up. */
  startOffset: number;
  /** How far the pointer has moved since, and how far the list has scrolled under it. */
  travel: number;
  scrolled: number;
}

interface SavedListProps {
  searches: readonly SavedSearch[];
  onMove(id: string, index: number): void;
  onOptions(id: string): void;
}

export function SavedList({ searches, onMove, onOptions }: SavedListProps) {
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  const [drag, setDrag] = useState<Drag | null>(null);
  const [viewHeight, setViewHeight] = useState(0);
  const [listHeight, setListHeight] = useState(0);
  const rowHeight = listHeight / searches.length;
  /** Where a row stands once it is dragged that far, in rows from the top. */
  const placeOf = (index: number, distance: number) =>
    Math.max(0, Math.min(index + distance / rowHeight, searches.length - 1));

  const from = searches.findIndex(({ id }) => id === drag?.id);
  const place = drag && from >= 0 ? placeOf(from, drag.travel + drag.scrolled) : from;
  const shiftOf = (index: number) => {
    if (index === from) return place - from;
    if (index > from && index <= Math.round(place)) return -1;
    return index < from && index >= Math.round(place) ? 1 : 0;
  };

  useEffect(() => {
    if (!drag || place < 0) return;
    const shownFrom = drag.startOffset + drag.scrolled;
    const top = place * rowHeight - shownFrom;
    const step = Math.trunc(PULL * (top < 0 ? top : Math.max(0, top + rowHeight - viewHeight)));
    if (step === 0) return;
    const frame = requestAnimationFrame(() => {
      scroller.current?.scrollTo({ y: shownFrom + step, animated: false });
      setDrag((held) => held && { ...held, scrolled: drag.scrolled + step });
    });
    return () => cancelAnimationFrame(frame);
  }, [drag, place, rowHeight, viewHeight]);

  const hold = (id: string, travel: number) =>
    setDrag((held) => ({ id, startOffset: offset.current, scrolled: 0, ...held, travel }));

  function drop(id: string, index: number, travel?: number) {
    setDrag(null);
    if (travel !== undefined)
      onMove(id, Math.round(placeOf(index, travel + (drag?.scrolled ?? 0))));
  }

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <ScrollView
        ref={scroller}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          offset.current = nativeEvent.contentOffset.y;
        }}
        onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
      >
        <View className="w-full max-w-page self-center px-4 pt-1 pb-8">
          <View
            role="list"
            onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
          >
            {searches.map((search, index) => (
              <View
                key={search.id}
                role="listitem"
                className="pb-2"
                style={{
                  zIndex: index === from ? 1 : 0,
                  transform: [{ translateY: shiftOf(index) * rowHeight }],
                }}
              >
                <SavedRow
                  search={search}
                  isDragged={index === from}
                  onDrag={(travel) => hold(search.id, travel)}
                  onDrop={(travel) => drop(search.id, index, travel)}
                  onOptions={() => onOptions(search.id)}
                />
              </View>
            ))}
          </View>
        </View>
      </ScrollView>
    </GestureHandlerRootView>
  );
}
