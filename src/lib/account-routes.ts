/** Screens for someone who is signed out, with their paths. The first is where they start. */
export const AUTH_PATHS = {
  SignIn: "sign-in",
} as const;

/** The account's screens, with their paths. */
export const ACCOUNT_PATHS = {
  Account: "account",
  RecentlyDeleted: "account/recently-deleted",
  SignOut: "sign-out",
  DeleteAccount: "delete-account",
} as const;

export type AccountParams = Record<keyof typeof AUTH_PATHS | keyof typeof ACCOUNT_PATHS, undefined>;
