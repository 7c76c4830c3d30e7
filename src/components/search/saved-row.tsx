import { useLingui } from "@lingui/react/macro";
import { criteriaOf } from "@nested-list-notes/outline/commands/saved-searches";
import type { SavedSearch } from "@nested-list-notes/outline/model";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import { useRef } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { openSearch } from "@/core/search";
import { describeSearch } from "./active-filters";

/** A name and a description. Every row is this high, so that a drag can count in rows. */
const TEXT_HEIGHT = 24 + 20;

interface GripProps {
  id: string;
  onDrag(distance: number): void;
  /** Without a distance, the drag was interrupted. */
  onDrop(distance?: number): void;
}

/** For fingers and mice. Keyboards and screen readers move a search from its options. */
function Grip({ id, onDrag, onDrop }: GripProps) {
  // The gesture's own translation leaves out the way that it took to be recognised.
  const start = useRef(0);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .withTestId(`grip-${id}`)
    .minDistance(1)
    .onBegin(({ absoluteY }) => {
      start.current = absoluteY;
    })
    .onUpdate(({ absoluteY }) => onDrag(absoluteY - start.current))
    .onEnd(({ absoluteY }, completed) => onDrop(completed ? absoluteY - start.current : undefined));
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

interface SavedRowProps extends Omit<GripProps, "id"> {
  search: SavedSearch;
  isDragged: boolean;
  onOptions(): void;
}

export function SavedRow({ search, isDragged, onOptions, ...grip }: SavedRowProps) {
  const { t } = useLingui();
  const { fontScale } = useWindowDimensions();
  const { id, name } = search;
  const description = describeSearch(search) || t`All items`;
  return (
    <View
      className={`flex-row items-center rounded-lg border bg-card pr-1 ${isDragged ? "border-accent" : "border-border"}`}
    >
      <Grip id={id} {...grip} />
      <Pressable
        role="button"
        aria-label={name}
        onPress={() => openSearch(criteriaOf(search))}
        className="min-w-0 flex-1 rounded-lg px-1 py-2 active:opacity-60"
      >
        <View className="justify-center" style={{ height: TEXT_HEIGHT * fontScale }}>
          <Text numberOfLines={1} className="font-medium">
            {name}
          </Text>
          {description === name ? null : (
            <Text variant="small" tone="muted" numberOfLines={1}>
              {description}
            </Text>
          )}
        </View>
      </Pressable>
      <IconButton icon={Ellipsis} label={t`Options for ${name}`} onPress={onOptions} />
    </View>
  );
}
