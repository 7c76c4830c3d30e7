import { dayStart } from "@nested-list-notes/outline/dates";
import { AppState, type NativeEventSubscription } from "react-native";

/** A timer stands still while a computer sleeps, so a long wait is checked against the clock. */
const LONGEST_WAIT = 60_000;

interface Alarm {
  at: number;
  ring(): void;
}

const alarms = new Set<Alarm>();
let timer: ReturnType<typeof setTimeout> | undefined;
let wakeAt = Number.POSITIVE_INFINITY;
let resuming: NativeEventSubscription | undefined;

function wakeBy(at: number): void {
  if (at >= wakeAt) return;
  const now = Date.now();
  wakeAt = Math.min(at, now + LONGEST_WAIT);
  clearTimeout(timer);
  timer = setTimeout(wake, wakeAt - now);
  resuming ??= AppState.addEventListener("change", wake);
}

function rest(): void {
  clearTimeout(timer);
  wakeAt = Number.POSITIVE_INFINITY;
  resuming?.remove();
  resuming = undefined;
}

function wake(): void {
  wakeAt = Number.POSITIVE_INFINITY;
  const now = Date.now();
  for (const alarm of [...alarms]) {
    if (alarm.at > now) wakeBy(alarm.at);
    else if (alarms.delete(alarm)) alarm.ring();
  }
  if (alarms.size === 0) rest();
}

/** Calls `ring` once the wall clock has reached `at`. All alarms share one timer. */
export function setAlarm(at: number, ring: () => void): () => void {
  const alarm = { at, ring };
  alarms.add(alarm);
  wakeBy(at);
  return () => {
    if (alarms.delete(alarm) && alarms.size === 0) rest();
  };
}

/** Calls `ring` at each midnight, and at `at` if that is still to come. */
export function followClock(at: number | null, ring: () => void): () => void {
  let cancel: () => void;
  const wind = () => {
    const now = Date.now();
    const midnight = dayStart(now, 1);
    cancel = setAlarm(at !== null && at > now ? Math.min(at, midnight) : midnight, () => {
      wind();
      ring();
    });
  };
  wind();
  return () => cancel();
}
