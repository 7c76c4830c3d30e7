import { t } from "@lingui/core/macro";
import { Emitter } from "@nested-list-notes/outline/emitter";
import type { ItemId } from "@nested-list-notes/outline/model";
import type { Reminder } from "@nested-list-notes/outline/reminders";
import { setAlarm } from "./clock";
import type { NotificationService, Permission } from "./notification-service";
import { showToast } from "./toast";

const waiting = new Map<ItemId, { reminder: Reminder; cancel(): void }>();
const shown = new Map<ItemId, Notification>();
const taps = new Emitter<ItemId>();

function show({ itemId, title }: Reminder): void {
  waiting.delete(itemId);
  try {
    const notification = new Notification(title, { body: t`Due now`, tag: itemId });
    shown.set(itemId, notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      taps.emit(itemId);
    };
  } catch {
    // Browsers on phones grant the permission, but let no page make a notification.
    const action = { label: t`Show`, run: () => taps.emit(itemId) };
    showToast({ text: t`Due now: ${title}`, action, seconds: 60 });
  }
}

async function cancel(itemId: ItemId): Promise<void> {
  waiting.get(itemId)?.cancel();
  waiting.delete(itemId);
}

async function permissionState(): Promise<Permission> {
  if (!("Notification" in window)) return "unavailable";
  return Notification.permission === "default" ? "undecided" : Notification.permission;
}

/** A page can only remind while it is open. */
export const notifications: NotificationService = {
  async schedule(itemId, at, title) {
    const reminder = { itemId, at, title };
    waiting.get(itemId)?.cancel();
    waiting.set(itemId, { reminder, cancel: setAlarm(at, () => show(reminder)) });
  },
  cancel,
  permissionState,
  requestPermission: () => Notification.requestPermission().then(permissionState),
  pending: async () => Array.from(waiting.values(), ({ reminder }) => reminder),
  async dismissShown() {
    for (const notification of shown.values()) notification.close();
    shown.clear();
  },
  onTap: taps.subscribe,
};
