import { t } from "@lingui/core/macro";
import type { Account, Proof, Provider, SignedInDevice } from "@nested-list-notes/sync/account-api";
import { queryOptions } from "@tanstack/react-query";
import type { Method } from "axios";
import { addNetworkStateListener } from "expo-network";
import { discardSavedFile } from "@/lib/files";
import { createHttp } from "@/lib/http";
import { readPreference, writePreference } from "@/lib/preferences";
import { queryClient } from "@/lib/query-client";
import type { Session } from "@/stores/account-store";
import { useSession } from "@/stores/session-store";
import { whileAccountOpen } from "./follow-account";
import {
  ACCOUNT_CACHE,
  endLeftTokens,
  handleRefusal,
  rememberEmail,
  sessionRefusalOf,
} from "./session";
import { askProvider } from "./sign-in";

// The next account on this device must see nothing of the last one.
useSession.subscribe((now, before) => {
  if (now.session?.token === before.session?.token) return;
  if (before.session) queryClient.clear();
  discardSavedFile();
});

function currentSession(): Session {
  const { session } = useSession.getState();
  if (!session) throw new Error(t`Sign in to continue.`);
  return session;
}

/** A call under the current session. A 401 or a 410 ends that session, as it does in sync. */
export async function callAccount<Reply>(
  method: Method,
  url: string,
  data?: object,
): Promise<Reply> {
  const session = currentSession();
  const reply = await createHttp(session.serverUrl, session.token)
    .request<Reply>({ method, url, data })
    .catch(async (error) => {
      const reason = sessionRefusalOf(error);
      if (reason) await handleRefusal(session, reason);
      throw error;
    });
  if (currentSession().token !== session.token) throw new Error(t`Sign in to continue.`);
  return reply.data;
}

function remember(account: Account): Account {
  writePreference(ACCOUNT_CACHE, account);
  rememberEmail(account.user.email);
  return account;
}

export const accountQuery = queryOptions({
  queryKey: ["account"],
  queryFn: async () => remember(await callAccount<Account>("GET", "/account")),
  initialData: () => readPreference<Account>(ACCOUNT_CACHE) ?? undefined,
});

export const devicesQuery = queryOptions({
  queryKey: ["devices"],
  queryFn: async () =>
    (await callAccount<{ devices: SignedInDevice[] }>("GET", "/account/devices")).devices,
});

/** For the routes that answer with the changed account. */
export async function changeAccount(method: Method, url: string, data: object): Promise<void> {
  const account = remember(await callAccount<Account>(method, url, data));
  await queryClient.cancelQueries(accountQuery);
  queryClient.setQueryData(accountQuery.queryKey, account);
}

export function recordPurchase(receipt: string): Promise<void> {
  return changeAccount("POST", "/account/purchase", { receipt });
}

/** Whether it was linked; the user may turn back at the provider. */
export async function linkProvider(provider: Provider, proof: Proof): Promise<boolean> {
  const grant = await askProvider(provider, currentSession().serverUrl);
  if (grant) await changeAccount("POST", "/account/identities", { ...proof, ...grant });
  return grant !== null;
}

/** Without an id, all the other devices. */
export async function signOutDevices(id?: string): Promise<void> {
  await callAccount("DELETE", id ? `/account/devices/${id}` : "/account/devices");
  await queryClient.invalidateQueries(devicesQuery);
}

export async function deleteAccount(proof: Proof): Promise<void> {
  const session = currentSession();
  await callAccount("DELETE", "/account", proof).catch((error) => {
    // The waiting pull can learn of the deletion, and end the session, before this call is answered.
    if (useSession.getState().session) throw error;
  });
  await handleRefusal(session, "account_deleted");
}

/** Follows changes made on other devices, and ends left tokens when the network returns. */
export function keepAccountFresh(): () => void {
  // An answer that is already on its way may be from before the change.
  const refresh = () =>
    void queryClient
      .cancelQueries(accountQuery)
      .then(() => queryClient.prefetchQuery(accountQuery));
  const stopFollowing = whileAccountOpen(({ replica }) => {
    refresh();
    return replica.onUser(refresh);
  });
  queryClient.mount();
  const network = addNetworkStateListener(({ isConnected }) => isConnected && void endLeftTokens());
  return () => {
    stopFollowing();
    network.remove();
    queryClient.unmount();
  };
}
