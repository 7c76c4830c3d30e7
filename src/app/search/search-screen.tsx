import { useLingui } from "@lingui/react/macro";
import {
  addSearches,
  MAX_SEARCH_NAME_LENGTH,
} from "@nested-list-notes/outline/commands/saved-searches";
import { prepareSearch } from "@nested-list-notes/outline/search";
import { useFocusEffect, useNavigation } from "@react-navigation/native";
import Hash from "lucide-react-native/icons/hash";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useCallback, useState } from "react";
import { Keyboard, View } from "react-native";
import { describeSearch } from "@/components/search/active-filters";
import { FilterChips } from "@/components/search/filter-chips";
import { FiltersSheet } from "@/components/search/filters-sheet";
import { NameSheet } from "@/components/search/name-sheet";
import { QueryBar } from "@/components/search/query-bar";
import { SearchResults } from "@/components/search/search-results";
import { Button } from "@/components/ui/button";
import { Header } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { AboveKeyboard } from "@/components/ui/keyboard";
import { Screen } from "@/components/ui/screen";
import { perform } from "@/core/edits";
import { currentAccount } from "@/core/open-account";
import { runJob } from "@/core/run-job";
import { showToast } from "@/lib/toast";
import { useSearch } from "@/stores/search-store";

interface SaveSheetProps {
  onClose(): void;
}

function SaveSheet({ onClose }: SaveSheetProps) {
  const { t } = useLingui();
  const { criteria, withinId } = useSearch();
  const save = (name: string) => {
    const { orderedSearches } = currentAccount().outline;
    perform((context) => addSearches(context, orderedSearches, [{ ...criteria, name }]));
    showToast({ text: t`Saved “${name}”` });
  };
  return (
    <NameSheet
      title={t`Save search`}
      suggestion={[...describeSearch(criteria)].slice(0, MAX_SEARCH_NAME_LENGTH).join("")}
      hint={withinId === null ? undefined : t`A saved search looks through the whole outline.`}
      onSave={save}
      onClose={onClose}
    />
  );
}

export function SearchScreen() {
  const { t } = useLingui();
  const { navigate } = useNavigation();
  const [sheet, setSheet] = useState<"filters" | "save" | null>(null);
  const close = () => setSheet(null);
  const withinId = useSearch((state) => state.withinId);
  useFocusEffect(
    useCallback(() => void runJob(prepareSearch(currentAccount().tree, { withinId })), [withinId]),
  );

  const openFilters = () => {
    Keyboard.dismiss();
    setSheet("filters");
  };

  return (
    <Screen>
      <AboveKeyboard>
        <Header
          title={t`Search`}
          actions={
            <Button
              variant="quiet"
              icon={Hash}
              label={t`Tags`}
              onPress={() => navigate("Tags")}
              className="px-3"
            />
          }
        />
        <View className="w-full max-w-page gap-1 self-center">
          <View className="flex-row items-center gap-1 pr-2 pl-4">
            <QueryBar />
            <IconButton icon={SlidersHorizontal} label={t`Filters`} onPress={openFilters} />
          </View>
          <FilterChips />
        </View>
        <SearchResults onSave={() => setSheet("save")} />
      </AboveKeyboard>
      {sheet === "filters" ? <FiltersSheet onClose={close} /> : null}
      {sheet === "save" ? <SaveSheet onClose={close} /> : null}
    </Screen>
  );
}
