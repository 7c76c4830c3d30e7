import { rowWindow } from "@nested-list-notes/outline/visible-rows";
import { act, screen } from "@testing-library/react-native";
import { View } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { startEditing, stopEditing } from "@/core/editing";
import { openTestAccount } from "../../../test/support/account";
import { renderInApp } from "../../../test/support/render";
import { OutlineGestures } from "./outline-gestures";

const ROW = 44;
const list = {
  getLayout: (index) => ({ x: 0, y: index * ROW, width: 390, height: ROW }),
  getFirstItemOffset: () => 0,
  getAbsoluteLastScrollOffset: () => 0,
  getWindowSize: () => ({ width: 390, height: 700 }),
  scrollToOffset() {},
};

// The toast's and the shake's animations would outlive a test.
jest.useFakeTimers();

let tree;

/** Presses the middle of a row, and moves by `x` pixels and `rows` rows. */
async function pan(name, row, { x = 0, rows = 0, last = State.END }) {
  const from = { x: 150, y: (row + 0.5) * ROW };
  const to = { x: from.x + x, y: from.y + rows * ROW };
  await act(async () =>
    fireGestureHandler(getByGestureTestId(name), [
      { state: State.BEGAN, ...from },
      { state: State.ACTIVE, ...from },
      { state: State.ACTIVE, ...to },
      { state: last, ...to },
    ]),
  );
}

// The rows are a, its child b, c and d.
beforeEach(async () => {
  const account = await openTestAccount();
  tree = account.tree;
  account.replica.write(
    ["a", "b", "c", "d"].map((id, at) => ({
      entity: "item",
      entityId: id,
      payload: { content: id, parentId: id === "b" ? "a" : null, sortKey: `a${at}` },
    })),
  );
  stopEditing();
  const { rows } = rowWindow(tree, null, { aroundId: null, above: 0, below: 9 });
  renderInApp(
    <OutlineGestures list={{ current: list }} rows={rows} indentOf={(depth) => 26 + depth * 22}>
      <View />
    </OutlineGestures>,
  );
});

test("swipes indent and outdent, unless the system takes the touch away", async () => {
  await pan("swipe", 3, { x: 80, last: State.CANCELLED });
  await pan("swipe", 2, { x: 80 });
  await pan("swipe", 1, { x: -80 });
  expect(["b", "c", "d"].map((id) => tree.get(id).parentId)).toEqual([null, "a", null]);
});

test("a long press drags an item to another place and depth", async () => {
  await pan("long-press", 3, { x: 56, rows: -1.7 });
  expect(tree.get("d").parentId).toBe("b");
});

test("a drop on the item's own child is refused", async () => {
  const { version } = tree;
  await pan("long-press", 0, { rows: 1 });
  expect(screen.getByText("An item can't be moved into itself.")).toBeTruthy();
  expect(tree.version).toBe(version);
});

test("a long press on the text being edited drags nothing", async () => {
  const { version } = tree;
  startEditing({ itemId: "d", offset: 0 });
  await pan("long-press", 3, { rows: -3.3 });
  expect(tree.version).toBe(version);
});
