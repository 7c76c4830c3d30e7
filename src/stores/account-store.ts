import type { Outline } from "@nested-list-notes/outline/outline";
import type { Tree } from "@nested-list-notes/outline/tree";
import type { Replica } from "@nested-list-notes/sync/replica";
import { create } from "zustand";

export interface Session {
  serverUrl: string;
  token: string;
  userId: string;
  email: string;
}

export interface OpenAccount {
  session: Session;
  replica: Replica;
  outline: Outline;
  tree: Tree;
}

interface AccountState {
  /** "elsewhere": another browser tab has taken the account over. */
  phase: "closed" | "opening" | "open" | "elsewhere" | "failed";
  /** Set while the phase is "open". */
  account: OpenAccount | null;
  /** While a large outline is opening: just enough of it to draw its last page. It is never edited. */
  earlyOutline: Outline | null;
  /** Set while the phase is "failed". */
  failure: Error | null;
  /** The user chose to write before this device has pulled the outline. */
  skipsFirstSync: boolean;
}

export const useAccountStore = create<AccountState>(() => ({
  phase: "closed",
  account: null,
  earlyOutline: null,
  failure: null,
  skipsFirstSync: false,
}));

/** What the screens draw. */
export function shownOutline({ account, earlyOutline }: AccountState): Outline | null {
  return account?.outline ?? earlyOutline;
}

export function isEarly({ earlyOutline }: AccountState): boolean {
  return earlyOutline !== null;
}
