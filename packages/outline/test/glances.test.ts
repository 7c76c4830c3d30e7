import { describe, expect, test } from "vitest";
import { dueFeed } from "../src/due-feed";
import { planReminders } from "../src/reminders";
import { at, inZone, task, treeOf } from "./support/dated";

const NOW = "2025-03-10 10:00";

describe("the due feed", () => {
  function seenAt(tree, time, madeAt = NOW) {
    const entry = dueFeed(tree, at(madeAt)).findLast(({ from }) => from <= at(time));
    return { count: entry.count, ids: entry.items.map(({ id }) => id), next: entry.next?.id };
  }

  test("lists what is overdue or due today, the most pressing first", () => {
    const tree = treeOf(
      task("today", { due: "2025-03-10" }),
      task("evening", { due: "2025-03-10 18:00" }),
      task("old", { due: "2024-01-01" }),
      task("note", { due: "2025-03-10 09:00", kind: "note" }),
      task("old-note", { due: "2025-03-09", kind: "note" }),
      task("done", { due: "2025-03-10", done: true }),
      task("tomorrow", { due: "2025-03-11 00:00" }),
      task("gone", { deleted: true }),
      task("below-gone", { due: "2025-03-10", parentId: "gone" }),
    );
    expect(seenAt(tree, NOW)).toEqual({
      count: 4,
      ids: ["old", "note", "evening", "today"],
      next: "old",
    });
    expect(seenAt(tree, "2025-03-11").ids).toEqual(["old", "evening", "today", "tomorrow"]);
  });

  test("shows five and counts all", () => {
    const tasks = [7, 3, 9, 1, 5, 2, 8].map((day) => task(`d${day}`, { due: `2025-03-0${day}` }));
    expect(seenAt(treeOf(...tasks), NOW)).toMatchObject({
      count: 7,
      ids: ["d1", "d2", "d3", "d5", "d7"],
    });
  });

  test("rolls over at local midnight, also after a clock change, and names what is next", () => {
    inZone("Europe/Berlin");
    const tree = treeOf(task("a", { due: "2025-03-31" }));
    expect(seenAt(tree, "2025-03-30 23:59")).toEqual({ count: 0, ids: [], next: "a" });
    expect(seenAt(tree, "2025-03-31").count).toBe(1);
  });

  test("has an entry for the moment that a line turns overdue", () => {
    const due = "2025-03-10 18:00";
    const feed = dueFeed(treeOf(task("a", { due }), task("b", { due })), at(NOW));
    expect(feed.slice(0, 3).map(({ from }) => from)).toEqual([
      at(NOW),
      at(due) + 1,
      at("2025-03-11"),
    ]);
  });
});

describe("the reminder plan", () => {
  const plan = (tree, pending = [], now = NOW) =>
    planReminders(tree, at(now), pending, (item) => item.plainText);
  const due = "2025-03-10 18:00";
  const pending = () => [{ itemId: "a", at: at(due), title: "a" }];

  test("covers the nearest 60 timed, open tasks to come", () => {
    const timed = Array.from({ length: 70 }, (_, index) =>
      task(`t${69 - index}`, { due: `${2095 - index}-01-01 09:00` }),
    );
    const { schedule } = plan(
      treeOf(
        ...timed,
        task("past", { due: "2025-03-10 09:00" }),
        task("untimed", { due: "2025-03-11" }),
        task("note", { due, kind: "note" }),
      ),
    );
    expect(schedule.map(({ itemId }) => itemId)).toEqual(
      Array.from({ length: 60 }, (_, index) => `t${index}`),
    );
  });

  test("changes only what differs", () => {
    expect(plan(treeOf(task("a", { due })), pending())).toEqual({ cancel: [], schedule: [] });
    expect(plan(treeOf(task("a", { due, content: "b" })), pending()).schedule).toMatchObject([
      { title: "b" },
    ]);
    for (const change of [
      { done: true },
      { deleted: true },
      { kind: "note" },
      { due: "2025-03-10" },
    ]) {
      expect(plan(treeOf(task("a", { due, ...change })), pending())).toEqual({
        cancel: ["a"],
        schedule: [],
      });
    }
  });

  test("leaves a late reminder to arrive, unless its task is done", () => {
    expect(plan(treeOf(task("a", { due })), pending(), "2025-03-10 18:05").cancel).toEqual([]);
    expect(
      plan(treeOf(task("a", { due, done: true })), pending(), "2025-03-10 18:05").cancel,
    ).toEqual(["a"]);
  });
});
