import type { LeanList } from "./lean-list";
import { WebCell } from "./web-cell";
import { WebScroller } from "./web-scroller";

export const LEAN_LIST: LeanList = {
  CellRendererComponent: WebCell,
  renderScrollComponent: WebScroller,
};
