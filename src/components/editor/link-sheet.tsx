import type { SheetProps } from "@/stores/sheet-store";

export function LinkSheet(_props: SheetProps<"link">) {
  return null;
}
