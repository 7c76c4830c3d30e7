import { useLingui } from "@lingui/react/macro";
import { zoomTo } from "@/core/zoom";
import type { SheetProps } from "@/stores/sheet-store";
import { ItemPicker } from "./item-picker";

export function JumpSheet({ onClose }: SheetProps<"jump">) {
  const { t } = useLingui();
  return (
    <ItemPicker
      title={t`Jump to`}
      onClose={onClose}
      onPick={(id) => {
        onClose();
        zoomTo(id);
      }}
    />
  );
}
