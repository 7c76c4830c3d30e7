import { useLingui } from "@lingui/react/macro";
import { dateOf } from "@nested-list-notes/outline/dates";
import type { ItemId } from "@nested-list-notes/outline/model";
import { View } from "react-native";
import { changeDates } from "@/core/tasks";
import { useItem } from "@/hooks/use-tree";
import { DateTimeField } from "./date-time-field";
import { RepeatEditor } from "./repeat-editor";

interface DatesSectionProps {
  itemId: ItemId;
}

export function DatesSection({ itemId }: DatesSectionProps) {
  const { t } = useLingui();
  const item = useItem(itemId);
  if (!item) return null;
  return (
    <View key={itemId} className="gap-3">
      <DateTimeField
        label={t`Start date`}
        timeLabel={t`Start time`}
        value={dateOf(item, "start")}
        onChange={(start) => changeDates(itemId, { start })}
      />
      <DateTimeField
        label={t`Due date`}
        timeLabel={t`Due time`}
        value={dateOf(item, "due")}
        onChange={(due) => changeDates(itemId, { due })}
      />
      <RepeatEditor
        repeat={item.repeatRule}
        onChange={(repeat) => changeDates(itemId, { repeat })}
      />
    </View>
  );
}
