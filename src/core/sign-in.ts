import { t } from "@lingui/core/macro";
import {
  authOptionsSchema,
  PLATFORM_RETURN_PATH,
  type Provider,
  signedInSchema,
} from "@nested-list-notes/sync/account-api";
import { AuthRequest, makeRedirectUri } from "expo-auth-session";
import { createHttp } from "@/lib/http";
import { writePreference } from "@/lib/preferences";
import { parseServerUrl } from "@/lib/server-address";
import { defaultServerUrl, describeDevice } from "@/lib/this-device";
import { CHOSEN_SERVER, useSignIn } from "@/stores/sign-in-store";
import { beginSession } from "./session";

function chosenServer(): string {
  const serverUrl = parseServerUrl(useSignIn.getState().server);
  if (!serverUrl) throw new Error(t`Enter the server's address under Advanced.`);
  return serverUrl;
}

export async function fetchAuthOptions(serverUrl: string) {
  return authOptionsSchema.parse((await createHttp(serverUrl).get("/auth/options")).data);
}

/** Calls a route that answers with a token, and opens that account. */
export async function signInBy(
  route: "signin" | "signup" | "reset/finish" | "platform",
  body: object,
) {
  const serverUrl = chosenServer();
  const reply = await createHttp(serverUrl).post(`/auth/${route}`, {
    ...body,
    device: describeDevice(),
  });
  const { data: signedIn } = signedInSchema.safeParse(reply.data);
  if (!signedIn) throw new Error(t`That address is not a Nested List Notes server.`);
  writePreference(CHOSEN_SERVER, serverUrl === defaultServerUrl() ? null : serverUrl);
  useSignIn.setState({ email: "" });
  await beginSession(serverUrl, signedIn);
}

export async function requestReset(email: string): Promise<void> {
  await createHttp(chosenServer()).post("/auth/reset", { email });
}

/** Sends the user to the provider by way of the server. Null when they turn back. */
export async function askProvider(provider: Provider, serverUrl = chosenServer()) {
  const request = new AuthRequest({
    clientId: "app",
    redirectUri: makeRedirectUri({ path: PLATFORM_RETURN_PATH }),
    extraParams: { provider },
  });
  const answer = await request.promptAsync({
    authorizationEndpoint: `${serverUrl}/auth/platform/start`,
  });
  if (answer.type === "success")
    return { grant: answer.params.code, codeVerifier: request.codeVerifier };
  if (answer.type !== "error" || answer.params.error === "access_denied") return null;
  throw new Error(answer.params.error_description ?? t`Signing in did not work. Try again.`);
}

export async function signInWith(provider: Provider): Promise<void> {
  const grant = await askProvider(provider);
  if (grant) await signInBy("platform", grant);
}
