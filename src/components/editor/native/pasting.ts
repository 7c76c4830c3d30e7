import type { TextRange } from "@nested-list-notes/outline/rich-text/diff";
import {
  linesOfHtml,
  linesOfText,
  type PastedLine,
} from "@nested-list-notes/outline/rich-text/pasted-lines";
import { readHtml } from "@nested-list-notes/outline/rich-text/read-html";
import { sanitizeContent } from "@nested-list-notes/outline/rich-text/sanitize";
import {
  flatText,
  parseContent,
  type Span,
  sliceSpans,
} from "@nested-list-notes/outline/rich-text/spans";
import { getStringAsync, StringFormat } from "expo-clipboard";
import { readsAs } from "./field-text";

const lettersOf = (lines: PastedLine[]) =>
  lines.map(({ spans }) => flatText(spans).replace(/\s/g, "")).join("");

/**
 * The field flattens pasted lists, so their nesting is read from the clipboard. Lines that the
 * clipboard doesn't hold, as dictated ones, or that it won't give up, are taken as they came.
 */
export async function linesOfPaste(inserted: string): Promise<PastedLine[]> {
  const plain = linesOfText(inserted);
  if (plain.some((line) => line.depth > 0)) return plain;
  const html = await getStringAsync({ preferredFormat: StringFormat.HTML }).catch(() => "");
  const rich = linesOfHtml((reader) => readHtml(html, reader));
  return rich.length > 1 && lettersOf(rich) === lettersOf(plain) ? rich : plain;
}

/** `inserted` with the formats that the field's `html` gives it, or null if it isn't at `start`. */
export function formatsInField(
  html: string,
  start: TextRange["start"],
  inserted: string,
): Span[] | null {
  const spans = parseContent(sanitizeContent(html.replaceAll("\n", "")));
  const found = sliceSpans(spans, start, start + inserted.length);
  if (!readsAs(flatText(found), inserted)) return null;
  // The words come from `inserted`, because the field's HTML changes spaces.
  let at = 0;
  return found.map((span) => {
    const from = at;
    at += flatText([span]).length;
    return { ...span, text: inserted.slice(from, at) };
  });
}
