import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { dateOf, dayOf, dueOf, isDueBeforeStart } from "../src/dates";
import { nextDates } from "../src/repeat";
import { at, inZone, shown, task } from "./support/dated";

const next = (fields, now) => nextDates(task("a", fields), at(now));

/** The dates of a task that is completed each time just as it falls due. */
function series(fields, count) {
  let item = task("a", fields);
  return Array.from({ length: count }, () => {
    item = nextDates(item, dueOf(item));
    return item.startAt === null ? shown(item) : `${shown(item, "start")} to ${shown(item)}`;
  });
}

describe("a fixed schedule", () => {
  test("advances once when completed early, and past now when completed late", () => {
    const fields = { due: "2025-03-10 09:00", repeat: { unit: "day", interval: 3 } };
    expect(shown(next(fields, "2025-03-01 12:00"))).toBe("2025-03-13 09:00");
    expect(shown(next(fields, "2025-03-19 08:59"))).toBe("2025-03-19 09:00");
    expect(shown(next(fields, "2025-03-19 09:00"))).toBe("2025-03-22 09:00");
  });

  test("weekly at 00:00 in Berlin stays at 00:00 across 2016-10-30", () => {
    inZone("Europe/Berlin");
    const dates = next({ due: "2016-10-25 00:00", repeat: { unit: "week" } }, "2016-10-25 10:00");
    expect(new Date(dates.dueAt).toISOString()).toBe("2016-10-31T23:00:00.000Z");
    expect(shown(dates)).toBe("2016-11-01 00:00");
  });

  test("daily in Auckland goes from 2022-09-24 to 09-25, and on to 09-26", () => {
    inZone("Pacific/Auckland");
    const fields = { due: "2022-09-24", repeat: { unit: "day" } };
    expect(next(fields, "2022-09-24 23:30")).toMatchObject({
      dueDay: "2022-09-25",
      dueAt: Date.parse("2022-09-24T12:00:00Z"),
    });
    expect(series(fields, 2)).toEqual(["2022-09-25", "2022-09-26"]);
  });

  test("passes through a day that has no midnight", () => {
    inZone("America/Santiago");
    const fields = { due: "2022-09-10", repeat: { unit: "day" } };
    expect(series(fields, 2)).toEqual(["2022-09-11", "2022-09-12"]);
    expect(shown(next({ ...fields, due: "2022-09-11" }, "2022-09-12 00:30"))).toBe("2022-09-13");
  });

  test("counts months from the day first set", () => {
    const repeat = { unit: "month" };
    expect(series({ due: "2025-01-30", repeat }, 2)).toEqual(["2025-02-28", "2025-03-30"]);
    expect(series({ due: "2028-01-31", repeat }, 2)).toEqual(["2028-02-29", "2028-03-31"]);
    expect(shown(next({ due: "2025-01-31", repeat }, "2025-04-30 08:00"))).toBe("2025-05-31");
  });

  test("counts the start's months from its own day, and keeps it before the due date", () => {
    const repeat = { unit: "month" };
    expect(series({ start: "2025-01-30", due: "2025-02-02", repeat }, 2)).toEqual([
      "2025-02-28 to 2025-03-02",
      "2025-03-30 to 2025-04-02",
    ]);
    expect(series({ start: "2025-01-30 10:00", due: "2025-01-31 09:00", repeat }, 2)).toEqual([
      "2025-02-27 10:00 to 2025-02-28 09:00",
      "2025-03-30 10:00 to 2025-03-31 09:00",
    ]);
  });

  test("goes to the next chosen weekday, in weeks that start on Monday", () => {
    const weekly = (weekdays, interval) => ({ unit: "week", weekdays, interval });
    expect(series({ due: "2025-03-03", repeat: weekly([5, 1, 3], 1) }, 3)).toEqual([
      "2025-03-05",
      "2025-03-07",
      "2025-03-10",
    ]);
    expect(series({ due: "2025-03-03", repeat: weekly([0, 1], 2) }, 3)).toEqual([
      "2025-03-09",
      "2025-03-17",
      "2025-03-23",
    ]);
    expect(shown(next({ due: "2025-02-03", repeat: weekly([1], 1) }, "2025-03-12 10:00"))).toBe(
      "2025-03-17",
    );
  });

  test.each(["2015-03-10 09:00", "0125-03-10 09:00"])(
    "jumps from %s straight to tomorrow",
    (due) => {
      expect(shown(next({ due, repeat: { unit: "day" } }, "2025-03-10 10:00"))).toBe(
        "2025-03-11 09:00",
      );
    },
  );

  test("moves a lone start date, and gives an undated task a day", () => {
    const repeat = { unit: "week" };
    const started = next({ start: "2025-03-03", repeat }, "2025-03-04 10:00");
    expect([shown(started, "start"), shown(started)]).toEqual(["2025-03-10", null]);
    expect(shown(next({ repeat }, "2025-03-04 10:00"))).toBe("2025-03-11");
  });

  test("lands where completing every occurrence in turn would", () => {
    inZone("America/New_York");
    const day = (offset) => dayOf(new Date(2024, 0, 1 + offset).getTime());
    const repeats = fc.record({
      unit: fc.constantFrom("day", "week", "month"),
      interval: fc.integer({ min: 1, max: 5 }),
      weekdays: fc.uniqueArray(fc.nat(6)),
    });
    const times = fc.constantFrom("", " 00:00", " 09:30", " 23:59");
    const property = fc.property(
      repeats,
      fc.nat(400),
      times,
      fc.nat(600),
      (repeat, due, time, late) => {
        const item = task("a", { start: day(due - 2), due: day(due) + time, repeat });
        const now = at(`${day(late)} 09:30`);
        let stepped = nextDates(item, dueOf(item));
        while (dueOf(stepped) <= now) stepped = nextDates(stepped, dueOf(stepped));
        const jumped = nextDates(item, now);
        expect(jumped).toEqual(stepped);
        expect(isDueBeforeStart(dateOf(jumped, "start"), dateOf(jumped, "due"))).toBe(false);
      },
    );
    fc.assert(property, { seed: 7, numRuns: 300 });
  });
});

describe("after completion", () => {
  const repeat = { mode: "afterComplete", unit: "day", interval: 3 };
  const now = "2025-03-10 14:00";

  test("a timed or undated task takes the time of completion, and an untimed one none", () => {
    expect(shown(next({ due: "2025-03-01 09:00", repeat }, now))).toBe("2025-03-13 14:00");
    expect(shown(next({ repeat }, now))).toBe("2025-03-13 14:00");
    expect(shown(next({ due: "2025-03-01", repeat }, now))).toBe("2025-03-13");
  });

  test("keeps the gap between start and due", () => {
    const timed = next({ start: "2025-02-28 07:00", due: "2025-03-01 09:00", repeat }, now);
    expect(shown(timed, "start")).toBe("2025-03-12 12:00");
    const untimed = next({ start: "2025-02-27", due: "2025-03-01 09:00", repeat }, now);
    expect(shown(untimed, "start")).toBe("2025-03-11");
  });

  test("anchors on the start date when there is no due date", () => {
    const dates = next({ start: "2025-03-01", repeat }, now);
    expect([shown(dates, "start"), shown(dates)]).toEqual(["2025-03-13", null]);
  });

  test("keeps the time of day across a clock change, and clamps months", () => {
    inZone("Europe/Berlin");
    expect(shown(next({ repeat }, "2016-10-28 14:00"))).toBe("2016-10-31 14:00");
    const monthly = { ...repeat, unit: "month", interval: 1 };
    expect(shown(next({ repeat: monthly }, "2025-01-31 14:00"))).toBe("2025-02-28 14:00");
  });
});

test("the end date is inclusive", () => {
  const until = (end) => ({ due: "2025-03-10 18:00", repeat: { unit: "day", ...end } });
  const now = "2025-03-10 19:00";
  expect(shown(next(until({ endDay: "2025-03-11" }), now))).toBe("2025-03-11 18:00");
  expect(shown(next(until({ endAt: at("2025-03-11") }), now))).toBe("2025-03-11 18:00");
  expect(next(until({ endDay: "2025-03-10" }), now)).toBeNull();
});
