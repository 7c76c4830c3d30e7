import { generateKeyBetween, generateNKeysBetween } from "fractional-indexing";

/*
 * A key is a row of the library's integers, which sort as text and carry their own length:
 * "a0" < "a0Zz" < "a0a0" < "a0a1" < "a1". Inserting again and again at one place counts up or
 * down in the last integer, so keys grow with the logarithm of the inserts, not with their number.
 */

/** Rather than make a key longer than this, `makeRoom` gives the neighbours new keys. */
export const LONGEST_KEY = 64;

/** The integer that `key` starts with. Keys from other clients may have none. */
function leadingInteger(key: string): string | null {
  const head = key.charCodeAt(0);
  const length = head >= 97 ? head - 95 : 92 - head;
  const integer = key.slice(0, length);
  return integer.length === length && /^[B-Za-y][0-9A-Za-z]+$/.test(integer) ? integer : null;
}

/** An empty bound is an open one. */
function proposeKeys(before: string, after: string, count: number): string[] {
  let prefix = "";
  for (let low = before, high = after; ; ) {
    const floor = leadingInteger(low);
    const ceiling = leadingInteger(high);
    if ((floor || !low) && (ceiling || !high)) {
      if (!floor || !ceiling) {
        return generateNKeysBetween(floor, ceiling, count).map((key) => prefix + key);
      }
      const next = generateKeyBetween(floor, null);
      if (count === 1 && next < ceiling) return [prefix + next];
    }
    const shared = floor ?? (low || "0");
    prefix += shared;
    low = low.slice(shared.length);
    high = high.startsWith(shared) ? high.slice(shared.length) : "";
  }
}

function findKeys(before: string | null, after: string | null, count: number): string[] | null {
  const keys = proposeKeys(before ?? "", after ?? "", count);
  const fits = (key: string) =>
    (before === null || key > before) && (after === null || key < after);
  return keys.every(fits) ? keys : null;
}

/** `count` rising keys strictly between two others. Where those may be equal, use `makeRoom`. */
export function keysBetween(before: string | null, after: string | null, count = 1): string[] {
  const keys = findKeys(before, after, count);
  if (!keys) throw new RangeError(`No sort key lies between ${before} and ${after}`);
  return keys;
}

export interface Room {
  keys: string[];
  /** New keys for neighbours that were in the way, by their index. */
  rekeyed: Map<number, string>;
}

/**
 * Keys for `count` entries inserted at `index` of an ordered list, whatever keys it holds.
 * `keyAt` answers undefined outside the list.
 */
export function makeRoom(
  keyAt: (index: number) => string | undefined,
  index: number,
  count = 1,
): Room {
  for (let reach = 0; ; reach = reach * 2 || 1) {
    let from = index;
    let to = index;
    while (index - from < reach && keyAt(from - 1) !== undefined) from--;
    while (to - index < reach && keyAt(to) !== undefined) to++;
    const keys = findKeys(keyAt(from - 1) ?? null, keyAt(to) ?? null, to - from + count);
    // Once neighbours have to move, leave enough room that they need not move again soon.
    const longest = reach === 0 ? LONGEST_KEY : LONGEST_KEY / 2;
    if (!keys || keys.some((key) => key.length > longest)) continue;

    const rekeyed = new Map<number, string>();
    for (let at = from; at < to; at++) {
      const key = keys[at - from + (at < index ? 0 : count)] as string;
      if (key !== keyAt(at)) rekeyed.set(at, key);
    }
    return { keys: keys.slice(index - from, index - from + count), rekeyed };
  }
}
