import { AUTH_PATHS } from "@/lib/account-routes";
import { navigationRef, showTab } from "@/lib/navigation";
import {
  type Destination,
  destinationOf,
  type ScreenName,
  screenPath,
  TAB_PATHS,
  zoomPath,
} from "@/lib/paths";
import { trail } from "@/lib/trail";
import type { TrailDirection } from "@/lib/trail-step";
import { useAccountStore } from "@/stores/account-store";
import { closeSheet } from "@/stores/sheet-store";
import { useZoom } from "@/stores/zoom-store";
import { stopEditing } from "./editing";
import { zoomTo } from "./zoom";
import {
  adoptStep,
  followAccounts,
  forgetRequestedZoom,
  isDeleted,
  rememberVisit,
  revisit,
} from "./zoom-visits";

// React Navigation's own linking makes a history entry only for a new screen. Zooms are steps within
// one screen, so the history is kept here, and the navigators follow it and report to it.

const FIRST_AUTH_SCREEN = Object.keys(AUTH_PATHS)[0] as ScreenName;

/** The navigators' state when they last reported. */
let seen = { signedIn: false, screen: "", depth: 0 };
/** Where a link leads once the user has signed in. */
let afterSignIn = "/";

function navigatorsNow(): typeof seen {
  const root = navigationRef.getRootState();
  return {
    signedIn: root?.routeNames.includes("Tabs") ?? false,
    screen: navigationRef.getCurrentRoute()?.name ?? "",
    depth: root?.index ?? 0,
  };
}

function currentDestination(): Destination {
  const destination = destinationOf(trail.current().path);
  if (!destination) trail.replace("/");
  return destination ?? { screen: "Outline", zoomId: null };
}

function showScreen(screen: Destination["screen"]): void {
  if (screen === "Outline" || screen in TAB_PATHS) showTab(screen as "Outline");
  else if (navigatorsNow().screen !== screen) {
    navigationRef.navigate(screen as "Tags", undefined, { pop: true });
  }
}

/** Brings the navigators to the history's current step, or as near as signing in allows. */
function showStep(): void {
  const { signedIn } = navigatorsNow();
  if (signedIn && currentDestination().screen in AUTH_PATHS) leaveSignIn();
  const { screen } = currentDestination();
  if (signedIn || screen in AUTH_PATHS) showScreen(screen);
  else {
    // The address stays as it is, so that a reload of Sign-in still leads to the link.
    afterSignIn = trail.current().path;
    showScreen(FIRST_AUTH_SCREEN);
  }
}

function leaveSignIn(): void {
  const { zoomId } = useZoom.getState();
  trail.replace(afterSignIn === "/" ? zoomPath(zoomId) : afterSignIn);
  afterSignIn = "/";
  const destination = currentDestination();
  if (destination.screen !== "Outline") return;
  if (destination.zoomId === zoomId) adoptStep();
  else revisit(destination.zoomId);
}

function onWalk(by: TrailDirection): void {
  if (!navigationRef.isReady()) return;
  const destination = currentDestination();
  const { signedIn, screen } = navigatorsNow();
  const tree = useAccountStore.getState().account?.tree;
  const isDeadEnd =
    destination.screen === "Outline"
      ? tree !== undefined && isDeleted(tree, destination.zoomId)
      : signedIn && destination.screen in AUTH_PATHS;
  if (isDeadEnd && trail.walk(by)) return;

  closeSheet();
  if (screen === "Outline" && destination.screen !== "Outline") leaveOutline();
  showStep();
  const shown = currentDestination();
  if (signedIn && shown.screen === "Outline") revisit(shown.zoomId);
}

function leaveOutline(): void {
  rememberVisit();
  stopEditing();
}

function onLink(path: string): void {
  const destination = destinationOf(path);
  // Other links, such as the reply of a sign-in provider, have listeners of their own.
  if (!destination || path === "/") return;
  closeSheet();
  if (destination.screen === "Outline" && navigatorsNow().signedIn) zoomTo(destination.zoomId);
  else {
    trail.push(path);
    showStep();
  }
}

/** Screens that lie over the tabs are the stack's to close. */
function onBack(): boolean {
  const { signedIn, depth } = navigatorsNow();
  if (!signedIn || depth > 0) return false;
  if (trail.walk(-1)) return true;
  if (currentDestination().screen === "Outline") return false;
  trail.replace(zoomPath(useZoom.getState().zoomId));
  showStep();
  return true;
}

function onStateChange(): void {
  const before = seen;
  seen = navigatorsNow();
  if (seen.signedIn === before.signedIn) {
    // "Tabs" has the focus while the account opens, before any tab is mounted.
    if (seen.screen !== before.screen && seen.screen !== "Tabs") {
      recordScreen(seen.screen as Destination["screen"], seen.depth < before.depth);
    }
  } else if (seen.signedIn) showStep();
  else {
    afterSignIn = "/";
    forgetRequestedZoom();
    trail.replace(screenPath(FIRST_AUTH_SCREEN));
  }
}

/** Makes a step of a change of screen that the history did not ask for. */
function recordScreen(screen: Destination["screen"], closedOne: boolean): void {
  const expected = currentDestination().screen;
  if (screen === expected) return;
  if (screen === FIRST_AUTH_SCREEN && !(expected in AUTH_PATHS)) return;

  if (expected === "Outline") leaveOutline();
  const path = screen === "Outline" ? zoomPath(useZoom.getState().zoomId) : screenPath(screen);
  if (!closedOne) trail.push(path);
  else if (!isStepBack(screen) || !trail.walk(-1)) trail.replace(path);
  else return;
  if (screen === "Outline") adoptStep();
}

function isStepBack(screen: Destination["screen"]): boolean {
  const previous = trail.previousPath();
  if (previous === undefined) return false;
  // Sign-in stands in for whichever address it guards.
  return screen === FIRST_AUTH_SCREEN || destinationOf(previous)?.screen === screen;
}

let stopListening: (() => void) | undefined;

function onReady(): void {
  stopListening?.();
  seen = navigatorsNow();
  showStep();
  stopListening = trail.listen({ onLink, onBack });
}

trail.onWalk(onWalk);
followAccounts();

/** Props for the NavigationContainer. */
export const linking = { onReady, onStateChange };
