import { useLingui } from "@lingui/react/macro";
import { type RefObject, useEffect, useLayoutEffect, useRef, useState } from "react";
import { Keyboard, type LayoutRectangle, Platform, type View } from "react-native";
import { EnrichedTextInput, type EnrichedTextInputInstance } from "react-native-enriched-html";
import { stopEditing } from "@/core/editing";
import { followEditing } from "@/core/follow-editing";
import { revealItem } from "@/core/zoom";
import { useColor } from "@/hooks/use-color";
import { useEditing } from "@/stores/editing-store";
import { isSheetOpen, useSheets } from "@/stores/sheet-store";
import { type FieldAnswer, FieldMirror } from "./field-mirror";
import { MENTION } from "./field-text";
import { useSlot } from "./slot-store";

const TYPE = {
  // On Android the field keeps the title's weight unless it is given another.
  row: { fontSize: 16, lineHeight: 24, fontWeight: "400" },
  title: { fontSize: 24, lineHeight: 32, fontWeight: "600" },
} as const;
const INDICATORS = [MENTION];
const NO_SHORTCUTS: never[] = [];

function revealEditedRow(): void {
  const { itemId } = useEditing.getState();
  if (itemId !== null) revealItem(itemId);
}

/** Where the slot lies from `origin`. The list moves rows without a word, so it looks every frame. */
function useSlotFrame(origin: RefObject<View | null>, slot: View | null): LayoutRectangle {
  const [frame, setFrame] = useState({ x: 0, y: 0, width: 200, height: 0 });
  useLayoutEffect(() => {
    if (!slot) return;
    let request = 0;
    const measure = () => {
      origin.current?.measureInWindow((left, top) => {
        slot.measureInWindow((slotLeft, slotTop, width, height) => {
          const next = { x: slotLeft - left, y: slotTop - top, width, height };
          const sides = ["x", "y", "width", "height"] as const;
          setFrame((last) =>
            sides.some((side) => Math.abs(last[side] - next[side]) > 0.1) ? next : last,
          );
        });
      });
      request = requestAnimationFrame(measure);
    };
    measure();
    return () => cancelAnimationFrame(request);
  }, [origin, slot]);
  return frame;
}

interface NativeEditorProps {
  /** A view at the top left of the list's content. */
  origin: RefObject<View | null>;
}

/**
 * The one native field, laid over the edited row. Since it is never inside a row, neither Return
 * nor the recycling of cells takes its focus, and the keyboard stays up.
 */
export function NativeEditor({ origin }: NativeEditorProps) {
  const { t } = useLingui();
  const field = useRef<EnrichedTextInputInstance>(null);
  const [mirror] = useState(() => new FieldMirror(() => field.current));
  const { view, variant } = useSlot();
  const { x, y, width, height } = useSlotFrame(origin, view);
  const isCovered = useSheets((state) => state.mounted > 0);
  const itemId = useEditing((state) => state.itemId);
  const [color, accent, accentSoft, muted] = [
    useColor("foreground"),
    useColor("accent"),
    useColor("accent-soft"),
    useColor("muted"),
  ];

  useEffect(() => followEditing(() => mirror.show()), [mirror]);
  useEffect(() => {
    // `Keyboard.dismiss` doesn't know this field.
    if (isCovered) field.current?.blur();
    else field.current?.focus();
  }, [isCovered]);
  // Android keeps the keyboard up for a field that is removed while it has the focus.
  useLayoutEffect(() => () => void (isSheetOpen() || field.current?.blur()), []);
  useEffect(revealEditedRow, [itemId, height]);
  useEffect(() => {
    const shown = Keyboard.addListener("keyboardDidShow", revealEditedRow);
    return () => shown.remove();
  }, []);

  // The library hands props that it doesn't know to the native view, over its own.
  const answers = {
    onRequestHtmlResult: (event: { nativeEvent: FieldAnswer }) =>
      mirror.onAnswer(event.nativeEvent),
  };

  return (
    <EnrichedTextInput
      {...answers}
      ref={field}
      accessibilityLabel={t`Item text`}
      style={{
        ...TYPE[variant],
        position: "absolute",
        left: x,
        top: y,
        width,
        minHeight: height,
        opacity: view ? 1 : 0,
        fontFamily: "Figtree",
        color,
      }}
      htmlStyle={{
        a: { color: accent },
        code: { color, backgroundColor: muted },
        mention: { color: accent, backgroundColor: accentSoft, textDecorationLine: "none" },
      }}
      // On Android, `focus()` reaches a new field too early to bring up the keyboard.
      autoFocus={Platform.OS === "android" && !isCovered}
      cursorColor={accent}
      scrollEnabled={false}
      linkRegex={null}
      textShortcuts={NO_SHORTCUTS}
      mentionIndicators={INDICATORS}
      // Return then arrives in order with the text, and once, from every kind of keyboard.
      submitBehavior="newline"
      onChangeText={({ nativeEvent }) => {
        mirror.onText(nativeEvent.value);
        if (!view) revealEditedRow();
      }}
      onChangeSelection={({ nativeEvent: { start, end } }) => mirror.onSelection({ start, end })}
      onKeyPress={({ nativeEvent }) => mirror.onKey(nativeEvent.key)}
      onFocus={() => mirror.onFocus()}
      onBlur={() => isSheetOpen() || stopEditing()}
    />
  );
}
