import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { skipToken, useQuery } from "@tanstack/react-query";
import Download from "lucide-react-native/icons/download";
import { View } from "react-native";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { readClosedAccount } from "@/core/open-account";
import { exportOutline } from "@/core/transfer";
import { useAction } from "@/hooks/use-action";
import { queryClient } from "@/lib/query-client";
import type { EndedSession } from "@/stores/session-store";

/** Says why the server turned this device away, and offers the work that waits on it. */
export function EndedNotice({ ended: { reason, account } }: { ended: EndedSession }) {
  const { t } = useLingui();
  const { data: kept } = useQuery(
    {
      queryKey: ["kept", account],
      queryFn: account ? () => readClosedAccount(account) : skipToken,
      gcTime: 0,
      staleTime: Infinity,
    },
    queryClient,
  );
  const save = useAction(exportOutline);
  const cause = {
    unauthorized: t`Your session has ended. Sign in again to keep syncing.`,
    signed_out: t`This device was signed out from another device.`,
    account_deleted: t`The account was deleted, and its content is gone from this device.`,
  }[reason];
  const unsent = kept?.unsent ?? 0;
  const waiting = plural(unsent, {
    one: "# change waits here until you sign in to the same account.",
    other: "# changes wait here until you sign in to the same account.",
  });
  return (
    <View className="gap-1">
      <Banner text={unsent > 0 ? `${cause} ${waiting}` : cause} />
      {kept && kept.outline.tree.size > 0 ? (
        <Button
          variant="quiet"
          icon={Download}
          label={t`Export what is on this device`}
          busy={save.isPending}
          onPress={() => save.mutate(kept.outline)}
        />
      ) : null}
    </View>
  );
}
