import { expect, test } from "vitest";
import { readEach } from "../src/store/storage";
import { MemoryStorage } from "../src/testing";

test("many values are handed over in order, with no turn for a tap between them", async () => {
  const keys = Array.from({ length: 100 }, (_, index) => `key ${index}`);
  const storage = new MemoryStorage(new Map(keys.map((key) => [key, `value of ${key}`])));
  const seen = [];
  await readEach(storage, keys, (value, index) => {
    if (index === 0) queueMicrotask(() => seen.push("a turn"));
    seen.push(value);
  });
  expect(seen).toEqual([...keys.map((key) => `value of ${key}`), "a turn"]);
});
