import { createWidget } from "expo-widgets";
import { iosLayout } from "./ios-layout";
import { WIDGET_COLORS, WIDGET_NAME, type WidgetView } from "./widget-data";

const widget = createWidget(WIDGET_NAME, iosLayout);

/** WidgetKit steps through the timeline by itself. */
export async function publishWidgets(timeline: WidgetView[]): Promise<void> {
  widget.updateTimeline(
    timeline.map((view) => ({ date: new Date(view.from), props: { view, colors: WIDGET_COLORS } })),
  );
}
