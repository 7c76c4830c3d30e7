import { Emitter } from "./emitter";
import { compareOrder, type SavedSearch, type Tag, type Theme, type Versioned } from "./model";
import { Tree } from "./tree";

interface ThemeChoice extends Versioned {
  theme: Theme;
}

interface Extras {
  tags?: readonly Tag[];
  savedSearches?: readonly SavedSearch[];
  themeChoice?: ThemeChoice | null;
}

/** Everything that an account syncs: the tree, and the few small records beside it. */
export class Outline {
  readonly tree = new Tree();
  /** Only tags that were given a colour; the tags in use come from the tree. */
  readonly tags = new Map<string, Tag>();
  /** Deleted ones too. */
  readonly savedSearches = new Map<string, SavedSearch>();
  /** The live saved searches in the user's order; a new list after each change. */
  orderedSearches: readonly SavedSearch[] = [];
  themeChoice: ThemeChoice | null = null;

  private readonly events = new Emitter();
  /** Hears of everything but the tree, which has its own listeners. */
  readonly subscribe = this.events.subscribe;

  putExtras({ tags = [], savedSearches = [], themeChoice }: Extras): void {
    if (tags.length + savedSearches.length === 0 && !themeChoice) return;
    for (const tag of tags) this.tags.set(tag.id, tag);
    for (const search of savedSearches) this.savedSearches.set(search.id, search);
    if (savedSearches.length > 0) {
      this.orderedSearches = [...this.savedSearches.values()]
        .filter((search) => !search.deleted)
        .sort(compareOrder);
    }
    if (themeChoice) this.themeChoice = themeChoice;
    this.events.emit();
  }
}
