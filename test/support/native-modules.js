// Stand-ins for what only a phone provides. Everything above them runs for real.

// Read as Animated loads. On Android a toast's spring runs in JavaScript, and would outlast its test.
jest.spyOn(require("react-native").Platform, "isDisableAnimations", "get").mockReturnValue(true);
require("react-native-reanimated").setUpTests();

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => ({
  getRandomValues: (bytes) => require("node:crypto").getRandomValues(bytes),
}));

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(44),
  };
});

// The test renderer has no native view tags, which the sheet asks of its scroll view.
jest.mock("@gorhom/bottom-sheet/src/utilities/findNodeHandle", () => ({ findNodeHandle: () => 1 }));

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest"),
);
jest.mock("react-native-key-command", () => require("./key-command"));

// Where there is a Buffer, as there is not on a phone, this takes Expo's TextDecoder for Node's.
jest.mock("@exodus/bytes/encoding-browser.js", () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const library = jest.requireActual("@exodus/bytes/encoding-browser.js");
  globalThis.Buffer = Buffer;
  return library;
});
