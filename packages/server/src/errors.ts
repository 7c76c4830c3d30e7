import type { ErrorReply } from "@nested-list-notes/sync/wire";

/** A refusal, sent as `{error, message}` with its status. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Omit<ErrorReply, "error" | "message"> = {},
  ) {
    super(message);
  }
}

/** Something that whoever runs the server must put right. It is printed as one line. */
export class OperatorError extends Error {}

/** A failed connection to several addresses has a code but an empty message. */
export function reasonOf(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || String(code);
}
