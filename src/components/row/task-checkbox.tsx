import { t } from "@lingui/core/macro";
import type { Item } from "@nested-list-notes/outline/model";
import { Tap } from "@/components/lean/lean";
import { toggleTask } from "@/core/tasks";
import { CHECKBOX_WIDTH, ROW_HEIGHT } from "./row-metrics";
import { TaskBox } from "./task-box";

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
      <TaskBox done={item.done} />
    </Tap>
  );
}
