import * as SwitchPrimitive from "@rn-primitives/switch";
import { View } from "react-native";

interface SwitchProps {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

export function Switch({ label, checked, onChange }: SwitchProps) {
  return (
    <SwitchPrimitive.Root
      aria-label={label}
      checked={checked}
      onCheckedChange={onChange}
      className="-my-1.5 h-11 justify-center rounded-lg active:opacity-70"
    >
      <View
        className={`h-7 w-12 rounded-full p-0.5 ${checked ? "items-end bg-primary" : "items-start bg-outline"}`}
      >
        <View className="h-6 w-6 rounded-full bg-background" />
      </View>
    </SwitchPrimitive.Root>
  );
}
