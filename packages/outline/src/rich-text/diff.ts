/** Offsets into an item's text, with `start` no later than `end`. */
export interface TextRange {
  start: number;
  end: number;
}

/** The range of the old text that gave way to `text`. */
export interface TextChange extends TextRange {
  text: string;
}

const isLowSurrogate = (text: string, at: number) => (text.charCodeAt(at) & 0xfc00) === 0xdc00;

/**
 * The one smallest replacement that turns `before` into `after`. Where several fit, as when a
 * letter is doubled, it takes the one that ends at `caret`, an offset in `after`.
 */
export function diffText(before: string, after: string, caret = after.length): TextChange {
  const shorter = Math.min(before.length, after.length);
  let prefix = 0;
  let suffix = 0;
  const growSuffix = (limit: number) => {
    while (suffix < limit && before.at(-1 - suffix) === after.at(-1 - suffix)) suffix++;
  };
  growSuffix(Math.min(shorter, after.length - caret));
  while (prefix < shorter - suffix && before[prefix] === after[prefix]) prefix++;
  growSuffix(shorter - prefix);
  // Two emoji may share one of their halves.
  if (prefix > 0 && (isLowSurrogate(before, prefix) || isLowSurrogate(after, prefix))) prefix--;
  if (suffix > 0 && isLowSurrogate(after, after.length - suffix)) suffix--;
  return {
    start: prefix,
    end: before.length - suffix,
    text: after.slice(prefix, after.length - suffix),
  };
}

/** Where `offset` stands after `change`: beside the same character, if that is still there. */
export function offsetAfter({ start, end, text }: TextChange, offset: number): number {
  if (offset <= start) return offset;
  return offset >= end
    ? offset + text.length - (end - start)
    : Math.min(offset, start + text.length);
}
