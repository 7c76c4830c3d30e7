import { t } from "@lingui/core/macro";
import type { Item } from "@nested-list-notes/outline/model";
import { Box, Tap } from "@/components/lean/lean";
import { toggleTask } from "@/core/tasks";
import { CHECKBOX_WIDTH, ROW_HEIGHT } from "./row-metrics";

interface TaskCheckboxProps {
  item: Item;
  text: string;
}

export function TaskCheckbox({ item, text }: TaskCheckboxProps) {
  return (
    <Tap
      label={t`Done: ${text}`}
      checked={item.done}
      className="items-center justify-center rounded-lg pr-2 active:opacity-60"
      style={{ width: CHECKBOX_WIDTH, height: ROW_HEIGHT }}
      onPress={() => toggleTask(item.id)}
    >
      <Box
        className={`h-[18px] w-[18px] items-center justify-center rounded-[5px] ${item.done ? "bg-primary" : "border-[1.5px] border-outline"}`}
      >
        {item.done ? (
          <Box className="mb-0.5 h-2.5 w-1.5 rotate-45 border-primary-foreground border-r-2 border-b-2" />
        ) : null}
      </Box>
    </Tap>
  );
}
