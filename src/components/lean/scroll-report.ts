import type { NativeScrollEvent, NativeSyntheticEvent, ScrollViewProps } from "react-native";

/** `isOwn` marks a report as the list's own, and not a scroll by the user. */
export type ScrollReport = NativeSyntheticEvent<NativeScrollEvent> & { isOwn?: boolean };

/** As much of a scroll event as FlashList reads for an upright list. */
export function scrollReport(y: number, isOwn = false): ScrollReport {
  return { isOwn, nativeEvent: { contentOffset: { x: 0, y } } } as ScrollReport;
}

/**
 * FlashList learns its offset only from scroll events, which come a frame late. It also draws ahead
 * by the median speed of the last five, so three alike keep a leap from counting as speed.
 */
export function reportOffset(onScroll: ScrollViewProps["onScroll"], y: number, times = 3): void {
  for (let count = 0; count < times; count++) onScroll?.(scrollReport(y, true));
}
