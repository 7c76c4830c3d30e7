import type { Command } from "./command";

export const zoomCommands: Command[] = [];
