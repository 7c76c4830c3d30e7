import { setCollapsed } from "@nested-list-notes/outline/commands/structure";
import type { ItemId } from "@nested-list-notes/outline/model";
import type { KeyboardEvent } from "react";
import { startEditing } from "@/core/editing";
import { perform } from "@/core/edits";

/** The title and the mounted rows of the page that `line` is on. */
function linesAround(line: HTMLElement): HTMLElement[] {
  const page = line.closest("[data-scroller]") as HTMLElement;
  return [...page.querySelectorAll<HTMLElement>("h1, [role=treeitem]")];
}

function focusNeighbour(line: HTMLElement, by: -1 | 1): void {
  const lines = linesAround(line);
  const neighbour = lines[lines.indexOf(line) + by];
  neighbour?.focus({ preventScroll: true });
  neighbour?.scrollIntoView({ block: "nearest" });
}

/** Tab goes through this row's controls and then leaves the tree, which may have no end in reach. */
function skipOtherRows(row: HTMLElement): void {
  const others = linesAround(row).filter((line) => line !== row && line.role === "treeitem");
  const setSkipped = (inert: boolean) => {
    for (const other of others) other.inert = inert;
  };
  setSkipped(true);
  // The next key can come before a timer.
  addEventListener("focusout", () => setSkipped(false), { once: true });
  setTimeout(setSkipped, 0, false);
}

/** The keys of a row or a title that holds the browser's focus, and is not being edited. */
export function onRowKey(event: KeyboardEvent<HTMLElement>, itemId: ItemId, expanded?: boolean) {
  const { key, currentTarget: line, target } = event;
  const isTaken = (target as HTMLElement).isContentEditable;
  if (isTaken || event.altKey || event.ctrlKey || event.metaKey) return;
  if (key === "Tab" && line.role === "treeitem") return skipOtherRows(line);

  if (key === "Enter" && target === line) startEditing({ itemId, offset: Infinity });
  else if (key === "ArrowUp") focusNeighbour(line, -1);
  else if (key === "ArrowDown") focusNeighbour(line, 1);
  else if (expanded !== undefined && key === (expanded ? "ArrowLeft" : "ArrowRight")) {
    perform((context) => setCollapsed(context, itemId, expanded));
  } else return;
  event.preventDefault();
}
