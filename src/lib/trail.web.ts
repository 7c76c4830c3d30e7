import { Emitter } from "@nested-list-notes/outline/emitter";
import { newId } from "./ids";
import type { TrailDirection, TrailStep } from "./trail-step";

interface Entry extends TrailStep {
  index: number;
  previousPath?: string;
}

/** A browser doesn't tell whether forward leads anywhere, so the tab remembers. */
const LAST_INDEX = "last-history-index";

const resumed = history.state?.key !== undefined;
let entry: Entry = history.state;
/** Where the walks under way will end. A browser reports each one later. */
let heading = entry?.index;
let last = resumed ? Number(sessionStorage.getItem(LAST_INDEX)) : 0;
const walks = new Emitter<TrailDirection>();

function write(method: "pushState" | "replaceState", fields: Omit<Entry, "key">): void {
  entry = { ...fields, key: newId() };
  heading = entry.index;
  try {
    history[method](entry, "", entry.path === location.pathname ? undefined : entry.path);
    sessionStorage.setItem(LAST_INDEX, String(last));
  } catch {
    // Safari refuses more than 100 entries in 10 s. A held key must still move the view.
  }
}

if (!resumed) write("replaceState", { path: location.pathname, index: 0 });

addEventListener("popstate", ({ state }) => {
  const from = entry.index;
  if (state?.key !== undefined) {
    entry = state;
    heading = entry.index;
  } else {
    // The user typed a #fragment, which makes an entry of its own.
    last = from + 1;
    write("replaceState", { path: location.pathname, index: last });
  }
  walks.emit(entry.index < from ? -1 : 1);
});

export const trail = {
  resumed,
  current: (): TrailStep => entry,
  previousPath: () => entry.previousPath,
  canWalk: (by: TrailDirection) => heading + by >= 0 && heading + by <= last,
  onWalk: walks.subscribe,

  push(path: string): void {
    last = entry.index + 1;
    write("pushState", { path, index: last, previousPath: entry.path });
  },

  replace(path: string): void {
    write("replaceState", { ...entry, path });
  },

  walk(by: TrailDirection): boolean {
    if (!trail.canWalk(by)) return false;
    heading += by;
    history.go(by);
    return true;
  },

  /** A link loads the page anew, and the back button is a walk. */
  listen: () => () => {},
};
