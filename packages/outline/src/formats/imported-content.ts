import { sanitizeContent } from "../rich-text/sanitize";
import { flatText, isTooLong, parseContent } from "../rich-text/spans";
import { ImportError } from "./import-error";

/** Canonical content from a file's HTML. An item past the limit refuses the file, so that no text is cut. */
export function importedContent(html: string): string {
  const content = sanitizeContent(html);
  if (!isTooLong(content)) return content;
  const beginning = flatText(parseContent(content.slice(0, 1000)));
  throw new ImportError({ kind: "itemTooLong", beginning });
}
