import { useLingui } from "@lingui/react/macro";
import { dayOf, type LocalDate, midnightOf } from "@nested-list-notes/outline/dates";
import type { Day } from "@nested-list-notes/outline/model";
import { useState } from "react";
import { View } from "react-native";
import { Chip } from "@/components/ui/chip";
import { atTime, formatTime, minutesOf, parseTime } from "@/lib/time-of-day";
import { DateField } from "./date-field";
import { DraftField } from "./draft-field";

const COMMON_TIMES = [9 * 60, 12 * 60, 18 * 60];

interface DateTimeFieldProps {
  label: string;
  timeLabel: string;
  value: LocalDate | null;
  /** Takes the date, or answers with why it is refused. */
  onChange(date: LocalDate | null): string | null;
}

function dateOn(day: number, minutes: number | null): LocalDate {
  return { at: atTime(day, minutes ?? 0), hasTime: minutes !== null };
}

export function DateTimeField({ label, timeLabel, value, onChange }: DateTimeFieldProps) {
  const { t } = useLingui();
  const [error, setError] = useState<string | null>(null);
  const minutes = value?.hasTime ? minutesOf(value.at) : null;

  function pickDay(day: Day | null) {
    setError(onChange(day === null ? null : dateOn(midnightOf(day), minutes)));
  }

  function typeTime(day: number, text: string) {
    const typed = parseTime(text);
    const example = formatTime(14 * 60 + 30);
    setError(null);
    if (typed === null && text.trim() !== "") return t`Type a time like ${example}`;
    return onChange(dateOn(day, typed));
  }

  return (
    <View>
      <DateField label={label} value={value && dayOf(value.at)} onChange={pickDay} error={error}>
        {value ? (
          <DraftField
            label={timeLabel}
            placeholder={t`No time`}
            value={minutes === null ? "" : formatTime(minutes)}
            onCommit={(text) => typeTime(value.at, text)}
            className="grow basis-28"
          />
        ) : null}
      </DateField>
      {value ? (
        <View
          role="group"
          aria-label={t`Choices for ${timeLabel}`}
          className="flex-row flex-wrap gap-x-2"
        >
          {COMMON_TIMES.map((time) => (
            <Chip
              key={time}
              label={formatTime(time)}
              selected={time === minutes}
              onPress={() => setError(onChange(dateOn(value.at, time === minutes ? null : time)))}
            />
          ))}
        </View>
      ) : null}
    </View>
  );
}
