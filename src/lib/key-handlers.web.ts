import type { KeyboardEvent } from "react";

export function onKeys(handlers: Record<string, () => void>): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      const handle = handlers[event.key];
      if (!handle || event.altKey || event.ctrlKey || event.metaKey) return;
      event.preventDefault();
      handle();
    },
  };
}
