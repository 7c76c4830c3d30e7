import { useLingui } from "@lingui/react/macro";
import { fold } from "@nested-list-notes/outline/text-match";
import { useState } from "react";
import { View } from "react-native";
import { Chip } from "@/components/ui/chip";
import { Field } from "@/components/ui/field";
import { Segmented } from "@/components/ui/segmented";
import { Text } from "@/components/ui/text";
import { useTagCounts } from "@/hooks/use-tag-counts";
import { setCriteria, useSearch } from "@/stores/search-store";

/** With more tags than this, the most used are offered and a field finds the rest. */
const MOST_OFFERED = 16;

export function TagFilter() {
  const { t } = useLingui();
  const { tagIds, tagMode } = useSearch((state) => state.criteria);
  const tags = useTagCounts();
  const [typed, setTyped] = useState("");
  const wanted = fold(typed.trim().replace(/^#/, ""));
  const offered = tags
    .filter(({ id }) => fold(id).includes(wanted))
    .sort((a, b) => Number(b.id === wanted) - Number(a.id === wanted) || b.count - a.count)
    .slice(0, MOST_OFFERED)
    .map(({ id }) => id);
  if (tags.length + tagIds.length === 0) return null;

  const toggle = (id: string) =>
    setCriteria({
      tagIds: tagIds.includes(id) ? tagIds.filter((other) => other !== id) : [...tagIds, id],
    });

  return (
    <View className="gap-1">
      <Text role="heading" aria-level={3} variant="label">{t`Tags`}</Text>
      {tags.length > MOST_OFFERED ? (
        <Field
          label={t`Find a tag`}
          hideLabel
          placeholder={t`Find a tag`}
          value={typed}
          onChangeText={setTyped}
          autoCapitalize="none"
          autoCorrect={false}
        />
      ) : null}
      <View className="flex-row flex-wrap gap-x-2">
        {[...new Set([...offered, ...tagIds])].map((id) => (
          <Chip
            key={id}
            label={`#${id}`}
            selected={tagIds.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
      </View>
      {tagIds.length > 1 ? (
        <Segmented
          label={t`Tags that must match`}
          options={[
            { value: "all", label: t`All of these tags` },
            { value: "any", label: t`Any of them` },
          ]}
          value={tagMode}
          onChange={(mode) => setCriteria({ tagMode: mode })}
        />
      ) : null}
    </View>
  );
}
