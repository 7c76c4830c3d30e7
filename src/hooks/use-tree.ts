import type { Item, ItemId } from "@nested-list-notes/outline/model";
import { Outline } from "@nested-list-notes/outline/outline";
import type { Tree } from "@nested-list-notes/outline/tree";
import { useSyncExternalStore } from "react";
import { shownOutline, useAccountStore } from "@/stores/account-store";

/** What a screen reads for the moment between the account's closing and its own unmounting. */
const EMPTY = new Outline();

function useOpenOutline(): Outline {
  return useAccountStore((state) => shownOutline(state) ?? EMPTY);
}

/**
 * Reads the tree, and renders again when the value changes. `select` runs after every edit and must
 * give the same value for the same tree: wrap one that builds a list in Zustand's `useShallow`.
 */
export function useTree<Value>(select: (tree: Tree) => Value): Value {
  const { tree } = useOpenOutline();
  return useSyncExternalStore(tree.subscribe, () => select(tree));
}

export function useItem(id: ItemId | null): Item | undefined {
  return useTree((tree) => (id === null ? undefined : tree.get(id)));
}

/** As `useTree`, for what lies beside the tree: tag colours and saved searches. */
export function useOutline<Value>(select: (outline: Outline) => Value): Value {
  const outline = useOpenOutline();
  return useSyncExternalStore(outline.subscribe, () => select(outline));
}
