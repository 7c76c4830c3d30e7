import { flatText, parseContent, REFERENCE_MARK, type Span, sliceSpans, toContent } from "./spans";

const MAX_TAG_LENGTH = 40;
const NAME = /^[\p{L}\p{N}-][\p{L}\p{N}\p{M}-]*/u;
/** What may stand before a tag, so that `C#` and `example.com/#top` hold none. */
const OPENER = /[\s([{"'“‘„«,;、。，（「]/;

export interface TagRange {
  id: string;
  /** Offsets of the whole `#name`. */
  start: number;
  end: number;
}

/** The tag's id, or null if the name can't be a tag. A leading `#` is allowed. */
export function normalizeTag(name: string): string | null {
  const id = name.trim().replace(/^#/, "").toLowerCase().normalize("NFC");
  return NAME.exec(id)?.[0] === id && [...id].length <= MAX_TAG_LENGTH ? id : null;
}

export function findTags(spans: readonly Span[]): TagRange[] {
  const text = spans
    .map((span) => {
      if ("ref" in span) return REFERENCE_MARK;
      return span.code || span.href ? span.text.replace(/\S/g, REFERENCE_MARK) : span.text;
    })
    .join("");
  const tags: TagRange[] = [];
  for (let start = text.indexOf("#"); start >= 0; start = text.indexOf("#", start + 1)) {
    if (start > 0 && !OPENER.test(text.charAt(start - 1))) continue;
    // Room for a full-length name whose every letter is decomposed.
    const name = NAME.exec(text.slice(start + 1, start + 1 + 5 * MAX_TAG_LENGTH))?.[0] ?? "";
    const id = normalizeTag(name);
    if (id) tags.push({ id, start, end: start + 1 + name.length });
  }
  return tags;
}

/** Writes the tag at the end of the text, unless it is there already. */
export function withTag(content: string, tag: string): string {
  const id = normalizeTag(tag);
  const spans = parseContent(content);
  if (!id || findTags(spans).some((each) => each.id === id)) return content;
  const gap = /\S$/.test(flatText(spans)) ? " " : "";
  return toContent([...spans, { text: `${gap}#${id}` }]);
}

/** Takes each mention of the tag out of the text, with one space beside it. */
export function withoutTag(content: string, tag: string): string {
  const id = normalizeTag(tag);
  const spans = parseContent(content);
  const text = flatText(spans);
  const kept: Span[][] = [];
  let at = 0;
  for (const { start, end } of findTags(spans).filter((each) => each.id === id)) {
    const hasSpaceBefore = start > at && text[start - 1] === " ";
    kept.push(sliceSpans(spans, at, hasSpaceBefore ? start - 1 : start));
    at = !hasSpaceBefore && text[end] === " " ? end + 1 : end;
  }
  kept.push(sliceSpans(spans, at));
  return toContent(kept.flat());
}
