import { AccessibilityInfo, Platform } from "react-native";
import { showToast } from "./toast";

test("VoiceOver is told of a toast, which TalkBack finds by itself", () => {
  showToast({ text: "Item deleted" });
  const spoken = AccessibilityInfo.announceForAccessibility.mock.calls.flat();
  expect(spoken).toEqual(Platform.OS === "ios" ? ["Item deleted"] : []);
});
