import { useLingui } from "@lingui/react/macro";
import type { ParentId } from "@nested-list-notes/outline/model";
import { matchRanges } from "@nested-list-notes/outline/text-match";
import { type ReactNode, useRef, useState } from "react";
import { FlatList, useWindowDimensions, View } from "react-native";
import { ChoiceRow } from "@/components/picker/choice-row";
import { Field } from "@/components/ui/field";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { itemLabel } from "@/core/item-label";
import { currentAccount } from "@/core/open-account";
import { zoomTo } from "@/core/zoom";
import { useTree } from "@/hooks/use-tree";

/** Up to this many rows, the sheet is only as tall as they are. */
const SHORT = 12;
/** How many rows show above the current one when a long list opens. */
const LEAD_IN = 6;

export interface ZoomChoice {
  id: ParentId;
  /** Shown before the label. */
  level?: number;
}

interface ZoomListSheetProps {
  title: string;
  choices: readonly ZoomChoice[];
  currentIndex: number;
  onClose(): void;
}

/** A sheet of items to zoom into, which may be tens of thousands long. */
export function ZoomListSheet({ title, choices, currentIndex, onClose }: ZoomListSheetProps) {
  const currentId = choices[currentIndex]?.id;
  const row = (choice: ZoomChoice, key?: number) => (
    <ZoomRow key={key} {...choice} current={choice.id === currentId} onClose={onClose} />
  );
  const isLong = choices.length > SHORT;
  return (
    <Sheet fill={isLong} title={title} onClose={onClose}>
      {isLong ? (
        <LongList choices={choices} currentIndex={currentIndex} row={row} />
      ) : (
        <View className="-mx-4">{choices.map(row)}</View>
      )}
    </Sheet>
  );
}

/** The choices whose text has every word of `query`, or whose level it is. */
function narrowed(choices: readonly ZoomChoice[], query: string): ZoomChoice[] {
  const { tree } = currentAccount();
  const words = query.split(/\s+/);
  return choices.filter(({ id, level }) => {
    const text = (id !== null && tree.get(id)?.plainText) || "";
    return String(level) === query || words.every((word) => matchRanges(text, word).length > 0);
  });
}

interface LongListProps extends Pick<ZoomListSheetProps, "choices" | "currentIndex"> {
  row(choice: ZoomChoice): ReactNode;
}

/** Its rows have one known height, so it opens at row 10,000 without laying out those before it. */
function LongList({ choices, currentIndex, row }: LongListProps) {
  const { t } = useLingui();
  const [typed, setTyped] = useState("");
  const query = typed.trim();
  const list = useRef<FlatList<ZoomChoice>>(null);
  const height = Math.max(48, Math.ceil(24 * useWindowDimensions().fontScale) + 12);
  const start = query ? 0 : Math.max(0, currentIndex - LEAD_IN);
  return (
    <>
      <Field
        hideLabel
        label={t`Filter`}
        placeholder={choices[0]?.level === undefined ? t`Filter` : t`Filter by text or level`}
        className="px-4 pt-1 pb-2"
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
      <FlatList
        key={query}
        ref={list}
        data={query ? narrowed(choices, query) : choices}
        getItemLayout={(_, index) => ({ index, length: height, offset: index * height })}
        initialScrollIndex={start}
        initialNumToRender={2 * LEAD_IN + 2}
        windowSize={5}
        // The sheet gets its height after the first layout, too late for the initial index.
        onLayout={() => list.current?.scrollToOffset({ offset: start * height, animated: false })}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => <View style={{ height }}>{row(item)}</View>}
        ListEmptyComponent={<Text tone="muted" className="px-5 py-4">{t`No item matches`}</Text>}
      />
    </>
  );
}

interface ZoomRowProps extends ZoomChoice {
  current: boolean;
  onClose(): void;
}

function ZoomRow({ id, level, current, onClose }: ZoomRowProps) {
  const { t } = useLingui();
  const label = useTree((tree) => {
    const item = id === null ? undefined : tree.get(id);
    return item ? itemLabel(tree, item) : t`Root`;
  });
  return (
    <ChoiceRow
      current={current}
      leading={
        level === undefined ? null : (
          <View aria-hidden className="h-8 min-w-8 justify-center rounded-md bg-muted px-1.5">
            <Text variant="caption" tone="muted" className="text-center font-semibold">
              {level}
            </Text>
          </View>
        )
      }
      onPress={() => {
        onClose();
        zoomTo(id);
      }}
    >
      <Text numberOfLines={1} className={current ? "font-semibold" : undefined}>
        {label}
      </Text>
    </ChoiceRow>
  );
}
