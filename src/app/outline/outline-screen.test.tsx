import { i18n } from "@lingui/core";
import { I18nProvider } from "@lingui/react";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import * as Linking from "expo-linking";
import { AccessibilityInfo, BackHandler, Platform } from "react-native";
import { useAccountStore } from "@/stores/account-store";
import { useSession } from "@/stores/session-store";
import { openTestAccount } from "../../../test/support/account";
import { Navigator } from "../navigator";

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  getLinkingURL: jest.fn(() => null).mockReturnValueOnce("nestedlistnotes://item/Peas"),
  clearInitialURL() {},
  addEventListener: jest.fn(() => ({ remove() {} })),
}));

jest.mock("@/lib/notifications", () => require("../../../test/support/local-notifications"));

// Beside Node's Buffer it takes Expo's UTF-8 decoder for a full one, and fails to load.
jest.mock("@exodus/bytes/encoding-browser.js", () => ({}));
// Only the screens that this walk passes, as the others need more of a phone.
jest.mock("../deferred", () => ({
  screens: {
    ...require("../auth/screens").authScreens,
    Saved: require("../search/saved-screen").SavedScreen,
  },
}));

jest.useFakeTimers();

const backListeners = new Set();
jest.spyOn(BackHandler, "addEventListener").mockImplementation((_, listener) => {
  backListeners.add(listener);
  return { remove: () => backListeners.delete(listener) };
});

/** Answers whether the app took the press. Otherwise Android leaves it. */
async function pressBack() {
  let isTaken = false;
  await act(async () => {
    isTaken = [...backListeners].reverse().some((listener) => listener());
  });
  return isTaken;
}

const openLink = (url) => act(async () => Linking.addEventListener.mock.lastCall[1]({ url }));
const press = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));
const expectTitle = (name) => expect(screen.getByRole("heading", { name })).toBeTruthy();

async function signIn() {
  const { replica, session } = await openTestAccount();
  const item = (content, parentId) => ({
    entity: "item",
    entityId: content,
    payload: { content, parentId, sortKey: "a0" },
  });
  replica.write([item("Garden", null), item("Beds", "Garden"), item("Peas", "Beds")]);
  useSession.setState({ session });
}

function swipe(fromX, toX) {
  const { props } = screen.getByTestId("edge-swipe");
  const touch = (previousPageX, currentPageX, time) => ({
    nativeEvent: { touches: [{}] },
    touchHistory: {
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: time,
      touchBank: [
        {
          touchActive: true,
          currentTimeStamp: time,
          previousPageX,
          currentPageX,
          previousPageY: 300,
          currentPageY: 300,
        },
      ],
    },
  });
  const middle = fromX + Math.sign(toX - fromX) * 12;
  return act(async () => {
    props.onStartShouldSetResponderCapture?.(touch(fromX, fromX, 1));
    if (!props.onMoveShouldSetResponderCapture?.(touch(fromX, middle, 2))) return;
    props.onResponderGrant(touch(fromX, middle, 2));
    props.onResponderMove(touch(middle, toX, 3));
    props.onResponderRelease(touch(toX, toX, 4));
  });
}

async function startActivity() {
  render(
    <I18nProvider i18n={i18n}>
      <Navigator />
    </I18nProvider>,
  );
  await act(async () => {});
}

// The history lasts as long as the app, so this is one walk from its start.
test("links, the back button and the edge swipe lead through zooms and tabs", async () => {
  await startActivity();
  await screen.findByLabelText("E-mail");
  await act(signIn);
  expectTitle("Peas");

  await press("button", "Root");
  await press("button", "Zoom into Beds");
  expectTitle("Beds");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Showing Beds");

  await press("tab", "Saved");
  await openLink("nestedlistnotes://item/Garden?from=widget");
  expectTitle("Garden");
  await openLink("nestedlistnotes://oauth?code=1");
  expectTitle("Garden");

  await swipe(200, 320);
  expectTitle("Garden");
  if (Platform.OS === "ios") await swipe(8, 140);
  else expect(await pressBack()).toBe(true);
  expect(screen.getByRole("tab", { name: "Saved" })).toBeSelected();
  await pressBack();
  expectTitle("Beds");
  await pressBack();
  expect(screen.getByRole("button", { name: "Zoom into Garden" })).toBeTruthy();
  await pressBack();
  expectTitle("Peas");
  expect(await pressBack()).toBe(false);

  await act(async () => {
    useSession.setState({ session: null });
    useAccountStore.setState({ phase: "closed", account: null });
  });
  await openLink("nestedlistnotes://item/Beds");
  expect(screen.getByLabelText("E-mail")).toBeTruthy();
  await act(signIn);
  expectTitle("Beds");

  // Android may start a new activity for a widget's link, and keep the running script.
  screen.unmount();
  Linking.getLinkingURL.mockReturnValueOnce("nestedlistnotes://item/Garden");
  await startActivity();
  expectTitle("Garden");
});
