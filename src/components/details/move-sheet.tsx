import type { SheetProps } from "@/stores/sheet-store";

export function MoveSheet(_props: SheetProps<"move">) {
  return null;
}
