import { useLingui } from "@lingui/react/macro";
import type { ItemId } from "@nested-list-notes/outline/model";
import { View } from "react-native";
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

export function MainActions(props: ItemActionsProps) {
  return (
    <View className="flex-row gap-3">
      {commandsAt("menu")
        .filter(({ id }) => MAIN.includes(id))
        .map((command) => (
          <View key={command.id} className="flex-1">
            <Card>
              <ActionRow command={command} {...props} />
            </Card>
          </View>
        ))}
    </View>
  );
}

/** The rest of the item's menu. */
export function OtherActions(props: ItemActionsProps) {
  return (
    <Card>
      {commandsAt("menu")
        .filter(({ id }) => !MAIN.includes(id))
        .map((command) => (
          <ActionRow key={command.id} command={command} {...props} />
        ))}
    </Card>
  );
}
