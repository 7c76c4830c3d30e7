import { t } from "@lingui/core/macro";
import type { Item } from "@nested-list-notes/outline/model";
import { View } from "react-native";
import { toggleTask } from "@/core/tasks";
import { hasMouse } from "@/lib/pointer";
import { RowButton } from "./controls";
import { ROW_HEIGHT } from "./row-metrics";
import { useRowLabel } from "./use-row-label";

export function TaskCheckbox({ item }: { item: Item }) {
  const text = useRowLabel(item.id);
  return (
    <RowButton
      label={t`Done: ${text}`}
      checked={item.done}
      className="rounded-lg pr-2 active:opacity-60"
      width={hasMouse ? 28 : 36}
      height={ROW_HEIGHT}
      onPress={() => toggleTask(item.id)}
    >
      <View
        className={`h-[18px] w-[18px] items-center justify-center rounded-[5px] ${item.done ? "bg-primary" : "border-[1.5px] border-outline"}`}
      >
        {item.done ? (
          <View className="mb-0.5 h-2.5 w-1.5 rotate-45 border-primary-foreground border-r-2 border-b-2" />
        ) : null}
      </View>
    </RowButton>
  );
}
