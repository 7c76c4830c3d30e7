import { msg } from "@lingui/core/macro";
import SquareCheck from "lucide-react-native/icons/square-check";
import { toggleTask } from "../tasks";
import type { Command } from "./command";

export const taskCommands: Command[] = [
  {
    id: "toggle-done",
    label: msg`Toggle done`,
    icon: SquareCheck,
    shortcut: { key: "Enter", mod: true },
    places: ["toolbar"],
    isEnabled: ({ itemId }) => itemId !== null,
    run: ({ itemId }) => itemId !== null && toggleTask(itemId),
  },
];
