import { useLingui } from "@lingui/react/macro";
import { NewerStoreError } from "@nested-list-notes/sync/store/device-store";
import AppWindow from "lucide-react-native/icons/app-window";
import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { Failure } from "@/components/navigation/failure";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { Spinner } from "@/components/ui/spinner";
import { reopenAccount } from "@/core/open-account";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { isEarly, useAccountStore } from "@/stores/account-store";
import { EarlyGuard } from "./early-guard";
import { FirstSync } from "./first-sync";

const UNNOTICED_MS = 300;

interface ChildrenProps {
  children: ReactNode;
}

/** Most waits here are over before anybody could read about them. */
function AfterAMoment({ children }: ChildrenProps) {
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), UNNOTICED_MS);
    return () => clearTimeout(timer);
  }, []);
  return isDue ? children : null;
}

function NotOpen() {
  const { t } = useLingui();
  const { phase, failure } = useAccountStore();
  if (phase === "elsewhere") {
    return (
      <EmptyState
        icon={AppWindow}
        title={t`Open in another tab`}
        help={t`Your outline is edited in one tab at a time. Nothing is lost.`}
        action={{ label: t`Use here`, run: reopenAccount }}
      />
    );
  }
  if (phase === "failed") {
    const cause =
      failure instanceof NewerStoreError
        ? t`A newer version of the app saved the outline on this device. Update the app to open it.`
        : failure;
    return <Failure cause={cause} onRetry={reopenAccount} />;
  }
  return (
    <AfterAMoment>
      {phase === "open" ? (
        <FirstSync />
      ) : (
        <View className="flex-1 justify-center">
          <Spinner />
        </View>
      )}
    </AfterAMoment>
  );
}

/** Shows its children only while an account is open, or its early view stands in for it. */
export function AccountGate({ children }: ChildrenProps) {
  const isFilled = useSyncStatus((status) => status.filled);
  const skipsFirstSync = useAccountStore((state) => state.skipsFirstSync);
  const showsEarlyView = useAccountStore(isEarly);
  if (showsEarlyView || isFilled || (isFilled === false && skipsFirstSync)) {
    return <EarlyGuard isEarly={showsEarlyView}>{children}</EarlyGuard>;
  }
  return (
    <Screen>
      <NotOpen />
    </Screen>
  );
}
