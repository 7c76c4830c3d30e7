import { useLingui } from "@lingui/react/macro";
import { dayOf, midnightOf } from "@nested-list-notes/outline/dates";
import type { Day } from "@nested-list-notes/outline/model";
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { startOfMonth } from "date-fns/startOfMonth";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronsLeft from "lucide-react-native/icons/chevrons-left";
import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import { type Ref, useEffect, useRef, useState } from "react";
import { Pressable, View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { formatAs } from "@/lib/date-format";
import { onKeys } from "@/lib/key-handlers";
import { weekOf } from "./week";

/** Always six, so that the buttons stay under the finger from month to month. */
const WEEKS = [0, 1, 2, 3, 4, 5];
/** Seven columns leave no room for larger text. */
const MOST_SCALE = 1.4;

interface DayCellProps {
  at: number;
  isChosen: boolean;
  isToday: boolean;
  isInMonth: boolean;
  /** Given to the one day that Tab stops at. */
  ref?: Ref<View>;
  onPress(): void;
}

function DayCell({ at, isChosen, isToday, isInMonth, ref, onPress }: DayCellProps) {
  const { t } = useLingui();
  const date = formatAs("fullDay", at);
  const edge = isToday ? "border-accent" : "border-transparent";
  return (
    <Pressable
      ref={ref}
      role="button"
      aria-label={isChosen ? t`${date}, chosen` : date}
      tabIndex={ref ? 0 : -1}
      onPress={onPress}
      className="min-h-11 flex-1 items-center justify-center rounded-lg hover:bg-muted active:bg-muted"
    >
      <View
        className={`min-h-9 min-w-9 items-center justify-center rounded-full border ${isChosen ? "border-primary bg-primary" : edge}`}
      >
        <Text
          variant={isInMonth ? "label" : "small"}
          tone={isInMonth ? "plain" : "muted"}
          maxFontSizeMultiplier={MOST_SCALE}
          className={isChosen ? "font-semibold text-primary-foreground" : undefined}
        >
          {new Date(at).getDate()}
        </Text>
      </View>
    </Pressable>
  );
}

interface MonthBarProps {
  month: Date;
  onTurn(months: number): void;
}

function MonthBar({ month, onTurn }: MonthBarProps) {
  const { t } = useLingui();
  return (
    <View className="flex-row items-center">
      <IconButton icon={ChevronsLeft} label={t`Previous year`} onPress={() => onTurn(-12)} />
      <IconButton icon={ChevronLeft} label={t`Previous month`} onPress={() => onTurn(-1)} />
      <Text
        aria-live="polite"
        variant="heading"
        maxFontSizeMultiplier={1.2}
        className="flex-1 text-center"
      >
        {formatAs("monthInYear", month.getTime())}
      </Text>
      <IconButton icon={ChevronRight} label={t`Next month`} onPress={() => onTurn(1)} />
      <IconButton icon={ChevronsRight} label={t`Next year`} onPress={() => onTurn(12)} />
    </View>
  );
}

interface CalendarProps {
  value: Day | null;
  onPick(day: Day): void;
}

/** A month to pick a day from. The arrow keys move by days and weeks, and the page keys by months. */
export function Calendar({ value, onPick }: CalendarProps) {
  const [today] = useState(() => dayOf(Date.now()));
  const [cursor, setCursor] = useState({
    date: new Date(midnightOf(value ?? today)),
    takesFocus: true,
  });
  const cursorCell = useRef<View>(null);
  useEffect(() => {
    if (cursor.takesFocus) cursorCell.current?.focus();
  }, [cursor]);

  const month = startOfMonth(cursor.date);
  const step = (add: typeof addDays, amount: number) => () =>
    setCursor({ date: add(cursor.date, amount), takesFocus: true });
  const keys = onKeys({
    ArrowLeft: step(addDays, -1),
    ArrowRight: step(addDays, 1),
    ArrowUp: step(addDays, -7),
    ArrowDown: step(addDays, 7),
    PageUp: step(addMonths, -1),
    PageDown: step(addMonths, 1),
  });

  const cell = (date: Date) => {
    const day = dayOf(date.getTime());
    return (
      <DayCell
        key={day}
        ref={day === dayOf(cursor.date.getTime()) ? cursorCell : undefined}
        at={date.getTime()}
        isChosen={day === value}
        isToday={day === today}
        isInMonth={date.getMonth() === month.getMonth()}
        onPress={() => onPick(day)}
      />
    );
  };

  return (
    <View>
      <MonthBar
        month={month}
        onTurn={(months) => setCursor({ date: addMonths(cursor.date, months), takesFocus: false })}
      />
      <View aria-hidden className="flex-row py-1">
        {weekOf(month).map((date) => (
          <Text
            key={date.getDay()}
            variant="caption"
            tone="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={MOST_SCALE}
            className="flex-1 text-center"
          >
            {formatAs("shortWeekday", date.getTime())}
          </Text>
        ))}
      </View>
      <View {...keys}>
        {WEEKS.map((week) => (
          <View key={week} className="flex-row">
            {weekOf(addDays(month, 7 * week)).map(cell)}
          </View>
        ))}
      </View>
    </View>
  );
}
