import type { SheetProps } from "@/stores/sheet-store";

export function ReferenceSheet(_props: SheetProps<"reference">) {
  return null;
}
