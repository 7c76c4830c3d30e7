import type { SyncStatus } from "@nested-list-notes/sync/replica";
import { useSyncExternalStore } from "react";
import { useAccountStore } from "@/stores/account-store";

const noNews = () => () => {};

/** A part of the open account's sync status, or undefined while no account is open. */
export function useSyncStatus<Value>(select: (status: SyncStatus) => Value): Value | undefined {
  const replica = useAccountStore((state) => state.account?.replica);
  return useSyncExternalStore(replica?.subscribe ?? noNews, () =>
    replica ? select(replica.status) : undefined,
  );
}
