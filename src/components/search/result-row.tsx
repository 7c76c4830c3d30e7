import { useLingui } from "@lingui/react/macro";
import type { Item } from "@nested-list-notes/outline/model";
import { displayText } from "@nested-list-notes/outline/rich-text/display-text";
import { Keyboard } from "react-native";
import { DateBadge } from "@/components/dates/date-badge";
import { Box, Tap } from "@/components/lean/lean";
import { ItemPath } from "@/components/picker/item-path";
import { TaskBox } from "@/components/row/task-box";
import { zoomTo } from "@/core/zoom";
import { useTree } from "@/hooks/use-tree";
import { MarkedText } from "./marked-text";

interface ResultRowProps {
  item: Item;
  query: string;
}

export function ResultRow({ item, query }: ResultRowProps) {
  const { t } = useLingui();
  const text = useTree((tree) => displayText(tree, item));
  const open = () => {
    Keyboard.dismiss();
    zoomTo(item.id);
  };
  return (
    <Tap
      testID="result"
      onPress={open}
      className="w-full max-w-page flex-row gap-2 self-center rounded-lg px-4 py-2 hover:bg-card active:bg-card"
    >
      <Box className="h-6 w-5 items-center justify-center">
        {item.kind === "task" ? (
          <TaskBox done={item.done} label={item.done ? t`Done task` : t`Open task`} />
        ) : (
          <Box className="h-1.5 w-1.5 rounded-full bg-outline" />
        )}
      </Box>
      <Box className="min-w-0 flex-1 gap-0.5">
        <MarkedText text={text || t`Untitled`} query={query} />
        <ItemPath itemId={item.id} />
        <DateBadge item={item} />
      </Box>
    </Tap>
  );
}
