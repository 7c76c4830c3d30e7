import type { Refusal } from "@nested-list-notes/sync/sync-loop";
import { create } from "zustand";
import type { Session } from "./account-store";

/** An account that the server turned away, whose work may still wait on this device. */
export interface EndedSession extends Omit<Session, "token"> {
  reason: Refusal;
}

interface SessionState {
  session: Session | null;
}

export const useSession = create<SessionState>(() => ({ session: null }));
