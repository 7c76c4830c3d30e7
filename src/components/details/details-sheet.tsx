import type { SheetProps } from "@/stores/sheet-store";

export function DetailsSheet(_props: SheetProps<"details">) {
  return null;
}
