import { useLingui } from "@lingui/react/macro";
import type { ParentId } from "@nested-list-notes/outline/model";
import { Fragment, useMemo, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useShallow } from "zustand/shallow";
import { Tap, Words } from "@/components/lean/lean";
import { itemLabel } from "@/core/item-label";
import { zoomTo } from "@/core/zoom";
import { useTree } from "@/hooks/use-tree";
import { crumbRef, useDrag } from "@/stores/drag-store";
import { openSheet } from "@/stores/sheet-store";
import { useZoom } from "@/stores/zoom-store";
import {
  countFitting,
  leastWidth,
  MAX_FONT_SCALE,
  MIN_TARGET,
  MORE_WIDTH,
  readinessToShrink,
  SEPARATOR_WIDTH,
} from "./fit-crumbs";
import { depthReader, nearestLevels } from "./read-path";

const PRESSABLE = "h-11 justify-center rounded-md hover:bg-muted active:bg-muted";

interface BreadcrumbProps {
  /** What to expect until it has been measured. */
  likelyWidth: number;
}

/** Root › level-1 › level-2, on one line. What doesn't fit is behind "…". */
export function Breadcrumb({ likelyWidth }: BreadcrumbProps) {
  const { t } = useLingui();
  const [width, setWidth] = useState(likelyWidth);
  return (
    <View
      role="navigation"
      aria-label={t`Breadcrumb`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      className="min-w-0 flex-1 flex-row items-center overflow-hidden"
    >
      <Crumbs width={width} />
    </View>
  );
}

function Crumbs({ width }: { width: number }) {
  const { t } = useLingui();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const zoomId = useZoom((state) => state.zoomId);
  const depth = useTree(useMemo(() => depthReader(zoomId), [zoomId]));
  const nearest = useTree(useShallow((tree) => nearestLevels(tree, zoomId)));
  const labels = useTree(useShallow((tree) => nearest.map((item) => itemLabel(tree, item))));

  const rootWidth = leastWidth(t`Root`, fontScale);
  const widths = labels.map((label) => leastWidth(label, fontScale));
  const count = countFitting(widths, depth, width - rootWidth);
  const hidden = depth - count;
  const first = nearest.length - count;
  const leastOfCurrent = count === 1 ? 0 : MIN_TARGET;

  return (
    <>
      <Crumb id={null} label={t`Root`} minWidth={rootWidth} current={zoomId === null} />
      {hidden > 0 ? (
        <>
          <Separator parentId={null} level={1} />
          <Glyph
            glyph="…"
            label={t`Show all ${depth} levels`}
            width={MORE_WIDTH}
            onPress={() => openSheet({ name: "ancestors" })}
          />
        </>
      ) : null}
      {nearest.slice(first).map(({ id, parentId }, index) => (
        // By position, so that a zoom redraws crumbs and mounts none.
        <Fragment key={index}>
          <Separator parentId={parentId} level={hidden + index + 1} />
          <Crumb
            id={id}
            label={labels[first + index] ?? ""}
            minWidth={id === zoomId ? leastOfCurrent : widths[first + index]}
            current={id === zoomId}
          />
        </Fragment>
      ))}
    </>
  );
}

interface CrumbProps {
  id: ParentId;
  label: string;
  minWidth?: number;
  current: boolean;
}

function Crumb({ id, label, minWidth, current }: CrumbProps) {
  const takesDrop = useDrag((state) => state.overCrumb === id);
  return (
    <Tap
      ref={crumbRef(id)}
      current={current && "page"}
      onPress={() => zoomTo(id)}
      style={{ minWidth, flexShrink: id === null ? 0 : readinessToShrink(label, current) }}
      className={`${PRESSABLE} max-w-56 px-1 ${takesDrop ? "bg-accent-soft" : ""}`}
    >
      <Words
        lines={1}
        maxFontScale={MAX_FONT_SCALE}
        className={`text-center font-sans text-sm ${current ? "font-semibold text-foreground" : "text-muted-foreground"}`}
      >
        {label}
      </Words>
    </Tap>
  );
}

interface SeparatorProps {
  parentId: ParentId;
  level: number;
}

function Separator({ parentId, level }: SeparatorProps) {
  const { t } = useLingui();
  return (
    <Glyph
      glyph="›"
      label={t`Items at depth ${level}`}
      width={SEPARATOR_WIDTH}
      onPress={() => openSheet({ name: "level", parentId })}
    />
  );
}

interface GlyphProps {
  glyph: string;
  label: string;
  width: number;
  onPress(): void;
}

function Glyph({ glyph, label, width, onPress }: GlyphProps) {
  return (
    <Tap label={label} onPress={onPress} style={{ width }} className={PRESSABLE}>
      <Words
        maxFontScale={MAX_FONT_SCALE}
        className="text-center font-sans text-lg text-muted-foreground"
      >
        {glyph}
      </Words>
    </Tap>
  );
}
