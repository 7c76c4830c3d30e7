import { NO_CRITERIA } from "@nested-list-notes/outline/model";
import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { useAccountStore } from "@/stores/account-store";
import { useSearch } from "@/stores/search-store";
import { useZoom } from "@/stores/zoom-store";
import { openTestAccount } from "../../../test/support/account";
import { renderInApp } from "../../../test/support/render";
import { SavedScreen } from "./saved-screen";
import { SearchScreen } from "./search-screen";
import { TagsScreen } from "./tags-screen";

jest.mock("@/lib/notifications", () => require("../../../test/support/local-notifications"));

const press = (name, role = "button") => userEvent.press(screen.getByRole(role, { name }));
const item = (id, content, parentId = null) => ({
  entity: "item",
  entityId: id,
  payload: { content, parentId, sortKey: "a0" },
});

afterEach(() => act(() => useAccountStore.setState({ account: null })));

test("typing finds an item, a tap zooms, and the search is saved under a valid name", async () => {
  const { replica, outline } = await openTestAccount();
  replica.write([item("a", "Paris"), item("b", "Café de Flore", "a")]);
  renderInApp(<SearchScreen />);
  fireEvent.changeText(screen.getByRole("searchbox"), "cafe");
  expect(await screen.findByTestId("result")).toHaveTextContent(/Café de Flore.*Paris/);
  await userEvent.press(screen.getByTestId("result"));
  expect(useZoom.getState().zoomId).toBe("b");

  await press("Save search");
  fireEvent.changeText(screen.getByLabelText("Name"), "x".repeat(61));
  await press("Save");
  expect(screen.getByText("Give it a name of 1 to 60 characters.")).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText("Name"), " Coffee ");
  await press("Save");
  expect(outline.orderedSearches).toMatchObject([{ name: "Coffee", query: "cafe" }]);
});

test("the query goes when its account is closed", async () => {
  await openTestAccount();
  useSearch.setState({ criteria: { ...NO_CRITERIA, query: "private" } });
  useAccountStore.setState({ account: null });
  expect(useSearch.getState().criteria.query).toBe("");
});

test("saved searches are dragged, moved without a drag, renamed, deleted and brought back", async () => {
  const { replica, outline } = await openTestAccount();
  replica.write(
    ["A", "B", "C"].map((name, index) => ({
      entity: "savedSearch",
      entityId: name,
      payload: { ...NO_CRITERIA, name, sortKey: `a${index}`, deleted: false },
    })),
  );
  const names = () => outline.orderedSearches.map(({ name }) => name).join("");
  renderInApp(<SavedScreen />);
  fireEvent(screen.getByRole("button", { name: "A" }), "layout", {
    nativeEvent: { layout: { height: 210 } },
  });
  await act(async () => {});
  act(() => fireGestureHandler(getByGestureTestId("grip-C"), [{}, {}, { absoluteY: -500 }]));
  expect(names()).toBe("CAB");

  await press("Options for A");
  await press("Move down");
  expect(names()).toBe("CBA");
  await press("Rename");
  fireEvent.changeText(screen.getByLabelText("Name"), "Z");
  await press("Save");
  expect(names()).toBe("CBZ");

  await press("Options for B");
  await press("Delete");
  expect(names()).toBe("CZ");
  await press("Undo");
  expect(names()).toBe("CBZ");
});

test("a tag has its count, takes a colour and runs a search", async () => {
  const { replica, outline } = await openTestAccount();
  replica.write([item("a", "#home"), item("b", "#Home #work")]);
  renderInApp(<TagsScreen />);
  await userEvent.press(await screen.findByRole("button", { name: "#home, 2 items" }));
  expect(useSearch.getState().criteria.tagIds).toEqual(["home"]);
  await press("Colour of #work");
  await press("Violet", "radio");
  expect(outline.tags.get("work").color).toBe("violet");
});
