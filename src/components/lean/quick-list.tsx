import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { Ref } from "react";
import { LEAN_LIST } from "./lean-list";

const FREE_SCROLLING = { disabled: true };
/** FlashList would draw and measure its first screenful in several passes. */
const ALL_AT_ONCE = { initialDrawBatchSize: 16 };

interface QuickListProps<Entry> extends FlashListProps<Entry> {
  ref?: Ref<FlashListRef<Entry>>;
}

/** A long list whose whole screenful comes with one tap or key. */
export function QuickList<Entry>(props: QuickListProps<Entry>) {
  return (
    <FlashList
      {...LEAN_LIST}
      overrideProps={ALL_AT_ONCE}
      maintainVisibleContentPosition={FREE_SCROLLING}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
