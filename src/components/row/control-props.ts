import type { ItemId } from "@nested-list-notes/outline/model";
import type { ReactNode } from "react";

export interface RowButtonProps {
  label: string;
  className: string;
  /** Makes it a checkbox. */
  checked?: boolean;
  isBullet?: boolean;
  width?: number;
  height?: number;
  onPress(): void;
  children: ReactNode;
}

export interface RowFrameProps {
  itemId: ItemId;
  label: string;
  /** 1 for the top rows of the view. */
  level: number;
  /** Undefined for an item without children. */
  expanded: boolean | undefined;
  className: string;
  indent: number;
  children: ReactNode;
}

export interface InlineLinkProps extends InlineTextProps {
  href: string;
}

export interface InlineTextProps {
  className: string;
  children: string;
}

export interface InlineReferenceProps extends InlineTextProps {
  id: ItemId;
  /** Missing when the target is gone. */
  onPress?(): void;
}

/** A box that is only there to be seen. */
export interface ShapeProps {
  className: string;
  left?: number;
  children?: ReactNode;
}

export interface InlineButtonProps extends InlineTextProps {
  label: string;
  onPress(): void;
}
