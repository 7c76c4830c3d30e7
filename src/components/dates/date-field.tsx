import { useLingui } from "@lingui/react/macro";
import { dayOf, dayStart, midnightOf } from "@nested-list-notes/outline/dates";
import type { Day } from "@nested-list-notes/outline/model";
import CalendarIcon from "lucide-react-native/icons/calendar";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useRef, useState } from "react";
import { Pressable, View } from "react-native";
import { Chip } from "@/components/ui/chip";
import { FieldLabel, FieldNote } from "@/components/ui/field-text";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { formatAs } from "@/lib/date-format";
import { Calendar } from "./calendar";

interface DateFieldProps {
  label: string;
  value: Day | null;
  onChange(day: Day | null): void;
  error?: string | null;
  /** Stands beside the day, such as a field for the time. */
  children?: ReactNode;
}

/** A day, with a calendar that unfolds below it. */
export function DateField({ label, value, onChange, error, children }: DateFieldProps) {
  const { t } = useLingui();
  const [isOpen, setOpen] = useState(false);
  const opener = useRef<View>(null);
  const shown = value === null ? t`Not set` : formatAs("weekdayInYear", midnightOf(value));

  function pick(day: Day | null) {
    // The button that was pressed is about to go, and would take the keyboard's focus with it.
    opener.current?.focus();
    setOpen(false);
    onChange(day);
  }
  const pickIn = (days: number) => pick(dayOf(dayStart(Date.now(), days)));

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-start gap-2">
        <View className="grow-[3] basis-52 gap-1.5">
          <FieldLabel text={label} />
          <View
            className={`flex-row items-center rounded-lg border bg-background ${error ? "border-destructive" : "border-outline"}`}
          >
            <Pressable
              ref={opener}
              role="button"
              aria-label={`${label}: ${shown}`}
              aria-expanded={isOpen}
              onPress={() => setOpen(!isOpen)}
              className="min-h-11 flex-1 flex-row items-center gap-2 rounded-lg pl-3 active:opacity-70"
            >
              <Icon icon={CalendarIcon} size={18} color={isOpen ? "accent" : undefined} />
              <Text tone={value === null ? "muted" : "plain"} className="shrink">
                {shown}
              </Text>
            </Pressable>
            {value === null ? null : (
              <IconButton icon={X} label={t`Clear ${label}`} onPress={() => pick(null)} />
            )}
          </View>
        </View>
        {children}
      </View>
      <FieldNote error={error} />
      {isOpen ? (
        <View role="group" aria-label={t`Calendar for ${label}`}>
          <View className="flex-row flex-wrap gap-x-2">
            <Chip label={t`Today`} onPress={() => pickIn(0)} />
            <Chip label={t`Tomorrow`} onPress={() => pickIn(1)} />
            <Chip label={t`In a week`} onPress={() => pickIn(7)} />
          </View>
          <Calendar value={value} onPick={pick} />
        </View>
      ) : null}
    </View>
  );
}
