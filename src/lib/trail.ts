import { Emitter } from "@nested-list-notes/outline/emitter";
import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";
import { BackHandler } from "react-native";
import { newId } from "./ids";
import type { TrailDirection, TrailStep } from "./trail-step";

const MAX_STEPS = 500;

/** The app's own scheme has no host, so all that follows it is the path. */
function pathOfLink(url: string): string {
  return `/${url.replace(/^(https?:\/\/[^/]*|[\w+.-]+:)\/*/, "").replace(/[?#].*/, "")}`;
}

/** The path of a link that the system has received and the app has not yet followed. */
function takeLink(): string | undefined {
  const url = getLinkingURL();
  clearInitialURL();
  return url === null ? undefined : pathOfLink(url);
}

let steps: TrailStep[] = [{ key: newId(), path: takeLink() ?? "/" }];
let index = 0;
const walks = new Emitter<TrailDirection>();

/** The history of a phone, which has no browser to keep it. */
export const trail = {
  /** Whether the first step was visited before, as after a browser's reload. */
  resumed: false,
  current: () => steps[index] as TrailStep,
  previousPath: (): string | undefined => steps[index - 1]?.path,
  canWalk: (by: TrailDirection) => index + by in steps,
  onWalk: walks.subscribe,

  push(path: string): void {
    steps = [...steps.slice(0, index + 1), { key: newId(), path }].slice(-MAX_STEPS);
    index = steps.length - 1;
  },

  replace(path: string): void {
    steps[index] = { key: newId(), path };
  },

  /** Answers whether there was a step to go to. */
  walk(by: TrailDirection): boolean {
    if (!trail.canWalk(by)) return false;
    index += by;
    walks.emit(by);
    return true;
  },

  /** Links that are opened while the app runs, and Android's back button. */
  listen({ onLink, onBack }: { onLink(path: string): void; onBack(): boolean }): () => void {
    // Android sends no event for a link that starts a new activity in a process that lived on.
    const waiting = takeLink();
    if (waiting) onLink(waiting);
    const links = addEventListener("url", ({ url }) => {
      clearInitialURL();
      onLink(pathOfLink(url));
    });
    const back = BackHandler.addEventListener("hardwareBackPress", onBack);
    return () => {
      links.remove();
      back.remove();
    };
  },
};
