import { MAX_ITEM_LENGTH } from "@nested-list-notes/outline/model";
import { sanitizeContent } from "@nested-list-notes/outline/rich-text/sanitize";
import { isTooLong } from "@nested-list-notes/outline/rich-text/spans";
import { changeSchema, pushRequestSchema } from "@nested-list-notes/sync/schemas";
import type { PendingChange, PushRequest } from "@nested-list-notes/sync/wire";
import { z } from "zod";
import { ApiError } from "../errors";
import { Refusal } from "./refusal";

const LONGEST_WORTH_CLEANING = 20 * MAX_ITEM_LENGTH;

const envelopeSchema = pushRequestSchema.extend({ changes: z.array(z.unknown()) });

function invalid(error: z.ZodError, within: PropertyKey[], changeId?: string): ApiError {
  const [issue] = error.issues;
  const field = [...within, ...(issue?.path ?? [])].join(".") || "body";
  return new ApiError(400, "invalid_request", `${field}: ${issue?.message}`, { field, changeId });
}

function cleanContent(html: string, changeId: string): string {
  if (html.length <= LONGEST_WORTH_CLEANING) {
    const content = sanitizeContent(html);
    if (!isTooLong(content)) return content;
  }
  const message = `An item holds at most ${MAX_ITEM_LENGTH.toLocaleString("en")} characters.`;
  throw new Refusal("too_long", "content", message).naming(changeId);
}

function readChange(given: unknown, index: number): PendingChange {
  const { data: change, error } = changeSchema.safeParse(given);
  if (error) {
    const name = z.object({ id: z.string() }).safeParse(given).data?.id;
    throw invalid(error, ["changes", index], name);
  }
  if (change.entity === "item" && change.payload.content !== undefined) {
    change.payload.content = cleanContent(change.payload.content, change.id);
  }
  return change;
}

/** Checks and cleans a push change by change, so that it stops at the first bad one and names it. */
export function readPush(body: unknown): PushRequest {
  const { data, error } = envelopeSchema.safeParse(body);
  if (error) throw invalid(error, []);
  return { ...data, changes: data.changes.map(readChange) };
}
