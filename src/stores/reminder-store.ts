import { create } from "zustand";
import type { Permission } from "@/lib/notification-service";

/** `null` until the system has been asked. */
export const useReminders = create<{ permission: Permission | null }>(() => ({ permission: null }));
