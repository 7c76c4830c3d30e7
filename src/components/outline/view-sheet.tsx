import type { SheetProps } from "@/stores/sheet-store";

export function ViewSheet(_props: SheetProps<"view">) {
  return null;
}
