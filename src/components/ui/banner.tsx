import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";
import { Icon } from "./icon";
import { Text } from "./text";

interface BannerProps {
  text: string;
  tone?: "plain" | "error";
}

export function Banner({ text, tone }: BannerProps) {
  const isError = tone === "error";
  return (
    <View
      role={isError ? "alert" : "status"}
      className={`flex-row items-center gap-3 rounded-lg px-3.5 py-3 ${isError ? "bg-destructive-soft" : "bg-accent-soft"}`}
    >
      <Icon
        icon={isError ? TriangleAlert : Info}
        size={18}
        color={isError ? "destructive" : "accent"}
      />
      <Text variant="small" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
