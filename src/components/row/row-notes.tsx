import { plural, t } from "@lingui/core/macro";
import type { Item } from "@nested-list-notes/outline/model";
import CornerDownLeft from "lucide-react-native/icons/corner-down-left";
import { DateBadge, hasDates } from "@/components/dates/date-badge";
import { Box, Tap, Words } from "@/components/lean/lean";
import { Icon } from "@/components/ui/icon";
import { openSheet } from "@/stores/sheet-store";

export function hasNotes(item: Item, backlinks = 0): boolean {
  return hasDates(item) || item.conflictCopy || backlinks > 0;
}

interface RowNotesProps {
  item: Item;
  backlinks?: number;
}

/** The line under an item's text. Most items have none. */
export function RowNotes({ item, backlinks = 0 }: RowNotesProps) {
  const openDetails = () => openSheet({ name: "details", itemId: item.id });
  return (
    <Box className="flex-row flex-wrap items-center gap-x-1.5 pb-1.5">
      {item.conflictCopy ? (
        <Words className="rounded-full bg-destructive-soft px-2 py-0.5 font-medium font-sans text-destructive text-xs">
          {t`Conflict copy`}
        </Words>
      ) : null}
      {hasDates(item) ? (
        <Tap
          className="min-h-6 max-w-full justify-center rounded-sm active:opacity-60"
          onPress={openDetails}
        >
          <DateBadge item={item} />
        </Tap>
      ) : null}
      {backlinks > 0 ? (
        <Tap
          label={t`${plural(backlinks, { one: "# backlink", other: "# backlinks" })}`}
          className="min-h-6 flex-row items-center gap-1 rounded-full px-1 active:opacity-60"
          onPress={openDetails}
        >
          <Icon icon={CornerDownLeft} size={13} />
          <Words className="font-medium font-sans text-muted-foreground text-xs">{backlinks}</Words>
        </Tap>
      ) : null}
    </Box>
  );
}
