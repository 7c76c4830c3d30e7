import type { MessageDescriptor } from "@lingui/core";
import type { ItemId } from "@nested-list-notes/outline/model";
import type { LucideIcon } from "lucide-react-native";
import type { Shortcut } from "@/lib/key-press";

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
