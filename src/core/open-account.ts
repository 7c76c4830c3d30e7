import type { Outline } from "@nested-list-notes/outline/outline";
import { Replica } from "@nested-list-notes/sync/replica";
import { DeviceStore } from "@nested-list-notes/sync/store/device-store";
import type { Refusal } from "@nested-list-notes/sync/sync-loop";
import { createHttp } from "@/lib/http";
import { newId } from "@/lib/ids";
import { takeLock } from "@/lib/lock";
import { type AccountAddress, accountStorage, storageName } from "@/lib/storage";
import { type OpenAccount, type Session, useAccountStore } from "@/stores/account-store";
import { forgetLastView, keepLastView, showEarlyView } from "./early-view";
import { keepSyncing } from "./sync-lifecycle";
import { tellSyncNews } from "./sync-notices";

interface Wanted {
  session: Session;
  onRefused(reason: Refusal): void;
}

/** The account that should be open, also while it is open in another tab or failed to open. */
let wanted: Wanted | null = null;
let shutOpenAccount: (() => Promise<void>) | null = null;
let lastStep: Promise<unknown> = Promise.resolve();

/** Opening and closing take turns, so that a store never has two writers. */
function inTurn<Result>(step: () => Promise<Result>): Promise<Result> {
  const result = lastStep.then(step);
  lastStep = result.catch(() => {});
  return result;
}

function openReplica(address: AccountAddress, token?: string, onRefused?: Wanted["onRefused"]) {
  return Replica.open({
    storage: accountStorage(address),
    http: createHttp(address.serverUrl, token),
    now: () => Date.now(),
    newId,
    onRefused,
  });
}

async function leave(phase: "closed" | "opening" | "elsewhere"): Promise<void> {
  const shut = shutOpenAccount;
  shutOpenAccount = null;
  useAccountStore.setState({ ...useAccountStore.getInitialState(), phase });
  await shut?.();
}

async function enter({ session, onRefused }: Wanted): Promise<void> {
  await leave("opening");
  let unlock = () => {};
  try {
    showEarlyView(session);
    const giveWay = () => inTurn(async () => void (shutOpenAccount && (await leave("elsewhere"))));
    unlock = await takeLock(storageName(session), giveWay);
    const replica = await openReplica(session, session.token, onRefused);
    const { outline } = replica;
    const account = { session, replica, outline, tree: outline.tree };
    const stops = [keepSyncing(replica), keepLastView(account)];
    shutOpenAccount = async () => {
      for (const stop of stops) stop();
      await replica.close();
      unlock();
    };
    useAccountStore.setState({ phase: "open", account, earlyOutline: null });
    tellSyncNews(replica);
  } catch (error) {
    unlock();
    useAccountStore.setState({ phase: "failed", earlyOutline: null, failure: error as Error });
  }
}

async function whileLocked<Result>(address: AccountAddress, use: () => Promise<Result>) {
  const unlock = await takeLock(storageName(address), () => {});
  return use().finally(unlock);
}

/** Opens the device's copy without waiting for the network. A failure shows in the store's phase. */
export function openAccount(session: Session, { onRefused }: Omit<Wanted, "session">) {
  return inTurn(async () => {
    wanted = { session, onRefused };
    if (useAccountStore.getState().account?.session.token !== session.token) await enter(wanted);
  });
}

/** Tries again after a failure, or takes the account back from another tab. */
export function reopenAccount(): Promise<void> {
  return inTurn(async () => {
    if (wanted && !shutOpenAccount) await enter(wanted);
  });
}

export function closeAccount({ keep }: { keep: "all" | "unsent" | "nothing" }): Promise<void> {
  return inTurn(async () => {
    const session = wanted?.session;
    wanted = null;
    await leave("closed");
    if (!session || keep === "all") return;
    await whileLocked(session, () => {
      forgetLastView(session);
      return DeviceStore.clear(accountStorage(session), keep, newId);
    });
  });
}

/** What this device holds of an account that is not open, or null if it holds nothing. */
export function readClosedAccount(
  address: AccountAddress,
): Promise<{ outline: Outline; unsent: number } | null> {
  return inTurn(async () => {
    const open = useAccountStore.getState().account;
    const isOpen = open !== null && storageName(open.session) === storageName(address);
    if (isOpen || (await accountStorage(address).getAllKeys()).length === 0) return null;
    return whileLocked(address, async () => {
      const replica = await openReplica(address);
      await replica.close();
      const { outline, status } = replica;
      return { outline, unsent: status.waiting + status.setAside };
    });
  });
}

/** For code that only runs below `AccountGate`. */
export function currentAccount(): OpenAccount {
  const { account } = useAccountStore.getState();
  if (!account) throw new Error("No account is open");
  return account;
}
