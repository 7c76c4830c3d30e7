import type { Day as Weekday } from "date-fns";
import { addDays } from "date-fns/addDays";
import { startOfWeek } from "date-fns/startOfWeek";
import { getCalendars } from "expo-localization";
import { Platform } from "react-native";

/** 0 is Sunday. A browser that doesn't say gets Monday. */
function firstWeekday(): number {
  const first = getCalendars()[0].firstWeekday;
  if (first === null) return 1;
  // Phones count from Sunday as 1, and browsers from Monday.
  return Platform.OS === "web" ? first % 7 : first - 1;
}

/** The seven days around `date`, from the day on which this device's weeks start. */
export function weekOf(date: Date | number): Date[] {
  const first = startOfWeek(date, { weekStartsOn: firstWeekday() as Weekday });
  return Array.from({ length: 7 }, (_, index) => addDays(first, index));
}
