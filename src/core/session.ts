import type { SignedIn } from "@nested-list-notes/sync/account-api";
import type { Refusal } from "@nested-list-notes/sync/sync-loop";
import { createHttp, refusalOf } from "@/lib/http";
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

async function leave(keep: "all" | "unsent" | "nothing"): Promise<void> {
  useSession.setState({ session: null });
  // The token goes last: if the app dies before, the next start still knows whose copy this is.
  await closeAccount({ keep }).finally(() => {
    if (useSession.getState().session) return;
    writeSecret(SESSION, null);
    writePreference(ACCOUNT_CACHE, null);
  });
}

/** Opens the stored session's account without waiting for the network. Safe to call again. */
export async function restoreSession(): Promise<void> {
  const stored = readSecret<Session>(SESSION);
  void endLeftTokens();
  if (stored) await enter(stored);
  else if (useSession.getState().session) await leave("all");
}

watchSecret(SESSION, restoreSession);

export function beginSession(serverUrl: string, { token, user }: SignedIn): Promise<void> {
  const session = { serverUrl, token, userId: user.id, email: user.email };
  writeSecret(SESSION, session);
  writePreference(ACCOUNT_CACHE, null);
  writePreference(ENDED_SESSION, null);
  void endLeftTokens();
  return enter(session);
}

/** What a 401 or a 410 does. An answer to an earlier session's call is ignored. */
export async function handleRefusal({ token, ...account }: Session, reason: Refusal) {
  if (useSession.getState().session?.token !== token) return;
  const email = reason === "account_deleted" ? "" : account.email;
  writePreference(ENDED_SESSION, { ...account, email, reason } satisfies EndedSession);
  await leave(KEPT_AFTER[reason]);
}

export function readEndedSession(): EndedSession | null {
  return readPreference(ENDED_SESSION);
}

/** Removes the account from this device at once, and ends its token as soon as the server answers. */
export async function signOut({ serverUrl, token }: Session): Promise<void> {
  writeSecret(TOKENS_TO_END, [...leftTokens(), { serverUrl, token }]);
  await leave("nothing");
  await endLeftTokens();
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
        (error) => (refusalOf(error)?.error ?? "") in KEPT_AFTER,
      );
    const rest = leftTokens().filter((left) => left.token !== token);
    if (isEnded) writeSecret(TOKENS_TO_END, rest.length > 0 ? rest : null);
  }
}
