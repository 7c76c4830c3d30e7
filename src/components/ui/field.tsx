import { type ComponentPropsWithRef, type ReactNode, useId } from "react";
import { TextInput, View } from "react-native";
import { useColor } from "@/hooks/use-color";
import { classNames } from "@/lib/class-names";
import { Text } from "./text";

interface FieldProps extends ComponentPropsWithRef<typeof TextInput> {
  label: string;
  /** Leaves the label to screen readers, where a placeholder says the same. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  /** Inside the box, before and after the text. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Field({
  label,
  hideLabel,
  hint,
  error,
  leading,
  trailing,
  className,
  ...input
}: FieldProps) {
  const noteId = useId();
  const note = error || hint;
  return (
    <View className={classNames("gap-1.5", className)}>
      {hideLabel ? null : (
        <Text variant="small" className="font-medium" aria-hidden>
          {label}
        </Text>
      )}
      <View
        className={classNames(
          "flex-row items-center rounded-lg border bg-background web:focus-within:border-accent web:focus-within:ring-1 web:focus-within:ring-accent",
          error ? "border-destructive" : "border-outline",
          leading && "pl-3",
        )}
      >
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={note ? noteId : undefined}
          placeholderTextColor={useColor("muted-foreground")}
          className="min-h-11 min-w-0 flex-1 px-3 py-2 font-sans text-[16px] text-foreground web:outline-none"
          {...input}
        />
        {trailing}
      </View>
      {note ? (
        <Text
          id={noteId}
          role={error ? "alert" : undefined}
          variant="small"
          tone={error ? "destructive" : "muted"}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}
