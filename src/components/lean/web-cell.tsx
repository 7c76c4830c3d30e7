import { type ReactNode, type RefObject, useLayoutEffect } from "react";

interface WebCellProps {
  ref: RefObject<HTMLDivElement>;
  style: { top: number; width?: number };
  onLayout(event: { nativeEvent: { layout: DOMRectReadOnly } }): void;
  children: ReactNode;
}

const listeners = new WeakMap<Element, WebCellProps["onLayout"]>();
const sizes = new ResizeObserver((entries) => {
  for (const { target, contentRect: layout } of entries) {
    listeners.get(target)?.({ nativeEvent: { layout } });
  }
});

/** FlashList's cell as a plain element. A new row moves every cell below it, so this runs often. */
export function WebCell({ ref, style: { top, width }, onLayout, children }: WebCellProps) {
  useLayoutEffect(() => void listeners.set(ref.current, onLayout), [ref, onLayout]);
  useLayoutEffect(() => {
    const cell = ref.current;
    sizes.observe(cell);
    return () => sizes.unobserve(cell);
  }, [ref]);
  return (
    <div ref={ref} data-cell="" className="absolute flex flex-col" style={{ top, width }}>
      {children}
    </div>
  );
}
