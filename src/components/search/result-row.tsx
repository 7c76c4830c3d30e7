import { useLingui } from "@lingui/react/macro";
import type { Item } from "@nested-list-notes/outline/model";
import { displayText } from "@nested-list-notes/outline/rich-text/display-text";
import { Keyboard } from "react-native";
import { DateBadge } from "@/components/dates/date-badge";
import { Box, Tap } from "@/components/lean/lean";
import { ItemPath } from "@/components/picker/item-path";
import { CHECKBOX_WIDTH } from "@/components/row/row-metrics";
import { TaskCheckbox } from "@/components/row/task-checkbox";
import { zoomTo } from "@/core/zoom";
import { useTree } from "@/hooks/use-tree";
import { excerpt } from "@/lib/excerpt";
import { MarkedText } from "./marked-text";

interface ResultRowProps {
  item: Item;
  query: string;
}

export function ResultRow({ item, query }: ResultRowProps) {
  const { t } = useLingui();
  const text = useTree((tree) => displayText(tree, item)) || t`Untitled`;
  const open = () => {
    Keyboard.dismiss();
    zoomTo(item.id);
  };
  return (
    <Box className="w-full max-w-page flex-row self-center px-2">
      <Box className="h-10 items-center justify-center" style={{ width: CHECKBOX_WIDTH }}>
        {item.kind === "task" ? (
          <TaskCheckbox item={item} text={excerpt(text)} />
        ) : (
          <Box className="mr-2 h-1.5 w-1.5 rounded-full bg-outline" />
        )}
      </Box>
      <Tap
        testID="result"
        onPress={open}
        className="-ml-2 min-w-0 flex-1 gap-0.5 rounded-lg p-2 hover:bg-muted active:bg-muted"
      >
        <MarkedText text={text} query={query} />
        <ItemPath itemId={item.id} />
        <DateBadge item={item} />
      </Tap>
    </Box>
  );
}
