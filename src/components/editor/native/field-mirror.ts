import {
  diffText,
  type TextChange,
  type TextRange,
} from "@nested-list-notes/outline/rich-text/diff";
import { replaceRange } from "@nested-list-notes/outline/rich-text/formats";
import { STYLES, type Style, toContent } from "@nested-list-notes/outline/rich-text/spans";
import { Platform } from "react-native";
import type { EnrichedTextInputInstance } from "react-native-enriched-html";
import { type EditedText, editedText, noteSelection } from "@/core/editing";
import { holdPullsUntilPause } from "@/core/follow-editing";
import { acceptTyping, joinRows, paste, typeText, writeText } from "@/core/typing";
import { useEditing } from "@/stores/editing-store";
import { fieldOffset, fieldTextOf, itemRange, readsAs } from "./field-text";
import { formatsInField, linesOfPaste } from "./pasting";

const TOGGLES = {
  bold: "toggleBold",
  italic: "toggleItalic",
  strike: "toggleStrikeThrough",
  code: "toggleInlineCode",
} as const satisfies Record<Style, keyof EnrichedTextInputInstance>;

/** Formats that the field keeps from a paste and an item can't have. */
const FOREIGN_MARKUP = /<(u|ul|ol|h\d|blockquote|codeblock|img|span)\b|<p style/;
/** Android reports Backspace just after deleting a composed letter, with the caret already at 0. */
const LATE_KEY_MS = 40;

export interface FieldAnswer {
  requestId: number;
  html: string | null;
}

/**
 * Keeps the native field and the edited item alike. Only changes in plain text are taken from the
 * field, so the rest of the item never makes a round trip through its HTML.
 *
 * The field runs ahead of JavaScript: after Return, keys still land in the old row's text until the
 * new row's has been loaded. Those are replayed at the item's own caret.
 */
export class FieldMirror {
  /** The field's text and selection, as last reported. */
  private text = "";
  private selection: TextRange = { start: 0, end: 0 };
  /** What the field is known to show; null when it must be loaded again. */
  private shown: { itemId: string; html: string } | null = null;
  /** A load is "asked" until the field begins it, and "running" while it reports the new text. */
  private loading: "asked" | "running" | null = null;
  /**
   * Android runs a new view's commands before it is on screen, and arriving there resets its caret.
   * So the field is left alone until its first focus.
   */
  private isReady = Platform.OS !== "android";
  /** What waits for an answer from the field, by the number that the library gives each request. */
  private readonly requests = new Map<number, (html: string) => void>();
  private lastRequest = 0;
  private placements = -1;
  private switched: Style[] = [];
  private deletedAt = 0;

  constructor(private readonly field: () => EnrichedTextInputInstance | null) {}

  show(): void {
    const edited = editedText();
    const field = this.field();
    if (!edited || !field || !this.isReady || this.loading) return;
    const { placements, switched } = useEditing.getState();
    const wanted = fieldTextOf(edited.tree, edited.spans);
    const isStale = this.shown?.itemId !== edited.item.id || this.shown.html !== wanted.html;
    if (isStale) {
      this.shown = { itemId: edited.item.id, html: wanted.html };
      this.loading = "asked";
      this.afterEvents(() => {
        this.loading = "running";
      });
      field.setValue(wanted.html);
    }
    if (isStale || placements !== this.placements) {
      const { start, end } = edited.range;
      field.setSelection(fieldOffset(wanted, start), fieldOffset(wanted, end));
      this.placements = placements;
      this.switched = [];
    }
    const styles = switched?.offset === edited.head ? switched.styles : null;
    for (const style of styles ? STYLES : []) {
      if (styles?.includes(style) !== this.switched.includes(style)) field[TOGGLES[style]]();
    }
    this.switched = styles ?? [];
    if (isStale) this.afterEvents(() => this.settle());
  }

  onFocus(): void {
    this.isReady = true;
    this.show();
  }

  onSelection(selection: TextRange): void {
    this.selection = selection;
    const edited = editedText();
    if (!edited || !this.isReady || this.loading) return;
    const { start, end } = itemRange(fieldTextOf(edited.tree, edited.spans), selection);
    noteSelection(start, end);
  }

  onKey(key: string): void {
    holdPullsUntilPause();
    const isLate = Platform.OS === "android" && Date.now() - this.deletedAt < LATE_KEY_MS;
    if (key !== "Backspace" || this.selection.end > 0 || isLate) return;
    this.deleteBackward(1);
    this.show();
  }

  onText(text: string): void {
    const before = this.text;
    // iOS has already reported the new caret; Android does so next.
    const caret = this.selection.end + (Platform.OS === "ios" ? 0 : text.length - before.length);
    const change = diffText(before, text, caret);
    this.text = text;
    const edited = editedText();
    if (!edited || text === before || this.loading === "running") return;
    if (change.text === "") this.deletedAt = Date.now();
    if (this.loading) this.replay(change);
    else this.accept(change, caret, edited);
  }

  /** Android may merge two answers that follow each other into the later one. */
  onAnswer({ requestId, html }: FieldAnswer): void {
    for (const [id, run] of this.requests) {
      if (id > requestId) break;
      this.requests.delete(id);
      run(html ?? "");
    }
  }

  /** Runs once the field has reported all that it did before this call, and nothing after it. */
  private afterEvents(run: (html: string) => void): void {
    this.requests.set(++this.lastRequest, run);
    // The promise would settle only after a whole batch of events, so `onAnswer` takes its place.
    this.field()
      ?.getHTML()
      .catch(() => {});
  }

  private settle(): void {
    this.loading = null;
    this.show();
  }

  private deleteBackward(count: number): void {
    const range = editedText()?.range;
    if (range?.end === 0) joinRows(-1);
    else if (range)
      typeText("", { ...range, start: Math.max(0, Math.min(range.start, range.end - count)) });
  }

  private replay({ start, end, text }: TextChange): void {
    this.shown = null;
    if (start < end) this.deleteBackward(end - start);
    const range = editedText()?.range;
    if (text && range) acceptTyping(text, range);
  }

  private accept(change: TextChange, caret: number, edited: EditedText): void {
    const { text } = change;
    const before = fieldTextOf(edited.tree, edited.spans);
    const range = itemRange(before, change);
    holdPullsUntilPause();
    this.shown = null;
    noteSelection(range.start, range.end);

    if (text.slice(0, -1).includes("\n")) {
      void linesOfPaste(text).then((lines) => paste(lines));
      this.show();
      return;
    }
    acceptTyping(text, range);
    const after = editedText();
    const now = after && fieldTextOf(after.tree, after.spans);
    if (after?.item.id !== edited.item.id || !now || !readsAs(this.text, now.text)) {
      this.show();
      return;
    }
    // The field shows the result already, and loading it would end the word being composed.
    this.shown = { itemId: after.item.id, html: now.html };
    this.placements = useEditing.getState().placements;
    this.onSelection({ start: caret, end: caret });
    if (text.length > 2) this.adoptFormats(change, range.start, after);
  }

  /** Several characters at once may be a paste, whose formats only the field knows. */
  private adoptFormats({ start, text }: TextChange, offset: number, pasted: EditedText): void {
    this.afterEvents((html) => {
      const edited = editedText();
      if (edited?.item.id !== pasted.item.id || edited.item.content !== pasted.item.content) return;
      const range = { start: offset, end: offset + text.length };
      const found = formatsInField(html, start, text);
      const spans = found && replaceRange(edited.spans, range, found);
      if (spans && toContent(spans) !== edited.item.content)
        writeText(edited, spans, edited.head, true);
      if (FOREIGN_MARKUP.test(html)) this.shown = null;
      this.show();
    });
  }
}
