import { formatTime, parseTime } from "./time-of-day";

test.each([
  ["9", "9:00"],
  ["930", "9:30"],
  [" 0905 ", "9:05"],
  ["9.30 PM", "21:30"],
  ["12am", "0:00"],
  ["12:15 p.m.", "12:15"],
  ["21h30", "21:30"],
  ["0:00", "0:00"],
])("%s is %s", (text, expected) => {
  const [hour, minute] = expected.split(":").map(Number);
  expect(parseTime(text)).toBe(hour * 60 + minute);
});

test.each(["", "noon", "24", "9:60", "9:5", "13pm", "12345", "9 oclock", "-9"])(
  "%j is no time",
  (text) => {
    expect(parseTime(text)).toBeNull();
  },
);

test("reads back every time that it writes", () => {
  for (let minutes = 0; minutes < 24 * 60; minutes++)
    expect(parseTime(formatTime(minutes))).toBe(minutes);
});
