import { useMutation } from "@tanstack/react-query";
import { failureText } from "@/core/failure-text";
import { queryClient } from "@/lib/query-client";
import { showToast } from "@/lib/toast";

/** A button's call that has no form around it: its failure shows as a toast. */
export function useAction<Input = void>(
  run: (input: Input) => Promise<unknown>,
  doneText?: string,
) {
  return useMutation(
    {
      mutationFn: (input: Input) => run(input),
      onSuccess: () => doneText && showToast({ text: doneText }),
      onError: (error) => showToast({ text: failureText(error), tone: "error" }),
    },
    queryClient,
  );
}
