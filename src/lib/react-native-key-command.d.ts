declare module "react-native-key-command" {
  interface KeyCommand {
    input: string;
    modifierFlags: number;
  }
  export const constants: Record<`keyModifier${"Command" | "Shift" | "Option"}`, number> &
    Record<`keyInput${"Enter" | `${"Up" | "Down" | "Left" | "Right"}Arrow`}`, string>;
  export const eventEmitter: {
    addListener(name: "onKeyCommand", listener: (command: KeyCommand) => void): { remove(): void };
  };
  export function registerKeyCommands(commands: KeyCommand[]): Promise<void>;
}
