import { useLingui } from "@lingui/react/macro";
import type { Progress } from "@nested-list-notes/sync/exchange";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { useAccountStore } from "@/stores/account-store";

function Downloaded({ done, total }: Progress) {
  const { t, i18n } = useLingui();
  const [count, all] = [i18n.number(done), i18n.number(total)];
  return (
    <View className="gap-2">
      <ProgressBar label={t`Items downloaded`} done={done} total={total} />
      <Text variant="small" tone="muted" className="text-center">
        {t`${count} of ${all} items`}
      </Text>
    </View>
  );
}

/** Stands in for the outline until a new device has it, so that it is not taken for empty. */
export function FirstSync() {
  const { t } = useLingui();
  const status = useSyncStatus((all) => all);
  const isStuck = status?.state === "offline" || Boolean(status?.problem);
  return (
    <View className="w-full max-w-form flex-1 justify-center self-center">
      <View>
        {isStuck ? (
          <EmptyState
            icon={CloudOff}
            title={t`Can't get your outline yet`}
            help={status?.problem ?? t`It will download as soon as the server can be reached.`}
          />
        ) : (
          <EmptyState
            icon={CloudDownload}
            title={t`Getting your outline`}
            help={t`After this, it opens at once and works offline.`}
          />
        )}
      </View>
      <View className="-mt-6 min-h-28 gap-4 px-8">
        {status?.progress ? <Downloaded {...status.progress} /> : null}
        <Button
          variant="quiet"
          label={t`Start writing meanwhile`}
          onPress={() => useAccountStore.setState({ skipsFirstSync: true })}
        />
      </View>
    </View>
  );
}
