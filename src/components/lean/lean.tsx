// View, Text and Pressable for what a zoom or a key draws by the screenful. See the web twin for why.

import { Pressable, Text, View } from "react-native";
import type { BoxProps, TapProps, WordsProps } from "./lean-props";

export function Box({ label, ...props }: BoxProps) {
  const picture = label !== undefined && ({ accessible: true, role: "img" } as const);
  return <View {...props} {...picture} aria-label={label} />;
}

export function Words({ lines, maxFontScale, isDecorative, ...props }: WordsProps) {
  return (
    <Text
      {...props}
      aria-hidden={isDecorative}
      numberOfLines={lines}
      maxFontSizeMultiplier={maxFontScale}
    />
  );
}

export function Tap({ label, checked, isCurrent, isHandle: _, ...props }: TapProps) {
  return (
    <Pressable
      {...props}
      role={checked === undefined ? "button" : "checkbox"}
      aria-label={label}
      aria-checked={checked}
      aria-selected={isCurrent}
    />
  );
}
