import type { LeanList } from "./lean-list";
import { WebCell } from "./web-cell";
import { WebScroller } from "./web-scroller";

export const LEAN_LIST: LeanList = {
  CellRendererComponent: WebCell,
  renderScrollComponent: WebScroller,
  // Each key redraws every mounted row, and a scroll draws its new rows within the frame.
  drawDistance: 40,
};
