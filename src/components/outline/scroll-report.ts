import { type Ref, useImperativeHandle, useRef } from "react";
import type {
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
  ScrollViewProps,
} from "react-native";
import type { Scroller } from "./list-position";

export interface ListScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  scroller?: Ref<Scroller>;
}

/** Marks a report as the list's own, and not a scroll by the user. */
export type ScrollReport = NativeSyntheticEvent<NativeScrollEvent> & { isOwn?: true };

/**
 * FlashList learns its offset only from scroll events, which come a frame late. It also draws ahead
 * by the median speed of the last five, so three alike keep a leap from counting as speed.
 */
export function reportOffset(onScroll: ScrollViewProps["onScroll"], y: number, times = 3): void {
  const event = { isOwn: true, nativeEvent: { contentOffset: { x: 0, y } } } as ScrollReport;
  for (let count = 0; count < times; count++) onScroll?.(event);
}

/** A ref to the scroll view that FlashList's own ref follows. */
export function useScrollRef(outer: Ref<ScrollView> | undefined) {
  const view = useRef<ScrollView>(null);
  useImperativeHandle(outer, () => view.current as ScrollView, []);
  return view;
}
