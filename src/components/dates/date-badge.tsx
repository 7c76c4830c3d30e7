import { useLingui } from "@lingui/react/macro";
import { dateOf, endOf, isOverdue } from "@nested-list-notes/outline/dates";
import type { Item } from "@nested-list-notes/outline/model";
import Repeat from "lucide-react-native/icons/repeat";
import { Text, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { datesLabel } from "@/core/date-labels";
import { useNow } from "@/hooks/use-now";

interface DateBadgeProps {
  item: Item;
}

/** Nothing for an item without dates, which then has no use for the clock either. */
export function DateBadge({ item }: DateBadgeProps) {
  return hasDates(item) ? <Badge item={item} /> : null;
}

export function hasDates(item: Item): boolean {
  return item.dueAt !== null || item.startAt !== null || item.repeatRule !== null;
}

function Badge({ item }: DateBadgeProps) {
  const { t } = useLingui();
  const due = dateOf(item, "due");
  const now = useNow(due && endOf(due));
  const overdue = isOverdue(item, now);
  const text = datesLabel(item, now);
  return (
    <View
      accessible
      role="img"
      aria-label={item.repeatRule && text ? t`${text}, repeats` : text || t`Repeats`}
      className={`max-w-full flex-row items-center gap-1 self-start rounded-sm px-1.5 py-0.5 ${overdue ? "bg-destructive-soft" : "bg-muted"}`}
    >
      <Text
        className={`shrink font-medium font-sans text-xs ${overdue ? "text-destructive" : "text-muted-foreground"}`}
      >
        {text || t`Repeats`}
      </Text>
      {item.repeatRule ? (
        <Icon icon={Repeat} size={12} color={overdue ? "destructive" : "muted-foreground"} />
      ) : null}
    </View>
  );
}
