import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import Hash from "lucide-react-native/icons/hash";
import Palette from "lucide-react-native/icons/palette";
import { useState } from "react";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { QuickList } from "@/components/lean/quick-list";
import { TagChip } from "@/components/tags/tag-chip";
import { TagColorSheet } from "@/components/tags/tag-color-sheet";
import { EmptyState } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { openSearch } from "@/core/search";
import { useTagColor } from "@/hooks/use-tag-color";
import { type TagCount, useTagCounts } from "@/hooks/use-tag-counts";

interface TagRowProps extends TagCount {
  onColor(): void;
}

function TagRow({ id, count, onColor }: TagRowProps) {
  const { t } = useLingui();
  const color = useTagColor(id);
  const items = plural(count, { one: "# item", other: "# items" });
  return (
    <View className="w-full max-w-page flex-row items-center self-center px-2">
      <Pressable
        role="button"
        aria-label={`#${id}, ${items}`}
        onPress={() => openSearch({ tagIds: [id] })}
        className="min-h-12 flex-1 flex-row items-center justify-between gap-3 rounded-lg px-3 hover:bg-card active:bg-card"
      >
        <TagChip label={`#${id}`} color={color} />
        <Text variant="small" tone="muted" className="shrink-0">
          {items}
        </Text>
      </Pressable>
      <IconButton icon={Palette} label={t`Colour of #${id}`} onPress={onColor} />
    </View>
  );
}

export function TagsScreen() {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const tags = useTagCounts();
  const [coloring, setColoring] = useState<string | null>(null);

  return (
    <Screen>
      <Header title={t`Tags`} onBack={() => navigation.goBack()} />
      {tags.length === 0 ? (
        <EmptyState
          icon={Hash}
          title={t`No tags yet`}
          help={t`Write #name in an item, and the tag is listed here.`}
        />
      ) : (
        <QuickList
          data={tags}
          keyExtractor={({ id }) => id}
          contentContainerStyle={{ paddingBottom: bottom + 16 }}
          renderItem={({ item }) => <TagRow {...item} onColor={() => setColoring(item.id)} />}
        />
      )}
      {coloring === null ? null : (
        <TagColorSheet tagId={coloring} onClose={() => setColoring(null)} />
      )}
    </Screen>
  );
}
