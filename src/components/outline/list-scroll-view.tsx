import { useImperativeHandle, useRef, useState } from "react";
import { View } from "react-native";
import { EditorScrollView } from "@/components/editor/editor-scroll-view";
import { reportOffset } from "@/components/lean/scroll-report";
import { type ListScrollViewProps, useScrollRef } from "./list-scroll-props";

const KEEP_FIRST_CHILD = { minIndexForVisible: 0 };
/** Far below any content, so that the marker always counts as the first visible child. */
const MARKER_TOP = 4_000_000;

/**
 * Setting the offset would end a fling on a phone. The scroll view holds its first child still
 * instead, so moving a marker that is its first child moves the view, within the same frame.
 */
export function ListScrollView({ ref, scroller, children, ...props }: ListScrollViewProps) {
  const view = useScrollRef(ref);
  const [shifted, setShifted] = useState(0);
  const frame = useRef(0);
  useImperativeHandle(scroller, () => ({
    expect: (y) => reportOffset(props.onScroll, y),
    scrollTo(y) {
      reportOffset(props.onScroll, y);
      const move = () => view.current?.scrollTo({ y, animated: false });
      move();
      // The first command can reach the view before its new content, and stop at the old end.
      cancelAnimationFrame(frame.current);
      frame.current = requestAnimationFrame(move);
    },
    shift(y, distance) {
      reportOffset(props.onScroll, y);
      cancelAnimationFrame(frame.current);
      setShifted((total) => total + distance);
    },
  }));
  return (
    <EditorScrollView {...props} ref={view} maintainVisibleContentPosition={KEEP_FIRST_CHILD}>
      <View
        collapsable={false}
        style={{ position: "absolute", height: 0, top: MARKER_TOP + shifted }}
      />
      {children}
    </EditorScrollView>
  );
}
