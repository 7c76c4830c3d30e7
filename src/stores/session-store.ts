import type { Refusal } from "@nested-list-notes/sync/sync-loop";
import { create } from "zustand";
import type { Session } from "./account-store";

/** Why the server turned this device away. */
export interface EndedSession {
  reason: Refusal;
  /** Whose work may still wait on this device. Nothing is kept of a deleted account. */
  account: Omit<Session, "token"> | null;
}

interface SessionState {
  session: Session | null;
}

export const useSession = create<SessionState>(() => ({ session: null }));
