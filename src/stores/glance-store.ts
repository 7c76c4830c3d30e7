import { create } from "zustand";
import type { Permission } from "@/lib/notification-service";
import type { WidgetView } from "@/widgets/widget-data";

interface GlanceState {
  /** For reminders. `null` until the system has been asked. */
  permission: Permission | null;
  /** What the widgets show now. */
  widget: WidgetView | null;
}

export const useGlances = create<GlanceState>(() => ({ permission: null, widget: null }));
