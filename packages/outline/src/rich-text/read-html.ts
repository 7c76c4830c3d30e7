import { Tokenizer } from "htmlparser2";
import { type HtmlReader, spanTokens } from "./html-spans";

/**
 * Reads any HTML as spans in the allowed formats. It drives the tokenizer itself, because the
 * library's parser takes quadratic time on deep nesting.
 */
export function readHtml(html: string, reader: HtmlReader): void {
  const tokens = spanTokens(reader);
  const nameAt = (start: number, end: number) => html.slice(start, end).toLowerCase();
  const ignore = () => {};
  let tag = "";
  let attributes = new Map<string, string>();
  let attribute = "";
  let value = "";

  const tokenizer = new Tokenizer(
    {},
    {
      ontext: (start, end) => tokens.text(html.slice(start, end)),
      ontextentity: (codePoint) => tokens.text(String.fromCodePoint(codePoint)),
      onopentagname(start, end) {
        tag = nameAt(start, end);
        attributes = new Map();
      },
      onattribname(start, end) {
        attribute = nameAt(start, end);
        value = "";
      },
      onattribdata(start, end) {
        value += html.slice(start, end);
      },
      onattribentity(codePoint) {
        value += String.fromCodePoint(codePoint);
      },
      onattribend() {
        if (!attributes.has(attribute)) attributes.set(attribute, value);
      },
      onopentagend: () => tokens.open(tag, attributes),
      onselfclosingtag() {
        tokens.open(tag, attributes);
        tokens.close(tag);
      },
      onclosetag: (start, end) => tokens.close(nameAt(start, end)),
      onend: tokens.end,
      oncdata: ignore,
      oncomment: ignore,
      ondeclaration: ignore,
      onprocessinginstruction: ignore,
    },
  );
  tokenizer.write(html);
  tokenizer.end();
}
