import { useLingui } from "@lingui/react/macro";
import type { ParentId } from "@nested-list-notes/outline/model";
import CloudOff from "lucide-react-native/icons/cloud-off";
import ListTree from "lucide-react-native/icons/list-tree";
import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import { useEffect, useState } from "react";
import { Pressable, View } from "react-native";
import { EmptyState } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { addToPage } from "@/core/add-to-page";
import { currentAccount } from "@/core/open-account";
import { zoomTo } from "@/core/zoom";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { useTree } from "@/hooks/use-tree";

interface EmptyPageProps {
  zoomId: ParentId;
}

/** What stands in for rows: a hint at Root, an invitation in a leaf, or word of a missing item. */
export function EmptyPage({ zoomId }: EmptyPageProps) {
  const { t } = useLingui();
  const exists = useTree((tree) => zoomId === null || tree.isLive(zoomId));
  if (zoomId === null)
    return <EmptyState icon={ListTree} title={t`Tap + to add your first item`} />;
  if (!exists) return <MissingItem key={zoomId} />;
  return (
    <Pressable
      role="button"
      onPress={addToPage}
      className="mx-2 min-h-11 flex-row items-center gap-2 rounded-lg px-2 hover:bg-muted active:bg-muted"
    >
      <Icon icon={Plus} size={18} />
      <Text tone="muted" className="shrink">{t`Write the first item inside`}</Text>
    </Pressable>
  );
}

/** An unknown id reads the same as another account's, and only once a pull has not brought it. */
function MissingItem() {
  const { t } = useLingui();
  const [hasPulled, setHasPulled] = useState<boolean>();
  const isSynced = useSyncStatus((status) => status.state === "synced");
  useEffect(() => {
    void currentAccount().replica.syncNow().then(setHasPulled);
  }, []);

  const toRoot = { label: t`Go to Root`, run: () => zoomTo(null) };
  if (hasPulled === undefined) {
    return (
      <View className="grow items-center justify-center gap-3 p-8">
        <Spinner />
        <Text tone="muted">{t`Looking for this item…`}</Text>
      </View>
    );
  }
  return hasPulled || isSynced ? (
    <EmptyState
      icon={SearchX}
      title={t`Item not found`}
      help={t`This account has no item at this address.`}
      action={toRoot}
    />
  ) : (
    <EmptyState
      icon={CloudOff}
      title={t`This item isn't on this device yet`}
      help={t`If it is in your account, it will open here once sync works again.`}
      action={toRoot}
    />
  );
}
