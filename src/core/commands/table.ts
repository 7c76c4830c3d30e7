import type { Command } from "./command";
import { searchCommands } from "./search-commands";
import { structureCommands } from "./structure-commands";
import { taskCommands } from "./task-commands";
import { textCommands } from "./text-commands";
import { zoomCommands } from "./zoom-commands";

/** The one table behind the shortcuts, the toolbar, the menus and the screen-reader actions. */
export const commands: readonly Command[] = [
  ...structureCommands,
  ...taskCommands,
  ...textCommands,
  ...zoomCommands,
  ...searchCommands,
];

export function commandsAt(place: NonNullable<Command["places"]>[number]): Command[] {
  return commands.filter((command) => command.places?.includes(place));
}
