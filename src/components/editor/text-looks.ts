import type { Item } from "@nested-list-notes/outline/model";
import { hasMouse } from "@/lib/pointer";

export type TextVariant = "row" | "title";

export interface EditableTextProps {
  item: Item;
  variant: TextVariant;
  /** A row's place in the view, for screen readers. */
  level?: number;
  expanded?: boolean;
}

const TYPE = { row: "text-base", title: "text-2xl font-semibold" };

/** Brings one line up to the height of a row's buttons. */
export const TEXT_PADDING = hasMouse
  ? { row: "py-1", title: "" }
  : { row: "py-2.5", title: "py-1.5" };

export function textClasses(variant: TextVariant, { kind, done }: Item): string {
  const tone = kind === "task" && done ? "text-muted-foreground line-through" : "text-foreground";
  return `font-sans ${TYPE[variant]} ${tone}`;
}
