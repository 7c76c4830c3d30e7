import { type ItemId, MAX_ITEM_LENGTH } from "../model";

export type Style = "bold" | "italic" | "strike" | "code";

export interface Format extends Partial<Record<Style, boolean>> {
  href?: string;
}

export interface TextSpan extends Format {
  text: string;
}

export interface ReferenceSpan {
  ref: ItemId;
}

export type Span = TextSpan | ReferenceSpan;

/** From the outermost element to the innermost. */
const ELEMENTS = { bold: "b", italic: "i", strike: "s", code: "code" } as const;
export const STYLES = Object.keys(ELEMENTS) as Style[];
const STYLE_OF = new Map<string, Style>(STYLES.map((style) => [ELEMENTS[style], style]));

const MARKUP = /<a data-ref="([\w-]+)"><\/a>|<a href="([^"<>]*)">|<(\/?)(a|b|i|s|code)>/g;
const ESCAPED: Record<string, string> = { "<": "&lt;", ">": "&gt;", "&": "&amp;", '"': "&quot;" };
const UNESCAPED: Record<string, string> = { lt: "<", gt: ">", amp: "&", quot: '"' };
/** Markup, mostly addresses, may add this much to an item's text. */
const MAX_CONTENT_LENGTH = 10 * MAX_ITEM_LENGTH;

const escapeOne = (sign: string) => ESCAPED[sign] as string;

function unescapeText(text: string): string {
  return text.replace(/&(lt|gt|amp|quot);/g, (_, name: string) => UNESCAPED[name] as string);
}

export function textToContent(text: string): string {
  return text.replace(/[<>&]/g, escapeOne);
}

/** Reads content that is already canonical. Anything else goes through `sanitizeContent` first. */
export function parseContent(content: string): Span[] {
  const spans: Span[] = [];
  const format: Format = {};
  let at = 0;
  const takeText = (end: number) => {
    if (end > at) spans.push({ text: unescapeText(content.slice(at, end)), ...format });
  };
  for (const match of content.includes("<") ? content.matchAll(MARKUP) : []) {
    const [markup, ref, href, closing, element = ""] = match;
    takeText(match.index);
    at = match.index + markup.length;
    const style = STYLE_OF.get(element);
    if (ref) spans.push({ ref });
    else if (href) format.href = unescapeText(href);
    else if (closing) delete format[style ?? "href"];
    else if (style) format[style] = true;
  }
  takeText(content.length);
  return spans;
}

function elementsOf(span: Span): string[] {
  if ("ref" in span) return [];
  const elements: string[] = STYLES.filter((style) => span[style]).map((style) => ELEMENTS[style]);
  return span.href
    ? [`a href="${span.href.replace(/[<>&"]/g, escapeOne)}"`, ...elements]
    : elements;
}

/** Writes canonical content: the same formatted text always gives the same string. */
export function toContent(spans: readonly Span[]): string {
  let content = "";
  const open: string[] = [];
  const closeDownTo = (depth: number) => {
    while (open.length > depth) content += `</${open.pop()?.split(" ", 1)[0]}>`;
  };
  for (const span of spans) {
    if (spanLength(span) === 0) continue;
    const elements = elementsOf(span);
    let shared = 0;
    while (shared < open.length && open[shared] === elements[shared]) shared++;
    closeDownTo(shared);
    for (const element of elements.slice(shared)) {
      open.push(element);
      content += `<${element}>`;
    }
    content += "ref" in span ? `<a data-ref="${span.ref}"></a>` : textToContent(span.text);
  }
  closeDownTo(0);
  return content;
}

/** A reference counts as one character, here and in every offset. */
export function spanLength(span: Span): number {
  return "ref" in span ? 1 : span.text.length;
}

export function lengthOf(spans: readonly Span[]): number {
  return spans.reduce((sum, span) => sum + spanLength(span), 0);
}

export function sliceSpans(spans: readonly Span[], start: number, end = Infinity): Span[] {
  const slice: Span[] = [];
  let at = 0;
  for (const span of spans) {
    const from = Math.max(start - at, 0);
    const to = Math.min(end - at, spanLength(span));
    if (from < to) slice.push("ref" in span ? span : { ...span, text: span.text.slice(from, to) });
    at += spanLength(span);
  }
  return slice;
}

/** Stands for a reference where text must keep its offsets. */
export const REFERENCE_MARK = "\uFFFC";

/** The text with one `REFERENCE_MARK` for each reference. */
export function flatText(spans: readonly Span[]): string {
  return spans.map((span) => ("ref" in span ? REFERENCE_MARK : span.text)).join("");
}

/** Whether canonical content is past the limit for one item. */
export function isTooLong(content: string): boolean {
  if (content.length <= MAX_ITEM_LENGTH) return false;
  return content.length > MAX_CONTENT_LENGTH || lengthOf(parseContent(content)) > MAX_ITEM_LENGTH;
}
