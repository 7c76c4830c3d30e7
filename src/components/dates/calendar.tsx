import { dayOf } from "@nested-list-notes/outline/dates";
import type { Day } from "@nested-list-notes/outline/model";
import { getCalendars, getLocales } from "expo-localization";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Platform, Pressable, View } from "react-native";
import DateTimePicker, { type CalendarComponents } from "react-native-ui-datepicker";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

const TARGET = 44;
const WEEKDAYS_HEIGHT = 28;
const HALF_A_DAY = 12 * 3_600_000;
const ARROW = {
  width: TARGET,
  height: TARGET,
  alignItems: "center",
  justifyContent: "center",
} as const;
const STYLES = { button_prev: ARROW, button_next: ARROW, month: { flex: 1 }, year: { flex: 1 } };

/** 0 is Sunday. A browser that doesn't say gets Monday. */
export function firstWeekday(): number {
  const first = getCalendars()[0].firstWeekday;
  if (first === null) return 1;
  // Phones count from Sunday as 1, and browsers from Monday.
  return Platform.OS === "web" ? first % 7 : first - 1;
}

interface CellProps {
  text: string;
  isSelected: boolean;
  isToday?: boolean;
}

function Cell({ text, isSelected, isToday }: CellProps) {
  const edge = isToday ? "border-accent" : "border-transparent";
  return (
    <View
      className={`min-h-9 min-w-9 items-center justify-center self-center rounded-full border px-1.5 ${isSelected ? "border-primary bg-primary" : `${edge} hover:bg-muted`}`}
    >
      <Text
        variant="small"
        maxFontSizeMultiplier={1.4}
        className={isSelected ? "font-semibold text-primary-foreground" : undefined}
      >
        {text}
      </Text>
    </View>
  );
}

interface SelectorProps {
  text: string;
  isOpen: boolean;
  onPress(): void;
}

function Selector({ text, isOpen, onPress }: SelectorProps) {
  return (
    <Pressable
      role="button"
      aria-expanded={isOpen}
      onPress={onPress}
      className="min-h-11 justify-center rounded-lg px-1 hover:bg-muted active:bg-muted"
    >
      <Text variant="heading" maxFontSizeMultiplier={1.2}>
        {text}
      </Text>
    </Pressable>
  );
}

const PARTS: CalendarComponents = {
  Day: (day) => <Cell text={day.text} isSelected={day.isSelected} isToday={day.isToday} />,
  Month: (month) => <Cell text={month.name.short} isSelected={month.isSelected} />,
  Year: (year) => <Cell text={year.text} isSelected={year.isSelected} />,
  Weekday: (weekday) => (
    <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.4}>
      {weekday.name.min}
    </Text>
  ),
  MonthSelector: (month) => <Selector {...month} />,
  YearSelector: ({ year, yearRange, ...rest }) => (
    <Selector text={rest.isOpen ? yearRange : year} {...rest} />
  ),
  IconPrev: <Icon icon={ChevronLeft} />,
  IconNext: <Icon icon={ChevronRight} />,
};

interface CalendarProps {
  value: Day | null;
  onPick(day: Day): void;
}

export function Calendar({ value, onPick }: CalendarProps) {
  return (
    <DateTimePicker
      mode="single"
      date={value ? `${value}T12:00:00` : undefined}
      // Its midnight can be an hour early on the day that the clocks change.
      onChange={({ date }) => onPick(dayOf(Number(date) + HALF_A_DAY))}
      locale={getLocales()[0].languageCode ?? "en"}
      firstDayOfWeek={firstWeekday()}
      containerHeight={6 * TARGET + WEEKDAYS_HEIGHT}
      weekdaysHeight={WEEKDAYS_HEIGHT}
      components={PARTS}
      styles={STYLES}
    />
  );
}
