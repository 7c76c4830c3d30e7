// Reminders and widgets: what the user sees of the outline without looking at the app.

import { planReminders } from "@nested-list-notes/outline/reminders";
import type { Tree } from "@nested-list-notes/outline/tree";
import { AppState } from "react-native";
import { setAlarm } from "@/lib/clock";
import { notifications } from "@/lib/notifications";
import { useAccountStore } from "@/stores/account-store";
import { useGlances } from "@/stores/glance-store";
import { useSession } from "@/stores/session-store";
import { closeSheet } from "@/stores/sheet-store";
import { useTheme } from "@/stores/theme-store";
import { publishWidgets } from "@/widgets/publish";
import { whileAccountOpen } from "./follow-account";
import { itemLabel } from "./item-label";
import { checkPermission } from "./reminder-permission";
import { widgetTimeline } from "./widget-timeline";
import { zoomTo } from "./zoom";

/** How long edits must rest before the dated items are read again. */
const QUIET = 500;

let published = "";
let cancelAlarm = () => {};
let lastRefresh: Promise<unknown> = Promise.resolve();

async function refreshWidgets(tree: Tree | null): Promise<number> {
  const timeline = widgetTimeline(tree, Date.now(), useTheme.getState().theme);
  const [current, ...later] = timeline;
  // The system rations a widget's reloads, so it gets none that would change nothing.
  const content = JSON.stringify([{ ...current, from: 0 }, later]);
  if (content !== published) {
    useGlances.setState({ widget: current });
    await publishWidgets(timeline);
    published = content;
  }
  return later[0]?.from ?? Number.POSITIVE_INFINITY;
}

async function refreshReminders(tree: Tree | null): Promise<number> {
  const pending = await notifications.pending();
  if (!tree || (await checkPermission()) !== "granted") {
    await Promise.all(pending.map(({ itemId }) => notifications.cancel(itemId)));
    if (!tree) await notifications.dismissShown();
    return Number.POSITIVE_INFINITY;
  }
  const now = Date.now();
  const { cancel, schedule } = planReminders(tree, now, pending, (item) => itemLabel(tree, item));
  await Promise.all(cancel.map((itemId) => notifications.cancel(itemId)));
  // iOS refuses a time that passed while this ran, which must not cost the others theirs.
  await Promise.allSettled(
    schedule.map(({ itemId, at, title }) => notifications.schedule(itemId, at, title)),
  );
  return Math.min(...[...pending, ...schedule].map(({ at }) => at).filter((at) => at > now));
}

async function refresh(): Promise<void> {
  const { account, phase } = useAccountStore.getState();
  const isAway = useSession.getState().session === null || phase === "elsewhere";
  // While the account opens, what was scheduled before is still the best there is.
  if (!isAway && !account) return;
  const tree = isAway ? null : (account?.tree ?? null);
  const nextTimes = await Promise.all([refreshWidgets(tree), refreshReminders(tree)]);
  cancelAlarm();
  // A reminder that has fired makes room for the next, and the preview moves on with the widgets.
  if (tree) cancelAlarm = setAlarm(Math.min(...nextTimes), refreshGlances);
}

/** Brings reminders and widgets in line with the open account, or empties them if signed out. */
export function refreshGlances(): Promise<void> {
  const done = lastRefresh.then(refresh);
  lastRefresh = done.catch(() => {});
  return done;
}

/** Keeps them in line from now on. Returns the way to stop. */
export function startGlances(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refreshNow() {
    clearTimeout(timer);
    void refreshGlances();
  }
  function refreshOnceQuiet() {
    clearTimeout(timer);
    timer = setTimeout(refreshGlances, QUIET);
  }

  // Going to the background can't wait for quiet, and coming back can bring a new zone or permission.
  const appState = AppState.addEventListener("change", refreshNow);
  const stops = [
    whileAccountOpen(({ tree }) => tree.subscribe(refreshOnceQuiet)),
    useAccountStore.subscribe(refreshNow),
    useSession.subscribe(refreshNow),
    useTheme.subscribe(refreshOnceQuiet),
    useGlances.subscribe((now, before) => {
      if (before.permission !== null && now.permission !== before.permission) refreshNow();
    }),
    notifications.onTap((itemId) => {
      closeSheet();
      zoomTo(itemId);
    }),
  ];
  refreshNow();

  return () => {
    for (const stop of [...stops, cancelAlarm]) stop();
    appState.remove();
    clearTimeout(timer);
  };
}
