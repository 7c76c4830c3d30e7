import { create } from "zustand";
import { readPreference } from "@/lib/preferences";
import { defaultServerUrl } from "@/lib/this-device";

export const CHOSEN_SERVER = "server";

/** What the signed-out screens share. */
export const useSignIn = create(() => ({
  /** As typed. */
  server: readPreference<string>(CHOSEN_SERVER) ?? defaultServerUrl(),
  /** Handed from Sign-in to the password reset. */
  email: "",
}));
