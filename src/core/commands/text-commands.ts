import type { Command } from "./command";

export const textCommands: Command[] = [];
