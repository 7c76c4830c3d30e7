import type { TextLayoutLine } from "react-native";

/** Rough widths in ems. They need only be right relative to each other. */
function widthOf(character: string): number {
  if (/[ .,:;'!|ijlI]/.test(character)) return 0.26;
  if (/[ftr()[\]-]/.test(character)) return 0.37;
  if (/[mwMW@]/.test(character)) return 0.86;
  if (/[A-Z]/.test(character)) return 0.66;
  return character > "\u2E7F" ? 1 : 0.56;
}

/** Where a tap falls in the text. A `Text` reports its lines but no glyphs, so this is an estimate. */
export function offsetOfTap(lines: readonly TextLayoutLine[], x: number, y: number): number {
  const index = Math.max(
    0,
    lines.findLastIndex((line) => line.y <= y),
  );
  const line = lines[index];
  if (!line) return Infinity;
  const characters = [...line.text.replace(/\n$/, "")];
  const isRightToLeft = /^[^A-Za-z]*[\u0590-\u08FF]/.test(line.text);
  const share = (isRightToLeft ? line.x + line.width - x : x - line.x) / line.width;
  let left = share * characters.reduce((sum, character) => sum + widthOf(character), 0);
  let offset = lines.slice(0, index).reduce((sum, { text }) => sum + text.length, 0);
  for (const character of characters) {
    if (left < widthOf(character) / 2) break;
    left -= widthOf(character);
    offset += character.length;
  }
  return offset;
}
