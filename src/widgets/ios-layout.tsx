"use no memo";

import { HStack, Link, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { WIDGET_COLORS, WidgetView } from "./widget-data";

/** Both are missing while WidgetKit shows its placeholder. */
interface IosWidgetProps {
  view?: WidgetView;
  colors?: typeof WIDGET_COLORS;
}

/** Babel turns this into a string that the extension runs, so it can use no name of the app's. */
export function iosLayout(props: IosWidgetProps, environment: WidgetEnvironment) {
  "widget";
  const { view, colors } = props;
  const clear = containerBackground("#00000000", "widget");
  if (!view || !colors) return <Spacer modifiers={[clear]} />;
  const { next } = view;
  const lockScreen = next ? [clear, widgetURL(next.url)] : [clear];

  if (environment.widgetFamily === "accessoryInline") {
    return (
      <Text modifiers={lockScreen}>{next ? `${view.summary} · ${next.title}` : view.summary}</Text>
    );
  }
  if (environment.widgetFamily === "accessoryRectangular") {
    const fill = frame({ maxWidth: 1000, alignment: "leading" });
    return (
      <VStack alignment="leading" modifiers={[fill].concat(lockScreen)}>
        <Text modifiers={[font({ weight: "semibold" })]}>{view.summary}</Text>
        <Text modifiers={[lineLimit(1)]}>{next ? next.title : ""}</Text>
        <Text modifiers={[lineLimit(1), font({ size: 13 })]}>{next ? next.when : ""}</Text>
      </VStack>
    );
  }

  const color = colors[view.theme === "system" ? (environment.colorScheme ?? "light") : view.theme];
  const small = (tone: string) => [font({ size: 12 }), foregroundStyle(tone), layoutPriority(1)];
  const bold = (tone: string) => [font({ size: 14, weight: "semibold" }), foregroundStyle(tone)];
  return (
    <VStack
      alignment="leading"
      spacing={3}
      modifiers={[containerBackground(color.background, "widget")]}
    >
      <HStack>
        <Text modifiers={bold(color.foreground)}>{view.heading}</Text>
        <Spacer />
        <Text modifiers={bold(color.accent)}>{view.count}</Text>
      </HStack>
      {view.lines.map((line) => (
        <Link key={line.id} destination={line.url}>
          <HStack>
            <Text modifiers={[font({ size: 14 }), foregroundStyle(color.foreground), lineLimit(1)]}>
              {line.title}
            </Text>
            <Spacer />
            <Text modifiers={small(line.overdue ? color.destructive : color.muted)}>
              {line.when}
            </Text>
          </HStack>
        </Link>
      ))}
      {view.count === 0 ? <Text modifiers={small(color.muted)}>{view.emptyText}</Text> : null}
      <Spacer minLength={0} />
    </VStack>
  );
}
