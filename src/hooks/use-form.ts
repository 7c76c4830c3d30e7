import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import type { z } from "zod";
import { failureText } from "@/core/failure-text";
import { refusalOf } from "@/lib/http";
import { queryClient } from "@/lib/query-client";

type Texts = Partial<Record<string, string>>;

export type Form = ReturnType<typeof useForm>;

/** Text fields, checked by the schema that the server checks too. Each fault shows at its field. */
export function useForm(initial: Texts = {}) {
  const [values, setValues] = useState(initial);
  const [faults, setFaults] = useState<Texts>({});
  const [failure, setFailure] = useState<string | null>(null);
  const call = useMutation(
    {
      mutationFn: (send: () => Promise<unknown>) => send(),
      onError(error) {
        const field = refusalOf(error)?.field;
        if (field && field in values) setFaults({ [field]: failureText(error) });
        else setFailure(failureText(error));
      },
    },
    queryClient,
  );

  function clearFaults(): void {
    setFaults({});
    setFailure(null);
  }

  return {
    values,
    failure,
    busy: call.isPending,
    clearFaults,

    field: (name: string) => ({
      value: values[name] ?? "",
      error: faults[name],
      onChangeText(text: string) {
        setValues((before) => ({ ...before, [name]: text }));
        setFaults((before) => ({ ...before, [name]: undefined }));
      },
    }),

    submit<Body>(schema: z.ZodType<Body>, send: (body: Body) => Promise<unknown>): void {
      if (call.isPending) return;
      clearFaults();
      const checked = schema.safeParse(values);
      if (checked.success) call.mutate(() => send(checked.data));
      else {
        const issues = checked.error.issues.map(({ path, message }) => [path[0], message]);
        setFaults(Object.fromEntries(issues.reverse()));
      }
    },
  };
}
