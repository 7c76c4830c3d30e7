import { Emitter } from "@nested-list-notes/outline/emitter";

const taps = new Emitter();

/** A NotificationService that keeps its reminders in a map, which a test reads and fires. */
export const notifications = {
  scheduled: new Map(),
  shown: new Map(),
  permission: "undecided",
  /** What the user answers when asked. */
  answer: "granted",
  timesAsked: 0,

  async schedule(itemId, at, title) {
    this.scheduled.set(itemId, { itemId, at, title });
  },
  async cancel(itemId) {
    this.scheduled.delete(itemId);
  },
  async permissionState() {
    return this.permission;
  },
  async requestPermission() {
    this.timesAsked++;
    this.permission = this.answer;
    return this.permission;
  },
  async pending() {
    return [...this.scheduled.values()];
  },
  async dismissShown() {
    this.shown.clear();
  },
  onTap: taps.subscribe,

  fire(itemId) {
    this.shown.set(itemId, this.scheduled.get(itemId));
    this.scheduled.delete(itemId);
  },
  tap(itemId) {
    if (this.shown.delete(itemId)) taps.emit(itemId);
  },
  reset(permission) {
    this.scheduled.clear();
    this.shown.clear();
    Object.assign(this, { permission, answer: "granted", timesAsked: 0 });
  },
};
