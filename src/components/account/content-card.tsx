import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import Download from "lucide-react-native/icons/download";
import HardDrive from "lucide-react-native/icons/hard-drive";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Trash from "lucide-react-native/icons/trash";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { Text } from "@/components/ui/text";
import { downloadAccount } from "@/core/account-content";
import { useAction } from "@/hooks/use-action";
import { useContentSummary } from "@/hooks/use-content-summary";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { formatAs } from "@/lib/date-format";

function Count({ label, count }: { label: string; count: number }) {
  const { i18n } = useLingui();
  return (
    <View accessible role="group" aria-label={`${label}: ${count}`} className="items-center px-2">
      <Text className="font-semibold text-xl">{i18n.number(count)}</Text>
      <Text variant="caption" tone="muted" className="text-center">
        {label}
      </Text>
    </View>
  );
}

export function ContentCard() {
  const { t, i18n } = useLingui();
  const { navigate } = useNavigation();
  const { items, tasks, tags, savedSearches, bytes } = useContentSummary();
  const syncedAt = useSyncStatus((status) => status.lastSyncedAt);
  const download = useAction(downloadAccount);
  const size = i18n.number(bytes < 1e6 ? Math.ceil(bytes / 100) / 10 : bytes / 1e6, {
    maximumFractionDigits: 1,
  });
  return (
    <Card label={t`Your content`}>
      <View className="flex-row flex-wrap justify-around gap-y-3 px-2 py-3.5">
        <Count label={t`Items`} count={items} />
        <Count label={t`Tasks`} count={tasks} />
        <Count label={t`Tags`} count={tags} />
        <Count label={t`Saved searches`} count={savedSearches} />
      </View>
      <CardRow
        icon={HardDrive}
        label={t`Size of the text`}
        value={bytes < 1e6 ? t`${size} kB` : t`${size} MB`}
      />
      <CardRow
        icon={RefreshCw}
        label={t`Last synced`}
        value={syncedAt ? formatAs("dayAndTime", syncedAt) : t`Not yet`}
      />
      <CardRow
        icon={Download}
        label={t`Download my data`}
        trailing={null}
        busy={download.isPending}
        onPress={() => download.mutate()}
      />
      <CardRow
        icon={Trash}
        label={t`Recently deleted`}
        onPress={() => navigate("RecentlyDeleted")}
      />
    </Card>
  );
}
