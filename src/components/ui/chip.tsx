import type { LucideIcon } from "lucide-react-native";
import { Pressable, View } from "react-native";
import { Icon } from "./icon";
import { Text } from "./text";

interface ChipProps {
  label: string;
  /** What a screen reader says, where the label is too short. */
  fullLabel?: string;
  /** Makes the chip a toggle. */
  selected?: boolean;
  icon?: LucideIcon;
  onPress(): void;
}

/** The pill is smaller than its 44 px target. */
export function Chip({ label, fullLabel, selected, icon, onPress }: ChipProps) {
  return (
    <Pressable
      role={selected === undefined ? "button" : "checkbox"}
      aria-checked={selected}
      aria-label={fullLabel ?? label}
      onPress={onPress}
      className="min-h-11 min-w-11 max-w-full justify-center rounded-full active:opacity-70"
    >
      <View
        className={`min-h-8 flex-row items-center justify-center gap-1.5 rounded-full border px-3 ${selected ? "border-accent bg-accent-soft" : "border-border bg-background"}`}
      >
        <Text
          variant="label"
          tone={selected ? "accent" : "plain"}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </Text>
        {icon ? (
          <Icon icon={icon} size={14} color={selected ? "accent" : "muted-foreground"} />
        ) : null}
      </View>
    </Pressable>
  );
}
