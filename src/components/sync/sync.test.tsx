import { act, fireEvent, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { useAccountStore } from "@/stores/account-store";
import { create, row, ScriptedServer } from "../../../packages/sync/test/support/scripted-server";
import { openTestAccount } from "../../../test/support/account";
import { renderInApp } from "../../../test/support/render";
import { AccountGate } from "./account-gate";
import { SyncIndicator } from "./sync-indicator";
import { SyncSheet } from "./sync-sheet";

test("the gate holds the outline back until the first sync has brought it", async () => {
  const http = new ScriptedServer();
  http.interfere = () => Promise.reject(new Error("No network"));
  const { replica } = await openTestAccount({ http });
  useAccountStore.setState({ skipsFirstSync: false });
  await replica.syncNow();
  renderInApp(
    <AccountGate>
      <Text>Outline</Text>
    </AccountGate>,
  );
  await screen.findByText("Can't get your outline yet", {}, { timeout: 30_000 });
  expect(screen.queryByText("Outline")).toBeNull();

  http.interfere = () => {};
  http.send({ items: [row("a")] });
  await act(() => replica.syncNow());
  expect(screen.getByText("Outline")).toBeTruthy();
});

test("the sheet names a refused change, and discards it only after a second press", async () => {
  const http = new ScriptedServer();
  http.interfere = ({ data }) =>
    data && { status: 422, data: { message: "Too long.", changeId: data.changes[0].id } };
  const { replica, tree } = await openTestAccount({ http });
  replica.write([create("Milk")]);
  await replica.syncNow();
  renderInApp(
    <>
      <SyncIndicator />
      <SyncSheet onClose={() => {}} />
    </>,
  );
  for (const text of ["1 refused change", "Milk", "Too long."]) {
    expect(screen.getByText(text)).toBeTruthy();
  }

  fireEvent.press(screen.getByLabelText("Discard"));
  expect(tree.size).toBe(1);
  fireEvent.press(screen.getByLabelText("Discard for good"));
  await act(() => replica.saved());
  expect(tree.size).toBe(0);
  expect(screen.getByLabelText("Sync: synced", { includeHiddenElements: true })).toBeTruthy();
});
