import { t } from "@lingui/core/macro";
import type { ItemId } from "@nested-list-notes/outline/model";
import { refusalOf } from "@/lib/http";
import { callAccount } from "./account-calls";
import { currentAccount } from "./open-account";

const SYNC_LIMIT_MS = 30_000;
const IDS_PER_REQUEST = 50_000;

/** Erases deleted branches on the server, which then tells every device. Throws a message for the user. */
export async function eraseBranches(ids: readonly ItemId[]): Promise<void> {
  const { replica, tree } = currentAccount();
  const unreachable = t`The server can't be reached. Erasing needs a connection.`;
  // The server must know of the delete, and text that is still queued must not arrive afterwards.
  if (!(await replica.syncNow(SYNC_LIMIT_MS))) {
    const refused = t`The server refused some changes. Retry or discard them from the outline's sync indicator first.`;
    throw new Error(replica.status.setAside > 0 ? refused : unreachable);
  }

  // Another device may have restored or erased one meanwhile.
  const stillDeleted = ids.filter((id) => tree.get(id)?.deleted);
  try {
    for (let from = 0; from < stillDeleted.length; from += IDS_PER_REQUEST) {
      const part = stillDeleted.slice(from, from + IDS_PER_REQUEST);
      await callAccount("POST", "/items/erase", { ids: part });
    }
  } catch (error) {
    throw new Error(refusalOf(error)?.message ?? unreachable);
  }
  await replica.syncNow(SYNC_LIMIT_MS);
}
