import type { ReactNode } from "react";
import type { Arrival } from "@/stores/zoom-store";

export const MOTION_MS = 160;
/** The new page can be read, and tapped, from its first frame. */
export const START_OPACITY = 0.45;

/** Where the new page slides in from: deeper is to the right, and later is below. */
export const START_OFFSET = {
  in: { x: 28, y: 0 },
  out: { x: -28, y: 0 },
  next: { x: 0, y: 20 },
  previous: { x: 0, y: -20 },
};

export interface ZoomTransitionProps {
  arrival: Arrival;
  children: ReactNode;
}
