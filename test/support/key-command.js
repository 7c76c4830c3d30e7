// Stands in for react-native-key-command on iOS, with the values of its KeyCommand.h.
let commands = [];
let listener = null;

module.exports = {
  constants: {
    keyModifierShift: 1 << 17,
    keyModifierOption: 1 << 19,
    keyModifierCommand: 1 << 20,
    keyInputEnter: "\r",
    keyInputUpArrow: "UIKeyInputUpArrow",
    keyInputDownArrow: "UIKeyInputDownArrow",
    keyInputLeftArrow: "UIKeyInputLeftArrow",
    keyInputRightArrow: "UIKeyInputRightArrow",
  },
  eventEmitter: {
    addListener(_name, added) {
      listener = added;
      return {
        remove() {
          commands = [];
        },
      };
    },
  },
  async registerKeyCommands(added) {
    commands = commands.concat(added);
  },
  /** What UIKit and the library do with a key: it is reported once for each registration. */
  press(input, modifierFlags) {
    const matches = commands.filter(
      (it) => it.input === input && it.modifierFlags === modifierFlags,
    );
    for (const _ of matches) listener({ input: input.toLowerCase(), modifierFlags });
  },
};
