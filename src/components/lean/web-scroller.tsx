import { type CSSProperties, type Ref, type UIEvent, useImperativeHandle, useRef } from "react";
import { flushSync } from "react-dom";
import type { ScrollView, ScrollViewProps } from "react-native";
import { restoreReadingOrder } from "./reading-order";
import { reportOffset, scrollReport } from "./scroll-report";

const SCROLLING: CSSProperties = {
  // The list keeps its own place, and the browser would correct it a second time.
  overflowAnchor: "none",
  // Sideways touches are swipes.
  touchAction: "pan-y pinch-zoom",
};

export interface WebScrollerHandle extends ScrollView {
  /** Puts the cells in reading order. */
  tidy(): void;
}

interface WebScrollerProps extends ScrollViewProps {
  ref?: Ref<WebScrollerHandle>;
}

/** FlashList's scroll view as a plain element, with the one method that its scrolling calls. */
export function WebScroller({ ref, onScroll, contentContainerStyle, children }: WebScrollerProps) {
  const view = useRef<HTMLDivElement>(null);
  const isPressed = useRef(false);
  const notePress = (event: { type: string }) => {
    isPressed.current = event.type === "pointerdown";
  };
  const tidy = () => {
    const cells = view.current?.querySelector("[data-cell]")?.parentElement;
    // Moving the cell under a pointer would end its drag.
    if (cells && !isPressed.current) restoreReadingOrder(cells);
  };
  useImperativeHandle(ref, () => {
    const scrollTo = ({ y }: { y: number }) => view.current?.scrollTo({ top: y });
    return { scrollTo, tidy } as WebScrollerHandle;
  }, []);

  const followScroll = ({ currentTarget: { scrollTop } }: UIEvent) => {
    // Drawn within this frame, so FlashList must not skip ahead to make up for being late.
    flushSync(() => {
      onScroll?.(scrollReport(scrollTop));
      reportOffset(onScroll, scrollTop, 2);
    });
    tidy();
  };

  return (
    <div
      ref={view}
      data-scroller=""
      className="flex min-h-0 flex-1 flex-col overflow-y-auto overflow-x-hidden will-change-scroll contain-strict"
      style={SCROLLING}
      onScroll={followScroll}
    >
      <div
        className="flex shrink-0 grow flex-col"
        style={contentContainerStyle as CSSProperties}
        onPointerDownCapture={notePress}
        onPointerUpCapture={notePress}
        onPointerCancelCapture={notePress}
        onPointerLeave={notePress}
      >
        {children}
      </div>
    </div>
  );
}
