import type {
  Change,
  ItemId,
  ItemRecord,
  SavedSearch,
  Tag,
  Theme,
  Versioned,
} from "@nested-list-notes/outline/model";

export const MAX_REQUEST_BYTES = 10 * 1024 * 1024;

export type PendingChange = Change & {
  id: string;
  payload: { updatedAt: number };
  createdAt: number;
  /** The device's cursor when it read the value that the user then changed. */
  base: number;
  /** A row sent again after the server was restored from a backup. */
  recovered?: boolean;
  /** With `recovered`: neither the item nor an ancestor is deleted on the device. */
  live?: boolean;
  /**
   * With `recovered`: it was pulled after the base of a change that the device still holds.
   * On a delete: the device could not show all that it wrote itself after `base`.
   */
  unseen?: boolean;
};

export interface PushRequest {
  deviceId: string;
  epoch?: string;
  changes: PendingChange[];
}

/** A repair that the server made, for the app to tell in one line. */
export interface Notice {
  kind: "conflictCopy" | "moveRefused" | "deleteIgnored" | "revived" | "rescued";
  itemId: ItemId;
}

export interface PushReply {
  notices: Notice[];
}

export interface PullQuery {
  since: number;
  /** Seconds to hold the request open until something changes. */
  wait?: number;
  epoch?: string;
}

/** Fields at their default may be left out. An erased item is a final tombstone with no text. */
export type PulledItem = Pick<ItemRecord, "id" | "parentId" | "sortKey" | "content"> &
  Versioned &
  Partial<ItemRecord> & { erased?: boolean };

export interface User {
  id: string;
  email: string;
  emailVerified: boolean;
  displayName: string | null;
  createdAt: number;
  entitlement: "none" | "supporter";
  theme: Theme;
}

export interface PullReply {
  items: PulledItem[];
  tags: Tag[];
  savedSearches: SavedSearch[];
  /** Present when the user's record changed after `since`. The version is its theme's. */
  user: (User & Versioned) | null;
  cursor: number;
  more: boolean;
  /** With `more`, about how many items are still to come. */
  remaining?: number;
  epoch: string;
}

/** The body of every 4xx and 5xx reply. */
export interface ErrorReply {
  error: string;
  message: string;
  /** The field of the request that was refused. */
  field?: string;
  /** On a refused push, the first bad change. Nothing of that push was applied. */
  changeId?: string;
  /** With 409 `restored`: the new epoch, and the last stamp that the backup held. */
  epoch?: string;
  restoredStamp?: number;
}
