import { hasMouse } from "@/lib/pointer";

/** The height of a row with one line of text. */
export const ROW_HEIGHT = hasMouse ? 32 : 44;
export const BULLET_WIDTH = hasMouse ? 28 : 44;
export const CHEVRON_WIDTH = hasMouse ? 24 : 44;
export const CHECKBOX_WIDTH = hasMouse ? 28 : 44;
export const MENU_WIDTH = hasMouse ? 32 : 44;

const GUTTER = hasMouse ? 28 : 4;
export const INDENT_STEP = hasMouse ? 32 : 22;
/** What the deepest row keeps for its bullet, its text and its buttons. */
const LEAST_ROW_WIDTH = hasMouse ? 340 : 280;

/** The left edge of the bullet's target. */
export function indentOf(level: number): number {
  return GUTTER + level * INDENT_STEP;
}

export function bulletMiddle(level: number): number {
  return indentOf(level) + BULLET_WIDTH / 2;
}

/** The deepest indentation that leaves text a readable width. */
export function maxIndentLevel(listWidth: number): number {
  return Math.max(2, Math.floor((listWidth - GUTTER - LEAST_ROW_WIDTH) / INDENT_STEP));
}
