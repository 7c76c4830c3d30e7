import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { Button } from "./button";
import { Icon } from "./icon";
import { Text } from "./text";

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  help?: string;
  action?: { label: string; run(): void };
}

export function EmptyState({ icon, title, help, action }: EmptyStateProps) {
  return (
    <View className="w-full max-w-form grow items-center justify-center gap-2 self-center px-8 py-12">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-muted">
        <Icon icon={icon} size={28} />
      </View>
      <Text variant="heading" className="max-w-full text-center">
        {title}
      </Text>
      {help ? (
        <Text variant="small" tone="muted" className="max-w-full text-center">
          {help}
        </Text>
      ) : null}
      {action ? (
        <Button label={action.label} onPress={() => action.run()} className="mt-3" />
      ) : null}
    </View>
  );
}
