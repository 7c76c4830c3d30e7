import type { TextSpan } from "../rich-text/spans";
import { dateTexts } from "./date-text";
import { exportedSpans } from "./exported-spans";
import type { Snapshot } from "./snapshot";

/** Indentation grows with the square of the depth, and a zip ends at 4 GB. */
const DEEPEST_INDENT = 10_000;

const FORMATS = [
  { name: "italic", marker: "*", tag: "i" },
  { name: "bold", marker: "**", tag: "b" },
] as const;

function reference(character: string): string {
  return `&#${character.charCodeAt(0)};`;
}

/** A `!` at the end would make an image of a link that follows. */
function escapeText(text: string): string {
  return text.replace(/[\\`*_[\]<~|]|&(?=\S|$)|!$/g, "\\$&");
}

function codeSpan(text: string): string {
  if (/[`\n]|^\s|\s$/.test(text)) return `<code>${escapeText(text)}</code>`;
  return `\`${text}\``;
}

/** Whether a format's marker is sure to be read as one with this span beside it. */
function leavesRoom(neighbour: TextSpan | undefined, edge: RegExp): boolean {
  if (!neighbour) return true;
  const { bold, italic, strike, code, href, text } = neighbour;
  return !(bold || italic || strike || code || href) && edge.test(text);
}

/** Markdown's markers only work at the edges of words. Elsewhere the HTML that it allows stands in. */
function writeSpan(span: TextSpan, index: number, spans: TextSpan[]): string {
  const [before, after] = [spans[index - 1], spans[index + 1]];
  const takesMarkers =
    !/^\s|\s$/.test(span.text) &&
    leavesRoom(before, /[ ("']$/) &&
    leavesRoom(after, /^[ .,:;!?)"']/);
  let written = span.code ? codeSpan(span.text) : escapeText(span.text);
  // CommonMark has no marker for it.
  if (span.strike) written = `<s>${written}</s>`;
  for (const { name, marker, tag } of FORMATS) {
    if (!span[name]) continue;
    written = takesMarkers ? marker + written + marker : `<${tag}>${written}</${tag}>`;
  }
  return span.href ? `[${written}](<${span.href.replace(/[\\<>&]/g, "\\$&")}>)` : written;
}

/** Keeps a line from starting a heading, a quote, a list or a block of code, and keeps its spaces. */
function guardLine(line: string): string {
  return line
    .replace(/^(?:[-+=>]|#(?=#*(?:\s|$)))/, "\\$&")
    .replace(/^(\d+)([.)])(?=\s|$)/, "$1\\$2")
    .replace(/^\s|\s$/g, reference);
}

export function* writeMarkdown({ rows, tree }: Snapshot): Generator<string> {
  for (const { item, depth } of rows) {
    const indent = "  ".repeat(Math.min(depth, DEEPEST_INDENT));
    const box = item.kind === "task" ? `[${item.done ? "x" : " "}] ` : "";
    const dates = dateTexts(item).map(([name, value]) => `${name}: ${value}`);
    const text = exportedSpans(tree, item).map(writeSpan).join("");
    const lines = (dates.length > 0 ? `${text} (${dates.join("; ")})` : text).split("\n");
    const guarded = lines.map(guardLine);
    // A bare dash under a line would make that line a heading.
    guarded[guarded.length - 1] ||= "&nbsp;";
    yield `${indent}- ${box}${guarded.join(`\\\n${indent}  `)}\n`;
  }
}
