import { useLingui } from "@lingui/react/macro";
import { deletedBranches } from "@nested-list-notes/outline/deleted-branches";
import { useNavigation } from "@react-navigation/native";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DeletedRow } from "@/components/deleted/deleted-row";
import { EraseConfirmation, type Erasure } from "@/components/deleted/erase-confirmation";
import { QuickList } from "@/components/lean/quick-list";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { useTreeSummary } from "@/hooks/use-tree-summary";

export function RecentlyDeletedScreen() {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const branches = useTreeSummary(deletedBranches);
  const [erasure, setErasure] = useState<Erasure | null>(null);
  if (erasure) return <EraseConfirmation {...erasure} onClose={() => setErasure(null)} />;

  const eraseAll = () => setErasure({ ids: branches.map(({ top }) => top.id) });
  return (
    <Screen>
      <Header
        title={t`Recently deleted`}
        onBack={() => navigation.goBack()}
        actions={
          branches.length > 1 && <Button variant="quiet" label={t`Erase all`} onPress={eraseAll} />
        }
      />
      {branches.length === 0 ? (
        <EmptyState
          icon={Trash}
          title={t`Nothing deleted`}
          help={t`Items that you delete wait here until you restore or erase them.`}
        />
      ) : (
        <QuickList
          data={branches}
          keyExtractor={({ top }) => top.id}
          contentContainerStyle={{ paddingTop: 4, paddingBottom: bottom + 16 }}
          renderItem={({ item }) => (
            <DeletedRow
              branch={item}
              onErase={(name) => setErasure({ ids: [item.top.id], name })}
            />
          )}
        />
      )}
    </Screen>
  );
}
