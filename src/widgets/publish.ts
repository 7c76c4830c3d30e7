import type { WidgetView } from "./widget-data";

/** Hands a timeline to the system's widgets. A browser has none, and sees the preview in Settings. */
export async function publishWidgets(_timeline: WidgetView[]): Promise<void> {}
