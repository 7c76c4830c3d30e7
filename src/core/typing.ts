import { t } from "@lingui/core/macro";
import { pasteLines } from "@nested-list-notes/outline/commands/paste";
import {
  addFirstChild,
  type JoinObstacle,
  joinItems,
  setText,
  splitItem,
} from "@nested-list-notes/outline/commands/text";
import { type ItemId, MAX_ITEM_LENGTH } from "@nested-list-notes/outline/model";
import { cleanText } from "@nested-list-notes/outline/rich-text/clean";
import type { TextRange } from "@nested-list-notes/outline/rich-text/diff";
import { replaceRange, typingFormat } from "@nested-list-notes/outline/rich-text/formats";
import type { PastedLine } from "@nested-list-notes/outline/rich-text/pasted-lines";
import {
  type Format,
  flatText,
  isTooLong,
  lengthOf,
  type Span,
  toContent,
} from "@nested-list-notes/outline/rich-text/spans";
import { rowAbove, rowBelow } from "@nested-list-notes/outline/visible-rows";
import { showToast } from "@/lib/toast";
import { useEditing } from "@/stores/editing-store";
import { openSheet } from "@/stores/sheet-store";
import { useZoom } from "@/stores/zoom-store";
import {
  type EditedText,
  editedText,
  liveEditedText,
  noteSelection,
  startEditing,
} from "./editing";
import { perform } from "./edits";

function refuse(obstacle: JoinObstacle): void {
  const limit = MAX_ITEM_LENGTH.toLocaleString();
  const text = {
    length: t`An item holds up to ${limit} characters, so nothing was changed.`,
    dates: t`Not joined: the lower item would lose its dates.`,
    references: t`Not joined: other items refer to the lower item.`,
  }[obstacle];
  showToast({ text, tone: obstacle === "length" ? "error" : "plain" });
}

/** Gives the edited item new text, and puts the caret at `offset`. */
export function writeText(text: EditedText, spans: Span[], offset: number, isTyping = false): void {
  const { id } = text.item;
  const content = toContent(spans);
  const coalesce = isTyping ? id : undefined;
  if (isTooLong(content)) refuse("length");
  else if (!perform((context) => setText(context, id, content, offset), { coalesce })) {
    startEditing({ itemId: id, offset });
  }
}

/** The format of whatever is typed over `range` next. */
export function nextFormat(spans: readonly Span[], range: TextRange): Format {
  const format = typingFormat(spans, range);
  const { switched } = useEditing.getState();
  for (const style of switched?.offset === range.start ? switched.styles : []) {
    format[style] = !format[style];
  }
  return format;
}

/** Types over `range`, or over the selection. The caret follows, unless `caret` says otherwise. */
export function typeText(keys: string, range?: TextRange, caret?: number): void {
  const text = range ? editedText() : liveEditedText();
  if (!text) return;
  const over = range ?? text.range;
  const typed = cleanText(keys);
  const format = nextFormat(text.spans, over);
  const spans = replaceRange(text.spans, over, [{ ...format, text: typed }]);
  const end = over.start + typed.length;
  writeText(text, spans, caret ?? end, true);

  const opensPicker = /^\[\[?$/.test(typed) && flatText(spans).slice(0, end).endsWith("[[");
  if (opensPicker && !format.code) openSheet({ name: "reference", from: end - 2 });
}

/** Takes a change that the keyboard has made in the editor. Some send Return as a line break. */
export function acceptTyping(keys: string, range: TextRange, caret?: number): void {
  if (!keys.endsWith("\n")) typeText(keys, range, caret);
  else if (keys === "\n") pressReturn(range);
  else {
    typeText(keys.slice(0, -1), range);
    pressReturn();
  }
}

export function pressReturn(range?: TextRange): void {
  const text = liveEditedText();
  if (!text) return;
  const { id } = text.item;
  const isTitle = id === useZoom.getState().zoomId;
  if (range) noteSelection(range.start, range.end);
  perform((context) =>
    isTitle ? addFirstChild(context, id) : splitItem(context, id, range ?? text.range),
  );
}

/** The row above or below the edited one. The zoomed title comes before the first row. */
function neighbour({ tree, item }: EditedText, step: -1 | 1): ItemId | null {
  const { zoomId } = useZoom.getState();
  if (item.id === zoomId) return step === 1 ? (tree.childrenOf(zoomId)[0]?.item.id ?? null) : null;
  return step === 1 ? rowBelow(tree, zoomId, item.id) : (rowAbove(tree, zoomId, item.id) ?? zoomId);
}

/** Backspace at the start of a row, or Delete at its end. Only an empty row goes into the title. */
export function joinRows(step: -1 | 1): void {
  const text = editedText();
  const otherId = text && neighbour(text, step);
  if (!text || !otherId) return;
  const [aboveId, id] = step === 1 ? [text.item.id, otherId] : [otherId, text.item.id];
  const holdsAnything = text.tree.get(id)?.content !== "" || text.tree.childrenOf(id).length > 0;
  if (aboveId === useZoom.getState().zoomId && holdsAnything) return;
  perform((context) => {
    const outcome = joinItems(context, aboveId, id);
    if (typeof outcome !== "string") return outcome;
    refuse(outcome);
    return null;
  });
}

/** Moves the caret to the row above or below; false if there is none. */
export function moveToRow(step: -1 | 1, offset = step === 1 ? 0 : Infinity): boolean {
  const text = editedText();
  const itemId = text && neighbour(text, step);
  if (itemId) startEditing({ itemId, offset });
  return Boolean(itemId);
}

/** One line goes into the text. Several become items, as one step to undo. */
export function paste(lines: PastedLine[], range?: TextRange): void {
  const text = liveEditedText();
  const spans = lines[0]?.spans ?? [];
  if (!text || lengthOf(spans) === 0) return;
  const over = range ?? text.range;
  if (lines.length === 1) {
    writeText(text, replaceRange(text.spans, over, spans), over.start + lengthOf(spans));
    return;
  }
  const { zoomId } = useZoom.getState();
  const fits = perform((context) => pasteLines(context, text.item.id, over, lines, zoomId));
  if (!fits) refuse("length");
}
