import { View } from "react-native";

interface ProgressBarProps {
  label: string;
  done: number;
  total: number;
}

export function ProgressBar({ label, done, total }: ProgressBarProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      className="h-1.5 overflow-hidden rounded-full bg-border"
    >
      <View className="h-full bg-accent" style={{ width: `${(100 * done) / (total || 1)}%` }} />
    </View>
  );
}
