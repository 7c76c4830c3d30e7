import { registerWidgetTaskHandler, requestWidgetUpdate } from "react-native-android-widget";
import { readPreference, writePreference } from "@/lib/preferences";
import { androidLayout } from "./android-layout";
import { viewAt, WIDGET_NAME, type WidgetView } from "./widget-data";

const TIMELINE = "widget-timeline";

// Android has no timelines. It wakes this handler every half hour, which draws the view for then.
registerWidgetTaskHandler(async ({ renderWidget }) => {
  const view = viewAt(readPreference<WidgetView[]>(TIMELINE) ?? [], Date.now());
  if (view) renderWidget(androidLayout(view));
});

export async function publishWidgets(timeline: WidgetView[]): Promise<void> {
  writePreference(TIMELINE, timeline);
  const view = viewAt(timeline, Date.now());
  if (!view) return;
  await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: () => androidLayout(view) });
}
