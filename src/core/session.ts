import type { SignedIn } from "@nested-list-notes/sync/account-api";
import type { Refusal } from "@nested-list-notes/sync/sync-loop";
import { createHttp, refusalOf } from "@/lib/http";
import { handBackToOpener } from "@/lib/platform-return";
import { readPreference, writePreference } from "@/lib/preferences";
import { readSecret, watchSecret, writeSecret } from "@/lib/token";
import type { Session } from "@/stores/account-store";
import { type EndedSession, useSession } from "@/stores/session-store";
import { closeAccount, openAccount } from "./open-account";

const SESSION = "session";
const ENDED_SESSION = "ended-session";
const TOKENS_TO_END = "tokens-to-end";
/** The account's details as last fetched. They leave the device with the session. */
export const ACCOUNT_CACHE = "account-cache";

const KEPT_AFTER = {
  unauthorized: "all",
  signed_out: "unsent",
  account_deleted: "nothing",
} as const;

type Token = Pick<Session, "serverUrl" | "token">;

function enter(session: Session): Promise<void> {
  useSession.setState({ session });
  return openAccount(session, { onRefused: (reason) => handleRefusal(session, reason) });
}

/** The session goes last, so that Sign-in never shows while the content is still on the device. */
function leave({ token }: Session, keep: "all" | "unsent" | "nothing"): Promise<void> {
  return closeAccount({ keep }).finally(() => {
    if (readSecret<Session>(SESSION)?.token === token) {
      writeSecret(SESSION, null);
      writePreference(ACCOUNT_CACHE, null);
    }
    useSession.setState({ session: null });
  });
}

/** Opens the stored session's account without waiting for the network. Safe to call again. */
export async function restoreSession(): Promise<void> {
  if (handBackToOpener()) return;
  const stored = readSecret<Session>(SESSION);
  void endLeftTokens();
  if (stored) await enter(stored);
}

// The tab that ended the session has already cleared what had to go.
watchSecret(SESSION, () => {
  const { session } = useSession.getState();
  if (session && session.token !== readSecret<Session>(SESSION)?.token) void leave(session, "all");
});

export function beginSession(serverUrl: string, { token, user }: SignedIn): Promise<void> {
  const session = { serverUrl, token, userId: user.id, email: user.email };
  writeSecret(SESSION, session);
  writePreference(ACCOUNT_CACHE, null);
  writePreference(ENDED_SESSION, null);
  void endLeftTokens();
  return enter(session);
}

/** What a 401 or a 410 does. An answer to an earlier session's call is ignored. */
export async function handleRefusal({ token }: Session, reason: Refusal): Promise<void> {
  const { session } = useSession.getState();
  if (session?.token !== token) return;
  const { serverUrl, userId, email } = session;
  const account = reason === "account_deleted" ? null : { serverUrl, userId, email };
  writePreference(ENDED_SESSION, { reason, account } satisfies EndedSession);
  await leave(session, KEPT_AFTER[reason]);
}

/** The reason, when a call failed because its session is over. */
export function sessionRefusalOf(error: unknown): Refusal | null {
  const code = refusalOf(error)?.error ?? "";
  return Object.hasOwn(KEPT_AFTER, code) ? (code as Refusal) : null;
}

/** Keeps the stored session in step with a change of address. */
export function rememberEmail(email: string): void {
  const { session } = useSession.getState();
  if (!session || session.email === email) return;
  writeSecret(SESSION, { ...session, email });
  useSession.setState({ session: { ...session, email } });
}

export function readEndedSession(): EndedSession | null {
  return readPreference(ENDED_SESSION);
}

/** Removes the account from this device at once, and ends its token as soon as the server answers. */
export async function signOut(session: Session): Promise<void> {
  const { serverUrl, token } = session;
  await leave(session, "nothing").finally(() => {
    writeSecret(TOKENS_TO_END, [...leftTokens(), { serverUrl, token }]);
    void endLeftTokens();
  });
}

function leftTokens(): Token[] {
  return readSecret<Token[]>(TOKENS_TO_END) ?? [];
}

export async function endLeftTokens(): Promise<void> {
  for (const { serverUrl, token } of leftTokens()) {
    const isEnded = await createHttp(serverUrl, token)
      .post("/auth/signout", {})
      .then(
        () => true,
        (error) => sessionRefusalOf(error) !== null,
      );
    const rest = leftTokens().filter((left) => left.token !== token);
    if (isEnded) writeSecret(TOKENS_TO_END, rest.length > 0 ? rest : null);
  }
}
