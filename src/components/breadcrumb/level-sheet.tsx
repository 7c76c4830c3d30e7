import type { SheetProps } from "@/stores/sheet-store";

export function LevelSheet(_props: SheetProps<"level">) {
  return null;
}
