import { useLayoutEffect, useRef } from "react";
import type { Arrival } from "@/stores/zoom-store";
import { MOTION_MS, START_OFFSET, START_OPACITY, type ZoomTransitionProps } from "./zoom-motion";

const reducedMotion = matchMedia("(prefers-reduced-motion: reduce)");

/** What had the focus is on the tab just left, or is a cell that now shows another item. */
function handOverFocus(page: HTMLElement, { markId }: Arrival): void {
  const focused = document.activeElement as HTMLElement;
  const isLost = focused === document.body || focused.closest("[inert]");
  if (focused.isContentEditable || !(isLost || page.contains(focused))) return;
  const heir = page.querySelector<HTMLElement>(markId ? `[data-item-id="${markId}"]` : "h1");
  // A ring would make the title look like a field after each tap that follows typing.
  if (heir) heir.focus({ preventScroll: true, focusVisible: markId ? undefined : false });
  else focused.blur();
}

/** The browser's compositor runs it, so it takes nothing from typing or the next tap. */
export function ZoomTransition({ arrival, children }: ZoomTransitionProps) {
  const page = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    const element = page.current;
    if (!element || arrival.direction === "none") return;
    // By then the list has drawn its last pass.
    queueMicrotask(() => handOverFocus(element, arrival));
    if (reducedMotion.matches) return;
    const { x, y } = START_OFFSET[arrival.direction];
    const motion = element.animate(
      { opacity: [START_OPACITY, 1], transform: [`translate(${x}px, ${y}px)`, "none"] },
      { duration: MOTION_MS, easing: "cubic-bezier(0.2, 0.8, 0.2, 1)" },
    );
    return () => motion.cancel();
  }, [arrival]);

  return (
    <div ref={page} className="flex min-h-0 flex-1 flex-col will-change-[transform,opacity]">
      {children}
    </div>
  );
}
