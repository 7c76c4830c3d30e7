import { describe, expect, test } from "vitest";
import { datesProblem, setDates, setKind, toggleDone, undoCompletion } from "../src/commands/tasks";
import { isOverdue } from "../src/dates";
import { makeItem } from "../src/item";
import { at, date, inZone, shown, task, treeOf } from "./support/dated";

const NOW = "2025-03-10 10:00";

/** The item after `command`, or null if that was refused. */
function run(item, command, ...args) {
  const context = { tree: treeOf(item), now: at(NOW), newId: () => "new" };
  const edit = command(context, command === undoCompletion ? args[0] : item.id, ...args);
  return edit && makeItem(item.id, edit.changes[0].payload, item);
}

describe("dates", () => {
  test("20 July set in Tokyo is 20 July in New York", () => {
    inZone("Asia/Tokyo");
    const item = run(task("a"), setDates, { due: date("2025-07-20") });
    expect(new Date(item.dueAt).toISOString()).toBe("2025-07-19T15:00:00.000Z");

    inZone("America/New_York");
    expect(shown(item)).toBe("2025-07-20");
    expect(isOverdue(item, at("2025-07-20 23:59"))).toBe(false);
    expect(isOverdue(item, at("2025-07-21"))).toBe(true);
    expect(run(item, setDates, { start: date("2025-07-01") }).dueDay).toBe("2025-07-20");
  });

  test("only an open task is overdue, once its time has passed", () => {
    const due = "2025-03-10 09:00";
    expect(isOverdue(task("a", { due }), at(due))).toBe(false);
    expect(isOverdue(task("a", { due }), at(due) + 1)).toBe(true);
    expect(isOverdue(task("a", { due, done: true }), at(NOW))).toBe(false);
    expect(isOverdue(task("a", { due, kind: "note" }), at(NOW))).toBe(false);
    expect(isOverdue(task("a"), at(NOW))).toBe(false);
  });

  test.each([
    ["2025-03-10 09:00", "2025-03-10 09:00", true],
    ["2025-03-10 23:59", "2025-03-10", true],
    ["2025-03-10", "2025-03-10 00:00", true],
    ["2025-03-10 09:00", "2025-03-10 08:59", false],
    ["2025-03-10", "2025-03-09", false],
  ])("start %s with due %s is allowed: %s", (start, due, allowed) => {
    expect(run(task("a", { start }), setDates, { due: date(due) }) !== null).toBe(allowed);
    expect(datesProblem(task("a", { due }), { start: date(start) })).toBe(
      allowed ? null : "due-before-start",
    );
  });

  test.each([0, -1, 366, 1.5, Number.NaN])("an interval of %s is refused", (interval) => {
    const repeat = { mode: "schedule", unit: "day", interval };
    expect(datesProblem(task("a"), { repeat })).toBe("interval");
    expect(run(task("a"), setDates, { repeat })).toBeNull();
  });

  test("a first due date or repeat makes a note a task, and a start date doesn't", () => {
    const note = task("a", { kind: "note" });
    const repeat = { mode: "afterComplete", unit: "day", interval: 365 };
    expect(run(note, setDates, { due: date("2025-03-11") }).kind).toBe("task");
    expect(run(note, setDates, { repeat })).toMatchObject({ kind: "task", dueAt: null });
    expect(run(note, setDates, { start: date("2025-03-11") }).kind).toBe("note");
    expect(shown(run(note, setDates, { repeat: { ...repeat, mode: "schedule" } }))).toBe(
      "2025-03-10",
    );
  });

  test("choosing another day restarts the count of months, and choosing a time doesn't", () => {
    const item = task("a", { due: "2025-02-28", repeat: { unit: "month", anchorDay: 31 } });
    const nextAfter = (due) => shown(run(run(item, setDates, { due: date(due) }), toggleDone));
    expect(nextAfter("2025-02-28 09:00")).toBe("2025-03-31 09:00");
    expect(nextAfter("2025-04-30")).toBe("2025-05-30");
  });
});

describe("toggling", () => {
  test("takes a note to an open task, to done, and back to open", () => {
    const open = run(task("a", { kind: "note" }), toggleDone);
    expect(open).toMatchObject({ kind: "task", done: false });
    const done = run(open, toggleDone);
    expect(done).toMatchObject({ done: true, completedAt: at(NOW) });
    expect(run(done, toggleDone)).toEqual(open);
    expect(run(done, setKind, "note")).toMatchObject({ kind: "note", done: false });
  });

  test("two devices that complete one task advance it once", () => {
    const item = task("a", { due: "2025-03-10", repeat: { unit: "day" } });
    const completeAt = (now) =>
      toggleDone({ tree: treeOf(item), now: at(now) }, "a").changes[0].payload;
    const merged = makeItem("a", { ...completeAt(NOW), ...completeAt("2025-03-10 18:00") }, item);
    expect([shown(merged), merged.done]).toEqual(["2025-03-11", false]);
  });

  test("a task past its end date stays done with its dates, and either can be taken back", () => {
    const item = task("a", { due: "2025-03-10", repeat: { unit: "day", endDay: "2025-03-10" } });
    const done = run(item, toggleDone);
    expect([shown(done), done.done]).toEqual(["2025-03-10", true]);
    expect(run(done, undoCompletion, item)).toEqual(item);

    const endless = task("a", { due: "2025-01-31", repeat: { unit: "month" } });
    expect(run(run(endless, toggleDone), undoCompletion, endless)).toEqual(endless);
  });

  test("leaves a deleted item alone", () => {
    expect(run(task("a", { deleted: true }), toggleDone)).toBeNull();
  });
});
