import type { SheetProps } from "@/stores/sheet-store";

export function JumpSheet(_props: SheetProps<"jump">) {
  return null;
}
