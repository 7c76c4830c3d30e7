import { useLingui } from "@lingui/react/macro";
import { setKind } from "@nested-list-notes/outline/commands/tasks";
import { useEffect } from "react";
import { DatesSection } from "@/components/dates/dates-section";
import { Segmented } from "@/components/ui/segmented";
import { Sheet } from "@/components/ui/sheet";
import { perform } from "@/core/edits";
import { useItemLabel } from "@/hooks/use-item-label";
import { useTree } from "@/hooks/use-tree";
import type { SheetProps } from "@/stores/sheet-store";
import { BacklinkList } from "./backlink-list";
import { MainActions, OtherActions } from "./item-actions";
import { TagsEditor } from "./tags-editor";

export function DetailsSheet({ itemId, onClose }: SheetProps<"details">) {
  const { t } = useLingui();
  const item = useTree((tree) => tree.getLive(itemId));
  const title = useItemLabel(itemId);

  // Another device may delete the item while this is open.
  useEffect(() => {
    if (!item) onClose();
  }, [item, onClose]);
  if (!item) return null;

  return (
    <Sheet title={title} onClose={onClose}>
      <Segmented
        label={t`Type`}
        value={item.kind}
        options={[
          { value: "note", label: t`Note` },
          { value: "task", label: t`Task` },
        ]}
        onChange={(kind) => perform((context) => setKind(context, itemId, kind))}
      />
      <MainActions itemId={itemId} onChoose={onClose} />
      <DatesSection itemId={itemId} />
      <TagsEditor item={item} />
      <BacklinkList itemId={itemId} />
      <OtherActions itemId={itemId} onChoose={onClose} />
    </Sheet>
  );
}
