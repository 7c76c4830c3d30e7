import { type ComponentProps, useState } from "react";
import { Field } from "@/components/ui/field";
import { useOnClose } from "@/hooks/use-on-close";

interface DraftFieldProps extends ComponentProps<typeof Field> {
  value: string;
  /** Takes the typed text, or answers with what is wrong with it. */
  onCommit(text: string): string | null;
}

/** A field whose text counts once the user leaves it, so that half a value is never saved. */
export function DraftField({ value, onCommit, className, ...field }: DraftFieldProps) {
  const [draft, setDraft] = useState<{ text: string; over: string; error?: string } | null>(null);
  const current = draft?.over === value ? draft : null;

  function commit() {
    if (!current) return;
    const error = current.text === value ? null : onCommit(current.text);
    setDraft(error ? { ...current, error } : null);
  }
  useOnClose(commit);

  return (
    <Field
      {...field}
      value={current?.text ?? value}
      error={current?.error}
      // An error needs more room than a short field has.
      className={current?.error ? "w-full" : className}
      onChangeText={(text) => setDraft({ text, over: value })}
      onBlur={commit}
      onSubmitEditing={commit}
      returnKeyType="done"
      autoCorrect={false}
      autoCapitalize="none"
      selectTextOnFocus
    />
  );
}
