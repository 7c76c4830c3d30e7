import { useLingui } from "@lingui/react/macro";
import { CODE_LENGTH } from "@nested-list-notes/sync/account-api";
import { OTPInput, type SlotProps } from "input-otp-native";
import { StyleSheet, View } from "react-native";
import { FieldLabel, FieldNote } from "@/components/ui/field-text";
import { Text } from "@/components/ui/text";
import { hasMouse } from "@/lib/pointer";

// The library's own fill uses `absoluteFillObject`, which React Native no longer has, and it hides
// the input only on phones. Android offers no Paste on a view that is fully transparent.
const UNSEEN_INPUT = [
  StyleSheet.absoluteFill,
  { opacity: 0.02, color: "transparent", fontSize: 16 },
];

/** The last code in the text, since the caret is kept at the end and a paste lands after what was there. */
function pastedCode(text: string): string {
  const codes = text.replace(/\s/g, "").match(new RegExp(`\\d{${CODE_LENGTH}}(?!\\d)`, "g"));
  return codes?.at(-1) ?? text.replace(/\D/g, "");
}

function Digit({ slot, isWrong }: { slot: SlotProps; isWrong: boolean }) {
  const edge = slot.isActive
    ? "border-2 border-accent"
    : `border ${isWrong ? "border-destructive" : "border-outline"}`;
  return (
    <View className={`h-13 flex-1 items-center justify-center rounded-lg bg-background ${edge}`}>
      <Text maxFontSizeMultiplier={1.4} className="font-semibold text-xl">
        {slot.char}
      </Text>
    </View>
  );
}

interface CodeFieldProps {
  error?: string;
  onChangeText(code: string): void;
  onSubmitEditing(): void;
}

/** One real input lies over the boxes, so that paste, autofill and screen readers all reach it. */
export function CodeField({ error, onChangeText, onSubmitEditing }: CodeFieldProps) {
  const { t } = useLingui();
  return (
    <View className="gap-1.5">
      <FieldLabel text={t`Code`} />
      <OTPInput
        aria-label={t`Code`}
        aria-invalid={Boolean(error)}
        accessibilityRole={undefined}
        autoFocus
        maxLength={CODE_LENGTH}
        pattern={/^\d+$/}
        pasteTransformer={pastedCode}
        clearTextOnFocus={false}
        pointerEvents={undefined}
        caretHidden
        blurOnSubmit={!hasMouse}
        style={UNSEEN_INPUT}
        onChange={onChangeText}
        onSubmitEditing={onSubmitEditing}
        render={({ slots }) => (
          <View aria-hidden className="flex-row gap-1.5">
            {slots.map((slot, place) => (
              <Digit key={place} slot={slot} isWrong={Boolean(error)} />
            ))}
          </View>
        )}
      />
      <FieldNote error={error} />
    </View>
  );
}
