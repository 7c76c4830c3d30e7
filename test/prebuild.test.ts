import { readFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { WIDGET_NAME } from "../src/widgets/widget-data";

const root = process.env.PREBUILD_DIR;
if (!root) throw new Error("Run this through .ci/check-phone, which sets PREBUILD_DIR");
const read = (path) => readFileSync(join(root, path), "utf8");

describe("iOS", () => {
  const info = read("ios/NestedListNotes/Info.plist");
  const entitlements = read("ios/NestedListNotes/NestedListNotes.entitlements");

  test("has a widget extension for the home screen and the lock screen", () => {
    const widget = read(`ios/ExpoWidgetsTarget/${WIDGET_NAME}.swift`);
    expect(widget).toContain(`"${WIDGET_NAME}"`);
    expect(widget).toContain("[.systemMedium, .accessoryRectangular, .accessoryInline]");
    expect(read("ios/ExpoWidgetsTarget/Info.plist")).toContain("com.apple.widgetkit-extension");
    expect(read("ios/NestedListNotes.xcodeproj/project.pbxproj")).toContain(
      "ExpoWidgetsTarget.appex",
    );
  });

  test("shares an app group with the extension, and claims no push service", () => {
    const group = "<string>group.app.nestedlistnotes</string>";
    expect(entitlements).toContain(group);
    expect(read("ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements")).toContain(group);
    expect(entitlements).not.toContain("aps-environment");
  });

  test("opens links, syncs in the background, reaches a local server and bundles the font", () => {
    expect(info).toContain("<string>nestedlistnotes</string>");
    expect(info).toMatch(/UIBackgroundModes<\/key>\s*<array>[\s\S]*?processing/);
    expect(info).toMatch(/NSAllowsLocalNetworking<\/key>\s*<true\/>/);
    expect(info).toContain("Figtree_400Regular.ttf");
  });
});

describe("Android", () => {
  const manifest = read("android/app/src/main/AndroidManifest.xml");

  test("has the widget's receiver, which the system wakes every half hour", () => {
    const receiver = new RegExp(
      `<receiver android:name=".widget.${WIDGET_NAME}"[\\s\\S]*?</receiver>`,
    );
    expect(manifest.match(receiver)?.[0]).toContain("android.appwidget.action.APPWIDGET_UPDATE");
    expect(
      read(`android/app/src/main/java/app/nestedlistnotes/widget/${WIDGET_NAME}.java`),
    ).toContain("extends RNWidgetProvider");
    expect(read("android/app/src/main/res/xml/widgetprovider_duetoday.xml")).toContain(
      'android:updatePeriodMillis="1800000"',
    );
  });

  test("opens links, may remind on time and bundles the font", () => {
    expect(manifest).toContain('android:scheme="nestedlistnotes"');
    expect(manifest).toContain("android.permission.SCHEDULE_EXACT_ALARM");
    expect(read("android/app/src/main/res/font/xml_figtree.xml")).toContain('fontWeight="600"');
  });

  test("allows neither plain HTTP nor a cloud backup of the outline", () => {
    expect(manifest).not.toContain("usesCleartextTraffic");
    expect(manifest).toContain('android:allowBackup="false"');
  });
});

test.each([
  ["ios/NestedListNotes/AppDelegate.swift", "override var keyCommands"],
  ["ios/NestedListNotes/AppDelegate.swift", "wantsPriorityOverSystemBehavior = true"],
  ["ios/NestedListNotes/AppDelegate.swift", "@objc public func handleKeyCommand"],
  ["ios/NestedListNotes/NestedListNotes-Bridging-Header.h", "HardwareShortcuts.h"],
  [
    "android/app/src/main/java/app/nestedlistnotes/MainActivity.kt",
    "override fun dispatchKeyEvent",
  ],
  [
    "android/app/src/main/java/app/nestedlistnotes/MainActivity.kt",
    'emitDeviceEvent("hardwareKey"',
  ],
])("%s hands on hardware keys, with one %s", (path, code) => {
  expect(read(path).split(code)).toHaveLength(2);
});
