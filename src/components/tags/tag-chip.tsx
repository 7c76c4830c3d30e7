import { Text, View } from "react-native";
import { useTagColor } from "@/hooks/use-tag-color";
import { tagClasses } from "./tag-colors";

interface TagChipProps {
  tagId: string;
  /** For a list of tags, where the chip is the main text. */
  large?: boolean;
}

export function TagChip({ tagId, large }: TagChipProps) {
  const { ground, text } = tagClasses(useTagColor(tagId));
  return (
    <View
      className={`max-w-full shrink rounded-full ${large ? "px-3 py-1" : "px-2 py-0.5"} ${ground}`}
    >
      <Text
        numberOfLines={1}
        className={`font-medium font-sans ${large ? "text-sm" : "text-xs"} ${text}`}
      >
        {`#${tagId}`}
      </Text>
    </View>
  );
}
