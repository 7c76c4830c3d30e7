import { useLingui } from "@lingui/react/macro";
import { moveSearch } from "@nested-list-notes/outline/commands/saved-searches";
import Bookmark from "lucide-react-native/icons/bookmark";
import { useState } from "react";
import { SavedList } from "@/components/search/saved-list";
import { SavedOptionsSheet } from "@/components/search/saved-options-sheet";
import { EmptyState } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { perform } from "@/core/edits";
import { currentAccount } from "@/core/open-account";
import { focusSearch } from "@/core/search";
import { useOutline } from "@/hooks/use-tree";

function move(id: string, index: number): void {
  perform(() => moveSearch(currentAccount().outline.orderedSearches, id, index));
}

export function SavedScreen() {
  const { t } = useLingui();
  const searches = useOutline((outline) => outline.orderedSearches);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const index = searches.findIndex(({ id }) => id === chosenId);
  const chosen = searches[index];

  return (
    <Screen>
      <Header title={t`Saved searches`} />
      {searches.length === 0 ? (
        <EmptyState
          icon={Bookmark}
          title={t`No saved searches`}
          help={t`Save a search that you run often, and it is one tap away on all your devices.`}
          action={{ label: t`Start a search`, run: () => focusSearch(null) }}
        />
      ) : (
        <SavedList searches={searches} onMove={move} onOptions={setChosenId} />
      )}
      {chosen ? (
        <SavedOptionsSheet
          search={chosen}
          index={index}
          count={searches.length}
          onMove={move}
          onClose={() => setChosenId(null)}
        />
      ) : null}
    </Screen>
  );
}
