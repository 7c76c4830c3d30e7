import { type CSSProperties, type Ref, type UIEvent, useImperativeHandle, useRef } from "react";
import { flushSync } from "react-dom";
import type { ScrollView, ScrollViewProps } from "react-native";
import { reportOffset, scrollReport } from "./scroll-report";

const SCROLLING: CSSProperties = {
  // The list keeps its own place, and the browser would correct it a second time.
  overflowAnchor: "none",
  // Sideways touches are swipes.
  touchAction: "pan-y pinch-zoom",
};

interface WebScrollerProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** FlashList's scroll view as a plain element, with the one method that its scrolling calls. */
export function WebScroller({ ref, onScroll, contentContainerStyle, children }: WebScrollerProps) {
  const view = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => {
    const scrollTo = ({ y }: { y: number }) => view.current?.scrollTo({ top: y });
    return { scrollTo } as ScrollView;
  }, []);

  // Drawn within this frame, so FlashList must not skip ahead to make up for being late.
  const followScroll = ({ currentTarget: { scrollTop } }: UIEvent) =>
    flushSync(() => {
      onScroll?.(scrollReport(scrollTop));
      reportOffset(onScroll, scrollTop, 2);
    });

  return (
    <div
      ref={view}
      data-scroller=""
      className="flex min-h-0 flex-1 flex-col overflow-y-auto overflow-x-hidden will-change-scroll contain-strict"
      style={SCROLLING}
      onScroll={followScroll}
    >
      <div className="flex shrink-0 grow flex-col" style={contentContainerStyle as CSSProperties}>
        {children}
      </div>
    </div>
  );
}
