import { useLingui } from "@lingui/react/macro";
import { changeItem } from "@nested-list-notes/outline/commands/placement";
import type { Item } from "@nested-list-notes/outline/model";
import { isTooLong } from "@nested-list-notes/outline/rich-text/spans";
import { normalizeTag, withoutTag, withTag } from "@nested-list-notes/outline/rich-text/tags";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useRef, useState } from "react";
import { View } from "react-native";
import { Chip } from "@/components/ui/chip";
import { Field } from "@/components/ui/field";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { perform } from "@/core/edits";
import { useOnClose } from "@/hooks/use-on-close";

interface TagsEditorProps {
  item: Item;
}

/** Tags live in the item's text, so this edits the text. */
export function TagsEditor({ item }: TagsEditorProps) {
  const { t } = useLingui();
  const [name, setName] = useState("");
  const [error, setError] = useState<string | null>(null);
  const addButton = useRef<View>(null);

  const write = (content: string) =>
    perform(({ tree }) => {
      const applies = tree.isLive(item.id) && content !== item.content;
      return applies ? { changes: [changeItem(item.id, { content })] } : null;
    });

  const add = () => {
    if (name.trim() === "") return;
    if (!normalizeTag(name)) return setError(t`A tag is 1 to 40 letters, digits or hyphens.`);
    const content = withTag(item.content, name);
    if (isTooLong(content)) return setError(t`This item is too long to take another tag.`);
    write(content);
    setName("");
  };
  useOnClose(add);

  const remove = (tag: string) => {
    // The chip is about to go, and would take the keyboard's focus with it.
    addButton.current?.focus();
    write(withoutTag(item.content, tag));
  };

  return (
    <View className="gap-2">
      <Text role="heading" aria-level={2} variant="label">
        {t`Tags`}
      </Text>
      {item.tagIds.length > 0 ? (
        <View className="-my-1.5 flex-row flex-wrap gap-x-2">
          {item.tagIds.map((tag) => (
            <Chip
              key={tag}
              label={`#${tag}`}
              fullLabel={t`Remove tag #${tag}`}
              icon={X}
              onPress={() => remove(tag)}
            />
          ))}
        </View>
      ) : null}
      <Field
        label={t`New tag`}
        hideLabel
        placeholder={t`New tag`}
        value={name}
        error={error}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        blurOnSubmit={false}
        onChangeText={(text) => {
          setName(text);
          setError(null);
        }}
        onSubmitEditing={add}
        trailing={<IconButton ref={addButton} icon={Plus} label={t`Add tag`} onPress={add} />}
      />
    </View>
  );
}
