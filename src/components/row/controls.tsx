import { Linking, Pressable, Text, View } from "react-native";
import type {
  InlineButtonProps,
  InlineLinkProps,
  InlineReferenceProps,
  InlineTextProps,
  RowButtonProps,
  RowFrameProps,
  ShapeProps,
} from "./control-props";

/** A phone's screen reader gets the row's level and state from its text, which it can focus. */
export function RowFrame({ className, indent, children }: RowFrameProps) {
  return (
    <View className={className} style={{ paddingLeft: indent }}>
      {children}
    </View>
  );
}

export function RowButton(props: RowButtonProps) {
  const { label, className, checked, width, height, onPress, children } = props;
  return (
    <Pressable
      role={checked === undefined ? "button" : "checkbox"}
      aria-label={label}
      aria-checked={checked}
      className={`items-center justify-center ${className}`}
      style={{ width, height }}
      onPress={onPress}
    >
      {children}
    </Pressable>
  );
}

export function InlineLink({ className, href, children }: InlineLinkProps) {
  return (
    <Text role="link" className={className} onPress={() => Linking.openURL(href)}>
      {children}
    </Text>
  );
}

export function InlineText({ className, children }: InlineTextProps) {
  return <Text className={className}>{children}</Text>;
}

export function InlineReference({ className, onPress, children }: InlineReferenceProps) {
  return (
    <Text role={onPress && "link"} className={className} onPress={onPress}>
      {children}
    </Text>
  );
}

export function Shape({ className, left, children }: ShapeProps) {
  return (
    <View className={className} style={{ left }}>
      {children}
    </View>
  );
}

export function InlineButton({ label, className, onPress, children }: InlineButtonProps) {
  return (
    <Text role="button" aria-label={label} className={className} onPress={onPress}>
      {children}
    </Text>
  );
}
