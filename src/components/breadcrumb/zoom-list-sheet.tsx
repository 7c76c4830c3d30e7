import { useLingui } from "@lingui/react/macro";
import type { ParentId } from "@nested-list-notes/outline/model";
import { displayText } from "@nested-list-notes/outline/rich-text/display-text";
import { foldTogether, matcherOf, takeApart } from "@nested-list-notes/outline/text-match";
import { type ReactNode, useMemo, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { Words } from "@/components/lean/lean";
import { ChoiceRow } from "@/components/picker/choice-row";
import { Field } from "@/components/ui/field";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { currentAccount } from "@/core/open-account";
import { zoomTo } from "@/core/zoom";
import { useItemLabel } from "@/hooks/use-item-label";
import { EvenList } from "./even-list";

/** Up to this many rows, the sheet is only as tall as they are. */
const SHORT = 12;
/** How many rows show above the current one when a long list opens. */
const LEAD_IN = 6;

interface ZoomChoice {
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

function foldedTexts(choices: readonly ZoomChoice[]): string[] {
  const { tree } = currentAccount();
  const texts = choices.map(({ id }) => {
    const item = tree.getLive(id);
    return item ? displayText(tree, item) : "";
  });
  return takeApart(foldTogether(texts));
}

/** The choices whose text matches `query`, or whose level it is. */
function narrowed(choices: readonly ZoomChoice[], texts: string[], query: string): ZoomChoice[] {
  const matches = matcherOf(query);
  return choices.filter(({ level }, at) => level === Number(query) || matches(texts[at] as string));
}

interface LongListProps extends Pick<ZoomListSheetProps, "choices" | "currentIndex"> {
  row(choice: ZoomChoice): ReactNode;
}

function LongList({ choices, currentIndex, row }: LongListProps) {
  const { t } = useLingui();
  const [typed, setTyped] = useState("");
  const query = typed.trim();
  const isFiltered = query !== "";
  const texts = useMemo(() => (isFiltered ? foldedTexts(choices) : []), [choices, isFiltered]);
  const shown = isFiltered ? narrowed(choices, texts, query) : choices;
  const rowHeight = Math.max(48, Math.ceil(24 * useWindowDimensions().fontScale) + 12);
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
      {shown.length === 0 ? (
        <Text tone="muted" className="px-5 py-4">{t`No item matches`}</Text>
      ) : null}
      <EvenList
        key={query}
        count={shown.length}
        rowHeight={rowHeight}
        startIndex={query ? 0 : Math.max(0, currentIndex - LEAD_IN)}
        renderRow={(index) => row(shown[index] as ZoomChoice)}
      />
    </>
  );
}

interface ZoomRowProps extends ZoomChoice {
  current: boolean;
  onClose(): void;
}

function ZoomRow({ id, level, current, onClose }: ZoomRowProps) {
  const label = useItemLabel(id);
  return (
    <ChoiceRow
      current={current}
      leading={
        level === undefined ? null : (
          <Words
            isDecorative
            className="min-w-8 shrink-0 rounded-md bg-muted px-1.5 py-2 text-center font-sans font-semibold text-muted-foreground text-xs"
          >
            {level}
          </Words>
        )
      }
      onPress={() => {
        onClose();
        zoomTo(id);
      }}
    >
      <Words
        lines={1}
        className={`font-sans text-base text-foreground ${current ? "font-semibold" : ""}`}
      >
        {label}
      </Words>
    </ChoiceRow>
  );
}
