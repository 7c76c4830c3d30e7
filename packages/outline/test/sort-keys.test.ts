import fc from "fast-check";
import { expect, test } from "vitest";
import { keysBetween, LONGEST_KEY, makeRoom } from "../src/sort-keys";

function insert(list, index, count = 1) {
  const { keys, rekeyed } = makeRoom((at) => list[at], index, count);
  for (const [at, key] of rekeyed) list[at] = key;
  list.splice(index, 0, ...keys);
  return rekeyed.size;
}

const longest = (keys) => keys.reduce((most, key) => Math.max(most, key.length), 0);
const isRising = (keys) => keys.every((key, at) => at === 0 || keys[at - 1] < key);

test.each([
  ["at the start", () => 0],
  ["at the end", (length) => length],
  ["after one item", () => 1],
  ["before one item", (length) => length - 1],
])("10,000 inserts %s keep keys within 6 characters and move no neighbour", (_, indexIn) => {
  const list = keysBetween(null, null, 2);
  let rekeyed = 0;
  for (let step = 0; step < 10_000; step++) rekeyed += insert(list, indexIn(list.length));
  expect({ rising: isRising(list), longest: longest(list), rekeyed }).toEqual({
    rising: true,
    longest: expect.toSatisfy((length) => length <= 6),
    rekeyed: 0,
  });
});

test("10,000 inserts, each between the last two, stay within the limit at a small cost", () => {
  const list = keysBetween(null, null, 2);
  let rekeyed = 0;
  for (let step = 0; step < 10_000; step++) rekeyed += insert(list, list.length >> 1);
  expect(isRising(list)).toBe(true);
  expect(longest(list)).toBeLessThanOrEqual(LONGEST_KEY);
  expect(rekeyed).toBeLessThan(12 * 10_000);
});

test("many keys at once are as short as keys made one by one", () => {
  const keys = keysBetween("a0", "a1", 50_000);
  expect(isRising(["a0", ...keys, "a1"])).toBe(true);
  expect(longest(keys)).toBe(6);
});

test("there is no key between equal keys, so the neighbours get new ones", () => {
  expect(() => keysBetween("a1", "a1")).toThrow(RangeError);
  const list = ["a0", "a1", "a1", "a2"];
  expect(insert(list, 2)).toBe(2);
  expect(isRising(list)).toBe(true);
});

test("room is found among any keys that another client may have made", () => {
  const key = fc.stringMatching(/^[01AZabz!~-]{1,5}$/);
  fc.assert(
    fc.property(
      fc.array(key, { maxLength: 12 }),
      fc.nat(),
      fc.integer({ min: 1, max: 3 }),
      (keys, at, count) => {
        const list = keys.toSorted();
        const index = at % (list.length + 1);
        insert(list, index, count);
        expect(list).toEqual(list.toSorted());
        expect(isRising(list.slice(Math.max(0, index - 1), index + count + 1))).toBe(true);
      },
    ),
    { seed: 1, numRuns: 5000 },
  );
});
