// View, Text and Pressable for what a zoom or a key draws by the screenful. See the web twin for why.

import { Pressable, Text, View } from "react-native";
import type { BoxProps, TapProps, WordsProps } from "./lean-props";

export function Box(props: BoxProps) {
  return <View {...props} />;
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

export function Tap({ label, checked, current, isOn, isHandle, tooltip, ...props }: TapProps) {
  return (
    <Pressable
      {...props}
      role={checked === undefined ? "button" : "checkbox"}
      aria-label={label}
      aria-checked={checked}
      aria-selected={Boolean(current || isOn)}
    />
  );
}
