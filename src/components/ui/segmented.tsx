import * as RadioGroup from "@rn-primitives/radio-group";
import { View } from "react-native";
import { Text } from "./text";

interface SegmentedProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>) {
  return (
    <RadioGroup.Root
      aria-label={label}
      value={value}
      onValueChange={(chosen) => chosen !== value && onChange(chosen as Value)}
      className="flex-row flex-wrap rounded-lg bg-muted"
    >
      {options.map((option) => (
        <RadioGroup.Item
          key={option.value}
          value={option.value}
          aria-label={option.label}
          className="min-h-11 max-w-full grow rounded-lg p-1 active:opacity-70"
        >
          <View
            className={`grow items-center justify-center rounded-md border px-0.5 ${option.value === value ? "border-outline bg-background" : "border-transparent"}`}
          >
            <Text
              variant="label"
              tone={option.value === value ? "plain" : "muted"}
              className="text-center"
            >
              {option.label}
            </Text>
          </View>
        </RadioGroup.Item>
      ))}
    </RadioGroup.Root>
  );
}
