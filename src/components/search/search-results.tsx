import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { Item, SearchCriteria } from "@nested-list-notes/outline/model";
import type { FlashListRef } from "@shopify/flash-list";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import { useLayoutEffect, useRef, useState } from "react";
import { View } from "react-native";
import { Box } from "@/components/lean/lean";
import { QuickList } from "@/components/lean/quick-list";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Text } from "@/components/ui/text";
import { useSearchResults } from "@/hooks/use-search-results";
import { useTabsHidden } from "@/hooks/use-tabs-hidden";
import { useSearch } from "@/stores/search-store";
import { describeSearch } from "./active-filters";
import { ResultRow } from "./result-row";

/** The list does work for each entry that it is given, so it gets more only as it is scrolled. */
const FIRST_WINDOW = 100;

interface SearchResultsProps {
  onSave(): void;
}

export function SearchResults({ onSave }: SearchResultsProps) {
  const { t } = useLingui();
  const criteria = useSearch((state) => state.criteria);
  const withinId = useSearch((state) => state.withinId);
  const [grown, setGrown] = useState<{ criteria: SearchCriteria; size: number }>();
  const isBlank = describeSearch(criteria) === "";
  const size = grown?.criteria === criteria ? grown.size : FIRST_WINDOW;
  const results = useSearchResults(criteria, withinId, size);
  const list = useRef<FlashListRef<Item>>(null);
  const count = results.length;
  const isHidden = useTabsHidden();

  // Each new search starts at the top.
  useLayoutEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset()) {
      list.current.scrollToOffset({ offset: 0, animated: false });
    }
  }, [criteria, withinId]);

  // Under the hint, unseen rows stand ready for the first key: refilling them is quicker than mounting.
  return (
    <View className="flex-1">
      <View aria-hidden={isBlank} className={`flex-1 ${isBlank ? "opacity-0 web:invisible" : ""}`}>
        <Box className="w-full max-w-page flex-row items-center justify-between self-center pr-1 pl-5">
          <Text role="status" variant="small" tone="muted">
            {count === size
              ? t`${count}+ results`
              : plural(count, { one: "# result", other: "# results" })}
          </Text>
          <Button variant="quiet" label={t`Save search`} onPress={onSave} />
        </Box>
        {isHidden ? null : (
          <QuickList
            ref={list}
            data={results}
            renderItem={({ item }) => <ResultRow item={item} query={criteria.query} />}
            ListEmptyComponent={
              isBlank ? null : (
                <EmptyState
                  icon={SearchX}
                  title={t`Nothing found`}
                  help={t`Try fewer words, or take a filter off.`}
                />
              )
            }
            onEndReached={() => count === size && setGrown({ criteria, size: size * 2 })}
            onEndReachedThreshold={2}
          />
        )}
      </View>
      <Box className={isBlank ? "absolute inset-0 bg-background" : "hidden"}>
        <EmptyState
          icon={Search}
          title={t`Find any item`}
          help={t`Type a few words, put a phrase in quotes, or use the filters.`}
        />
      </Box>
    </View>
  );
}
