import type { ComponentProps } from "react";
import { Field } from "@/components/ui/field";

export function EmailField(field: ComponentProps<typeof Field>) {
  return (
    <Field
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      {...field}
    />
  );
}
