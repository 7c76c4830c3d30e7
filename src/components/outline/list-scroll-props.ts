import { type Ref, useImperativeHandle, useRef } from "react";
import type { ScrollView, ScrollViewProps } from "react-native";
import type { Scroller } from "./list-position";

export interface ListScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  scroller?: Ref<Scroller>;
}

/** A ref to the scroll view that FlashList's own ref follows. */
export function useScrollRef<Handle extends ScrollView = ScrollView>(
  outer: Ref<ScrollView> | undefined,
) {
  const view = useRef<Handle>(null);
  useImperativeHandle(outer, () => view.current as ScrollView, []);
  return view;
}
