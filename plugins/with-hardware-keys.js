const fs = require("node:fs");
const path = require("node:path");
const { withAppDelegate, withDangerousMod, withMainActivity } = require("expo/config-plugins");

const HEADER = "#import <react-native-key-command/HardwareShortcuts.h>";

const SWIFT = `
  // Hands the keys that JavaScript registered to react-native-key-command.
  public override var keyCommands: [UIKeyCommand]? {
    let commands = HardwareShortcuts.sharedInstance().keyCommands() as? [UIKeyCommand]
    // Otherwise a text view keeps Tab and the arrow keys to itself.
    commands?.forEach { $0.wantsPriorityOverSystemBehavior = true }
    return commands
  }

  @objc public func handleKeyCommand(_ keyCommand: UIKeyCommand) {
    HardwareShortcuts.sharedInstance().handleKeyCommand(keyCommand)
  }
`;

// The library's Android half reports Tab and all punctuation as one key, so it is not linked.
const KOTLIN = `
  // Sends shortcuts to JavaScript before the focused view can act on them.
  override fun dispatchKeyEvent(event: android.view.KeyEvent): Boolean {
    val focus = currentFocus
    val inRow = focus is com.swmansion.enriched.textinput.EnrichedTextInputView
    val key = when (event.keyCode) {
      android.view.KeyEvent.KEYCODE_TAB -> "Tab"
      android.view.KeyEvent.KEYCODE_ENTER, android.view.KeyEvent.KEYCODE_NUMPAD_ENTER -> "Enter"
      android.view.KeyEvent.KEYCODE_DPAD_UP -> "ArrowUp"
      android.view.KeyEvent.KEYCODE_DPAD_DOWN -> "ArrowDown"
      else -> event.getUnicodeChar(0).takeIf { it > 32 }?.toChar()?.toString()
    }
    val isShortcut = when {
      key == null || (focus is android.widget.EditText && !inRow) -> false
      key == "Tab" -> inRow && !event.isAltPressed
      event.isAltPressed -> key.startsWith("Arrow")
      key.startsWith("Arrow") -> !event.isShiftPressed && (inRow || event.isCtrlPressed)
      // Selecting all and the clipboard stay the system's.
      key in setOf("a", "c", "v") || (key == "x" && !event.isShiftPressed) -> false
      else -> event.isCtrlPressed
    }
    if (!isShortcut) return super.dispatchKeyEvent(event)

    if (event.action == android.view.KeyEvent.ACTION_DOWN) {
      val press = com.facebook.react.bridge.Arguments.createMap()
      press.putString("key", key)
      press.putBoolean("mod", event.isCtrlPressed)
      press.putBoolean("shift", event.isShiftPressed)
      press.putBoolean("alt", event.isAltPressed)
      val host = (application as com.facebook.react.ReactApplication).reactHost
      host?.currentReactContext?.emitDeviceEvent("hardwareKey", press)
    }
    return true
  }
`;

/** Adds `members` at the top of the class that `opening` finds, once. */
function addMembers(config, opening, members) {
  const { contents, path: file } = config.modResults;
  if (contents.includes(members)) return config;
  if (!opening.test(contents)) throw new Error(`Cannot add hardware keys to ${file}`);
  config.modResults.contents = contents.replace(opening, (line) => line + members);
  return config;
}

function importHeader(config) {
  const { platformProjectRoot, projectName } = config.modRequest;
  const file = path.join(platformProjectRoot, projectName, `${projectName}-Bridging-Header.h`);
  if (!fs.readFileSync(file, "utf8").includes(HEADER)) fs.appendFileSync(file, `\n${HEADER}\n`);
  return config;
}

module.exports = function withHardwareKeys(config) {
  withDangerousMod(config, ["ios", importHeader]);
  withAppDelegate(config, (mod) => addMembers(mod, /class AppDelegate\b.*\{/, SWIFT));
  return withMainActivity(config, (mod) => addMembers(mod, /class MainActivity\b.*\{/, KOTLIN));
};
