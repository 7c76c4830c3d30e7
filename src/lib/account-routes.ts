/** Screens for someone who is signed out, with their paths. The first is where they start. */
export const AUTH_PATHS = {
  SignIn: "sign-in",
  ResetPassword: "reset-password",
} as const;

/** The account's screens, with their paths. `/account` itself belongs to the API. */
export const ACCOUNT_PATHS = {
  Account: "settings/account",
  DisplayName: "settings/account/name",
  VerifyEmail: "settings/account/verify",
  ChangeEmail: "settings/account/e-mail",
  ChangePassword: "settings/account/password",
  AppleSignIn: "settings/account/apple",
  GoogleSignIn: "settings/account/google",
  Devices: "settings/account/devices",
  RecentlyDeleted: "settings/account/recently-deleted",
  SignOut: "sign-out",
  DeleteAccount: "delete-account",
} as const;

export type AccountParams = Record<keyof typeof AUTH_PATHS | keyof typeof ACCOUNT_PATHS, undefined>;
