import type { ComponentProps } from "react";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import type { Form } from "@/hooks/use-form";

interface SubmitButtonProps extends ComponentProps<typeof Button> {
  form: Form;
}

/** A form's button, under any failure that belongs to no field. */
export function SubmitButton({ form, ...button }: SubmitButtonProps) {
  return (
    <>
      {form.failure ? <Banner tone="error" text={form.failure} /> : null}
      <Button busy={form.busy} {...button} />
    </>
  );
}
