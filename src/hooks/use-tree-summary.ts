import type { Tree } from "@nested-list-notes/outline/tree";
import { useMemo } from "react";
import { useTree } from "./use-tree";

function oncePerVersion<Value>(summarise: (tree: Tree) => Value): (tree: Tree) => Value {
  let last: { tree: Tree; version: number; value: Value } | undefined;
  return (tree) => {
    if (last?.tree !== tree || last.version !== tree.version) {
      last = { tree, version: tree.version, value: summarise(tree) };
    }
    return last.value;
  };
}

/** As `useTree`, for a value that is costly or built afresh. `summarise` must keep its identity. */
export function useTreeSummary<Value>(summarise: (tree: Tree) => Value): Value {
  return useTree(useMemo(() => oncePerVersion(summarise), [summarise]));
}
