// A large outline takes a while to load. Meanwhile its last page is drawn from a small record.

import { t } from "@lingui/core/macro";
import type { ItemId, ParentId, Tag } from "@nested-list-notes/outline/model";
import { Outline } from "@nested-list-notes/outline/outline";
import { pageExcerpt } from "@nested-list-notes/outline/page-excerpt";
import { decodeChunk, encodeChunk } from "@nested-list-notes/sync/store/chunk";
import { AppState } from "react-native";
import { readPreference, writePreference } from "@/lib/preferences";
import { type AccountAddress, storageName } from "@/lib/storage";
import { showToast } from "@/lib/toast";
import { isEarly, type OpenAccount, useAccountStore } from "@/stores/account-store";
import { useEditing } from "@/stores/editing-store";
import { useZoom } from "@/stores/zoom-store";
import { ZoomMemory } from "./zoom-memory";
import { saveVisit, startingVisit } from "./zoom-visits";

interface LastView {
  format: number;
  zoomId: ParentId;
  rowId: ItemId | null;
  chunk: string;
  tags: Tag[];
}

const FORMAT = 1;
/** A smaller outline loads in about the time that it takes to draw. */
const LEAST_ITEMS = 2000;
const IDLE_MS = 1000;

function keyOf(address: AccountAddress): string {
  return `${storageName(address)}-last-view`;
}

function storeLastView(address: AccountAddress, view: LastView | null): void {
  writePreference(keyOf(address), view, "cache");
}

function readExcerpt(address: AccountAddress, zoomId: ParentId, rowId: ItemId | null) {
  try {
    const view = readPreference<LastView>(keyOf(address), "cache");
    if (view?.format !== FORMAT || view.zoomId !== zoomId || view.rowId !== rowId) return null;
    const outline = new Outline();
    outline.tree.put(decodeChunk(view.chunk));
    outline.putExtras({ tags: view.tags });
    return zoomId === null || outline.tree.isLive(zoomId) ? outline : null;
  } catch {
    // The outline itself will be there in a moment.
    return null;
  }
}

/** Shows the page that this start leads to, if the record is of just that page and place. */
export function showEarlyView(address: AccountAddress): void {
  const { zoomId, place, isOnOutline } = startingVisit(new ZoomMemory(address.userId));
  const earlyOutline = isOnOutline && readExcerpt(address, zoomId, place?.rowId ?? null);
  if (!earlyOutline) return;
  useZoom.setState({ zoomId, arrival: { direction: "none", place } });
  useAccountStore.setState({ earlyOutline });
  // Back, forward or a link leads to a page that the record lacks.
  const stop = useZoom.subscribe(({ arrival }, before) => {
    if (arrival === before.arrival) return;
    stop();
    if (isEarly(useAccountStore.getState())) useAccountStore.setState({ earlyOutline: null });
  });
}

/** Answers whether a tap or a key must be turned down, and if so tells the user. */
export function refusesInput(): boolean {
  if (!isEarly(useAccountStore.getState())) return false;
  showToast({ text: t`Your outline was still opening. Please try that again.` });
  return true;
}

export function forgetLastView(address: AccountAddress): void {
  storeLastView(address, null);
}

function lastViewOf({ session, replica, outline, tree }: OpenAccount): LastView | null {
  if (tree.size < LEAST_ITEMS || !replica.status.filled) return null;
  saveVisit();
  const { zoomId = null, place } = new ZoomMemory(session.userId).latest ?? {};
  const rowId = place?.rowId ?? null;
  const items = (zoomId === null || tree.isLive(zoomId)) && pageExcerpt(tree, zoomId, rowId);
  if (!items) return null;
  const tagIds = new Set(items.flatMap((item) => item.tagIds));
  const tags = [...tagIds].flatMap((id) => outline.tags.get(id) ?? []);
  return { format: FORMAT, zoomId, rowId, chunk: encodeChunk(items), tags };
}

/**
 * Keeps the record true or absent: any change removes it at once, and it is written again when the
 * user pauses or leaves. Returns the way to stop.
 */
export function keepLastView(account: OpenAccount): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let mayBeStored = true;

  const write = () => {
    clearTimeout(timer);
    const view = lastViewOf(account);
    if (view || mayBeStored) storeLastView(account.session, view);
    mayBeStored = view !== null;
  };
  const writeLater = () => {
    clearTimeout(timer);
    // A phone may suspend the app as soon as a background sync ends.
    if (AppState.currentState === "background") timer = setTimeout(write);
    else timer = setTimeout(() => useEditing.getState().itemId === null && write(), IDLE_MS);
  };
  const outdate = () => {
    if (mayBeStored) forgetLastView(account.session);
    mayBeStored = false;
    writeLater();
  };

  writeLater();
  const leaving = AppState.addEventListener("change", (state) => state !== "active" && write());
  const stops = [
    account.tree.subscribe(outdate),
    account.outline.subscribe(outdate),
    useZoom.subscribe(writeLater),
    useEditing.subscribe(writeLater),
  ];
  return () => {
    clearTimeout(timer);
    leaving.remove();
    for (const stop of stops) stop();
  };
}
