import { Text } from "./text";

/** For the eye only: the control under it carries the same words for a screen reader. */
export function FieldLabel({ text }: { text: string }) {
  return (
    <Text variant="label" aria-hidden>
      {text}
    </Text>
  );
}

interface FieldNoteProps {
  id?: string;
  hint?: string;
  /** Takes the hint's place, and is announced. */
  error?: string | null;
}

export function FieldNote({ id, hint, error }: FieldNoteProps) {
  if (!error && !hint) return null;
  return (
    <Text
      id={id}
      role={error ? "alert" : undefined}
      variant="small"
      tone={error ? "destructive" : "muted"}
    >
      {error || hint}
    </Text>
  );
}
