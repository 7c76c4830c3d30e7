import { cleanText } from "./clean";
import { BLOCKS } from "./html-spans";
import { readHtml } from "./read-html";
import { type Span, toContent } from "./spans";

/**
 * Turns any HTML into canonical content. Spaces stay as they are, and the edge of a block becomes
 * a line break. Canonical content comes back unchanged.
 */
export function sanitizeContent(html: string): string {
  if (!/[<>&]/.test(html)) return cleanText(html);
  const spans: Span[] = [];
  let atBlockEdge = false;
  const add = (span: Span) => {
    if (atBlockEdge && "text" in span && span.text !== "\n" && span.text.trim() === "") return;
    const last = spans.at(-1);
    const endsLine = !last || ("text" in last && last.text.endsWith("\n"));
    const startsLine = "text" in span && span.text.startsWith("\n");
    if (atBlockEdge && !endsLine && !startsLine) spans.push({ text: "\n" });
    atBlockEdge = false;
    spans.push(span);
  };
  const passEdge = (name: string) => {
    atBlockEdge ||= BLOCKS.has(name);
  };
  readHtml(html, {
    span: add,
    open: (name) => (name === "br" ? add({ text: "\n" }) : passEdge(name)),
    close: passEdge,
  });
  return toContent(spans);
}
