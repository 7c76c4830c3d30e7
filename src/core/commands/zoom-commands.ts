import { msg, t } from "@lingui/core/macro";
import type { ItemId } from "@nested-list-notes/outline/model";
import { setStringAsync } from "expo-clipboard";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Compass from "lucide-react-native/icons/compass";
import Link from "lucide-react-native/icons/link";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { zoomPath } from "@/lib/paths";
import { showToast } from "@/lib/toast";
import { trail } from "@/lib/trail";
import { openSheet } from "@/stores/sheet-store";
import { useZoom } from "@/stores/zoom-store";
import { currentAccount } from "../open-account";
import { zoomOut, zoomSibling, zoomTo, zoomToSibling } from "../zoom";
import type { Command } from "./command";

/** The server's address, because that opens on any device, with or without the app. */
async function copyLink(itemId: ItemId | null): Promise<void> {
  const link = currentAccount().session.serverUrl + zoomPath(itemId);
  const copied = await setStringAsync(link).catch(() => false);
  showToast(copied ? { text: t`Link copied` } : { text: t`Couldn't copy ${link}`, tone: "error" });
}

export const zoomCommands: Command[] = [
  {
    id: "zoom-in",
    label: msg`Zoom in`,
    icon: ZoomIn,
    shortcut: { key: ".", mod: true },
    places: ["menu"],
    isEnabled: ({ itemId }) => itemId !== null && itemId !== useZoom.getState().zoomId,
    run: ({ itemId }) => zoomTo(itemId, { keepEditing: true }),
  },
  {
    id: "zoom-out",
    label: msg`Zoom out`,
    icon: ZoomOut,
    shortcut: { key: ",", mod: true },
    isEnabled: () => useZoom.getState().zoomId !== null,
    run: () => zoomOut({ keepEditing: true }),
  },
  {
    id: "previous-sibling",
    label: msg`Previous sibling`,
    icon: ChevronUp,
    shortcut: { key: "ArrowUp", alt: true },
    isEnabled: () => zoomSibling(-1) !== undefined,
    run: () => zoomToSibling(-1),
  },
  {
    id: "next-sibling",
    label: msg`Next sibling`,
    icon: ChevronDown,
    shortcut: { key: "ArrowDown", alt: true },
    isEnabled: () => zoomSibling(1) !== undefined,
    run: () => zoomToSibling(1),
  },
  {
    id: "back",
    label: msg`Back`,
    icon: ArrowLeft,
    shortcut: { key: "[", mod: true },
    isEnabled: () => trail.canWalk(-1),
    run: () => trail.walk(-1),
  },
  {
    id: "forward",
    label: msg`Forward`,
    icon: ArrowRight,
    shortcut: { key: "]", mod: true },
    isEnabled: () => trail.canWalk(1),
    run: () => trail.walk(1),
  },
  {
    id: "jump",
    label: msg`Jump to`,
    icon: Compass,
    shortcut: { key: "j", mod: true },
    run: () => openSheet({ name: "jump" }),
  },
  {
    id: "copy-link",
    label: msg`Copy link`,
    icon: Link,
    places: ["menu", "view"],
    isEnabled: ({ itemId }) => itemId !== null,
    run: ({ itemId }) => copyLink(itemId),
  },
];
