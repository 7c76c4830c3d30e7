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

/** What an HTML parser reports. Names are in lower case, and tags need not be balanced. */
export interface HtmlTokens {
  text(text: string): void;
  open(name: string, attributes: Attributes): void;
  close(name: string): void;
  end(): void;
}

/** Turns a parser's tokens into spans in the allowed formats. Nothing else gets through. */
export function spanTokens(reader: HtmlReader): HtmlTokens {
  const stack: { name: string; format: Format; unseen: boolean }[] = [];
  const openCounts = new Map<string, number>();
  let text = "";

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

  return {
    text(more) {
      text += more;
    },
    open(name, attributes) {
      flushText();
      const outer = stack.at(-1);
      const ref = name === "a" && attributes.get("data-ref")?.match(/^[\w-]{1,64}$/)?.[0];
      if (ref && !outer?.unseen) reader.span({ ref });
      const unseen = Boolean(outer?.unseen || ref) || UNSEEN.has(name);
      stack.push({ name, format: formatWithin(outer?.format ?? {}, name, attributes), unseen });
      openCounts.set(name, (openCounts.get(name) ?? 0) + 1);
      if (!unseen) reader.open(name, attributes);
      if (EMPTY.has(name)) closeInnermost();
    },
    close(name) {
      if (!openCounts.get(name)) return;
      flushText();
      while (closeInnermost() !== name);
    },
    end() {
      flushText();
      while (stack.length > 0) closeInnermost();
    },
  };
}
