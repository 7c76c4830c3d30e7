import { msg } from "@lingui/core/macro";
import Search from "lucide-react-native/icons/search";
import TextSearch from "lucide-react-native/icons/text-search";
import { useZoom } from "@/stores/zoom-store";
import { focusSearch } from "../search";
import type { Command } from "./command";

export const searchCommands: Command[] = [
  {
    id: "search",
    label: msg`Search`,
    icon: Search,
    shortcut: { key: "f", mod: true },
    run: () => focusSearch(null),
  },
  {
    id: "search-branch",
    label: msg`Search this branch`,
    icon: TextSearch,
    places: ["view"],
    isEnabled: () => useZoom.getState().zoomId !== null,
    run: () => focusSearch(useZoom.getState().zoomId),
  },
];
