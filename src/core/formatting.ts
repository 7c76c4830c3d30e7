import { setText } from "@nested-list-notes/outline/commands/text";
import type { ItemId } from "@nested-list-notes/outline/model";
import {
  formatRange,
  linkAround,
  replaceRange,
} from "@nested-list-notes/outline/rich-text/formats";
import { type Style, sliceSpans, toContent } from "@nested-list-notes/outline/rich-text/spans";
import { useEditing } from "@/stores/editing-store";
import { type EditedText, editedText, liveEditedText } from "./editing";
import { perform } from "./edits";
import { nextFormat, writeText } from "./typing";

/** Whether all of the selection has the style, or with nothing selected, the next key will. */
export function hasStyle({ spans, range }: EditedText, style: Style): boolean {
  if (range.start === range.end) return Boolean(nextFormat(spans, range)[style]);
  const texts = sliceSpans(spans, range.start, range.end).filter((span) => "text" in span);
  return texts.length > 0 && texts.every((span) => span[style]);
}

export function toggleStyle(style: Style): void {
  const text = liveEditedText();
  if (!text) return;
  const { item, spans, range } = text;
  if (range.start < range.end) {
    const content = toContent(formatRange(spans, range, { [style]: !hasStyle(text, style) }));
    perform((context) => setText(context, item.id, content));
    return;
  }
  const { switched } = useEditing.getState();
  const others = switched?.offset === range.start ? switched.styles : [];
  const styles = others.includes(style)
    ? others.filter((each) => each !== style)
    : [...others, style];
  useEditing.setState({ switched: { offset: range.start, styles } });
}

/** Links the selection or the link at the caret, or else writes the address out. No `href` unlinks. */
export function setLink(href: string | undefined): void {
  const text = editedText();
  if (!text) return;
  const { spans } = text;
  const range = linkAround(spans, text.range) ?? text.range;
  if (range.start < range.end) writeText(text, formatRange(spans, range, { href }), range.end);
  else if (href) {
    const label = href.replace(/^mailto:/i, "");
    writeText(text, replaceRange(spans, range, [{ text: label, href }]), range.end + label.length);
  }
}

/** Puts a reference in place of the text between `from` and the caret. */
export function insertReference(ref: ItemId, from: number): void {
  const text = editedText();
  if (!text) return;
  const start = Math.min(from, text.range.end);
  writeText(text, replaceRange(text.spans, { start, end: text.range.end }, [{ ref }]), start + 1);
}
