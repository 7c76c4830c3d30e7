const STYLES = {
  time: { hour: "numeric", minute: "2-digit" },
  day: { day: "numeric", month: "short" },
  dayInYear: { day: "numeric", month: "short", year: "numeric" },
  weekdayInYear: { weekday: "short", day: "numeric", month: "short", year: "numeric" },
  fullDay: { weekday: "long", day: "numeric", month: "long", year: "numeric" },
  dayAndTime: { day: "numeric", month: "short", hour: "numeric", minute: "2-digit" },
  monthInYear: { month: "long", year: "numeric" },
  weekday: { weekday: "long" },
  shortWeekday: { weekday: "short" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof STYLES;

let formatters: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
let zoneOffset: number | undefined;

/** In the device's locale. A formatter is slow to make, so each is kept until the zone changes. */
export function formatAs(style: DateStyle, at: number): string {
  const offset = new Date().getTimezoneOffset();
  if (offset !== zoneOffset) [formatters, zoneOffset] = [{}, offset];
  formatters[style] ??= new Intl.DateTimeFormat(undefined, STYLES[style]);
  return formatters[style].format(at);
}
