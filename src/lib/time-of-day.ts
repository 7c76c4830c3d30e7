import { formatAs } from "./date-format";

const CLOCK_FACE = /^(\D*?)(\d{1,2})(?:\s*[:.h]?\s*(\d{2}))?(\D*)$/;
const HALF_A_DAY = 12 * 60;

/** `day`, at a time given in minutes after midnight. */
export function atTime(day: number, minutes: number): number {
  return new Date(day).setHours(0, minutes, 0, 0);
}

export function minutesOf(at: number): number {
  const date = new Date(at);
  return date.getHours() * 60 + date.getMinutes();
}

/** On a day when no zone changes its clocks. */
export function formatTime(minutes: number): string {
  return formatAs("time", atTime(new Date(2025, 0, 15).getTime(), minutes));
}

function wordsOf(text: string): string {
  return text.replace(/[\s\p{N}:.]/gu, "").toLowerCase();
}

/** A locale with digits of its own writes times in them, and its keyboards type them. */
function inAsciiDigits(text: string): string {
  const digits = Array.from({ length: 10 }, (_, digit) =>
    formatTime(digit)
      .match(/\p{Nd}/gu)
      ?.pop(),
  );
  return text.replace(/\p{Nd}/gu, (digit) =>
    digits.includes(digit) ? `${digits.indexOf(digit)}` : digit,
  );
}

/** Reads "9", "9:30", "930", "9.30 pm", "21h30" or the locale's own form as minutes after midnight. */
export function parseTime(text: string): number | null {
  const [, before, hourText, minuteText = "0", after] =
    CLOCK_FACE.exec(inAsciiDigits(text.trim())) ?? [];
  const [hour, minute] = [Number(hourText), Number(minuteText)];
  if (hourText === undefined || hour > 23 || minute > 59) return null;
  const words = wordsOf(`${before}${after}`);
  const asTyped = hour * 60 + minute;
  if (words === "" || words === "h") return asTyped;

  const [morning, evening] = [asTyped % HALF_A_DAY, (asTyped % HALF_A_DAY) + HALF_A_DAY];
  const fitsTwelveHours = hour >= 1 && hour <= 12;
  if (/^[ap]m?$/.test(words))
    return fitsTwelveHours ? (words[0] === "a" ? morning : evening) : null;
  const readings = [asTyped, morning, evening];
  return readings.find((minutes) => wordsOf(formatTime(minutes)) === words) ?? null;
}
