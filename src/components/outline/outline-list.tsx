import type { Tree } from "@nested-list-notes/outline/tree";
import type { Row } from "@nested-list-notes/outline/visible-rows";
import { FlashList } from "@shopify/flash-list";
import { useLayoutEffect, useState, useSyncExternalStore } from "react";
import { create } from "zustand";
import { OutlineGestures } from "@/components/gestures/outline-gestures";
import { LEAN_LIST } from "@/components/lean/lean-list";
import type { ScrollReport } from "@/components/lean/scroll-report";
import { OutlineRow } from "@/components/row/outline-row";
import { bulletMiddle, maxIndentLevel } from "@/components/row/row-metrics";
import type { Arrival } from "@/stores/zoom-store";
import { EmptyPage } from "./empty-page";
import { ListController } from "./list-controller";
import { ListScrollView } from "./list-scroll-view";
import { PageTitle } from "./page-title";
import { ZoomTransition } from "./zoom-transition";

const MARK_MS = 1200;
/** A new page draws little more than what shows. It draws ahead once it is scrolled. */
const DRAW_DISTANCE = { still: 20, scrolled: 450 };
/** The controller keeps the place, for rows and title alike. */
const NOT_MAINTAINED = { disabled: true };
/** Leaves the last row clear of the floating buttons. */
const FOOT = 96;

const useMark = create<{ markId?: string }>(() => ({}));

const keyOf = (row: Row) => row.id;

interface OutlineListProps {
  tree: Tree;
  /** Of the page, which has `margin` on each side. */
  width: number;
  margin: number;
}

/** The zoomed item's page: its title and the visible rows below it. */
export function OutlineList({ tree, width, margin }: OutlineListProps) {
  const [controller] = useState(() => new ListController(tree));
  useLayoutEffect(() => controller.start(tree), [controller, tree]);
  const { zoomId, arrival, rows } = useSyncExternalStore(
    controller.subscribe,
    () => controller.page,
  );

  useLayoutEffect(() => {
    useMark.setState({ markId: arrival.markId });
    const timer = setTimeout(() => useMark.setState({ markId: undefined }), MARK_MS);
    return () => clearTimeout(timer);
  }, [arrival]);

  const [scrolledIn, setScrolledIn] = useState<Arrival>();
  const deepest = maxIndentLevel(width);
  return (
    <ZoomTransition arrival={arrival}>
      <OutlineGestures
        list={controller.list}
        rows={rows}
        margin={margin}
        indentOf={(depth) => margin + bulletMiddle(Math.min(depth, deepest))}
      >
        <FlashList
          {...LEAN_LIST}
          ref={controller.list}
          data={rows}
          keyExtractor={keyOf}
          renderItem={({ item }) => <ListRow id={item.id} depth={item.depth} deepest={deepest} />}
          renderScrollComponent={ListScrollView}
          overrideProps={{ scroller: controller.scroller, initialDrawBatchSize: 32 }}
          drawDistance={scrolledIn === arrival ? DRAW_DISTANCE.scrolled : DRAW_DISTANCE.still}
          maxItemsInRecyclePool={4}
          maintainVisibleContentPosition={NOT_MAINTAINED}
          contentContainerStyle={{
            flexGrow: 1,
            paddingBottom: FOOT,
            paddingLeft: margin,
            paddingRight: margin,
          }}
          keyboardShouldPersistTaps="handled"
          onScroll={({ isOwn, nativeEvent }: ScrollReport) => {
            if (!isOwn && controller.onScroll(nativeEvent.contentOffset.y)) setScrolledIn(arrival);
          }}
          onCommitLayoutEffect={() => controller.onLayout(rows)}
          ListHeaderComponent={<PageTitle />}
          ListEmptyComponent={<EmptyPage zoomId={zoomId} />}
        />
      </OutlineGestures>
    </ZoomTransition>
  );
}

interface ListRowProps extends Pick<Row, "id" | "depth"> {
  deepest: number;
}

function ListRow({ id, depth, deepest }: ListRowProps) {
  const marked = useMark((state) => state.markId === id);
  return <OutlineRow itemId={id} depth={depth} deepest={deepest} marked={marked} />;
}
