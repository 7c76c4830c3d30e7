import type { ItemId } from "@nested-list-notes/outline/model";
import type { Reminder } from "@nested-list-notes/outline/reminders";

/** "unavailable": a browser without notifications. */
export type Permission = "undecided" | "granted" | "denied" | "unavailable";

export interface NotificationService {
  /** Replaces the item's reminder, if it has one. */
  schedule(itemId: ItemId, at: number, title: string): Promise<void>;
  cancel(itemId: ItemId): Promise<void>;
  permissionState(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** The reminders that have not fired yet. */
  pending(): Promise<Reminder[]>;
  /** Takes the reminders that have fired off the screen. */
  dismissShown(): Promise<void>;
  /** Hears of taps on reminders, also of the one that launched the app. */
  onTap(listener: (itemId: ItemId) => void): () => void;
}
