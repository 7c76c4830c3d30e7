import { plural, t } from "@lingui/core/macro";
import type { Item } from "@nested-list-notes/outline/model";
import CornerDownLeft from "lucide-react-native/icons/corner-down-left";
import { Text, View } from "react-native";
import { DateBadge, hasDates } from "@/components/dates/date-badge";
import { TagChip } from "@/components/tags/tag-chip";
import { Icon } from "@/components/ui/icon";
import { openSearch } from "@/core/search";
import { useTree } from "@/hooks/use-tree";
import { openSheet } from "@/stores/sheet-store";
import { RowButton } from "./controls";

/** Past this, the chips say no more than the text does. */
const MOST_CHIPS = 12;
const NOTE = "min-h-6 max-w-full flex-row rounded-full active:opacity-60";

/** The line under an item's text. Most items have none. */
export function RowNotes({ item }: { item: Item }) {
  const backlinks = useTree((tree) => tree.backlinks(item.id).length);
  if (!hasDates(item) && !item.conflictCopy && backlinks + item.tagIds.length === 0) return null;

  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5 pb-1.5">
      {item.conflictCopy ? (
        <Text className="rounded-full bg-destructive-soft px-2 py-0.5 font-medium font-sans text-destructive text-xs">
          {t`Conflict copy`}
        </Text>
      ) : null}
      {hasDates(item) ? <DateBadge item={item} /> : null}
      {item.tagIds.slice(0, MOST_CHIPS).map((tagId) => (
        <RowButton
          key={tagId}
          label={t`Search for #${tagId}`}
          className={NOTE}
          onPress={() => openSearch({ tagIds: [tagId] })}
        >
          <TagChip tagId={tagId} />
        </RowButton>
      ))}
      {backlinks > 0 ? (
        <RowButton
          label={t`${plural(backlinks, { one: "# backlink", other: "# backlinks" })}`}
          className={`${NOTE} gap-1 px-1`}
          onPress={() => openSheet({ name: "details", itemId: item.id })}
        >
          <Icon icon={CornerDownLeft} size={13} />
          <Text className="font-medium font-sans text-muted-foreground text-xs">{backlinks}</Text>
        </RowButton>
      ) : null}
    </View>
  );
}
