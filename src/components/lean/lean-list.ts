import type { FlashListProps } from "@shopify/flash-list";

export type LeanList = Pick<
  FlashListProps<unknown>,
  "CellRendererComponent" | "renderScrollComponent" | "drawDistance"
>;

/** Props for a FlashList that is redrawn by the key. On phones its own parts are as lean as can be. */
export const LEAN_LIST: LeanList = {};
