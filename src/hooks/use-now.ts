import { dayStart } from "@nested-list-notes/outline/dates";
import { useCallback, useSyncExternalStore } from "react";
import { followClock } from "@/lib/clock";

/**
 * The time, as far as dates can tell: the start of today, or `turningPoint` once that has passed
 * today. The component renders again at midnight and at `turningPoint`, and never in between.
 */
export function useNow(turningPoint: number | null = null): number {
  const subscribe = useCallback(
    (onChange: () => void) => followClock(turningPoint, onChange),
    [turningPoint],
  );
  return useSyncExternalStore(subscribe, () => {
    const now = Date.now();
    const today = dayStart(now);
    return turningPoint !== null && turningPoint <= now ? Math.max(today, turningPoint) : today;
  });
}
