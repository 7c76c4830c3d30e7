import { act, renderHook } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { useShortcuts } from "@/hooks/use-shortcuts";
import { navigationRef } from "@/lib/navigation";
import { closeSheet, useSheets } from "@/stores/sheet-store";
import { useZoom } from "@/stores/zoom-store";
import { openTestAccount } from "../../../test/support/account";
import { constants, press as pressOnIos } from "../../../test/support/key-command";
import { startEditing, stopEditing } from "../editing";

jest.mock("@/lib/notifications", () => require("../../../test/support/local-notifications"));

const IOS_INPUTS = {
  Tab: "\t",
  Enter: constants.keyInputEnter,
  ArrowUp: constants.keyInputUpArrow,
  ArrowDown: constants.keyInputDownArrow,
};

/** Sends a key as the platform's native side does. */
function press(key, { mod = false, shift = false } = {}) {
  const flags = (mod ? constants.keyModifierCommand : 0) | (shift ? constants.keyModifierShift : 0);
  act(() => {
    if (Platform.OS === "ios") pressOnIos(IOS_INPUTS[key] ?? key, flags);
    else DeviceEventEmitter.emit("hardwareKey", { key, mod, shift, alt: false });
  });
}

let tree;
let navigate;
const topLevel = () =>
  tree
    .childrenOf(null)
    .map(({ item }) => item.id)
    .join("");

beforeEach(async () => {
  const account = await openTestAccount();
  tree = account.tree;
  account.replica.write(
    ["a", "b", "c"].map((id, at) => ({
      entity: "item",
      entityId: id,
      payload: { content: id, parentId: null, sortKey: `a${at}` },
    })),
  );
  jest.spyOn(navigationRef, "isReady").mockReturnValue(true);
  jest.spyOn(navigationRef, "getCurrentRoute").mockReturnValue({ key: "tab", name: "Outline" });
  navigate = jest.spyOn(navigationRef, "navigate").mockImplementation(() => {});
  closeSheet();
  useZoom.setState({ zoomId: null });
  renderHook(useShortcuts);
  startEditing({ itemId: "c", offset: 0 });
});

test("a hardware keyboard moves the edited item once a key, and undoes and redoes that", () => {
  press("ArrowUp", { mod: true });
  expect(topLevel()).toBe("acb");
  press("Tab");
  expect(tree.get("c").parentId).toBe("a");
  press("Tab", { shift: true });
  press("ArrowDown", { mod: true });
  expect(topLevel()).toBe("abc");
  press("z", { mod: true });
  expect(topLevel()).toBe("acb");
  press("z", { mod: true, shift: true });
  expect(topLevel()).toBe("abc");
});

test("a hardware keyboard ticks, zooms and searches", () => {
  press("Enter", { mod: true });
  press("Enter", { mod: true });
  expect(tree.get("c")).toMatchObject({ kind: "task", done: true });
  press(".", { mod: true });
  expect(useZoom.getState().zoomId).toBe("c");
  press(",", { mod: true });
  expect(useZoom.getState().zoomId).toBeNull();
  press("f", { mod: true });
  expect(navigate).toHaveBeenCalledWith("Tabs", { screen: "Search" }, expect.anything());
});

test("keys do nothing behind the Move sheet, and Tab nothing outside the editor", () => {
  press("k", { mod: true });
  expect(useSheets.getState().request).toEqual({ name: "move", itemId: "c" });
  press("ArrowUp", { mod: true });
  closeSheet();
  stopEditing();
  press("Tab");
  expect(topLevel()).toBe("abc");
});
