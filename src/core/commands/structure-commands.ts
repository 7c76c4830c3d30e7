import { msg } from "@lingui/core/macro";
import {
  indent,
  moveAmongSiblings,
  outdent,
  setBranchCollapsed,
} from "@nested-list-notes/outline/commands/structure";
import type { Edit, EditContext } from "@nested-list-notes/outline/edit";
import type { ItemId, ParentId } from "@nested-list-notes/outline/model";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import ChevronsDownUp from "lucide-react-native/icons/chevrons-down-up";
import ChevronsUpDown from "lucide-react-native/icons/chevrons-up-down";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import FolderInput from "lucide-react-native/icons/folder-input";
import IndentDecrease from "lucide-react-native/icons/list-indent-decrease";
import IndentIncrease from "lucide-react-native/icons/list-indent-increase";
import Redo from "lucide-react-native/icons/redo-2";
import Trash from "lucide-react-native/icons/trash";
import Undo from "lucide-react-native/icons/undo-2";
import { openSheet } from "@/stores/sheet-store";
import { useZoom } from "@/stores/zoom-store";
import { canPerform, perform, redo, undo } from "../edits";
import { deleteBranch } from "../organising";
import { revealItem } from "../zoom";
import type { Command } from "./command";

type Behaviour = Pick<Command, "isEnabled" | "run">;

function onItem(run: (itemId: ItemId) => void): Behaviour {
  return {
    isEnabled: ({ itemId }) => itemId !== null,
    run: ({ itemId }) => itemId !== null && run(itemId),
  };
}

/** A move inside the zoom, which the view follows. */
function moving(
  move: (context: EditContext, id: ItemId, zoomId: ParentId) => Edit | null,
): Behaviour {
  const of = (id: ItemId) => (context: EditContext) => move(context, id, useZoom.getState().zoomId);
  return {
    ...onItem((id) => perform(of(id)) && revealItem(id)),
    isEnabled: ({ itemId }) => itemId !== null && canPerform(of(itemId)),
  };
}

function opening(name: "details" | "move"): Behaviour {
  return onItem((itemId) => openSheet({ name, itemId }));
}

function foldAll(collapsed: boolean): void {
  perform((context) => setBranchCollapsed(context, useZoom.getState().zoomId, collapsed));
}

export const structureCommands: Command[] = [
  {
    id: "outdent",
    label: msg`Outdent`,
    icon: IndentDecrease,
    shortcut: { key: "Tab", shift: true },
    places: ["toolbar", "menu"],
    ...moving(outdent),
  },
  {
    id: "indent",
    label: msg`Indent`,
    icon: IndentIncrease,
    shortcut: { key: "Tab" },
    places: ["toolbar", "menu"],
    ...moving(indent),
  },
  {
    id: "move-up",
    label: msg`Move up`,
    icon: ArrowUp,
    shortcut: { key: "ArrowUp", mod: true },
    places: ["menu"],
    ...moving((context, id, zoomId) => moveAmongSiblings(context, id, -1, zoomId)),
  },
  {
    id: "move-down",
    label: msg`Move down`,
    icon: ArrowDown,
    shortcut: { key: "ArrowDown", mod: true },
    places: ["menu"],
    ...moving((context, id, zoomId) => moveAmongSiblings(context, id, 1, zoomId)),
  },
  {
    id: "move",
    label: msg`Move to…`,
    icon: FolderInput,
    shortcut: { key: "k", mod: true },
    places: ["menu"],
    ...opening("move"),
  },
  {
    id: "details",
    label: msg`Details`,
    icon: Ellipsis,
    places: ["toolbar", "view"],
    ...opening("details"),
  },
  {
    id: "delete",
    label: msg`Delete`,
    icon: Trash,
    places: ["toolbar", "menu"],
    ...onItem(deleteBranch),
  },
  {
    id: "expand-all",
    label: msg`Expand all`,
    icon: ChevronsUpDown,
    places: ["view"],
    run: () => foldAll(false),
  },
  {
    id: "collapse-all",
    label: msg`Collapse all`,
    icon: ChevronsDownUp,
    places: ["view"],
    run: () => foldAll(true),
  },
  {
    id: "undo",
    label: msg`Undo`,
    icon: Undo,
    shortcut: { key: "z", mod: true },
    places: ["toolbar", "view"],
    run: undo,
  },
  {
    id: "redo",
    label: msg`Redo`,
    icon: Redo,
    shortcut: { key: "z", mod: true, shift: true },
    places: ["view"],
    run: redo,
  },
];
