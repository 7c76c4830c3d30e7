import type { ItemId, ParentId } from "@nested-list-notes/outline/model";
import { rowFor } from "@nested-list-notes/outline/visible-rows";
import { showTab } from "@/lib/navigation";
import { zoomPath } from "@/lib/paths";
import { trail } from "@/lib/trail";
import { useAccountStore } from "@/stores/account-store";
import { useZoom } from "@/stores/zoom-store";
import { currentCaret, startEditing, stopEditing } from "./editing";
import { arrive, directionTo, isOnPage, lastPlaceIn, rememberVisit } from "./zoom-visits";

interface ZoomOptions {
  /** Keeps the editor open, as a key does. A tap closes it. */
  keepEditing?: boolean;
  /** The item to bring on screen. Zooming out shows the one that it came from. */
  showId?: ItemId;
}

/** Shows `id` and all below it, from any screen. `null` is Root. */
export function zoomTo(id: ParentId, { keepEditing, showId }: ZoomOptions = {}): void {
  const tree = useAccountStore.getState().account?.tree;
  rememberVisit();

  const direction = tree ? directionTo(tree, id) : "none";
  const shownId = showId ?? (direction === "out" ? useZoom.getState().zoomId : null);
  const markId = tree && shownId !== null ? rowFor(tree, id, shownId)?.id : undefined;
  const caret = currentCaret();
  if (!tree || !caret || !keepEditing) stopEditing();
  else if (isOnPage(tree, id, caret.itemId)) startEditing(caret);
  else if (markId ?? id) startEditing({ itemId: (markId ?? id) as ItemId, offset: Infinity });
  else stopEditing();

  if (trail.current().path !== zoomPath(id)) trail.push(zoomPath(id));
  arrive(id, { direction, markId, place: markId === undefined ? undefined : lastPlaceIn(id) });
  showTab("Outline");
}

export function zoomOut(options?: ZoomOptions): void {
  const { zoomId } = useZoom.getState();
  if (zoomId === null) return;
  zoomTo(useAccountStore.getState().account?.tree.get(zoomId)?.parentId ?? null, options);
}

/** The item before or after the zoomed one, if it has such a sibling. */
export function zoomSibling(by: -1 | 1): ItemId | undefined {
  const { zoomId } = useZoom.getState();
  const tree = useAccountStore.getState().account?.tree;
  const item = tree?.getLive(zoomId);
  return item && tree?.childrenOf(item.parentId)[tree.indexOf(item) + by]?.item.id;
}

export function zoomToSibling(by: -1 | 1): void {
  const id = zoomSibling(by);
  if (id !== undefined) zoomTo(id, { keepEditing: true });
}

/** Brings an item into view: by scrolling if it is on this page, and otherwise at its parent. */
export function revealItem(id: ItemId): void {
  const tree = useAccountStore.getState().account?.tree;
  if (!tree?.isLive(id)) return;
  const { zoomId, viewport } = useZoom.getState();
  if (isOnPage(tree, zoomId, id)) viewport?.reveal(id);
  else zoomTo(tree.get(id)?.parentId ?? null, { keepEditing: true, showId: id });
}
