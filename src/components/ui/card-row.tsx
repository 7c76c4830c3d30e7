import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "./icon";
import { Text } from "./text";

const ROW = "min-h-12 flex-row items-center gap-3 px-3.5 py-2";

interface CardRowProps {
  label: string;
  icon?: LucideIcon;
  /** A second line under the label. */
  detail?: string;
  /** The current setting, at the end of the row. */
  value?: string;
  /** Takes the place of the chevron that a pressable row has; `null` leaves it out. */
  trailing?: ReactNode;
  destructive?: boolean;
  disabled?: boolean;
  onPress?(): void;
}

/** A row of a card or a sheet. */
export function CardRow({
  label,
  icon,
  detail,
  value,
  trailing,
  destructive,
  disabled,
  onPress,
}: CardRowProps) {
  const content = (
    <>
      {icon ? (
        <View className="h-8 w-8 items-center justify-center rounded-md bg-muted">
          <Icon icon={icon} size={17} color={destructive ? "destructive" : "muted-foreground"} />
        </View>
      ) : null}
      <View className="min-w-0 flex-1">
        <Text tone={destructive ? "destructive" : "plain"}>{label}</Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="small" tone="muted" numberOfLines={1} className="max-w-[55%]">
          {value}
        </Text>
      ) : null}
      {trailing === undefined && onPress ? <Icon icon={ChevronRight} size={16} /> : trailing}
    </>
  );
  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress}
      className={`${ROW} ${disabled ? "opacity-50" : "hover:bg-muted active:bg-muted"}`}
    >
      {content}
    </Pressable>
  );
}
