import { t } from "@lingui/core/macro";
import type { Item } from "@nested-list-notes/outline/model";
import { Box, Tap } from "@/components/lean/lean";
import { toggleTask } from "@/core/tasks";
import { hasMouse } from "@/lib/pointer";
import { ROW_HEIGHT } from "./row-metrics";

interface TaskBoxProps {
  done: boolean;
  label?: string;
}

export function TaskBox({ done, label }: TaskBoxProps) {
  return (
    <Box
      label={label}
      className={`h-[18px] w-[18px] items-center justify-center rounded-[5px] ${done ? "bg-primary" : "border-[1.5px] border-outline"}`}
    >
      {done ? (
        <Box className="mb-0.5 h-2.5 w-1.5 rotate-45 border-primary-foreground border-r-2 border-b-2" />
      ) : null}
    </Box>
  );
}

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
      style={{ width: hasMouse ? 28 : 36, height: ROW_HEIGHT }}
      onPress={() => toggleTask(item.id)}
    >
      <TaskBox done={item.done} />
    </Tap>
  );
}
