import { useLingui } from "@lingui/react/macro";
import { Pressable, View } from "react-native";
import { Text } from "@/components/ui/text";
import { formatAs } from "@/lib/date-format";
import { weekOf } from "./week";

const ANY_WEEK = new Date(2023, 0, 1);

interface WeekdayProps {
  date: Date;
  isChosen: boolean;
  onPress(): void;
}

/** Narrower than a chip, so that the week fits on one line. */
function Weekday({ date, isChosen, onPress }: WeekdayProps) {
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChosen}
      aria-label={formatAs("weekday", date.getTime())}
      onPress={onPress}
      className={`min-h-11 grow items-center justify-center rounded-lg border active:opacity-70 ${isChosen ? "border-accent bg-accent-soft" : "border-border bg-background"}`}
    >
      <Text variant="label" tone={isChosen ? "accent" : "plain"} className="min-w-8 text-center">
        {formatAs("shortWeekday", date.getTime())}
      </Text>
    </Pressable>
  );
}

interface WeekdayPickerProps {
  /** 0 is Sunday. */
  value: readonly number[];
  onChange(weekdays: number[]): void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps) {
  const { t } = useLingui();
  const toggle = (weekday: number) =>
    onChange(
      value.includes(weekday)
        ? value.filter((each) => each !== weekday)
        : [...value, weekday].sort(),
    );
  return (
    <View role="group" aria-label={t`Weekdays`} className="flex-row flex-wrap gap-1">
      {weekOf(ANY_WEEK).map((date) => (
        <Weekday
          key={date.getDay()}
          date={date}
          isChosen={value.includes(date.getDay())}
          onPress={() => toggle(date.getDay())}
        />
      ))}
    </View>
  );
}
