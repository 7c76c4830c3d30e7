import { useLingui } from "@lingui/react/macro";
import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
  useImperativeHandle,
  useLayoutEffect,
} from "react";
import { startEditor } from "@/components/editor/dom/editor";
import { reportOffset } from "@/components/lean/scroll-report";
import { WebScroller, type WebScrollerHandle } from "@/components/lean/web-scroller";
import { type ListScrollViewProps, useScrollRef } from "./list-scroll-props";

/** FlashList has no prop for the element around its cells, which must be the tree without the title. */
function holdsCells(child: ReactNode): child is ReactElement<{ data: unknown[] }> {
  return isValidElement<object>(child) && "renderStack" in child.props;
}

export function ListScrollView(props: ListScrollViewProps) {
  const { ref, scroller, onScroll, contentContainerStyle, children } = props;
  const { t } = useLingui();
  const view = useScrollRef<WebScrollerHandle>(ref);

  useLayoutEffect(startEditor, []);
  useImperativeHandle(scroller, () => {
    const scrollTo = (y: number) => {
      view.current?.scrollTo({ y });
      reportOffset(onScroll, y);
    };
    return {
      scrollTo,
      shift: scrollTo,
      expect: (y) => reportOffset(onScroll, y),
      tidy: () => view.current?.tidy(),
    };
  });

  return (
    <WebScroller ref={view} onScroll={onScroll} contentContainerStyle={contentContainerStyle}>
      {Children.map(children, (child) =>
        holdsCells(child) ? (
          <div role="tree" aria-label={t`Items`} hidden={child.props.data.length === 0}>
            {child}
          </div>
        ) : (
          child
        ),
      )}
    </WebScroller>
  );
}
