import { useLingui } from "@lingui/react/macro";
import { parseContent } from "@nested-list-notes/outline/rich-text/spans";
import { useLayoutEffect, useRef } from "react";
import {
  type AccessibilityActionEvent,
  type GestureResponderEvent,
  Pressable,
  Text,
  type TextLayoutLine,
  View,
} from "react-native";
import { RichText } from "@/components/row/rich-text";
import { commandsAt } from "@/core/commands/table";
import { startEditing } from "@/core/editing";
import { currentAccount } from "@/core/open-account";
import { useEditing } from "@/stores/editing-store";
import { fieldTextOf, itemOffset } from "./native/field-text";
import { useSlot } from "./native/slot-store";
import { offsetOfTap } from "./native/tap-offset";
import { type EditableTextProps, TEXT_PADDING, textClasses } from "./text-looks";

/** An item's text. While it is edited it stays, unseen, to give the row its height under the field. */
export function EditableText({ item, variant, level, expanded }: EditableTextProps) {
  const { t } = useLingui();
  const itemId = item.id;
  const isEdited = useEditing((state) => state.itemId === itemId);
  const slot = useRef<View>(null);
  const lines = useRef<TextLayoutLine[]>([]);

  useLayoutEffect(() => {
    const view = slot.current;
    if (!isEdited) return;
    useSlot.setState({ view, variant });
    return () => useSlot.setState((state) => (state.view === view ? { view: null } : state));
  }, [isEdited, variant]);

  const editAtTap = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) => {
    slot.current?.measure((_x, _y, _width, _height, left, top) => {
      const tapped = offsetOfTap(lines.current, pageX - left, pageY - top);
      const shown = fieldTextOf(currentAccount().tree, parseContent(item.content));
      startEditing({ itemId, offset: itemOffset(shown, tapped, "end") });
    });
  };
  const menu = commandsAt("menu");
  const act = ({ nativeEvent: { actionName } }: AccessibilityActionEvent) => {
    const command = menu.find(({ id }) => id === actionName);
    if (!command) startEditing({ itemId, offset: Infinity });
    else if (command.isEnabled?.({ itemId }) ?? true) command.run({ itemId });
  };
  const isTitle = variant === "title";

  return (
    <Pressable
      role={isTitle ? "heading" : undefined}
      aria-expanded={expanded}
      aria-valuetext={level === undefined ? undefined : t`Level ${level}`}
      accessibilityHint={t`Edits the text`}
      accessibilityActions={[
        { name: "activate" },
        ...menu.map(({ id, label }) => ({ name: id, label: t(label) })),
      ]}
      className={TEXT_PADDING[variant]}
      onAccessibilityAction={act}
      onPress={editAtTap}
    >
      <View ref={slot} collapsable={false} style={{ opacity: isEdited ? 0 : 1 }}>
        <Text
          className={textClasses(variant, item)}
          onTextLayout={({ nativeEvent }) => {
            lines.current = nativeEvent.lines;
          }}
        >
          {item.content !== "" ? (
            <RichText item={item} />
          ) : (
            <Text className="text-muted-foreground">{isTitle ? t`Untitled` : " "}</Text>
          )}
        </Text>
      </View>
    </Pressable>
  );
}
