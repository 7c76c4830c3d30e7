import { type OpenAccount, useAccountStore } from "@/stores/account-store";

/** Calls `enter` for each account that is open from now on, and what it returns as that one closes. */
export function whileAccountOpen(enter: (account: OpenAccount) => () => void): () => void {
  const { account } = useAccountStore.getState();
  let leave = account && enter(account);
  const stop = useAccountStore.subscribe((now, before) => {
    if (now.account === before.account) return;
    leave?.();
    leave = now.account && enter(now.account);
  });
  return () => {
    stop();
    leave?.();
  };
}
