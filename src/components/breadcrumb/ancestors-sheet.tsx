import type { SheetProps } from "@/stores/sheet-store";

export function AncestorsSheet(_props: SheetProps<"ancestors">) {
  return null;
}
