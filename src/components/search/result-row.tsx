import { useLingui } from "@lingui/react/macro";
import type { Item } from "@nested-list-notes/outline/model";
import { displayText } from "@nested-list-notes/outline/rich-text/display-text";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import { Keyboard, Pressable, View } from "react-native";
import { DateBadge } from "@/components/dates/date-badge";
import { ItemPath } from "@/components/picker/item-path";
import { Icon } from "@/components/ui/icon";
import { zoomTo } from "@/core/zoom";
import { useTree } from "@/hooks/use-tree";
import { MarkedText } from "./marked-text";

interface TaskMarkProps {
  done: boolean;
}

function TaskMark({ done }: TaskMarkProps) {
  const { t } = useLingui();
  return (
    <View role="img" aria-label={done ? t`Done task` : t`Open task`}>
      <Icon icon={done ? SquareCheck : Square} size={17} />
    </View>
  );
}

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
    <Pressable
      role="button"
      testID="result"
      onPress={open}
      className="w-full max-w-page flex-row gap-2 self-center rounded-lg px-4 py-2 hover:bg-card active:bg-card"
    >
      <View className="h-6 w-5 items-center justify-center">
        {item.kind === "task" ? (
          <TaskMark done={item.done} />
        ) : (
          <View className="h-1.5 w-1.5 rounded-full bg-outline" />
        )}
      </View>
      <View className="min-w-0 flex-1 gap-0.5">
        <MarkedText text={text || t`Untitled`} query={query} />
        <ItemPath itemId={item.id} />
        <DateBadge item={item} />
      </View>
    </Pressable>
  );
}
