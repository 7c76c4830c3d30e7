import type { Command } from "./command";

export const taskCommands: Command[] = [];
