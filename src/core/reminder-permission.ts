import type { Permission } from "@/lib/notification-service";
import { notifications } from "@/lib/notifications";
import { readPreference, writePreference } from "@/lib/preferences";
import { useReminders } from "@/stores/reminder-store";

const ASKED = "asked-for-reminders";

/** Reads the permission again, since the user can change it outside the app. */
export async function checkPermission(): Promise<Permission> {
  const permission = await notifications.permissionState();
  useReminders.setState({ permission });
  return permission;
}

export async function requestPermission(): Promise<void> {
  writePreference(ASKED, true);
  useReminders.setState({ permission: await notifications.requestPermission() });
}

/** Asks once on each device. After that it is up to the user, in Settings. */
export async function askForReminders(): Promise<void> {
  if ((await checkPermission()) === "undecided" && !readPreference(ASKED))
    await requestPermission();
}
