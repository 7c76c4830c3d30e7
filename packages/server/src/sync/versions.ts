import type { PendingChange } from "@nested-list-notes/sync/wire";

/** The last write to one group of fields. */
export interface Version {
  updatedAt: number;
  deviceId: string;
  stamp: number;
  /** `null` is the server, whose repairs are news to every device. */
  writer: string | null;
}

/** An arriving change's version, with what its device had seen. */
export interface Write extends Version, Pick<PendingChange, "base" | "recovered" | "live"> {}

/** A record in memory. A group that was never written has no version. */
export interface Entry<Fields> {
  id: string;
  fields: Fields;
  versions: Partial<Record<string, Version>>;
  stamp: number;
}

/** The later `updatedAt` wins; a tie goes to the higher device id, then to the later arrival. */
export function wins(write: Write, stored?: Pick<Version, "updatedAt" | "deviceId">): boolean {
  if (!stored) return true;
  if (write.updatedAt !== stored.updatedAt) return write.updatedAt > stored.updatedAt;
  return write.deviceId >= stored.deviceId;
}

export function isUnseen(stored: Version | undefined, write: Write): boolean {
  if (!stored || stored.stamp <= write.base) return false;
  // A device that has lost its copy has not seen even its own writing.
  return stored.writer !== write.deviceId || (write.writer === null && !write.recovered);
}

/** Sets those of a group's `names` that the payload holds, if the write wins. */
export function mergeGroup<Fields extends object>(
  entry: Entry<Fields>,
  group: string,
  names: readonly (keyof Fields)[],
  payload: Partial<Fields>,
  write: Write,
): void {
  const stored = entry.versions[group];
  if (!names.some((name) => name in payload) || !wins(write, stored)) return;
  const before = write.recovered && JSON.stringify(entry.fields);
  for (const name of names) {
    const value = payload[name];
    if (value !== undefined) entry.fields[name] = value;
  }
  // A recovered row repeats all its groups. One that it leaves as it was is news to nobody.
  const isRepeat = stored && before && before === JSON.stringify(entry.fields);
  entry.versions[group] = isRepeat
    ? { ...write, stamp: stored.stamp, writer: stored.writer }
    : write;
}
