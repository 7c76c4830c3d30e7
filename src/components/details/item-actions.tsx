import { useLingui } from "@lingui/react/macro";
import type { ItemId } from "@nested-list-notes/outline/model";
import { Card } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import type { Command } from "@/core/commands/command";
import { commandsAt } from "@/core/commands/table";
import { useTree } from "@/hooks/use-tree";

interface ItemActionsProps {
  itemId: ItemId;
  /** Called before a command runs, so that the command may open a sheet of its own. */
  onChoose(): void;
}

function ActionRow({ command, itemId, onChoose }: ItemActionsProps & { command: Command }) {
  const { t } = useLingui();
  const isEnabled = useTree(() => command.isEnabled?.({ itemId }) ?? true);
  return (
    <CardRow
      icon={command.icon}
      label={t(command.label)}
      trailing={null}
      destructive={command.id === "delete"}
      disabled={!isEnabled}
      onPress={() => {
        onChoose();
        command.run({ itemId });
      }}
    />
  );
}

/** The item's menu, with Delete set apart at the end. */
export function ItemActions(props: ItemActionsProps) {
  const rows = (isDelete: boolean) =>
    commandsAt("menu")
      .filter(({ id }) => (id === "delete") === isDelete)
      .map((command) => <ActionRow key={command.id} command={command} {...props} />);
  return (
    <>
      <Card>{rows(false)}</Card>
      <Card>{rows(true)}</Card>
    </>
  );
}
