import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import axios, { AxiosError } from "axios";
import * as SecureStore from "expo-secure-store";
import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";
import { CodeField } from "@/components/account/code-field";
import { signOut } from "@/core/session";
import { useSession } from "@/stores/session-store";
import { useSignIn } from "@/stores/sign-in-store";
import { renderInApp } from "../../../test/support/render";
import { SignInScreen } from "./sign-in-screen";

jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    getItem: (key) => keychain.get(key) ?? null,
    setItem: (key, value) => keychain.set(key, value),
  };
});
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-linking", () => ({
  getLinkingURL: () => null,
  clearInitialURL() {},
  createURL: (path) => `nestedlistnotes://${path}`,
}));
jest.mock("expo-crypto", () => {
  const { createHash, getRandomValues } = require("node:crypto");
  return {
    getRandomValues,
    CryptoDigestAlgorithm: {},
    CryptoEncoding: {},
    digestStringAsync: async (_kind, text) => createHash("sha256").update(text).digest("base64"),
  };
});
jest.mock("@/core/open-account");
jest.mock("@/core/transfer", () => ({}));
jest.mock("@/lib/preferences");

const SERVER = "https://notes.example.com";
const user = {
  id: "user",
  email: "ann@example.com",
  emailVerified: true,
  displayName: null,
  createdAt: 1,
  entitlement: "none",
  theme: "system",
};
let sent;

// The browser tests run these screens against the real server. Here it is the phone's side that counts.
axios.defaults.adapter = async (config) => {
  sent.push({ url: config.baseURL + config.url, body: JSON.parse(config.data ?? "null") });
  if (config.url === "/auth/signout") throw new AxiosError("Network Error");
  const data =
    config.url === "/auth/options" ? { providers: ["apple"] } : { token: "issued", user };
  return { status: 200, data, headers: {}, config };
};

const press = (name) => fireEvent.press(screen.getByRole("button", { name }));
const inKeychain = (key) => JSON.parse(SecureStore.getItem(key));

beforeEach(() => {
  sent = [];
  useSession.setState({ session: null });
  useSignIn.setState({ server: "notes.example.com" });
});

test("signing in keeps the token in the keychain, where it waits to be ended after an offline sign-out", async () => {
  require("@/core/open-account").closeAccount.mockResolvedValue();
  renderInApp(<SignInScreen />);
  press("Sign in");
  expect(screen.getByText("Enter your password.")).toBeTruthy();

  fireEvent.changeText(screen.getByLabelText("E-mail"), " Ann@Example.COM ");
  fireEvent.changeText(screen.getByLabelText("Password"), "seven amber bullets nest");
  press("Sign in");
  await waitFor(() =>
    expect(inKeychain("session")).toMatchObject({ serverUrl: SERVER, token: "issued" }),
  );
  expect(sent.at(-1)).toMatchObject({
    url: `${SERVER}/auth/signin`,
    body: { email: "ann@example.com", device: { platform: Platform.OS } },
  });

  await act(() => signOut(useSession.getState().session));
  expect(inKeychain("session")).toBeNull();
  expect(inKeychain("tokens-to-end")).toEqual([{ serverUrl: SERVER, token: "issued" }]);
});

test("platform sign-in comes back by the app's scheme, and redeems its grant with the verifier", async () => {
  let asked;
  openAuthSessionAsync.mockImplementation(async (url, returnTo) => {
    asked = Object.fromEntries(new URL(url).searchParams);
    return { type: "success", url: `${returnTo}?code=granted&state=${asked.state}` };
  });
  renderInApp(<SignInScreen />);
  fireEvent.press(await screen.findByRole("button", { name: "Continue with Apple" }));
  await waitFor(() => expect(useSession.getState().session).not.toBeNull());

  const { body } = sent.find(({ url }) => url === `${SERVER}/auth/platform`);
  expect(body.grant).toBe("granted");
  expect(asked).toMatchObject({
    provider: "apple",
    redirect_uri: "nestedlistnotes://platform-sign-in",
    code_challenge: require("node:crypto")
      .createHash("sha256")
      .update(body.codeVerifier)
      .digest("base64url"),
  });
});

test.each([
  ["", "1234 5678", "12345678"],
  ["", "Your code: 12345678, good for 10 minutes", "12345678"],
  ["87654321", "12345678", "12345678"],
  ["876", "12345678", "12345678"],
])("a code field that holds %j and is pasted %j gives %s", (held, pasted, code) => {
  const onChangeText = jest.fn();
  renderInApp(<CodeField onChangeText={onChangeText} onSubmitEditing={() => {}} />);
  fireEvent.changeText(screen.getByLabelText("Code"), held);
  fireEvent.changeText(screen.getByLabelText("Code"), held + pasted);
  expect(onChangeText).toHaveBeenLastCalledWith(code);
});
