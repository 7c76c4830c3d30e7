import { t } from "@lingui/core/macro";
import { Linking, Text, View } from "react-native";
import { showToast } from "@/lib/toast";
import type {
  InlineButtonProps,
  InlineLinkProps,
  InlineReferenceProps,
  RowFrameProps,
} from "./control-props";
import { bulletMiddle, indentOf } from "./row-metrics";

/** A phone's screen reader gets the row's level and state from its text, which it can focus. */
export function RowFrame({ className, indentLevel, shift, children }: RowFrameProps) {
  return (
    // Never flattened, or a first shift would re-parent what is under the finger.
    <View
      collapsable={false}
      className={className}
      style={{ paddingLeft: indentOf(indentLevel), transform: [{ translateX: shift }] }}
    >
      {Array.from({ length: indentLevel }, (_, level) => (
        <View
          key={level}
          className="absolute inset-y-0 w-px bg-border"
          style={{ left: bulletMiddle(level) - 0.5 }}
        />
      ))}
      {children}
    </View>
  );
}

function openLink(href: string): void {
  Linking.openURL(href).catch(() =>
    showToast({ text: t`No app on this device opens that link.`, tone: "error" }),
  );
}

export function InlineLink({ className, href, children }: InlineLinkProps) {
  return (
    <Text role="link" className={className} onPress={() => openLink(href)}>
      {children}
    </Text>
  );
}

export function InlineReference({ className, onPress, children }: InlineReferenceProps) {
  return (
    <Text role={onPress && "link"} className={className} onPress={onPress}>
      {children}
    </Text>
  );
}

export function InlineButton({ label, className, onPress, children }: InlineButtonProps) {
  return (
    <Text role="button" aria-label={label} className={className} onPress={onPress}>
      {children}
    </Text>
  );
}
