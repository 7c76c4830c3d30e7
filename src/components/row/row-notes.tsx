import { plural, t } from "@lingui/core/macro";
import type { Item } from "@nested-list-notes/outline/model";
import CornerDownLeft from "lucide-react-native/icons/corner-down-left";
import { Text, View } from "react-native";
import { DateBadge, hasDates } from "@/components/dates/date-badge";
import { Icon } from "@/components/ui/icon";
import { useTree } from "@/hooks/use-tree";
import { openSheet } from "@/stores/sheet-store";
import { RowButton } from "./controls";

interface RowNotesProps {
  item: Item;
  /** For where the backlinks themselves are listed. */
  withoutBacklinks?: boolean;
}

/** The line under an item's text. Most items have none. */
export function RowNotes({ item, withoutBacklinks }: RowNotesProps) {
  const backlinks = useTree((tree) => (withoutBacklinks ? 0 : tree.backlinks(item.id).length));
  if (!hasDates(item) && !item.conflictCopy && backlinks === 0) return null;

  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5 pb-1.5">
      {item.conflictCopy ? (
        <Text className="rounded-full bg-destructive-soft px-2 py-0.5 font-medium font-sans text-destructive text-xs">
          {t`Conflict copy`}
        </Text>
      ) : null}
      {hasDates(item) ? <DateBadge item={item} /> : null}
      {backlinks > 0 ? (
        <RowButton
          label={t`${plural(backlinks, { one: "# backlink", other: "# backlinks" })}`}
          className="min-h-6 flex-row gap-1 rounded-full px-1 active:opacity-60"
          onPress={() => openSheet({ name: "details", itemId: item.id })}
        >
          <Icon icon={CornerDownLeft} size={13} />
          <Text className="font-medium font-sans text-muted-foreground text-xs">{backlinks}</Text>
        </RowButton>
      ) : null}
    </View>
  );
}
