import { openTestReplica } from "@nested-list-notes/sync/testing";
import { useAccountStore } from "@/stores/account-store";

/** Opens an empty account on a real replica, which stores in memory and reaches no server. */
export async function openTestAccount(options = {}) {
  const replica = await openTestReplica(options);
  const { outline } = replica;
  const session = {
    serverUrl: "http://notes.test",
    token: "token",
    userId: "user",
    email: "ada@example.com",
  };
  const account = { session, replica, outline, tree: outline.tree };
  useAccountStore.setState({ phase: "open", account, skipsFirstSync: true });
  return account;
}
