import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { activateLanguage } from "@/i18n/i18n";
import { notifications } from "./notifications";

jest.mock("./preferences", () => {
  const values = new Map();
  return {
    readPreference: (key) => values.get(key) ?? null,
    writePreference: (key, value) => values.set(key, value),
  };
});
jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/src/Notifications.types"),
  ...jest.requireActual("expo-notifications/src/NotificationChannelManager.types"),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

beforeEach(activateLanguage);

test("after a launch, Android sets the alarms of the reminders to come again, once", async () => {
  const listed = (identifier, at) => ({ identifier, content: { title: "Pay", data: { at } } });
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    listed("coming", Date.now() + 60_000),
    listed("on its way", Date.now() - 1),
  ]);
  await notifications.pending();
  await notifications.pending();
  const set = Notifications.scheduleNotificationAsync.mock.calls.map(([it]) => it.identifier);
  expect(set).toEqual(Platform.OS === "android" ? ["coming"] : []);
});

test("a reminder is kept under its item's id, and reads back as it was scheduled", async () => {
  await notifications.schedule("rent", 1_900_000_000_000, "Pay rent");
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
  expect(request.trigger).toEqual({ type: "date", date: 1_900_000_000_000, channelId });

  const asIosReportsIt = { ...request, trigger: { type: "timeInterval", seconds: 60 } };
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([asIosReportsIt]);
  expect(await notifications.pending()).toEqual([
    { itemId: "rent", at: 1_900_000_000_000, title: "Pay rent" },
  ]);
});

test.each([
  [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
  [{ status: "undetermined", granted: false, canAskAgain: true }, "undecided"],
  [{ status: "denied", granted: false, canAskAgain: false }, "denied"],
])("the permission %j is %s", async (status, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);
  expect(await notifications.permissionState()).toBe(expected);
});

test("on Android, a first refusal counts as denied", async () => {
  const status = { status: "denied", granted: false, canAskAgain: true };
  Notifications.getPermissionsAsync.mockResolvedValue(status);
  Notifications.requestPermissionsAsync.mockResolvedValue(status);
  expect(await notifications.permissionState()).toBe("undecided");
  await notifications.requestPermission();
  expect(await notifications.permissionState()).toBe("denied");
});

test("the tap that launched the app is heard, and then forgotten", () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { identifier: "rent" } },
  });
  const listener = jest.fn();
  notifications.onTap(listener);
  expect(listener.mock.calls).toEqual([["rent"]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
