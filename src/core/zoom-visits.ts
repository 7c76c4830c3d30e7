import { t } from "@lingui/core/macro";
import type { ItemId, ParentId } from "@nested-list-notes/outline/model";
import type { Tree } from "@nested-list-notes/outline/tree";
import { hasRow } from "@nested-list-notes/outline/visible-rows";
import { destinationOf, zoomPath } from "@/lib/paths";
import { showToast } from "@/lib/toast";
import { trail } from "@/lib/trail";
import { type OpenAccount, useAccountStore } from "@/stores/account-store";
import { type Arrival, useZoom } from "@/stores/zoom-store";
import { currentCaret, startEditing, stopEditing } from "./editing";
import { whileAccountOpen } from "./follow-account";
import { type Visit, ZoomMemory } from "./zoom-memory";

const MAX_RECENT = 20;
const MAX_REMEMBERED_ANCESTORS = 100;

/** Set while an account is open. */
let open: { tree: Tree; memory: ZoomMemory } | null = null;
/** The step of the history that the outline shows, also while another tab is in front. */
let shownKey = "";
/** Whether "/" stands for the last zoom, as at a start. After a reload or a zoom it is Root. */
let reopensLast = !trail.resumed;

/** Whether the item is on the page of `zoomId`, as its title or as a row. */
export function isOnPage(tree: Tree, zoomId: ParentId, id: ItemId): boolean {
  return id === zoomId ? tree.isLive(id) : hasRow(tree, zoomId, id);
}

/** Unlike "not live", this is false for an item that has not arrived, or whose parent has not. */
export function isDeleted(tree: Tree, id: ParentId): boolean {
  return id !== null && !tree.isLive(id) && tree.pathTo(id).some((item) => item.deleted);
}

export function directionTo(tree: Tree, zoomId: ParentId): Arrival["direction"] {
  const from = useZoom.getState().zoomId;
  if (from === zoomId) return "none";
  if (tree.contains(zoomId, from)) return "out";
  const [a, b] = [from, zoomId].map((id) => (id === null ? undefined : tree.get(id)));
  if (!a || !b || a.parentId !== b.parentId) return "in";
  return tree.indexOf(b) < tree.indexOf(a) ? "previous" : "next";
}

export function lastPlaceIn(zoomId: ParentId) {
  return open?.memory.lastPlaceIn(zoomId);
}

/** A link that led nowhere is no place to come back to. */
function note(visit: Omit<Visit, "key">): void {
  const exists = visit.zoomId === null || open?.tree.isLive(visit.zoomId);
  if (exists) open?.memory.note({ ...visit, key: shownKey });
}

/** Notes the scroll position and the caret, for back, forward and the next start. */
export function rememberVisit(): void {
  const { zoomId, arrival, viewport } = useZoom.getState();
  const place = viewport ? viewport.place() : arrival.place;
  note({ zoomId, place, caret: currentCaret() ?? undefined });
}

/** As `rememberVisit`, without the delay: the app may not run again. */
export function saveVisit(): void {
  rememberVisit();
  open?.memory.save();
}

/** Shows `zoomId` for the history's current step. */
export function arrive(zoomId: ParentId, arrival: Arrival): void {
  reopensLast = false;
  shownKey = trail.current().key;
  useZoom.setState(({ recentIds }) => ({
    zoomId,
    arrival,
    recentIds:
      zoomId === null
        ? recentIds
        : [zoomId, ...recentIds.filter((id) => id !== zoomId)].slice(0, MAX_RECENT),
  }));
  note({ zoomId, place: arrival.place });
  followTree();
}

/** Shows the history's current step as it was left. */
export function revisit(zoomId: ParentId): void {
  rememberVisit();
  const { place, caret } = open?.memory.at(trail.current().key) ?? {};
  const tree = open?.tree;
  if (tree && caret && isOnPage(tree, zoomId, caret.itemId)) startEditing(caret);
  else stopEditing();
  arrive(zoomId, { direction: tree ? directionTo(tree, zoomId) : "none", place });
}

/** Makes the current step the one that the outline shows, when its tab is chosen again. */
export function adoptStep(): void {
  rememberVisit();
  shownKey = trail.current().key;
}

function showsOutline(): boolean {
  return destinationOf(trail.current().path)?.screen === "Outline";
}

/** Keeps the zoom on a living item, whoever deletes it. */
function followTree(): void {
  const { zoomId } = useZoom.getState();
  if (!open || zoomId === null) return;
  const { tree, memory } = open;

  if (tree.isLive(zoomId)) {
    const ids: ItemId[] = [];
    let node = tree.node(zoomId)?.parent;
    for (; node && ids.length < MAX_REMEMBERED_ANCESTORS; node = node.parent)
      ids.push(node.item.id);
    // The item itself comes first, so that a top-level one is known to have been here.
    memory.ancestorIds = [zoomId, ...ids];
    return;
  }

  const wasErased = !tree.get(zoomId) && memory.ancestorIds[0] === zoomId && isFilled();
  if (!wasErased && !isDeleted(tree, zoomId)) return;
  const upwards = wasErased
    ? memory.ancestorIds
    : tree
        .pathTo(zoomId)
        .map(({ id }) => id)
        .reverse();
  const landing = upwards.find((id) => tree.isLive(id)) ?? null;
  stopEditing();
  if (showsOutline()) trail.replace(zoomPath(landing));
  arrive(landing, { direction: "out", place: memory.lastPlaceIn(landing) });
  showToast({ text: t`The item that you were in has been deleted.` });
}

function isFilled(): boolean {
  return useAccountStore.getState().account?.replica.status.filled ?? false;
}

/** The page and place at which an account opens: what the address asks for, or else its last. */
export function startingVisit(memory: ZoomMemory) {
  const asked = destinationOf(trail.current().path);
  const last = memory.latest;
  const isOnOutline = asked?.screen === "Outline";
  const isAsked = isOnOutline && (asked.zoomId !== null || !reopensLast);
  const zoomId = isAsked ? asked.zoomId : (last?.zoomId ?? null);
  const visit = memory.at(trail.current().key) ?? (last?.zoomId === zoomId ? last : undefined);
  return { zoomId, place: visit?.place, isOnOutline };
}

function enter({ session, tree, replica }: OpenAccount): () => void {
  const memory = new ZoomMemory(session.userId);
  open = { tree, memory };

  const { zoomId, place, isOnOutline } = startingVisit(memory);
  if (isOnOutline && trail.current().path !== zoomPath(zoomId)) trail.replace(zoomPath(zoomId));
  useZoom.setState({ recentIds: memory.storedRecentIds });
  // A list that is there already shows the early view, which the user may have scrolled.
  arrive(zoomId, { direction: "none", place: useZoom.getState().viewport?.place() ?? place });

  const stopTree = tree.subscribe(({ structural }) => structural && followTree());
  const stopStatus = replica.subscribe(followTree);
  return () => {
    stopTree();
    stopStatus();
    saveVisit();
    open = null;
    useZoom.setState({ zoomId: null, arrival: { direction: "none" }, recentIds: [] });
  };
}

/** After a sign-out the history is no longer this user's, so the next one opens where they left. */
export function forgetRequestedZoom(): void {
  reopensLast = true;
}

/** Gives each account that opens its starting visit. */
export function followAccounts(): void {
  whileAccountOpen(enter);
}
