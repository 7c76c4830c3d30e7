import { formatAs } from "./date-format";

const CLOCK_FACE = /^(\D*?)(\d{1,2})(?:\s*[:.h]?\s*(\d{2}))?(\D*)$/;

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

/** Reads "9", "9:30", "930", "9.30 pm" or "21h30" as minutes after midnight. */
export function parseTime(text: string): number | null {
  const [, before, hourText, minuteText = "0", after] = CLOCK_FACE.exec(text.trim()) ?? [];
  const [hour, minute] = [Number(hourText), Number(minuteText)];
  if (hourText === undefined || hour > 23 || minute > 59) return null;
  const words = wordsOf(`${before}${after}`);
  const [morning, evening] = [9, 21].map((each) => wordsOf(formatTime(each * 60)));
  if (words === "" || words === "h" || (words === morning && morning === evening)) {
    return hour * 60 + minute;
  }
  const half = [
    ["a", "am", morning],
    ["p", "pm", evening],
  ].findIndex((names) => names.includes(words));
  return half < 0 || hour < 1 || hour > 12 ? null : ((hour % 12) + half * 12) * 60 + minute;
}
