import type { TextRange } from "./diff";
import { type Format, type Span, sliceSpans, spanLength } from "./spans";

export function replaceRange(spans: readonly Span[], range: TextRange, inserted: Span[]): Span[] {
  return [...sliceSpans(spans, 0, range.start), ...inserted, ...sliceSpans(spans, range.end)];
}

function formatOfCharacter(spans: readonly Span[], offset: number): Format {
  const [span] = sliceSpans(spans, offset, offset + 1);
  if (!span || "ref" in span) return {};
  const { text: _, ...format } = span;
  return format;
}

/** The format of text typed over `range`. Styles run on from the left; a link ends where it ends. */
export function typingFormat(spans: readonly Span[], { start, end }: TextRange): Format {
  if (start < end) return formatOfCharacter(spans, start);
  const before = formatOfCharacter(spans, start - 1);
  const after = formatOfCharacter(spans, start);
  const format = start === 0 ? after : before;
  return { ...format, href: before.href === after.href ? format.href : undefined };
}

/** Sets `format` on the text in `range`, and leaves its other formats as they are. */
export function formatRange(spans: readonly Span[], range: TextRange, format: Format): Span[] {
  const inside = sliceSpans(spans, range.start, range.end);
  return replaceRange(
    spans,
    range,
    inside.map((span) => ("ref" in span ? span : { ...span, ...format })),
  );
}

/** The whole of the link that holds or touches `range`. */
export function linkAround(spans: readonly Span[], range: TextRange) {
  const links: (TextRange & { href: string })[] = [];
  let start = 0;
  for (const span of spans) {
    const end = start + spanLength(span);
    const last = links.at(-1);
    if ("text" in span && span.href) {
      if (last?.href === span.href && last.end === start) last.end = end;
      else links.push({ start, end, href: span.href });
    }
    start = end;
  }
  return links.find((link) => link.start <= range.start && range.end <= link.end);
}
