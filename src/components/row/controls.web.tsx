// Plain elements: a zoom mounts a screenful of these, and `Pressable` costs several times as much.

import type { KeyboardEvent, MouseEvent } from "react";
import { startEditing } from "@/core/editing";
import type {
  InlineButtonProps,
  InlineLinkProps,
  InlineReferenceProps,
  InlineTextProps,
  RowButtonProps,
  RowFrameProps,
  ShapeProps,
} from "./control-props";

export function RowFrame(props: RowFrameProps) {
  const { itemId, label, level, expanded, className, indent, children } = props;
  const editOnReturn = (event: KeyboardEvent) => {
    if (event.key !== "Enter" || event.target !== event.currentTarget) return;
    event.preventDefault();
    startEditing({ itemId, offset: Infinity });
  };
  return (
    <div
      role="treeitem"
      aria-label={label}
      aria-level={level}
      aria-expanded={expanded}
      tabIndex={0}
      data-item-id={itemId}
      className={`group/row relative flex ${className}`}
      style={{ paddingLeft: indent }}
      onKeyDown={editOnReturn}
    >
      {children}
    </div>
  );
}

export function RowButton(props: RowButtonProps) {
  const { label, className, checked, isBullet, width, height, onPress, children } = props;
  return (
    <button
      type="button"
      {...(checked !== undefined && { role: "checkbox", "aria-checked": checked })}
      aria-label={label}
      data-bullet={isBullet ? "" : undefined}
      className={`group/button flex shrink-0 cursor-pointer select-none items-center justify-center ${className}`}
      style={{ width, height }}
      onClick={() => onPress()}
    >
      {children}
    </button>
  );
}

export function InlineLink({ className, href, children }: InlineLinkProps) {
  return (
    <a className={className} href={href} target="_blank" rel="noopener noreferrer">
      {children}
    </a>
  );
}

export function InlineText({ className, children }: InlineTextProps) {
  return <span className={className}>{children}</span>;
}

export function InlineReference({ id, className, onPress, children }: InlineReferenceProps) {
  const follow = (event: MouseEvent) => {
    if (!onPress || event.metaKey || event.ctrlKey) return;
    event.preventDefault();
    onPress();
  };
  return (
    <a data-ref={id} href={onPress && `/item/${id}`} className={className} onClick={follow}>
      {children}
    </a>
  );
}

export function Shape({ className, left, children }: ShapeProps) {
  return (
    <span className={`flex flex-col ${className}`} style={{ left }}>
      {children}
    </span>
  );
}

export function InlineButton({ label, className, onPress, children }: InlineButtonProps) {
  const pressByKey = (event: KeyboardEvent) => {
    if (event.key !== "Enter" && event.key !== " ") return;
    event.preventDefault();
    onPress();
  };
  return (
    // biome-ignore lint/a11y/useSemanticElements: a button would wrap differently from the same words in the editor
    <span
      role="button"
      tabIndex={0}
      aria-label={label}
      className={`cursor-pointer active:opacity-60 ${className}`}
      onClick={() => onPress()}
      onKeyDown={pressByKey}
    >
      {children}
    </span>
  );
}
