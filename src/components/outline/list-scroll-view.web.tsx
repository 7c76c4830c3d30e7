import { useLingui } from "@lingui/react/macro";
import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
  useImperativeHandle,
  useRef,
} from "react";
import { flushSync } from "react-dom";
import type { ViewStyle } from "react-native";
import { EditorScrollView } from "@/components/editor/editor-scroll-view";
import { restoreReadingOrder } from "./reading-order";
import { type ListScrollViewProps, reportOffset, useScrollRef } from "./scroll-report";

/** The list keeps its own place, and the browser would correct it a second time. */
const NO_ANCHOR = { overflowAnchor: "none" } as ViewStyle;

/** FlashList has no prop for the element around its cells, which must be the tree without the title. */
function holdsCells(child: ReactNode): child is ReactElement<{ data: unknown[] }> {
  return isValidElement<object>(child) && "renderStack" in child.props;
}

export function ListScrollView(props: ListScrollViewProps) {
  const { ref, scroller, onScroll, style, children, ...others } = props;
  const { t } = useLingui();
  const view = useScrollRef(ref);
  const tree = useRef<HTMLDivElement>(null);
  const isPressed = useRef(false);
  const notePress = (event: { type: string }) => {
    isPressed.current = event.type === "pointerdown";
  };

  useImperativeHandle(scroller, () => {
    const scrollTo = (y: number) => {
      const node: HTMLElement | undefined = view.current?.getScrollableNode();
      if (node) node.scrollTop = y;
      reportOffset(onScroll, y);
    };
    return {
      scrollTo,
      shift: scrollTo,
      expect: (y) => reportOffset(onScroll, y),
      tidy() {
        // Moving the cell under a pointer would end its drag.
        const cells = tree.current?.firstElementChild;
        if (cells && !isPressed.current) restoreReadingOrder(cells);
      },
    };
  });

  return (
    <EditorScrollView
      {...others}
      ref={view}
      style={[style, NO_ANCHOR]}
      scrollEventThrottle={1}
      onScroll={(event) =>
        // Drawn within this frame, so FlashList must not skip ahead to make up for being late.
        flushSync(() => {
          onScroll?.(event);
          reportOffset(onScroll, view.current?.getScrollableNode().scrollTop, 2);
        })
      }
    >
      {Children.map(children, (child) =>
        holdsCells(child) ? (
          <div
            ref={tree}
            role="tree"
            aria-label={t`Items`}
            hidden={child.props.data.length === 0}
            onPointerDownCapture={notePress}
            onPointerUpCapture={notePress}
            onPointerCancelCapture={notePress}
            onPointerLeave={notePress}
          >
            {child}
          </div>
        ) : (
          child
        ),
      )}
    </EditorScrollView>
  );
}
