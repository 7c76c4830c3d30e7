import { Tokenizer } from "htmlparser2";
import { cleanHref, cleanText } from "./clean";
import type { Format, Span, Style } from "./spans";

export type Attributes = ReadonlyMap<string, string>;

export interface HtmlReader {
  span(span: Span): void;
  /** Every element that opens also closes, inner ones first. */
  open(name: string, attributes: Attributes): void;
  close(name: string): void;
}

const names = (list: string) => new Set(list.split(" "));
const EMPTY = names("area base br col embed hr img input link meta source track wbr");
const UNSEEN = names("script style title template noscript iframe object svg select textarea");
export const BLOCKS = names(
  "address article aside blockquote dd div dl dt figcaption figure footer h1 h2 h3 h4 h5 h6 header hr li main nav ol p pre section table tr ul",
);

const STYLE_SOURCES: [Style, elements: Set<string>, on: RegExp, off?: RegExp][] = [
  ["bold", names("b strong"), /font-weight: ?(bold|[6-9]00)/, /font-weight: ?(normal|[1-5]00)/],
  ["italic", names("i em"), /font-style: ?italic/, /font-style: ?normal/],
  ["strike", names("s strike del"), /line-through/],
  ["code", names("code tt kbd samp"), /font-family: ?monospace/],
];

/** Word processors say it in `style`, and may wrap a whole copy in a `<b>` that is not bold. */
function formatWithin(outer: Format, name: string, attributes: Attributes): Format {
  const format = { ...outer };
  const css = attributes.get("style") ?? "";
  for (const [style, elements, on, off] of STYLE_SOURCES) {
    if (off?.test(css)) delete format[style];
    else if (elements.has(name) || on.test(css)) format[style] = true;
  }
  const href = name === "a" ? cleanHref(attributes.get("href") ?? "") : undefined;
  if (href) format.href = href;
  return format;
}

/**
 * Reads any HTML as spans in the allowed formats. It drives the tokenizer itself, because the
 * library's parser takes quadratic time on deep nesting.
 */
export function readHtml(html: string, reader: HtmlReader): void {
  const stack: { name: string; format: Format; unseen: boolean }[] = [];
  const openCounts = new Map<string, number>();
  let text = "";
  let tag = "";
  let attributes = new Map<string, string>();
  let attribute = "";
  let value = "";

  const flushText = () => {
    const inner = stack.at(-1);
    const clean = inner?.unseen ? "" : cleanText(text);
    if (clean) reader.span({ text: clean, ...inner?.format });
    text = "";
  };
  const closeInnermost = () => {
    const { name, unseen } = stack.pop() as (typeof stack)[number];
    openCounts.set(name, (openCounts.get(name) ?? 1) - 1);
    if (!unseen) reader.close(name);
    return name;
  };
  const open = (selfClosing: boolean) => {
    flushText();
    const outer = stack.at(-1);
    const ref = tag === "a" ? attributes.get("data-ref")?.match(/^[\w-]{1,64}$/)?.[0] : undefined;
    if (ref && !outer?.unseen) reader.span({ ref });
    const unseen = Boolean(outer?.unseen || ref) || UNSEEN.has(tag);
    stack.push({ name: tag, format: formatWithin(outer?.format ?? {}, tag, attributes), unseen });
    openCounts.set(tag, (openCounts.get(tag) ?? 0) + 1);
    if (!unseen) reader.open(tag, attributes);
    if (EMPTY.has(tag) || (selfClosing && tag !== "script" && tag !== "style")) closeInnermost();
  };
  const ignore = () => {};

  const tokenizer = new Tokenizer(
    {},
    {
      ontext(start, end) {
        text += html.slice(start, end);
      },
      ontextentity(codePoint) {
        text += String.fromCodePoint(codePoint);
      },
      onopentagname(start, end) {
        tag = html.slice(start, end).toLowerCase();
        attributes = new Map();
      },
      onattribname(start, end) {
        attribute = html.slice(start, end).toLowerCase();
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
      onopentagend: () => open(false),
      onselfclosingtag: () => open(true),
      onclosetag(start, end) {
        const name = html.slice(start, end).toLowerCase();
        if (!openCounts.get(name)) return;
        flushText();
        while (closeInnermost() !== name);
      },
      onend() {
        flushText();
        while (stack.length > 0) closeInnermost();
      },
      oncdata: ignore,
      oncomment: ignore,
      ondeclaration: ignore,
      onprocessinginstruction: ignore,
    },
  );
  tokenizer.write(html);
  tokenizer.end();
}
