import { TextInput } from "react-native";
import { constants, eventEmitter, registerKeyCommands } from "react-native-key-command";
import type { KeyHandler, Shortcut } from "./key-press";

export const USES_COMMAND_KEY = true;

const INPUTS: Record<string, string> = {
  Tab: "\t",
  Enter: constants.keyInputEnter,
  ArrowUp: constants.keyInputUpArrow,
  ArrowDown: constants.keyInputDownArrow,
  ArrowLeft: constants.keyInputLeftArrow,
  ArrowRight: constants.keyInputRightArrow,
};

function toKeyCommand({ key, mod, shift, alt }: Shortcut) {
  return {
    input: INPUTS[key] ?? key,
    modifierFlags:
      (mod ? constants.keyModifierCommand : 0) |
      (shift ? constants.keyModifierShift : 0) |
      (alt ? constants.keyModifierOption : 0),
  };
}

/** The system hands over the `wanted` keys, and no others. */
export function listenForKeys(wanted: readonly Shortcut[], handle: KeyHandler): () => void {
  const keyCommands = wanted.map(toKeyCommand);
  const subscription = eventEmitter.addListener("onKeyCommand", ({ input, modifierFlags }) => {
    // The library reports the input in lower case, arrow keys' names included.
    const index = keyCommands.findIndex(
      (each) => each.input.toLowerCase() === input && each.modifierFlags === modifierFlags,
    );
    const press = wanted[index];
    // The row editor is no TextInput, so a focused one is some other field.
    if (press && !TextInput.State.currentlyFocusedInput()) handle(press);
  });
  void registerKeyCommands(keyCommands);
  // The library drops all of its key commands with its last listener.
  return () => subscription.remove();
}
