import { type ReactNode, type RefObject, useLayoutEffect, useRef, useState } from "react";
import type { View } from "react-native";
import { DragLayer } from "./drag-layer";
import { GestureFrame } from "./gesture-frame";
import type { Surface } from "./surface";

interface OutlineGesturesProps extends Pick<Surface, "rows" | "indentOf"> {
  list: RefObject<Surface["list"] | null>;
  /** The empty strip on each side of the rows. */
  margin?: number;
  /** The list, which must fill this frame. */
  children: ReactNode;
}

/** Swiping and dragging for all the rows of a list. */
export function OutlineGestures({
  list,
  rows,
  indentOf,
  margin = 0,
  children,
}: OutlineGesturesProps) {
  const frame = useRef<View>(null);
  const latest = useRef({ rows, indentOf });
  useLayoutEffect(() => {
    latest.current = { rows, indentOf };
  });
  const [surface] = useState(
    () => () => ({ ...latest.current, frame: frame.current, list: list.current }) as Surface,
  );
  return (
    <GestureFrame frame={frame} surface={surface}>
      {children}
      <DragLayer margin={margin} />
    </GestureFrame>
  );
}
