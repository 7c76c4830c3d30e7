import { maybeCompleteAuthSession } from "expo-web-browser";

/** In the pop-up of a platform sign-in, passes the answer to the page that opened it. */
export function handBackToOpener(): boolean {
  return maybeCompleteAuthSession().type === "success";
}
