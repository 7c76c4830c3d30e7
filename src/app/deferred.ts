// All that the outline's first paint can do without. On the web this is a second script.

import { config } from "zod";
import { AncestorsSheet } from "@/components/breadcrumb/ancestors-sheet";
import { LevelSheet } from "@/components/breadcrumb/level-sheet";
import { DetailsSheet } from "@/components/details/details-sheet";
import { MoveSheet } from "@/components/details/move-sheet";
import { LinkSheet } from "@/components/editor/link-sheet";
import { ReferenceSheet } from "@/components/editor/reference-sheet";
import { ViewSheet } from "@/components/outline/view-sheet";
import { JumpSheet } from "@/components/picker/jump-sheet";
import { SyncSheet } from "@/components/sync/sync-sheet";
import { accountScreens } from "./account/screens";
import { authScreens } from "./auth/screens";
import { SavedScreen } from "./search/saved-screen";
import { SearchScreen } from "./search/search-screen";
import { TagsScreen } from "./search/tags-screen";
import { PurchaseScreen } from "./settings/purchase-screen";
import { SettingsScreen } from "./settings/settings-screen";
import { ShortcutsScreen } from "./settings/shortcuts-screen";

// Otherwise zod tries `new Function`, which the content security policy reports.
config({ jitless: true });

export { Services } from "./services";

export const screens = {
  ...authScreens,
  ...accountScreens,
  Search: SearchScreen,
  Saved: SavedScreen,
  Tags: TagsScreen,
  Settings: SettingsScreen,
  Shortcuts: ShortcutsScreen,
  Purchase: PurchaseScreen,
};

export const sheets = {
  details: DetailsSheet,
  move: MoveSheet,
  jump: JumpSheet,
  ancestors: AncestorsSheet,
  level: LevelSheet,
  view: ViewSheet,
  reference: ReferenceSheet,
  link: LinkSheet,
  sync: SyncSheet,
};
