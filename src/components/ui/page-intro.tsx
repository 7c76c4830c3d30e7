import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { Icon } from "./icon";
import { Text } from "./text";

interface PageIntroProps {
  icon: LucideIcon;
  title: string;
  text: string;
  destructive?: boolean;
}

/** The head of a confirmation: what is about to happen. */
export function PageIntro({ icon, title, text, destructive }: PageIntroProps) {
  return (
    <View className="items-center gap-2 pt-4">
      <View
        className={`mb-2 h-16 w-16 items-center justify-center rounded-full ${destructive ? "bg-destructive-soft" : "bg-muted"}`}
      >
        <Icon icon={icon} size={28} color={destructive ? "destructive" : "muted-foreground"} />
      </View>
      <Text role="heading" aria-level={2} className="max-w-full text-center font-semibold text-xl">
        {title}
      </Text>
      <Text tone="muted" className="max-w-full text-center">
        {text}
      </Text>
    </View>
  );
}
