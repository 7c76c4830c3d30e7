import { type ComponentPropsWithRef, type ReactNode, useId } from "react";
import { TextInput, View } from "react-native";
import { useColor } from "@/hooks/use-color";
import { classNames } from "@/lib/class-names";
import { hasMouse } from "@/lib/pointer";
import { FieldLabel, FieldNote } from "./field-text";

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
  return (
    <View className={classNames("gap-1.5", className)}>
      {hideLabel ? null : <FieldLabel text={label} />}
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
          aria-describedby={error || hint ? noteId : undefined}
          // Return puts an on-screen keyboard away. With a real one it would lose the place for Tab.
          blurOnSubmit={!hasMouse}
          placeholderTextColor={useColor("muted-foreground")}
          className="min-h-11 min-w-0 flex-1 px-3 py-2 font-sans text-[16px] text-foreground web:outline-none"
          {...input}
        />
        {trailing}
      </View>
      <FieldNote id={noteId} hint={hint} error={error} />
    </View>
  );
}
