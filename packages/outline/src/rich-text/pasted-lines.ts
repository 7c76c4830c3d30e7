import { cleanHref, cleanText } from "./clean";
import { BLOCKS, type HtmlReader } from "./html-spans";
import { flatText, type Span, sliceSpans } from "./spans";

export interface PastedLine {
  /** At most one more than that of the line before; the first is 0. */
  depth: number;
  spans: Span[];
}

interface RawLine {
  /** How many lists hold it. */
  lists: number;
  spans: Span[];
}

/** One level of a list outweighs any indentation by spaces. */
const LIST_INDENT = 1_000_000;
const LEAD = /^([ \t\u00A0]*)([-*+•◦▪][ \t]+)?/;
/** Its brackets count only in pairs. */
const WEB_ADDRESS = /\b(https?:\/\/(?:[^\s<>"()]|\([^\s<>"()]*\))+(?<![.,;:!?'’”\]]))/i;

/** A single line is text to insert as it is. Several lose their indentation and their bullets. */
function nest(raw: RawLine[]): PastedLine[] {
  const filled = raw.filter(({ spans }) => /\S/.test(flatText(spans)));
  if (filled.length <= 1) return [{ depth: 0, spans: (filled[0] ?? raw[0])?.spans ?? [] }];
  const indents: number[] = [];
  return filled.map(({ lists, spans }) => {
    const text = flatText(spans);
    const [lead = "", blanks = ""] = LEAD.exec(text) ?? [];
    const indent = lists * LIST_INDENT + blanks.replaceAll("\t", "    ").length;
    while ((indents.at(-1) ?? -1) >= indent) indents.pop();
    indents.push(indent);
    return {
      depth: indents.length - 1,
      spans: sliceSpans(spans, lead.length, text.trimEnd().length),
    };
  });
}

/** A line that is just an address is a link to all of it. Within words, punctuation ends one. */
function withLinks(words: string): Span[] {
  const whole = /\s/.test(words) ? undefined : cleanHref(words);
  if (whole) return [{ text: words, href: whole }];
  return words.split(WEB_ADDRESS).flatMap((text, index) => {
    const href = index % 2 === 1 && cleanHref(text);
    return text === "" ? [] : { text, ...(href && { href }) };
  });
}

export function linesOfText(text: string): PastedLine[] {
  const lines = cleanText(text).split("\n");
  return nest(lines.map((line) => ({ lists: 0, spans: [{ text: line }] }))).map((line) => ({
    ...line,
    spans: withLinks(flatText(line.spans)),
  }));
}

/** Takes the lines as a browser would show them. `read` runs the platform's HTML parser. */
export function linesOfHtml(read: (reader: HtmlReader) => void): PastedLine[] {
  const lines: RawLine[] = [];
  const keepsSpaces: boolean[] = [];
  let lists = 0;
  let line: RawLine | null = null;
  /** A collapsible space, which counts only if more follows on its line. */
  let space: Span | null = null;

  const breakLine = () => {
    line = null;
    space = null;
  };
  const add = (span: Span) => {
    if (!line) {
      line = { lists, spans: [] };
      lines.push(line);
    } else if (space) line.spans.push(space);
    space = null;
    line.spans.push(span);
  };
  const passEdge = (name: string, step: 1 | -1) => {
    if (name === "ul" || name === "ol") lists += step;
    if (name === "br" || BLOCKS.has(name)) breakLine();
    if (name === "td" || name === "th") space = { text: " " };
  };

  read({
    span(span) {
      if ("ref" in span) return add(span);
      if (keepsSpaces.at(-1)) {
        for (const [index, text] of span.text.split("\n").entries()) {
          if (index > 0) breakLine();
          if (text) add({ ...span, text });
        }
        return;
      }
      const collapsed = span.text.replace(/[ \t\n]+/g, " ");
      const text = collapsed.replace(/^ | $/g, "").replaceAll("\u00A0", " ");
      if (collapsed.startsWith(" ")) space ??= { ...span, text: " " };
      if (text) add({ ...span, text });
      if (collapsed.endsWith(" ")) space ??= { ...span, text: " " };
    },
    open(name, attributes) {
      const isPre = name === "pre" || /white-space[\w-]*: ?pre/.test(attributes.get("style") ?? "");
      keepsSpaces.push(isPre || Boolean(keepsSpaces.at(-1)));
      passEdge(name, 1);
    },
    close(name) {
      keepsSpaces.pop();
      passEdge(name, -1);
    },
  });
  return nest(lines);
}
