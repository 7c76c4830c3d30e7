import { useLingui } from "@lingui/react/macro";
import { STYLES } from "@nested-list-notes/outline/rich-text/spans";
import Check from "lucide-react-native/icons/check";
import { useSyncExternalStore } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import type { Command } from "@/core/commands/command";
import { commandsAt } from "@/core/commands/table";
import { editedText, stopEditing } from "@/core/editing";
import { hasStyle } from "@/core/formatting";
import { useTree } from "@/hooks/use-tree";
import { useEditing } from "@/stores/editing-store";

const LEAST_WIDTH = 44;
/** The padding, the divider and the Done button. */
const BESIDE_COMMANDS = 8 + 1 + LEAST_WIDTH;

/** Where not all fit, the last in view is cut in half, which shows that the row scrolls. */
function buttonWidth(count: number, room: number): number {
  if (count * LEAST_WIDTH <= room) return LEAST_WIDTH;
  return room / (Math.round(room / LEAST_WIDTH) - 0.5);
}

/** Delete goes last, out of the way of a thumb that is after undo. */
function toolbarCommands(): Command[] {
  const all = commandsAt("toolbar");
  return [...all.filter(({ id }) => id !== "delete"), ...all.filter(({ id }) => id === "delete")];
}

const target = () => ({ itemId: useEditing.getState().itemId });

/** `read` depends on the tree and the selection, and the button redraws only when its answer changes. */
function useEditorFlag(read: () => boolean | undefined): boolean | undefined {
  useTree(read);
  return useSyncExternalStore(useEditing.subscribe, read);
}

function ToolbarButton({ command, width }: { command: Command; width: number }) {
  const { t } = useLingui();
  const style = STYLES.find((each) => each === command.id);
  const isEnabled = useEditorFlag(() => command.isEnabled?.(target()) ?? true);
  const isOn = useEditorFlag(() => {
    const text = style && editedText();
    return text ? hasStyle(text, style) : undefined;
  });
  return (
    <IconButton
      icon={command.icon}
      label={t(command.label)}
      disabled={!isEnabled}
      color="foreground"
      isOn={isOn}
      style={{ width }}
      onPress={() => command.run(target())}
    />
  );
}

/** Stands above the keyboard while a row is being edited. */
export function KeyboardToolbar() {
  const { t } = useLingui();
  const isEditing = useEditing((state) => state.itemId !== null);
  const room = useWindowDimensions().width - BESIDE_COMMANDS;
  if (!isEditing) return null;
  const commands = toolbarCommands();
  const width = buttonWidth(commands.length, room);
  return (
    <View role="toolbar" aria-label={t`Editing`} className="border-border border-t bg-card">
      <View className="max-w-full flex-row self-center px-1">
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          className="shrink grow-0"
        >
          {commands.map((command) => (
            <ToolbarButton key={command.id} command={command} width={width} />
          ))}
        </ScrollView>
        <View className="my-2.5 w-px bg-border" />
        <IconButton icon={Check} label={t`Done editing`} color="accent" onPress={stopEditing} />
      </View>
    </View>
  );
}
