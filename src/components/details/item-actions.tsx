import { useLingui } from "@lingui/react/macro";
import type { ItemId } from "@nested-list-notes/outline/model";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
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

/** These stand at the top of the sheet, where they need no scrolling. */
const MAIN = ["move", "delete"];

function Action({ command, itemId, onChoose }: ItemActionsProps & { command: Command }) {
  const { t } = useLingui();
  const isEnabled = useTree(() => command.isEnabled?.({ itemId }) ?? true);
  const control = {
    icon: command.icon,
    label: t(command.label),
    disabled: !isEnabled,
    onPress() {
      onChoose();
      command.run({ itemId });
    },
  };
  if (!MAIN.includes(command.id)) return <CardRow trailing={null} {...control} />;
  const variant = command.id === "delete" ? "warning" : "secondary";
  return <Button variant={variant} className="grow" {...control} />;
}

function actions(props: ItemActionsProps, isMain: boolean) {
  return commandsAt("menu")
    .filter(({ id }) => MAIN.includes(id) === isMain)
    .map((command) => <Action key={command.id} command={command} {...props} />);
}

export function MainActions(props: ItemActionsProps) {
  return <View className="flex-row flex-wrap gap-3">{actions(props, true)}</View>;
}

/** The rest of the item's menu. */
export function OtherActions(props: ItemActionsProps) {
  return <Card>{actions(props, false)}</Card>;
}
