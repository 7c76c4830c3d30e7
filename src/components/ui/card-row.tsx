import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode, Ref } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "./icon";
import { Spinner } from "./spinner";
import { Text } from "./text";

const ROW = "min-h-12 flex-row items-center gap-3 px-3.5 py-2";

interface CardRowProps {
  label: string;
  icon?: LucideIcon;
  /** A second line under the label. */
  detail?: string;
  /** The current setting or a control: beside the label, or under it where both don't fit. */
  value?: ReactNode;
  /** Takes the place of the chevron that a pressable row has; `null` leaves it out. */
  trailing?: ReactNode;
  destructive?: boolean;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. Unlike a disabled row, it keeps the keyboard's focus. */
  busy?: boolean;
  ref?: Ref<View>;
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
  busy,
  ref,
  onPress,
}: CardRowProps) {
  const end = trailing === undefined && onPress ? <Icon icon={ChevronRight} size={16} /> : trailing;
  const content = (
    <>
      {icon ? (
        <View className="h-8 w-8 items-center justify-center rounded-md bg-muted">
          <Icon icon={icon} size={17} color={destructive ? "destructive" : "muted-foreground"} />
        </View>
      ) : null}
      <View className="min-w-0 flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full">
          <Text tone={destructive ? "destructive" : "plain"}>{label}</Text>
          {detail ? (
            <Text variant="small" tone="muted">
              {detail}
            </Text>
          ) : null}
        </View>
        {typeof value === "string" ? (
          <Text variant="small" tone="muted" numberOfLines={2} className="max-w-full">
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
      {busy ? <Spinner /> : end}
    </>
  );
  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Pressable
      role="button"
      ref={ref}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : onPress}
      className={`${ROW} web:focus-visible:rounded-lg hover:bg-muted active:bg-muted ${disabled ? "opacity-50 web:pointer-events-none" : ""}`}
    >
      {content}
    </Pressable>
  );
}
