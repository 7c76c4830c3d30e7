import { useLingui } from "@lingui/react/macro";
import { Platform, Pressable, View } from "react-native";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { zoomTo } from "@/core/zoom";
import { useGlances } from "@/stores/glance-store";
import type { WidgetLine, WidgetView } from "@/widgets/widget-data";

export function WidgetPreview() {
  const { t } = useLingui();
  const view = useGlances((state) => state.widget);
  if (!view) return null;
  return (
    <Card
      label={t`Widget preview`}
      note={t`With the phone app, add the widget from your home screen.`}
    >
      <HomeScreen view={view} />
      {Platform.OS === "android" ? null : <LockScreen view={view} />}
    </Card>
  );
}

function HomeScreen({ view }: { view: WidgetView }) {
  const { t } = useLingui();
  return (
    <View role="group" aria-label={t`Home screen widget`} className="py-1.5">
      <View className="flex-row justify-between gap-3 px-3.5 py-1.5">
        <Text variant="heading">{view.heading}</Text>
        <Text variant="heading" tone="accent">
          {view.count}
        </Text>
      </View>
      {view.lines.map((line) => (
        <Line key={line.id} line={line} />
      ))}
      {view.count === 0 ? (
        <Text variant="small" tone="muted" className="px-3.5 pb-1.5">
          {view.emptyText}
        </Text>
      ) : null}
    </View>
  );
}

function Line({ line }: { line: WidgetLine }) {
  return (
    <Pressable
      role="button"
      onPress={() => zoomTo(line.id)}
      className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-3.5 py-1 hover:bg-muted active:bg-muted"
    >
      <Text numberOfLines={1} className="max-w-full">
        {line.title}
      </Text>
      <Text variant="small" tone={line.overdue ? "destructive" : "muted"} className="max-w-full">
        {line.when}
      </Text>
    </Pressable>
  );
}

function LockScreen({ view }: { view: WidgetView }) {
  const { t } = useLingui();
  return (
    <View role="group" aria-label={t`Lock screen widget`} className="gap-0.5 px-3.5 py-3">
      <Text variant="caption" tone="muted" aria-hidden>
        {t`On an iPhone's lock screen`}
      </Text>
      <Text variant="heading">{view.summary}</Text>
      {view.next ? (
        <>
          <Text numberOfLines={1}>{view.next.title}</Text>
          <Text variant="small" tone="muted">
            {view.next.when}
          </Text>
        </>
      ) : null}
    </View>
  );
}
