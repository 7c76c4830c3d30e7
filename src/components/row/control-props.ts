import type { ItemId } from "@nested-list-notes/outline/model";
import type { ReactNode } from "react";

export interface RowFrameProps {
  itemId: ItemId;
  label: string;
  /** 1 for the top rows of the view. */
  level: number;
  /** Undefined for an item without children. */
  expanded: boolean | undefined;
  className: string;
  /** How many steps it is indented, each with a line down from that ancestor's bullet. */
  indentLevel: number;
  /** How far a swipe or a shake has moved it sideways. */
  shift: number;
  children: ReactNode;
}

export interface InlineLinkProps extends InlineTextProps {
  href: string;
}

interface InlineTextProps {
  className: string;
  children: string;
}

export interface InlineReferenceProps extends InlineTextProps {
  id: ItemId;
  /** Missing when the target is gone. */
  onPress?(): void;
}

export interface InlineButtonProps extends InlineTextProps {
  label: string;
  onPress(): void;
}
