import type { TextRange } from "./rich-text/diff";

/** No item's text holds it, so no match runs from one item into the next. */
export const SEPARATOR = "\0";

const NON_ASCII = /[\u0080-\uffff]/;
/** Accents, and the optional vowel points of Hebrew and Arabic. Other scripts' marks are letters. */
const ACCENTS = /[\u0300-\u036f]|[\u05b0-\u05bd]|[\u064b-\u0652]/g;
/** What Unicode doesn't take apart, and the quotes that phone keyboards curl. */
const PLAIN_FORMS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
  "„": '"',
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join("")}]`, "g");

/** Patterns ignore ASCII case by themselves, so only other text has to be folded. */
function needsFolding(text: string): boolean {
  return NON_ASCII.test(text);
}

/** `text` without case or accents. */
export function fold(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(ACCENTS, "")
    .replace(HAS_PLAIN_FORM, (letter) => PLAIN_FORMS[letter] as string);
}

/** Folds many texts in one go, which is several times quicker. A `SEPARATOR` is on both sides of each. */
export function foldTogether(texts: readonly string[]): string {
  return fold(["", ...texts, ""].join(SEPARATOR));
}

export function takeApart(folded: string): string[] {
  return folded.split(SEPARATOR).slice(1, -1);
}

/** What any text that matches `query` holds once it is folded, phrases or not. */
export function queryWords(query: string): string[] {
  return fold(query).match(/[^\s"]+/g) ?? [];
}

/** A pattern for each word or quoted phrase. A quote still being typed runs to the end. */
function queryPatterns(query: string): RegExp[] {
  const terms = fold(query).match(/"[^"]*"?|[^\s"]+/g) ?? [];
  return [...new Set(terms.map((term) => term.replaceAll('"', "").trim()))]
    .filter(Boolean)
    .map((term) => term.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&").replace(/\s+/g, "\\s+"))
    .map((source) => new RegExp(source, "i"));
}

/** A test of whether folded text holds every word and phrase of `query`. */
export function matcherOf(query: string): (folded: string) => boolean {
  const patterns = queryPatterns(query);
  return (folded) => patterns.every((pattern) => pattern.test(folded));
}

/** Folded `text`, and for each of its positions the character that it came from. */
function foldWithOrigins(text: string): { folded: string; origins: TextRange[] } {
  const origins: TextRange[] = [];
  let folded = "";
  let end = 0;
  for (const character of text) {
    const origin = { start: end, end: end + character.length };
    end = origin.end;
    const piece = needsFolding(character) ? fold(character) : character;
    const letter = origins.at(-1);
    // A separate accent folds to nothing, and is marked with its letter.
    if (piece === "" && letter) letter.end = end;
    for (let unit = 0; unit < piece.length; unit++) origins.push(origin);
    folded += piece;
  }
  return { folded, origins };
}

/** Where the query's words stand in `text`, in order and without overlaps. */
export function matchRanges(text: string, query: string): TextRange[] {
  const { folded, origins } = needsFolding(text)
    ? foldWithOrigins(text)
    : { folded: text, origins: [] };
  const found = queryPatterns(query).flatMap((pattern) =>
    Array.from(folded.matchAll(new RegExp(pattern, "gi")), ({ index, 0: match }) => ({
      start: origins[index]?.start ?? index,
      end: origins[index + match.length - 1]?.end ?? index + match.length,
    })),
  );

  const ranges: TextRange[] = [];
  for (const range of found.sort((a, b) => a.start - b.start)) {
    const last = ranges.at(-1);
    if (last && range.start <= last.end) last.end = Math.max(last.end, range.end);
    else ranges.push(range);
  }
  return ranges;
}
