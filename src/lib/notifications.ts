import { t } from "@lingui/core/macro";
import type { Reminder } from "@nested-list-notes/outline/reminders";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { NotificationService, Permission } from "./notification-service";
import { readPreference, writePreference } from "./preferences";

const CHANNEL = "reminders";
const ANSWERED = "answered-about-notifications";

// Without a handler, a reminder that fires while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows its permission prompt only to an app that has a channel. iOS ignores this. */
function makeChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t`Reminders`,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android reports "denied" before it has asked, and offers to ask again after a first refusal. */
function permissionOf({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Permission {
  if (status === "granted") return "granted";
  return canAskAgain && !readPreference(ANSWERED) ? "undecided" : "denied";
}

/** Android drops the alarms of an app that was force-stopped, while the library still lists them. */
let mayLackAlarms = Platform.OS === "android";

async function restoreAlarms(reminders: Reminder[]): Promise<void> {
  mayLackAlarms = false;
  const coming = reminders.filter(({ at }) => at > Date.now());
  await Promise.all(
    coming.map(({ itemId, at, title }) => notifications.schedule(itemId, at, title)),
  );
}

export const notifications: NotificationService = {
  async schedule(itemId, at, title) {
    await makeChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: itemId,
      // iOS reports a date trigger back as an interval, so the time rides along as data.
      content: { title, body: t`Due now`, sound: true, data: { at } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL,
      },
    });
  },
  cancel: (itemId) => Notifications.cancelScheduledNotificationAsync(itemId),
  permissionState: () => Notifications.getPermissionsAsync().then(permissionOf),
  async requestPermission() {
    await makeChannel();
    const answer = await Notifications.requestPermissionsAsync();
    writePreference(ANSWERED, true);
    return permissionOf(answer);
  },
  async pending() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    const reminders = requests.map(
      ({ identifier, content }): Reminder => ({
        itemId: identifier,
        at: Number(content.data?.at),
        title: content.title ?? "",
      }),
    );
    if (mayLackAlarms) await restoreAlarms(reminders);
    return reminders;
  },
  dismissShown: () => Notifications.dismissAllNotificationsAsync(),
  onTap(listener) {
    const follow = (response: Notifications.NotificationResponse | null) => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    };
    follow(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(follow);
    return () => subscription.remove();
  },
};
