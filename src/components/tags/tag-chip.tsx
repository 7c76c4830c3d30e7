import { Text, View } from "react-native";
import { tagClasses } from "./tag-colors";

interface TagChipProps {
  label: string;
  color: string | null;
}

export function TagChip({ label, color }: TagChipProps) {
  const { ground, text } = tagClasses(color);
  return (
    <View className={`max-w-full shrink rounded-full px-3 py-1 ${ground}`}>
      <Text numberOfLines={1} className={`font-medium font-sans text-sm ${text}`}>
        {label}
      </Text>
    </View>
  );
}
