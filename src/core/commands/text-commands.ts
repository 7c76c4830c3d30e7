import { msg } from "@lingui/core/macro";
import type { Style } from "@nested-list-notes/outline/rich-text/spans";
import Bold from "lucide-react-native/icons/bold";
import Brackets from "lucide-react-native/icons/brackets";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Code from "lucide-react-native/icons/code";
import Italic from "lucide-react-native/icons/italic";
import Link from "lucide-react-native/icons/link";
import Strikethrough from "lucide-react-native/icons/strikethrough";
import { Platform } from "react-native";
import { useEditing } from "@/stores/editing-store";
import { openSheet } from "@/stores/sheet-store";
import { liveEditedText } from "../editing";
import { toggleStyle } from "../formatting";
import { moveToRow } from "../typing";
import type { Command } from "./command";

const inEditor = {
  places: ["toolbar"],
  isEnabled: () => useEditing.getState().itemId !== null,
} as const;

/** A browser's editor takes these keys itself, since it knows which line the caret is on. */
const onPhones = (key: string) => (Platform.OS === "web" ? undefined : { key });

/** Its id is the style's name, by which the toolbar shows it as on or off. */
function styleCommand(id: Style, looks: Pick<Command, "label" | "icon" | "shortcut">): Command {
  return { id, ...looks, ...inEditor, run: () => toggleStyle(id) };
}

export const textCommands: Command[] = [
  styleCommand("bold", { label: msg`Bold`, icon: Bold, shortcut: { key: "b", mod: true } }),
  styleCommand("italic", { label: msg`Italic`, icon: Italic, shortcut: { key: "i", mod: true } }),
  styleCommand("strike", {
    label: msg`Strikethrough`,
    icon: Strikethrough,
    shortcut: { key: "x", mod: true, shift: true },
  }),
  styleCommand("code", { label: msg`Code`, icon: Code, shortcut: { key: "e", mod: true } }),
  {
    id: "link",
    label: msg`Link`,
    icon: Link,
    shortcut: { key: "k", mod: true, shift: true },
    ...inEditor,
    run: () => liveEditedText() && openSheet({ name: "link" }),
  },
  {
    id: "reference",
    label: msg`Refer to an item`,
    icon: Brackets,
    ...inEditor,
    run: () => openSheet({ name: "reference", from: liveEditedText()?.range.start ?? 0 }),
  },
  {
    id: "previous-row",
    label: msg`Edit the row above`,
    icon: ChevronUp,
    shortcut: onPhones("ArrowUp"),
    ...inEditor,
    run: () => moveToRow(-1),
  },
  {
    id: "next-row",
    label: msg`Edit the row below`,
    icon: ChevronDown,
    shortcut: onPhones("ArrowDown"),
    ...inEditor,
    run: () => moveToRow(1, Infinity),
  },
];
