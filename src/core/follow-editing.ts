import type { Item } from "@nested-list-notes/outline/model";
import { diffText, offsetAfter } from "@nested-list-notes/outline/rich-text/diff";
import { flatText, parseContent } from "@nested-list-notes/outline/rich-text/spans";
import { useAccountStore } from "@/stores/account-store";
import { useEditing } from "@/stores/editing-store";
import { useSheets } from "@/stores/sheet-store";
import { useZoom } from "@/stores/zoom-store";
import { type EditedText, editedText, noteSelection, stopEditing } from "./editing";
import { whileAccountOpen } from "./follow-account";
import { isOnPage } from "./zoom-visits";

const TYPING_PAUSE_MS = 1000;

function isOffPage({ tree, item }: EditedText): boolean {
  return !isOnPage(tree, useZoom.getState().zoomId, item.id);
}

/** Keeps the selection beside the same words when something else has changed the text. */
function carrySelection(previous: Item, { spans }: EditedText): void {
  const { anchor, head } = useEditing.getState();
  const change = diffText(flatText(parseContent(previous.content)), flatText(spans));
  noteSelection(offsetAfter(change, anchor), offsetAfter(change, head));
}

/**
 * Calls `show` whenever the editor may have something else to show: once a command has finished,
 * and always before the next key. Editing stops when its row is deleted, folded away or moved out.
 */
export function followEditing(show: () => void): () => void {
  let seen: { item: Item; placements: number; structure: number } | null = null;
  let isDue = false;
  let isStopped = false;

  const catchUp = () => {
    const text = editedText();
    const { placements } = useEditing.getState();
    const structure = text?.tree.structureVersion ?? 0;
    if (!text || (structure !== seen?.structure && isOffPage(text))) stopEditing();
    else if (seen?.placements === placements && seen.item.content !== text.item.content) {
      carrySelection(seen.item, text);
    }
    seen = text && { item: text.item, placements, structure };
    isDue = false;
    if (!isStopped) show();
  };
  const schedule = () => {
    if (isDue || (!seen && useEditing.getState().itemId === null)) return;
    isDue = true;
    void Promise.resolve().then(catchUp);
  };

  const stops = [
    useEditing.subscribe(schedule),
    useSheets.subscribe(schedule),
    useAccountStore.subscribe(schedule),
    whileAccountOpen(({ tree }) => tree.subscribe(schedule)),
  ];
  schedule();
  return () => {
    isStopped = true;
    for (const stop of stops) stop();
  };
}

/** A pull could replace the text under a word that the keyboard is still composing. */
export function holdPullsUntilPause(): void {
  const release = useAccountStore.getState().account?.replica.holdPulls();
  if (release) setTimeout(release, TYPING_PAUSE_MS);
}
