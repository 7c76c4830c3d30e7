import type { KeyboardEvent, MouseEvent } from "react";
import { zoomPath } from "@/lib/paths";
import type {
  InlineButtonProps,
  InlineLinkProps,
  InlineReferenceProps,
  RowFrameProps,
} from "./control-props";
import { onRowKey } from "./row-keys";
import { bulletMiddle, INDENT_STEP, indentOf } from "./row-metrics";

const GUIDES = `repeating-linear-gradient(to right, var(--border) 0 1px, transparent 0 ${INDENT_STEP}px)`;

/** The guides are a background, so that a deep row costs no more than a shallow one. */
function indentation(level: number) {
  return {
    paddingLeft: indentOf(level),
    backgroundImage: GUIDES,
    backgroundPositionX: bulletMiddle(0),
    backgroundSize: `${level * INDENT_STEP}px`,
    backgroundRepeat: "no-repeat",
  };
}

export function RowFrame(props: RowFrameProps) {
  const { itemId, label, level, expanded, className, indentLevel, shift, children } = props;
  return (
    <div
      role="treeitem"
      aria-label={label}
      aria-level={level}
      aria-expanded={expanded}
      tabIndex={0}
      data-item-id={itemId}
      className={`group/row flex ${className}`}
      style={{ ...indentation(indentLevel), translate: shift === 0 ? undefined : `${shift}px` }}
      onKeyDown={(event) => onRowKey(event, itemId, expanded)}
    >
      {children}
    </div>
  );
}

export function InlineLink({ className, href, children }: InlineLinkProps) {
  return (
    <a className={className} href={href} target="_blank" rel="noopener noreferrer">
      {children}
    </a>
  );
}

export function InlineReference({ id, className, onPress, children }: InlineReferenceProps) {
  const follow = (event: MouseEvent) => {
    if (!onPress || event.metaKey || event.ctrlKey) return;
    event.preventDefault();
    onPress();
  };
  return (
    <a data-ref={id} href={onPress && zoomPath(id)} className={className} onClick={follow}>
      {children}
    </a>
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
