import type { ReactNode, Ref } from "react";
import type { View } from "react-native";

type Sizes = Partial<Record<"left" | "width" | "height" | "minWidth" | "flexShrink", number>>;

export interface BoxProps {
  className: string;
  style?: Sizes;
  children?: ReactNode;
}

export interface WordsProps {
  className: string;
  /** Cuts the text short after this many lines. */
  lines?: 1 | 2;
  /** How far it follows a phone's text size. */
  maxFontScale?: number;
  /** Keeps it from screen readers. */
  isDecorative?: boolean;
  testID?: string;
  children: ReactNode;
}

export interface TapProps {
  ref?: Ref<View>;
  className: string;
  style?: Sizes;
  label?: string;
  /** Shows under a resting mouse. */
  tooltip?: string;
  /** Makes it a button that stays pressed. */
  isOn?: boolean;
  /** Makes it a checkbox. */
  checked?: boolean;
  /** Marks it as the chosen one of its kind, or as leading to the page that is open. */
  current?: boolean | "page";
  disabled?: boolean;
  /** A mouse can drag its row by it, and pressing it moves no focus. */
  isHandle?: boolean;
  testID?: string;
  onPress(): void;
  children: ReactNode;
}
