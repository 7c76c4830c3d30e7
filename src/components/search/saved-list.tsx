import { useLingui } from "@lingui/react/macro";
import { criteriaOf } from "@nested-list-notes/outline/commands/saved-searches";
import type { SavedSearch } from "@nested-list-notes/outline/model";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import { useState } from "react";
import { Pressable, View } from "react-native";
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
  ScrollView,
} from "react-native-gesture-handler";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { openSearch } from "@/core/search";
import { describeSearch } from "./active-filters";

interface GripProps {
  id: string;
  onDrag(distance: number): void;
  /** Without a distance, the drag was interrupted. */
  onDrop(distance?: number): void;
}

/** For fingers and mice. Keyboards and screen readers move a search from its options. */
function Grip({ id, onDrag, onDrop }: GripProps) {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .withTestId(`grip-${id}`)
    .minDistance(1)
    .onUpdate(({ translationY }) => onDrag(translationY))
    .onEnd(({ translationY }, completed) => onDrop(completed ? translationY : undefined));
  return (
    <GestureDetector gesture={pan}>
      <View
        aria-hidden
        testID="grip"
        collapsable={false}
        className="w-11 items-center justify-center self-stretch web:cursor-grab"
      >
        <Icon icon={GripVertical} size={18} />
      </View>
    </GestureDetector>
  );
}

interface SavedRowProps {
  search: SavedSearch;
  onOptions(): void;
}

function SavedRow({ search, onOptions }: SavedRowProps) {
  const { t } = useLingui();
  const { name } = search;
  return (
    <>
      <Pressable
        role="button"
        aria-label={name}
        onPress={() => openSearch(criteriaOf(search))}
        className="min-w-0 flex-1 rounded-lg px-1 py-2 active:opacity-60"
      >
        <Text numberOfLines={1} className="font-medium">
          {name}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={1}>
          {describeSearch(search) || t`All items`}
        </Text>
      </Pressable>
      <IconButton icon={Ellipsis} label={t`Options for ${name}`} onPress={onOptions} />
    </>
  );
}

interface SavedListProps {
  searches: readonly SavedSearch[];
  onMove(id: string, index: number): void;
  onOptions(id: string): void;
}

export function SavedList({ searches, onMove, onOptions }: SavedListProps) {
  const [drag, setDrag] = useState<{ id: string; distance: number } | null>(null);
  const [listHeight, setListHeight] = useState(0);
  // Every row has two single lines, so they are all of one height.
  const rowHeight = listHeight / searches.length;
  /** Where a row stands once it is dragged that far, in rows from the top. */
  const placeOf = (index: number, distance: number) =>
    Math.max(0, Math.min(index + distance / rowHeight, searches.length - 1));

  const from = searches.findIndex(({ id }) => id === drag?.id);
  const place = drag && from >= 0 ? placeOf(from, drag.distance) : from;
  const shiftOf = (index: number) => {
    if (index === from) return place - from;
    if (index > from && index <= Math.round(place)) return -1;
    return index < from && index >= Math.round(place) ? 1 : 0;
  };

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <ScrollView>
        <View className="w-full max-w-page self-center px-4 pt-1 pb-8">
          <View role="list" onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}>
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
                <View
                  className={`flex-row items-center rounded-lg border bg-card pr-1 ${index === from ? "border-accent" : "border-border"}`}
                >
                  <Grip
                    id={search.id}
                    onDrag={(distance) => setDrag({ id: search.id, distance })}
                    onDrop={(distance = 0) => {
                      setDrag(null);
                      onMove(search.id, Math.round(placeOf(index, distance)));
                    }}
                  />
                  <SavedRow search={search} onOptions={() => onOptions(search.id)} />
                </View>
              </View>
            ))}
          </View>
        </View>
      </ScrollView>
    </GestureHandlerRootView>
  );
}
