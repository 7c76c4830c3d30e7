// The library calls these as plain functions, outside React.
"use no memo";

import { FlexWidget, TextWidget, type WidgetRepresentation } from "react-native-android-widget";
import { WIDGET_COLORS, type WidgetLine, type WidgetView } from "./widget-data";

type Colors = (typeof WIDGET_COLORS)["light" | "dark"];

const ROW = { width: "match_parent", flexDirection: "row", alignItems: "center" } as const;

function Line({ line, color }: { line: WidgetLine; color: Colors }) {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: line.url }}
      accessibilityLabel={`${line.title}, ${line.when}`}
      style={{ ...ROW, paddingVertical: 5 }}
    >
      <FlexWidget style={{ flex: 1, marginRight: 8 }}>
        <TextWidget
          text={line.title}
          maxLines={1}
          truncate="END"
          style={{ fontSize: 14, color: color.foreground }}
        />
      </FlexWidget>
      <TextWidget
        text={line.when}
        maxLines={1}
        style={{ fontSize: 12, color: line.overdue ? color.destructive : color.muted }}
      />
    </FlexWidget>
  );
}

function DueList({ view, color }: { view: WidgetView; color: Colors }) {
  const bold = { fontSize: 14, fontWeight: "600" } as const;
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={view.summary}
      style={{
        width: "match_parent",
        height: "match_parent",
        padding: 12,
        borderRadius: 16,
        backgroundColor: color.background,
      }}
    >
      <FlexWidget style={{ ...ROW, justifyContent: "space-between", paddingBottom: 4 }}>
        <TextWidget text={view.heading} style={{ ...bold, color: color.foreground }} />
        <TextWidget text={String(view.count)} style={{ ...bold, color: color.accent }} />
      </FlexWidget>
      {view.lines.map((line) => (
        <Line key={line.id} line={line} color={color} />
      ))}
      {view.count === 0 ? (
        <TextWidget text={view.emptyText} style={{ fontSize: 12, color: color.muted }} />
      ) : null}
    </FlexWidget>
  );
}

/** The launcher picks between the two by the system's theme, so a forced theme fills both. */
export function androidLayout(view: WidgetView): WidgetRepresentation {
  const inScheme = (scheme: "light" | "dark") => (
    <DueList view={view} color={WIDGET_COLORS[view.theme === "system" ? scheme : view.theme]} />
  );
  return { light: inScheme("light"), dark: inScheme("dark") };
}
