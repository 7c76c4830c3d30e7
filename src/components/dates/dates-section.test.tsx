import { changeItem } from "@nested-list-notes/outline/commands/placement";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { useItem } from "@/hooks/use-tree";
import { openTestAccount } from "../../../test/support/account";
import { renderInApp } from "../../../test/support/render";
import { DateBadge } from "./date-badge";
import { DatesSection } from "./dates-section";

jest.mock("@/lib/notifications", () => require("../../../test/support/local-notifications"));

function Badge() {
  return <DateBadge item={useItem("a")} />;
}

let account;
const press = (name, role = "button") => fireEvent.press(screen.getByRole(role, { name }));
const item = () => account.tree.get("a");

beforeEach(async () => {
  account = await openTestAccount();
  jest.useFakeTimers({ now: new Date(2025, 2, 10, 10) });
  account.replica.write([changeItem("a", { content: "Trip", parentId: null, sortKey: "a0" })]);
  renderInApp(
    <>
      <Badge />
      <DatesSection itemId="a" />
    </>,
  );
});

afterEach(async () => {
  jest.useRealTimers();
  await account.replica.close();
});

test("a day from the calendar makes a task, whose badge turns overdue at midnight", async () => {
  press(/^Due date:/);
  press(/March 11|11 March/);
  expect(item()).toMatchObject({ kind: "task", dueDay: "2025-03-11", dueHasTime: false });
  expect(screen.getByText("Due tomorrow")).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(38 * 3_600_000 - 1));
  expect(screen.getByText("Due today")).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(1));
  expect(screen.getByRole("img", { name: "Overdue · Yesterday" })).toBeOnTheScreen();

  press("Clear Due date");
  expect(item().dueAt).toBeNull();
});

test("a time that is still being typed is saved when the sheet closes", () => {
  press(/^Start date:/);
  press("Today");
  fireEvent.changeText(screen.getByLabelText("Start time"), "5:30pm");
  expect(item().startHasTime).toBe(false);
  screen.rerender(<Badge />);
  expect(item().startAt).toBe(new Date(2025, 2, 10, 17, 30).getTime());
});

test("the repeat editor sets weekdays and an end date", () => {
  press("Fixed schedule", "radio");
  press("Weeks", "radio");
  press("Friday", "checkbox");
  press(/^End date:/);
  press(/March 28|28 March/);
  expect(item().repeatRule).toMatchObject({
    mode: "schedule",
    unit: "week",
    weekdays: [5],
    endDay: "2025-03-28",
  });
  press("None", "radio");
  expect(item().repeatRule).toBeNull();
});
