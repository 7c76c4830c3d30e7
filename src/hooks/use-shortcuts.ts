import { useEffect } from "react";
import { activeShortcuts, runShortcut } from "@/core/commands/shortcuts";
import { listenForKeys } from "@/lib/hardware-keys";
import { useEditing } from "@/stores/editing-store";
import { isSheetOpen, useSheets } from "@/stores/sheet-store";

/** Renders nothing again: iOS is told anew which keys to hand over when that changes. */
export function useShortcuts(): void {
  useEffect(() => {
    let wasEditing: boolean | undefined;
    let stop = () => {};
    const listen = () => {
      const isEditing = useEditing.getState().itemId !== null && !isSheetOpen();
      if (isEditing === wasEditing) return;
      wasEditing = isEditing;
      stop();
      stop = listenForKeys(activeShortcuts(isEditing), runShortcut);
    };
    listen();
    const stops = [useEditing.subscribe(listen), useSheets.subscribe(listen), () => stop()];
    return () => {
      for (const each of stops) each();
    };
  }, []);
}
