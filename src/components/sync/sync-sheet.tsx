import { useLingui } from "@lingui/react/macro";
import Clock from "lucide-react-native/icons/clock";
import Upload from "lucide-react-native/icons/upload";
import { useState } from "react";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { Sheet } from "@/components/ui/sheet";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { formatAs } from "@/lib/date-format";
import { useAccountStore } from "@/stores/account-store";
import type { SheetProps } from "@/stores/sheet-store";
import { SetAsideChanges } from "./set-aside-changes";
import { SYNC_LOOKS } from "./sync-looks";

const PATIENCE_MS = 10_000;

export function SyncSheet({ onClose }: SheetProps<"sync">) {
  const { t, i18n } = useLingui();
  const replica = useAccountStore((state) => state.account?.replica);
  const status = useSyncStatus((all) => all);
  const [isTrying, setTrying] = useState(false);
  if (!replica || !status) return null;

  const { state, waiting, setAside, lastSyncedAt, storageFailed, problem } = status;
  const explanations = {
    synced: t`Everything here is on the server.`,
    syncing: t`Keep writing; it takes care of itself.`,
    offline: t`Your changes are saved here, and are sent when the server can be reached.`,
    error: t`Something needs your attention.`,
  };
  const lastSync = lastSyncedAt === null ? t`Not yet` : formatAs("dayAndTime", lastSyncedAt);
  const syncNow = () => {
    setTrying(true);
    void replica.syncNow(PATIENCE_MS).then(() => setTrying(false));
  };

  return (
    <Sheet title={t`Sync`} onClose={onClose}>
      <Card>
        <CardRow
          icon={SYNC_LOOKS[state].icon}
          label={t(SYNC_LOOKS[state].name)}
          detail={explanations[state]}
          destructive={state === "error"}
        />
        <CardRow icon={Clock} label={t`Last synced`} value={lastSync} />
        <CardRow
          icon={Upload}
          label={t`Changes waiting`}
          value={waiting === 0 ? t`None` : i18n.number(waiting)}
        />
      </Card>
      {storageFailed ? (
        <Banner
          tone="error"
          text={t`This device can't save, perhaps because it is full. Free some space, and keep the app open until no change is waiting.`}
        />
      ) : null}
      {problem ? <Banner tone="error" text={problem} /> : null}
      {setAside > 0 ? (
        <SetAsideChanges replica={replica} count={setAside} />
      ) : (
        <Button variant="secondary" label={t`Sync now`} busy={isTrying} onPress={syncNow} />
      )}
    </Sheet>
  );
}
