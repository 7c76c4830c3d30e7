import type { CodePurpose } from "../account/tables";
import type { UserRow } from "../db/stamps";
import type { Mail } from "./mailer";

const CODE_USES: Record<CodePurpose, { subject: string; use: string }> = {
  verify: { subject: "Verify your address", use: "verify your address" },
  reset: { subject: "Reset your password", use: "choose a new password" },
  "change-email": { subject: "Confirm your new address", use: "make this your account's address" },
  confirm: { subject: "Confirm that it is you", use: "confirm a change to your account" },
};

function letter(user: UserRow, to: string, subject: string, paragraphs: string[]): Mail {
  // Anyone can give a stranger's address, so their own words go only to one they have proved.
  const name = user.email_verified && to === user.email ? user.display_name : null;
  return {
    userId: user.id,
    to,
    subject: `Nested List Notes: ${subject}`,
    text: `${[name ? `Hello ${name},` : "Hello,", ...paragraphs].join("\n\n")}\n`,
  };
}

export function codeMail(user: UserRow, to: string, purpose: CodePurpose, code: string): Mail {
  const { subject, use } = CODE_USES[purpose];
  return letter(user, to, subject, [
    `Enter this code in Nested List Notes to ${use}:`,
    `    ${code}`,
    "It works once, for 10 minutes. Give it to nobody.\nIf you did not ask for it, you can ignore this message.",
  ]);
}

const IF_NOT_YOU =
  'If that was not you, use "Forgot your password?" on the sign-in screen\nat once, then check the ways of signing in under Settings, Account.';

export function passwordNotice(user: UserRow): Mail {
  return letter(user, user.email, "Your password was changed", [
    "Your password was changed, and your other devices were signed out.",
    IF_NOT_YOU,
  ]);
}

export function providerNotice(user: UserRow, provider: string, change: "linked" | "unlinked") {
  return letter(user, user.email, `${provider} was ${change}`, [
    `${provider} was ${change} as a way of signing in to your account.`,
    IF_NOT_YOU,
  ]);
}

/** Goes to the address that `user` had before. */
export function addressNotice(user: UserRow, newEmail: string): Mail {
  return letter(user, user.email, "Your address was changed", [
    `Your account's address is now:\n${newEmail}`,
    "If that was not you, change your password and address on a device that\nis still signed in, or write to whoever runs your server.",
  ]);
}
