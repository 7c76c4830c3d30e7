import type { MessageDescriptor } from "@lingui/core";
import type { ItemId } from "@nested-list-notes/outline/model";
import type { LucideIcon } from "lucide-react-native";

export interface Shortcut {
  /** As in `KeyboardEvent.key`, with letters in lower case. */
  key: string;
  /** ⌘ on Apple's platforms, Ctrl elsewhere. */
  mod?: boolean;
  shift?: boolean;
  alt?: boolean;
}

export interface CommandTarget {
  /** The item that is being edited, or whose menu is open. */
  itemId: ItemId | null;
}

export interface Command {
  id: string;
  label: MessageDescriptor;
  icon: LucideIcon;
  shortcut?: Shortcut;
  /** Where it is offered: above the keyboard, in an item's menu, or in the header's menu. */
  places?: readonly ("toolbar" | "menu" | "view")[];
  isEnabled?(target: CommandTarget): boolean;
  run(target: CommandTarget): void;
}
