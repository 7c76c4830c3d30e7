import { setCollapsed } from "@nested-list-notes/outline/commands/structure";
import type { ItemId } from "@nested-list-notes/outline/model";
import type { KeyboardEvent } from "react";
import { startEditing } from "@/core/editing";
import { perform } from "@/core/edits";

function focusNeighbour(row: Element, by: -1 | 1): void {
  const rows = [...document.querySelectorAll<HTMLElement>("[role=treeitem]")];
  const neighbour = rows[rows.indexOf(row as HTMLElement) + by];
  neighbour?.focus({ preventScroll: true });
  neighbour?.scrollIntoView({ block: "nearest" });
}

/** The keys of a row that has the browser's focus itself, and is not being edited. */
export function onRowKey(event: KeyboardEvent, itemId: ItemId, expanded?: boolean): void {
  const { key, currentTarget: row } = event;
  if (event.target !== row || event.altKey || event.ctrlKey || event.metaKey) return;
  if (key === "Enter") startEditing({ itemId, offset: Infinity });
  else if (key === "ArrowUp" || key === "ArrowDown")
    focusNeighbour(row, key === "ArrowUp" ? -1 : 1);
  else if (expanded !== undefined && key === (expanded ? "ArrowLeft" : "ArrowRight")) {
    perform((context) => setCollapsed(context, itemId, expanded));
  } else return;
  event.preventDefault();
}
