import { onTestFinished, vi } from "vitest";
import { dateFields, dateOf, dayOf } from "../../src/dates";
import { makeItem } from "../../src/item";
import { Tree } from "../../src/tree";

export function inZone(zone) {
  vi.stubEnv("TZ", zone);
  onTestFinished(() => void vi.unstubAllEnvs());
}

/** Local time, from "2025-07-20" or "2025-07-20 09:00". */
export function at(text) {
  const [day, time = "00:00"] = text.split(" ");
  return new Date(`${day}T${time}`).getTime();
}

export function date(text) {
  return text ? { at: at(text), hasTime: text.includes(" ") } : null;
}

export function shown(item, name = "due") {
  const value = item && dateOf(item, name);
  if (!value) return null;
  const time = new Date(value.at).toTimeString().slice(0, 5);
  return value.hasTime ? `${dayOf(value.at)} ${time}` : dayOf(value.at);
}

export function task(id, { start, due, repeat, ...fields } = {}) {
  return makeItem(id, {
    content: id,
    kind: "task",
    ...dateFields(date(start), date(due)),
    repeatRule: repeat ? { id: "rule", mode: "schedule", interval: 1, ...repeat } : null,
    ...fields,
  });
}

export function treeOf(...items) {
  const tree = new Tree();
  tree.put(items);
  return tree;
}
