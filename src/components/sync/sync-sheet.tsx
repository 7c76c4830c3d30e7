import type { SheetProps } from "@/stores/sheet-store";

export function SyncSheet(_props: SheetProps<"sync">) {
  return null;
}
