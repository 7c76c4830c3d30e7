import type { TextRange } from "@nested-list-notes/outline/rich-text/diff";
import { referenceText } from "@nested-list-notes/outline/rich-text/display-text";
import {
  type Span,
  type TextSpan,
  textToContent,
  toContent,
} from "@nested-list-notes/outline/rich-text/spans";
import type { Tree } from "@nested-list-notes/outline/tree";
import { referenceWords } from "@/components/row/text-runs";

export const MENTION = "[";
const NO_BREAK_SPACE = "\u00A0";

/** An item's text as the native field holds it, where a reference is spelled out. */
interface FieldText {
  text: string;
  html: string;
  /** Where each reference stands in `text`. */
  references: TextRange[];
}

/** The field keeps U+200B for its own use, and leaves it out of its text and offsets. */
const withoutReserved = (text: string) => text.replaceAll("\u200B", "\u2060");

function htmlOfLine(pieces: (TextSpan & { isReference?: boolean })[]): string {
  let followsSpace = true;
  const html = pieces.map((piece) => {
    // Android's parser drops a space that starts a line or follows another.
    const text = piece.text.replace(/ /g, (space, at: number) =>
      (at === 0 ? followsSpace : piece.text[at - 1] === " ") ? NO_BREAK_SPACE : space,
    );
    if (text) followsSpace = piece.text.endsWith(" ");
    if (!piece.isReference) return toContent([{ ...piece, text }]);
    const label = textToContent(text).replaceAll('"', "&#34;");
    return `<mention text="${label}" indicator="${MENTION}">${label}</mention>`;
  });
  return html.join("") ? `<p>${html.join("")}</p>` : "<br>";
}

export function fieldTextOf(tree: Tree, spans: readonly Span[]): FieldText {
  const lines: Parameters<typeof htmlOfLine>[0][] = [[]];
  const references: TextRange[] = [];
  let text = "";
  for (const span of spans) {
    if ("ref" in span) {
      const label = withoutReserved(referenceText(tree, span.ref, referenceWords()));
      references.push({ start: text.length, end: text.length + label.length });
      lines.at(-1)?.push({ text: label, isReference: true });
      text += label;
      continue;
    }
    const own = withoutReserved(span.text);
    for (const [index, line] of own.split("\n").entries()) {
      if (index > 0) lines.push([]);
      lines.at(-1)?.push({ ...span, text: line });
    }
    text += own;
  }
  // Android would trim an empty last line.
  if (text.endsWith("\n")) {
    lines.at(-1)?.push({ text: " " });
    text += " ";
  }
  return { text, references, html: text && `<html>${lines.map(htmlOfLine).join("")}</html>` };
}

/** Whether the field reports `reported` when it holds `text`. */
export function readsAs(reported: string, text: string): boolean {
  return reported.replaceAll(NO_BREAK_SPACE, " ") === text.replaceAll(NO_BREAK_SPACE, " ");
}

/** The item's offset for one of the field's. Inside a reference, it goes to the given `side`. */
export function itemOffset(
  { references }: FieldText,
  offset: number,
  side: keyof TextRange,
): number {
  let extra = 0;
  for (const { start, end } of references) {
    if (offset <= start) break;
    if (offset < end) return start - extra + (side === "end" ? 1 : 0);
    extra += end - start - 1;
  }
  return offset - extra;
}

/** A range that touches part of a reference takes all of it; a caret inside one goes after it. */
export function itemRange(field: FieldText, { start, end }: TextRange): TextRange {
  return {
    start: itemOffset(field, start, start === end ? "end" : "start"),
    end: itemOffset(field, end, "end"),
  };
}

export function fieldOffset({ references }: FieldText, offset: number): number {
  let result = offset;
  for (const { start, end } of references) if (start < result) result += end - start - 1;
  return result;
}
