import { type Span, type Style, toContent } from "../rich-text/spans";
import { readPeriod } from "./date-text";
import type { ImportedFields } from "./imported";
import { importedContent } from "./imported-content";
import type { OutlineElement } from "./opml-elements";

const MOMENT = String.raw`\d{4}-\d\d-\d\d(?: \d\d:\d\d(?: ?[+-]\d\d:\d\d)?)?`;
/** `!(2021-02-23)`, with a time, a last day or a repeat after it. */
const DATE = new RegExp(String.raw` ?!\((${MOMENT})(?: - (${MOMENT}))?( \|[^()]{1,40})?\)`);
/** Code, a link, a bare address, or one end of a format. */
const TOKEN =
  /(`{3}|`)([^`]+)\1|!?\[([^[\]]*)\]\(((?:https?:\/\/|mailto:)(?:[^\s()[]|\([^\s()]*\))+)\)|https?:\/\/[^\s*]+|\*\*|__|~~/g;
/** What opens a format stands before a word, perhaps with other markers between. */
const BEFORE_WORD = /^[_*~]*[^\s_*~]/;
const FORMATS: Record<string, Style> = {
  "**": "bold",
  __: "italic",
  "~~": "strike",
};

/** For a file that doesn't name the app that wrote it. */
export function hasDynalistMarks({ attributes }: OutlineElement): boolean {
  return "complete" in attributes || "checkbox" in attributes || DATE.test(attributes.text ?? "");
}

function toSpans(text: string): Span[] {
  const tokens = [...text.matchAll(TOKEN)];
  const lastOf = new Map(tokens.map((token) => [token[0], token]));
  const formats: Partial<Record<Style, boolean>> = {};
  const spans: Span[] = [];
  let from = 0;
  for (const token of tokens) {
    const { 0: written, 2: code, 3: label, 4: href, index } = token;
    const format = FORMATS[written];
    const to = index + written.length;
    const opens = lastOf.get(written) !== token && BEFORE_WORD.test(text.slice(to, to + 5));
    const isMarker = format && (formats[format] || opens);
    if (!isMarker && !code && !href) continue;

    spans.push({ text: text.slice(from, index), ...formats });
    from = to;
    if (format) formats[format] = !formats[format];
    else
      spans.push(
        href
          ? { text: label || href, href, ...formats }
          : { text: code ?? "", code: true, ...formats },
      );
  }
  spans.push({ text: text.slice(from), ...formats });
  return spans;
}

function toIso(moment: string): string {
  return moment.replace(" ", "T").replace(" ", "");
}

/** Reads Dynalist's Markdown, in which `__x__` is italic, and its first date. */
export function readDynalistText(text: string): ImportedFields {
  const [marker, first, last, repeat] = DATE.exec(text) ?? [];
  const dates = first ? readPeriod(toIso(first), last && toIso(last)) : null;
  // A repeat is not taken over, so its marker stays for the user to see.
  const words = marker && dates && !repeat ? text.replace(marker, "").trim() : text;
  return { content: importedContent(toContent(toSpans(words))), ...dates };
}
