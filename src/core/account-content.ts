import { queryClient } from "@/lib/query-client";
import { accountQuery, devicesQuery } from "./account-calls";
import { currentAccount } from "./open-account";
import { downloadMyData } from "./transfer";

const SYNC_LIMIT_MS = 8000;

/** Offline, the file has what this device last knew. */
export async function downloadAccount(): Promise<void> {
  const { replica } = currentAccount();
  await Promise.all([
    replica.syncNow(SYNC_LIMIT_MS),
    queryClient.prefetchQuery(accountQuery),
    queryClient.prefetchQuery(devicesQuery),
  ]);
  const account = queryClient.getQueryData(accountQuery.queryKey);
  await downloadMyData({
    ...(account?.user ?? replica.user),
    hasPassword: account?.hasPassword,
    identities: account?.identities,
    devices: queryClient.getQueryData(devicesQuery.queryKey),
  });
}

/** Tries to send all that waits or was set aside. Returns whether nothing is left. */
export async function sendUnsent(): Promise<boolean> {
  const { replica } = currentAccount();
  const isAllSent = () => replica.status.waiting + replica.status.setAside === 0;
  if (isAllSent()) return true;
  replica.retrySetAside();
  await replica.syncNow(SYNC_LIMIT_MS);
  return isAllSent();
}
