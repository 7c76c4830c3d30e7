import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { restoreItem } from "@nested-list-notes/outline/commands/structure";
import type { DeletedBranch } from "@nested-list-notes/outline/deleted-branches";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Trash from "lucide-react-native/icons/trash";
import { View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { perform } from "@/core/edits";
import { zoomTo } from "@/core/zoom";
import { useItemLabel } from "@/hooks/use-item-label";
import { useTree } from "@/hooks/use-tree";
import { formatAs } from "@/lib/date-format";
import { excerpt } from "@/lib/excerpt";
import { showToast } from "@/lib/toast";

interface DeletedRowProps {
  branch: DeletedBranch;
  onErase(name: string): void;
}

export function DeletedRow({ branch: { top, named, size }, onErase }: DeletedRowProps) {
  const { t } = useLingui();
  const text = useItemLabel(named.id);
  const place = excerpt(useItemLabel(top.parentId));
  const isInDeleted = useTree((tree) => top.parentId !== null && !tree.isLive(top.parentId));
  const name = excerpt(text);
  const items = plural(size, { one: "# item", other: "# items" });
  const day = formatAs("dayInYear", top.updatedAt);

  const restore = () => {
    perform((context) => restoreItem(context, top.id));
    showToast({
      text: isInDeleted
        ? t`Restored “${name}” and the deleted branch around it`
        : t`Restored “${name}”`,
      action: { label: t`Show`, run: () => zoomTo(top.parentId, { showId: top.id }) },
    });
  };

  return (
    <View className="w-full max-w-page self-center px-4 pb-2">
      <View className="flex-row items-center rounded-lg border border-border bg-card py-2 pr-1 pl-3.5">
        <View className="min-w-0 flex-1">
          <Text numberOfLines={2}>{text}</Text>
          <Text variant="small" tone="muted">
            {isInDeleted
              ? t`${items} in ${place}, which is deleted too · ${day}`
              : t`${items} in ${place} · ${day}`}
          </Text>
        </View>
        <IconButton icon={RotateCcw} color="accent" label={t`Restore ${name}`} onPress={restore} />
        <IconButton icon={Trash} label={t`Erase ${name}`} onPress={() => onErase(name)} />
      </View>
    </View>
  );
}
