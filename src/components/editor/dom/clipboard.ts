import { type HtmlReader, spanTokens } from "@nested-list-notes/outline/rich-text/html-spans";
import {
  linesOfHtml,
  linesOfText,
  type PastedLine,
} from "@nested-list-notes/outline/rich-text/pasted-lines";

/** The parsed document is inert: it runs no script and loads nothing. */
function readWithBrowser(html: string, reader: HtmlReader): void {
  const tokens = spanTokens(reader);
  const { body } = new DOMParser().parseFromString(html, "text/html");
  const walker = body.ownerDocument.createTreeWalker(body);
  for (let node = walker.firstChild(); node; ) {
    if (node instanceof Text) tokens.text(node.data);
    else if (node instanceof Element) {
      const attributes = [...node.attributes].map(({ name, value }) => [name, value] as const);
      tokens.open(node.localName, new Map(attributes));
    }
    node = walker.firstChild();
    while (!node && walker.currentNode !== body) {
      if (walker.currentNode instanceof Element) tokens.close(walker.currentNode.localName);
      node = walker.nextSibling();
      if (!node) walker.parentNode();
    }
  }
  tokens.end();
}

export function linesOnClipboard(data: DataTransfer): PastedLine[] {
  const html = data.getData("text/html");
  return html
    ? linesOfHtml((reader) => readWithBrowser(html, reader))
    : linesOfText(data.getData("text/plain"));
}
