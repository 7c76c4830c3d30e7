import { useLingui } from "@lingui/react/macro";
import type { Repeat } from "@nested-list-notes/outline/commands/tasks";
import { midnightOf } from "@nested-list-notes/outline/dates";
import type { Day } from "@nested-list-notes/outline/model";
import { endDayOf } from "@nested-list-notes/outline/repeat";
import { Pressable, View } from "react-native";
import { Segmented } from "@/components/ui/segmented";
import { Text } from "@/components/ui/text";
import { formatAs } from "@/lib/date-format";
import { firstWeekday } from "./calendar";
import { DateField } from "./date-field";
import { DraftField } from "./draft-field";

interface RepeatProps<Value = Repeat> {
  repeat: Value;
  /** Takes the rule, or answers with why it is refused. */
  onChange(repeat: Value): string | null;
}

export function RepeatEditor({ repeat, onChange }: RepeatProps<Repeat | null>) {
  const { t } = useLingui();
  return (
    <View className="gap-3">
      <View className="gap-1.5">
        <Text variant="small" className="font-medium" aria-hidden>
          {t`Repeat`}
        </Text>
        <Segmented
          label={t`Repeat`}
          value={repeat?.mode ?? "none"}
          options={[
            { value: "none", label: t`None` },
            { value: "schedule", label: t`Fixed schedule` },
            { value: "afterComplete", label: t`After completion` },
          ]}
          onChange={(mode) =>
            onChange(mode === "none" ? null : { interval: 1, unit: "day", ...repeat, mode })
          }
        />
      </View>
      {repeat ? <Interval repeat={repeat} onChange={onChange} /> : null}
      {repeat?.mode === "schedule" && repeat.unit === "week" ? (
        <Weekdays repeat={repeat} onChange={onChange} />
      ) : null}
      {repeat ? (
        <DateField
          label={t`End date`}
          value={endDayOf(repeat)}
          onChange={(day) => onChange(endingOn(repeat, day))}
        />
      ) : null}
    </View>
  );
}

function endingOn({ endAt, endDay, ...repeat }: Repeat, day: Day | null): Repeat {
  return day === null ? repeat : { ...repeat, endDay: day, endAt: midnightOf(day) };
}

function Interval({ repeat, onChange }: RepeatProps) {
  const { t } = useLingui();
  const wholeNumber = (text: string) => (/^\s*\d+\s*$/.test(text) ? Number(text) : Number.NaN);
  return (
    <View className="flex-row flex-wrap items-start gap-2">
      <DraftField
        label={repeat.mode === "schedule" ? t`Every` : t`After`}
        inputMode="numeric"
        value={String(repeat.interval)}
        onCommit={(text) => onChange({ ...repeat, interval: wholeNumber(text) })}
        className="grow basis-16"
      />
      <View className="grow-[2] basis-52 gap-1.5">
        <Text variant="small" className="font-medium" aria-hidden>
          {t`Unit`}
        </Text>
        <Segmented
          label={t`Unit`}
          value={repeat.unit}
          options={[
            { value: "day", label: t`Days` },
            { value: "week", label: t`Weeks` },
            { value: "month", label: t`Months` },
          ]}
          onChange={(unit) => onChange({ ...repeat, unit })}
        />
      </View>
    </View>
  );
}

function Weekdays({ repeat, onChange }: RepeatProps) {
  const { t } = useLingui();
  const chosen = repeat.weekdays ?? [];
  const week = Array.from({ length: 7 }, (_, index) => (firstWeekday() + index) % 7);
  const toggle = (weekday: number) =>
    onChange({
      ...repeat,
      weekdays: week.filter((each) => chosen.includes(each) !== (each === weekday)),
    });
  return (
    <View role="group" aria-label={t`Weekdays`} className="flex-row gap-1">
      {week.map((weekday) => (
        <Weekday
          key={weekday}
          weekday={weekday}
          isChosen={chosen.includes(weekday)}
          onPress={() => toggle(weekday)}
        />
      ))}
    </View>
  );
}

interface WeekdayProps {
  weekday: number;
  isChosen: boolean;
  onPress(): void;
}

/** Narrower than a chip, so that the week fits on one line. */
function Weekday({ weekday, isChosen, onPress }: WeekdayProps) {
  // 2023 began on a Sunday.
  const sample = new Date(2023, 0, 1 + weekday, 12).getTime();
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChosen}
      aria-label={formatAs("weekday", sample)}
      onPress={onPress}
      className={`min-h-11 flex-1 items-center justify-center rounded-lg border active:opacity-70 ${isChosen ? "border-accent bg-accent-soft" : "border-border bg-background"}`}
    >
      <Text
        variant="small"
        tone={isChosen ? "accent" : "plain"}
        numberOfLines={1}
        adjustsFontSizeToFit
        className={isChosen ? "font-semibold" : undefined}
      >
        {formatAs("shortWeekday", sample)}
      </Text>
    </Pressable>
  );
}
