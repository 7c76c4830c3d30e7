export const SEPARATOR_WIDTH = 24;
export const MORE_WIDTH = 24;
/** Text in the header grows with the system's size up to this. */
export const MAX_FONT_SCALE = 1.5;

export const MIN_TARGET = 44;
const PADDING = 8;
const CHARACTER_WIDTH = 7;
/** A long label is cut to no less than this many characters' width. */
const FEWEST_CHARACTERS = 6;

/** The least room that a crumb is worth showing in. It is a guess, which saves measuring twice. */
export function leastWidth(label: string, fontScale: number): number {
  const characters = Math.min(label.length, FEWEST_CHARACTERS);
  return Math.max(MIN_TARGET, characters * CHARACTER_WIDTH * fontScale + PADDING);
}

/**
 * How many of a path's last levels fit in `room`, beside Root and the "…" for the others.
 * `widths` are those of the last levels, in order. The zoomed item always shows.
 */
export function countFitting(widths: readonly number[], depth: number, room: number): number {
  let left = room;
  let count = 0;
  let fitting = Math.min(depth, 1);
  for (const width of [...widths].reverse()) {
    left -= SEPARATOR_WIDTH + width;
    count++;
    if (left >= (count === depth ? 0 : SEPARATOR_WIDTH + MORE_WIDTH)) fitting = count;
  }
  return fitting;
}

/**
 * A `flexShrink` by which long labels give up all that they can before a short one loses a letter.
 * Of two alike, the current one goes first, since the title repeats it.
 */
export function readinessToShrink(label: string, isCurrent: boolean): number {
  return (label.length > 2 * FEWEST_CHARACTERS ? 1e8 : 1) * (isCurrent ? 1e4 : 1);
}
