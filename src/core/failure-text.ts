import { t } from "@lingui/core/macro";
import { isAxiosError } from "axios";
import { refusalOf } from "@/lib/http";

/** One line that says why a call failed. */
export function failureText(error: Error): string {
  const refusal = refusalOf(error);
  if (refusal) return refusal.message;
  if (!isAxiosError(error)) return error.message;
  return error.response
    ? t`The server gave an unexpected answer. Try again later.`
    : t`The server can't be reached. Check your connection and try again.`;
}
