import { useLingui } from "@lingui/react/macro";
import { renameSearch, setSearchDeleted } from "@nested-list-notes/outline/commands/saved-searches";
import type { SavedSearch } from "@nested-list-notes/outline/model";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useRef, useState } from "react";
import type { View } from "react-native";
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

  // A row that has moved the search to an end is disabled, and would drop the keyboard's focus.
  const up = useRef<View>(null);
  const down = useRef<View>(null);
  const move = (to: number) => {
    onMove(id, to);
    if (to === 0) requestAnimationFrame(() => down.current?.focus());
    if (to === count - 1) requestAnimationFrame(() => up.current?.focus());
  };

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
          ref={up}
          icon={ArrowUp}
          label={t`Move up`}
          trailing={null}
          disabled={index === 0}
          onPress={() => move(index - 1)}
        />
        <CardRow
          ref={down}
          icon={ArrowDown}
          label={t`Move down`}
          trailing={null}
          disabled={position === count}
          onPress={() => move(index + 1)}
        />
      </Card>
      <Card>
        <CardRow icon={Pencil} label={t`Rename`} onPress={() => setRenaming(true)} />
        <CardRow icon={Trash} label={t`Delete`} trailing={null} destructive onPress={remove} />
      </Card>
    </Sheet>
  );
}
