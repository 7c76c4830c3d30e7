import { Text, View } from "react-native";
import { useTagColor } from "@/hooks/use-tag-color";
import { tagClasses } from "./tag-colors";

interface TagChipProps {
  tagId: string;
}

export function TagChip({ tagId }: TagChipProps) {
  const { ground, text } = tagClasses(useTagColor(tagId));
  return (
    <View className={`max-w-full shrink rounded-full px-2 py-0.5 ${ground}`}>
      <Text numberOfLines={1} className={`font-medium font-sans text-xs ${text}`}>
        {`#${tagId}`}
      </Text>
    </View>
  );
}
