import { decodeHTMLStrict } from "entities/decode";
import { textToContent } from "../rich-text/spans";
import { readPeriod } from "./date-text";
import type { ImportedFields } from "./imported";
import { importedContent } from "./imported-content";

const INLINE_TAGS = new Set(
  "a b br code del em font i mark mention s span strike strong sub sup time u".split(" "),
);
/** Also `<!--`, `<?` and `</3`, which HTML drops as comments. */
const TAG_START = /<[/!?a-z]/gi;
const TAG = /<(\/?)([a-z]+)((?:\s+[\w-]+=(?:"[^"<]*"|'[^'<]*'))*)\s*\/?>/gi;
const ENTITY = /&(?:[a-z]\w*|#\d+|#x[\da-f]+);/i;

/** Whether some reader could take `text` for HTML. */
export function looksLikeHtml(text: string): boolean {
  return text.search(TAG_START) >= 0 || ENTITY.test(text);
}

/** OPML doesn't say whether text is HTML. It counts as such if every tag is inline, and closed. */
function isHtml(text: string): boolean {
  if (!looksLikeHtml(text)) return false;
  const open: string[] = [];
  let unread = text.match(TAG_START)?.length ?? 0;
  for (const [, closing, written = ""] of text.matchAll(TAG)) {
    const name = written.toLowerCase();
    if (!INLINE_TAGS.has(name)) return false;
    unread--;
    if (name === "br") continue;
    if (!closing) open.push(name);
    else if (open.pop() !== name) return false;
  }
  return unread === 0 && open.length === 0;
}

/** HTML would read the `&copy` in `?a=1&copy=2` as an entity, though it has no semicolon. */
function escapeBareAmpersands(html: string): string {
  return html.replace(/&#?\w+;?/g, (written) =>
    decodeHTMLStrict(written) === written ? textToContent(written) : written,
  );
}

/** One end of Workflowy's `<time startYear="2021" startMonth="2" …>`, in ISO 8601. */
function timeEdge(tag: string, edge: "start" | "end"): string | undefined {
  const [year, month, day, hour, minute = "00"] = ["Year", "Month", "Day", "Hour", "Minute"].map(
    (part) => new RegExp(`\\s${edge}${part}="(\\d+)"`, "i").exec(tag)?.[1]?.padStart(2, "0"),
  );
  return year && `${year}-${month}-${day}${hour ? `T${hour}:${minute}` : ""}`;
}

/** Reads text as Workflowy and most other outliners write it: plain, or with inline HTML. */
export function readHtmlText(text: string): ImportedFields {
  if (!isHtml(text)) return { content: importedContent(textToContent(text)) };
  const time = /<time\s[^>]*>/i.exec(text)?.[0];
  const first = time && timeEdge(time, "start");
  const content = importedContent(escapeBareAmpersands(text));
  return { content, ...(first && readPeriod(first, timeEdge(time, "end"))) };
}
