import type { Permission } from "@/lib/notification-service";
import { notifications } from "@/lib/notifications";
import { readPreference, writePreference } from "@/lib/preferences";
import { useGlances } from "@/stores/glance-store";

const ASKED = "asked-for-reminders";

/** Reads the permission again, since the user can change it outside the app. */
export async function checkPermission(): Promise<Permission> {
  const permission = await notifications.permissionState();
  useGlances.setState({ permission });
  return permission;
}

export async function requestPermission(): Promise<void> {
  writePreference(ASKED, true);
  useGlances.setState({ permission: await notifications.requestPermission() });
}

/** Asks once on each device. After that it is up to the user, in Settings. */
export async function askForReminders(): Promise<void> {
  if ((await checkPermission()) === "undecided" && !readPreference(ASKED))
    await requestPermission();
}
