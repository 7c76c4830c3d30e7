import { act, render, renderHook } from "@testing-library/react-native";
import { colorScheme } from "react-native-css";
import { Text } from "react-native-css/components/Text";
import { rootVariables, StyleCollection } from "react-native-css/native-internal";
import { useColor } from "@/hooks/use-color";
import { loadStyleSheet } from "../test/support/phone-styles";

beforeAll(loadStyleSheet);
beforeEach(() => colorScheme.set("light"));

// Unpatched, react-native-css holds on to every view that it has ever styled.
test("a view follows the theme after a change of class, and is let go once it is gone", () => {
  const followers = () => [
    StyleCollection.styles("text-accent").observers.size,
    rootVariables("accent").observers.size,
    rootVariables("foreground").observers.size,
  ];
  const before = followers();
  const text = render(<Text className="text-accent" />);
  text.rerender(<Text className="text-foreground" />);
  text.rerender(<Text className="text-accent" />);
  const color = renderHook(() => useColor("accent"));

  act(() => colorScheme.set("dark"));
  expect(text.toJSON().props.style.color).toBe("#e7b655");
  expect(color.result.current).toBe("#e7b655");

  text.unmount();
  color.unmount();
  expect(followers()).toEqual(before);
});
