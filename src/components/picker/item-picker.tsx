import { useLingui } from "@lingui/react/macro";
import type { ItemId, ParentId } from "@nested-list-notes/outline/model";
import { displayText } from "@nested-list-notes/outline/rich-text/display-text";
import { prepareSearch } from "@nested-list-notes/outline/search";
import type { FlashListRef } from "@shopify/flash-list";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import { useEffect, useRef, useState } from "react";
import type { TextInputKeyPressEvent } from "react-native";
import { QuickList } from "@/components/lean/quick-list";
import { MarkedText } from "@/components/search/marked-text";
import { EmptyState } from "@/components/ui/empty-state";
import { Field } from "@/components/ui/field";
import { Icon } from "@/components/ui/icon";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { currentAccount } from "@/core/open-account";
import { runJob } from "@/core/run-job";
import { useTree } from "@/hooks/use-tree";
import { useZoom } from "@/stores/zoom-store";
import { ChoiceRow } from "./choice-row";
import { ItemPath } from "./item-path";
import { MAX_CHOICES, matchingIds, startingIds } from "./picker-choices";

interface Choice {
  id: ParentId;
  /** The label of the section that it begins. */
  heading?: string;
}

function section(ids: ParentId[], heading?: string): Choice[] {
  return ids.map((id, index) => (index === 0 ? { id, heading } : { id }));
}

interface ItemPickerProps {
  title: string;
  /** `null` is Root. Closing the sheet is left to the caller. */
  onPick(id: ParentId): void;
  onClose(): void;
  excludeBranchId?: ItemId;
  offerRoot?: boolean;
  initialQuery?: string;
}

/** A sheet that finds any item by its text. */
export function ItemPicker({
  title,
  onPick,
  onClose,
  excludeBranchId,
  offerRoot,
  initialQuery = "",
}: ItemPickerProps) {
  const { t } = useLingui();
  const list = useRef<FlashListRef<Choice>>(null);
  useEffect(() => {
    void runJob(prepareSearch(currentAccount().tree, { excludeBranchId }));
  }, [excludeBranchId]);

  // Read once for each query, so that a pull doesn't move the rows under a finger.
  const find = (query: string) => {
    const { tree } = currentAccount();
    if (query.trim()) {
      return { query, active: 0, choices: section(matchingIds(tree, query, excludeBranchId)) };
    }
    const { recentIds, zoomId } = useZoom.getState();
    const { recent, top } = startingIds(tree, recentIds, excludeBranchId);
    // The open item goes last, so that Return alone leads to the one before it.
    recent.sort((a, b) => Number(a === zoomId) - Number(b === zoomId));
    const choices = [
      ...section(offerRoot ? [null] : []),
      ...section(recent, t`Recent`),
      ...section(top, t`Top level`),
    ];
    return { query, active: 0, choices };
  };
  const [found, setFound] = useState(() => find(initialQuery));
  const { query, active, choices } = found;

  const onKeyPress = (event: TextInputKeyPressEvent) => {
    const by = { ArrowDown: 1, ArrowUp: -1 }[event.nativeEvent.key];
    if (!by || choices.length === 0) return;
    event.preventDefault();
    const index = (active + by + choices.length) % choices.length;
    setFound({ ...found, active: index });
    list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  };

  return (
    <Sheet fill title={title} onClose={onClose}>
      <Field
        autoFocus
        hideLabel
        label={t`Find an item`}
        placeholder={t`Type part of an item's text`}
        leading={<Icon icon={Search} size={18} />}
        className="px-4 pt-1 pb-2"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        blurOnSubmit={false}
        value={query}
        onChangeText={(text) => {
          setFound(find(text));
          list.current?.scrollToTop();
        }}
        onKeyPress={onKeyPress}
        onSubmitEditing={() => choices[active] && onPick(choices[active].id)}
      />
      <QuickList
        ref={list}
        data={choices}
        renderItem={({ item, index }) => (
          <PickerRow {...item} query={query} active={index === active} onPick={onPick} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={query.trim() ? t`No item matches` : t`Nothing to choose yet`}
            help={query.trim() ? t`Try fewer words, or another spelling.` : undefined}
          />
        }
        ListFooterComponent={
          choices.length < MAX_CHOICES ? null : (
            <Text variant="small" tone="muted" className="px-5 py-4">
              {t`Keep typing to find the others.`}
            </Text>
          )
        }
      />
    </Sheet>
  );
}

interface PickerRowProps extends Choice, Pick<ItemPickerProps, "onPick"> {
  query: string;
  active: boolean;
}

function PickerRow({ id, heading, query, active, onPick }: PickerRowProps) {
  const { t } = useLingui();
  const text = useTree((tree) => {
    const item = id === null ? undefined : tree.get(id);
    return item ? displayText(tree, item).trim() || t`Untitled` : t`Root`;
  });
  return (
    <>
      {heading ? (
        <Text variant="section" tone="muted" className="px-5 pt-3 pb-1">
          {heading}
        </Text>
      ) : null}
      <ChoiceRow active={active} onPress={() => onPick(id)}>
        <MarkedText text={text} query={query} />
        {id === null ? null : <ItemPath itemId={id} />}
      </ChoiceRow>
    </>
  );
}
