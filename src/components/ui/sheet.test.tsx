import { fireEvent, screen } from "@testing-library/react-native";
import { isSheetOpen } from "@/stores/sheet-store";
import { renderInApp } from "../../../test/support/render";
import { Sheet } from "./sheet";
import { Text } from "./text";

test("a sheet is open while it is mounted, and its close button asks to close it", () => {
  const onClose = jest.fn();
  renderInApp(
    <Sheet title="Colours" onClose={onClose}>
      <Text>Amber</Text>
    </Sheet>,
  );
  expect(screen.getByText("Amber")).toBeTruthy();
  expect(isSheetOpen()).toBe(true);

  fireEvent.press(screen.getByRole("button", { name: "Close" }));
  expect(onClose).toHaveBeenCalledTimes(1);
  screen.rerender(<Text>Closed</Text>);
  expect(isSheetOpen()).toBe(false);
});
