// Plain elements, because react-native-web's View, Text and Pressable cost several times as much.

import type { MouseEvent, Ref } from "react";
import type { BoxProps, TapProps, WordsProps } from "./lean-props";

const CUT = { 1: "truncate", 2: "line-clamp-2 whitespace-pre-wrap break-words" };

const HANDLE = { "data-handle": "", onMouseDown: (event: MouseEvent) => event.preventDefault() };

export function Box({ className, style, children }: BoxProps) {
  return (
    <span className={`flex shrink-0 flex-col ${className}`} style={style}>
      {children}
    </span>
  );
}

export function Words({ className, lines, isDecorative, testID, children }: WordsProps) {
  return (
    <span
      dir={lines && "auto"}
      aria-hidden={isDecorative}
      data-testid={testID}
      className={lines ? `${CUT[lines]} ${className}` : className}
    >
      {children}
    </span>
  );
}

export function Tap(props: TapProps) {
  const { ref, className, style, label, checked, current, disabled, testID, onPress } = props;
  return (
    <button
      ref={ref as Ref<HTMLButtonElement>}
      type="button"
      {...(checked !== undefined && { role: "checkbox", "aria-checked": checked })}
      aria-label={label}
      aria-pressed={props.isOn}
      title={props.tooltip}
      aria-current={current || undefined}
      disabled={disabled}
      data-testid={testID}
      className={`flex shrink-0 select-none flex-col text-start enabled:cursor-pointer ${className}`}
      style={style}
      {...(props.isHandle && HANDLE)}
      onClick={() => onPress()}
    >
      {props.children}
    </button>
  );
}
