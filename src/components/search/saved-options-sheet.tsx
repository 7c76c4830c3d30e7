import { useLingui } from "@lingui/react/macro";
import { renameSearch, setSearchDeleted } from "@nested-list-notes/outline/commands/saved-searches";
import type { SavedSearch } from "@nested-list-notes/outline/model";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { Card } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { Sheet } from "@/components/ui/sheet";
import { perform } from "@/core/edits";
import { showToast } from "@/lib/toast";
import { NameSheet } from "./name-sheet";

interface SavedOptionsSheetProps {
  search: SavedSearch;
  index: number;
  count: number;
  onMove(id: string, index: number): void;
  onClose(): void;
}

export function SavedOptionsSheet({
  search,
  index,
  count,
  onMove,
  onClose,
}: SavedOptionsSheetProps) {
  const { t } = useLingui();
  const [isRenaming, setRenaming] = useState(false);
  const { id, name } = search;
  const position = index + 1;

  if (isRenaming) {
    return (
      <NameSheet
        title={t`Rename search`}
        suggestion={name}
        onSave={(newName) => perform(() => renameSearch(id, newName))}
        onClose={onClose}
      />
    );
  }

  const remove = () => {
    onClose();
    perform(() => setSearchDeleted(id, true));
    showToast({
      text: t`Deleted “${name}”`,
      action: { label: t`Undo`, run: () => perform(() => setSearchDeleted(id, false)) },
    });
  };

  return (
    <Sheet title={name} onClose={onClose}>
      <Card note={t`Position ${position} of ${count}`}>
        <CardRow
          icon={ArrowUp}
          label={t`Move up`}
          trailing={null}
          disabled={index === 0}
          onPress={() => onMove(id, index - 1)}
        />
        <CardRow
          icon={ArrowDown}
          label={t`Move down`}
          trailing={null}
          disabled={position === count}
          onPress={() => onMove(id, index + 1)}
        />
      </Card>
      <Card>
        <CardRow icon={Pencil} label={t`Rename`} onPress={() => setRenaming(true)} />
        <CardRow icon={Trash} label={t`Delete`} trailing={null} destructive onPress={remove} />
      </Card>
    </Sheet>
  );
}
