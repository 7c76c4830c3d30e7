import { changeItem } from "@nested-list-notes/outline/commands/placement";
import { dateFields } from "@nested-list-notes/outline/dates";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { NotificationSection } from "@/components/settings/notification-section";
import { WidgetPreview } from "@/components/settings/widget-preview";
import { useAccountStore } from "@/stores/account-store";
import { useSession } from "@/stores/session-store";
import { useZoom } from "@/stores/zoom-store";
import { publishWidgets } from "@/widgets/publish";
import { openTestAccount } from "../../test/support/account";
import { notifications } from "../../test/support/local-notifications";
import { renderInApp } from "../../test/support/render";
import { startGlances } from "./glances";
import { changeDates, toggleTask } from "./tasks";

jest.mock("@/lib/notifications", () => require("../../test/support/local-notifications"));
jest.mock("@/widgets/publish", () => ({ publishWidgets: jest.fn() }));
jest.mock("@/lib/preferences", () => ({ readPreference: () => null, writePreference() {} }));

const timed = (hour) => ({ at: new Date(2025, 2, 10, hour).getTime(), hasTime: true });
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const times = () => [...notifications.scheduled.values()].map(({ itemId, at }) => [itemId, at]);
const widget = () => publishWidgets.mock.lastCall[0][0];
let account;
let stop;

async function start(permission, due = timed(18)) {
  notifications.reset(permission);
  account = await openTestAccount();
  jest.useFakeTimers({ now: timed(10).at });
  useSession.setState({ session: account.session });
  const task = { kind: "task", ...dateFields(null, due) };
  account.replica.write([
    changeItem("home", { content: "Home", parentId: null, sortKey: "a0" }),
    changeItem("rent", { content: "Pay <b>rent</b>", parentId: "home", sortKey: "a0", ...task }),
  ]);
  stop = startGlances();
  await pass(0);
}

afterEach(async () => {
  stop();
  jest.useRealTimers();
  await account.replica.close();
});

test("a reminder is there from launch, and follows its task's time, state and branch", async () => {
  await start("granted");
  expect([...notifications.scheduled.values()]).toEqual([
    { itemId: "rent", at: timed(18).at, title: "Pay rent" },
  ]);
  const steps = [
    [() => changeDates("rent", { due: timed(20) }), [["rent", timed(20).at]]],
    [() => toggleTask("rent"), []],
    [() => toggleTask("rent"), [["rent", timed(20).at]]],
    [() => account.replica.write([changeItem("home", { deleted: true })]), []],
  ];
  for (const [edit, expected] of steps) {
    edit();
    await pass(500);
    expect(times()).toEqual(expected);
    expect(widget().count).toBe(expected.length);
  }
});

test("typing reads no dated item until it rests, and publishes nothing that is unchanged", async () => {
  await start("granted");
  const reads = jest.spyOn(account.tree, "withDueDate");
  publishWidgets.mockClear();
  for (const content of ["H", "Ho", "Hou"]) {
    account.replica.write([changeItem("home", { content })]);
    await pass(300);
  }
  expect(reads).not.toHaveBeenCalled();
  await pass(500);
  expect(publishWidgets).not.toHaveBeenCalled();
});

test("tapping a reminder zooms to its task", async () => {
  await start("granted");
  notifications.fire("rent");
  notifications.tap("rent");
  expect(useZoom.getState().zoomId).toBe("rent");
});

test("signing out empties reminders and widgets, and reopening the account doesn't", async () => {
  await start("granted");
  useAccountStore.setState({ phase: "opening", account: null });
  await pass(500);
  expect(times()).toHaveLength(1);

  notifications.shown.set("earlier", {});
  useSession.setState({ session: null });
  await pass(0);
  expect([times(), notifications.shown.size]).toEqual([[], 0]);
  expect(JSON.stringify(publishWidgets.mock.lastCall)).not.toContain("rent");
  expect(widget().emptyText).toBe("Sign in to see what is due.");
});

test("permission is asked for with the first timed task", async () => {
  await start("undecided", null);
  changeDates("rent", { due: { ...timed(0), hasTime: false } });
  await pass(500);
  expect(notifications.timesAsked).toBe(0);

  changeDates("rent", { due: timed(18) });
  await pass(500);
  changeDates("rent", { due: timed(19) });
  await pass(500);
  expect([notifications.timesAsked, times()]).toEqual([1, [["rent", timed(19).at]]]);
});

test("when it is denied, Settings explains, and dates still work", async () => {
  await start("undecided");
  notifications.answer = "denied";
  renderInApp(
    <>
      <NotificationSection />
      <WidgetPreview />
    </>,
  );
  fireEvent.press(screen.getByRole("button", { name: /Reminders/ }));
  await pass(0);
  expect(screen.getByText(/Notifications are blocked/)).toBeOnTheScreen();

  changeDates("rent", { due: timed(11) });
  await pass(500);
  expect(times()).toEqual([]);
  expect(screen.queryByText(/Overdue/)).toBeNull();
  await pass(3_600_000);
  const homeScreen = within(screen.getByLabelText("Home screen widget"));
  expect(homeScreen.getByText(/Overdue/)).toBeOnTheScreen();
});
