import { useLingui } from "@lingui/react/macro";
import { ItemPicker } from "@/components/picker/item-picker";
import { moveBranch } from "@/core/organising";
import type { SheetProps } from "@/stores/sheet-store";

export function MoveSheet({ itemId, onClose }: SheetProps<"move">) {
  const { t } = useLingui();
  return (
    <ItemPicker
      title={t`Move to…`}
      excludeBranchId={itemId}
      offerRoot
      onClose={onClose}
      onPick={(parentId) => {
        onClose();
        moveBranch(itemId, parentId);
      }}
    />
  );
}
