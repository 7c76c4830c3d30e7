import { parseTime } from "./time-of-day";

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

test.each([
  "en-US",
  "de-DE",
  "fr-CA",
  "ar-EG",
  "fa-IR",
  "bn-BD",
  "ja-JP",
  "ko-KR",
  "zh-TW",
  "th-TH",
  "bg-BG",
])("reads back every hour as %s writes it", (locale) => {
  const { DateTimeFormat } = Intl;
  const inLocale = jest
    .spyOn(Intl, "DateTimeFormat")
    .mockImplementation((_, options) => new DateTimeFormat(locale, options));
  jest.isolateModules(() => {
    const { formatTime, parseTime } = require("./time-of-day");
    const times = Array.from({ length: 48 }, (_, index) => index * 30 + (index % 10));
    expect(times.map((minutes) => parseTime(formatTime(minutes)))).toEqual(times);
  });
  inLocale.mockRestore();
});
