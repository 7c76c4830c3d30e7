import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./text";

interface CardProps {
  label?: string;
  /** A line of help under the card. */
  note?: string;
  children: ReactNode;
}

/** A rounded group of rows, with a hairline between its children. */
export function Card({ label, note, children }: CardProps) {
  return (
    <View className="gap-2">
      {label ? (
        <Text role="heading" aria-level={2} variant="section" tone="muted" className="px-1">
          {label}
        </Text>
      ) : null}
      <View className="overflow-hidden rounded-lg border border-border bg-card">
        {Children.map(Children.toArray(children), (child, index) => (
          <View className={index > 0 ? "border-border border-t" : undefined}>{child}</View>
        ))}
      </View>
      {note ? (
        <Text variant="small" tone="muted" className="px-1">
          {note}
        </Text>
      ) : null}
    </View>
  );
}
