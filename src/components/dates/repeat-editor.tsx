import { useLingui } from "@lingui/react/macro";
import type { Repeat } from "@nested-list-notes/outline/commands/tasks";
import { midnightOf } from "@nested-list-notes/outline/dates";
import type { Day } from "@nested-list-notes/outline/model";
import { endDayOf } from "@nested-list-notes/outline/repeat";
import { View } from "react-native";
import { FieldLabel } from "@/components/ui/field-text";
import { Segmented } from "@/components/ui/segmented";
import { DateField } from "./date-field";
import { DraftField } from "./draft-field";
import { WeekdayPicker } from "./weekday-picker";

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
        <FieldLabel text={t`Repeat`} />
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
        <WeekdayPicker
          value={repeat.weekdays ?? []}
          onChange={(weekdays) => onChange({ ...repeat, weekdays })}
        />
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
        className="grow basis-20"
      />
      <View className="grow-[2] basis-48 gap-1.5">
        <FieldLabel text={t`Unit`} />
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
