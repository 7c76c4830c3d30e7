import type { Command } from "./command";

export const structureCommands: Command[] = [];
