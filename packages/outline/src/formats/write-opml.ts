import type { Item } from "../model";
import { displayText } from "../rich-text/display-text";
import { toContent } from "../rich-text/spans";
import type { Tree } from "../tree";
import { dateTexts } from "./date-text";
import { exportedSpans } from "./exported-spans";
import { looksLikeHtml } from "./html-text";
import { JSON_FORMAT } from "./json-format";
import type { Snapshot } from "./snapshot";

const HEAD = `<?xml version="1.0" encoding="UTF-8"?>
<opml version="2.0">
<head><title>Nested List Notes</title><flavor>${JSON_FORMAT}</flavor></head>
<body>
`;

/** A parser turns a bare newline or tab in an attribute into a space. */
const ESCAPES: Record<string, string> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
  "\n": "&#10;",
  "\t": "&#9;",
};

function attribute(name: string, value: string): string {
  return ` ${name}="${value.replace(/[&<>"\n\t]/g, (each) => ESCAPES[each] as string)}"`;
}

/** Some readers take the text as HTML and some don't, so it is plain wherever both read it alike. */
function textOf(tree: Tree, item: Item): string {
  const html = item.refIds.length > 0 ? toContent(exportedSpans(tree, item)) : item.content;
  const plain = displayText(tree, item);
  return html.includes("<") || looksLikeHtml(plain) ? html : plain;
}

/** Without indentation, which would grow with the square of the depth. */
export function* writeOpml({ rows, tree }: Snapshot): Generator<string> {
  yield HEAD;
  for (const [index, { item, depth }] of rows.entries()) {
    let tag = `<outline${attribute("text", textOf(tree, item))}`;
    if (item.kind === "task") tag += ` checkbox="true"${item.done ? ' _complete="true"' : ""}`;
    for (const [name, value] of dateTexts(item)) tag += attribute(`_${name}`, value);
    const rise = depth - (rows[index + 1]?.depth ?? 0);
    yield rise < 0 ? `${tag}>\n` : `${tag}/>\n${"</outline>\n".repeat(rise)}`;
  }
  yield "</body>\n</opml>\n";
}
