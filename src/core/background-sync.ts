import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { useAccountStore } from "@/stores/account-store";
import { refreshGlances } from "./glances";
import { restoreSession } from "./session";

const TASK = "sync";
/** The least that Android allows. Both systems take it as a hint. */
const INTERVAL_MINUTES = 15;
/** iOS may end a task after half a minute, and the widgets still need their turn. */
const SYNC_LIMIT_MS = 20_000;

async function syncInBackground(): Promise<BackgroundTaskResult> {
  // The task shares the app's runtime, so this opens the account only if the app has not.
  await restoreSession();
  const isLevel = await useAccountStore.getState().account?.replica.syncNow(SYNC_LIMIT_MS);
  await refreshGlances();
  return isLevel === false ? BackgroundTaskResult.Failed : BackgroundTaskResult.Success;
}

/** Call it as the bundle loads: the system may start the app for the task alone, with no screen. */
export function scheduleBackgroundSync(): void {
  defineTask(TASK, syncInBackground);
  // Without it the app still syncs whenever it is open.
  registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }).catch(() => {});
}
