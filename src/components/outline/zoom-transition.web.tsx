import { useEffect, useLayoutEffect, useRef } from "react";
import { View } from "react-native";
import { MOTION_MS, START_OFFSET, START_OPACITY, type ZoomTransitionProps } from "./zoom-motion";

const reducedMotion = matchMedia("(prefers-reduced-motion: reduce)");

/** The browser's compositor runs it, so it takes nothing from typing or the next tap. */
export function ZoomTransition({ arrival, children }: ZoomTransitionProps) {
  const page = useRef<View>(null);
  useLayoutEffect(() => {
    if (reducedMotion.matches || arrival.direction === "none") return;
    const { x, y } = START_OFFSET[arrival.direction];
    const motion = (page.current as unknown as HTMLElement).animate(
      { opacity: [START_OPACITY, 1], transform: [`translate(${x}px, ${y}px)`, "none"] },
      { duration: MOTION_MS, easing: "cubic-bezier(0.2, 0.8, 0.2, 1)" },
    );
    return () => motion.cancel();
  }, [arrival]);

  // The cell that had the focus now shows another item, which the next shortcut would act on.
  useEffect(() => {
    if (arrival.direction === "none") return;
    const element = page.current as unknown as HTMLElement;
    const timer = setTimeout(() => {
      const focused = document.activeElement as HTMLElement;
      if (focused.isContentEditable || !(focused === document.body || element.contains(focused)))
        return;
      const heir = arrival.markId ? `[data-item-id="${arrival.markId}"]` : "h1";
      focused.blur();
      // A ring would make the title look like a field after each tap that follows typing.
      const focusVisible = arrival.markId ? undefined : false;
      element.querySelector<HTMLElement>(heir)?.focus({ preventScroll: true, focusVisible });
    });
    return () => clearTimeout(timer);
  }, [arrival]);

  return (
    <View ref={page} className="flex-1">
      {children}
    </View>
  );
}
