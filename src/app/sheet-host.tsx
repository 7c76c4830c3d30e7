import type { ComponentType } from "react";
import { closeSheet, useSheets } from "@/stores/sheet-store";
import { useDeferred } from "./use-deferred";

export function SheetHost() {
  const request = useSheets((state) => state.request);
  const { loaded } = useDeferred(request !== null);
  if (!request || !loaded) return null;

  const { name, ...props } = request;
  const Requested = loaded.sheets[name] as ComponentType<{ onClose(): void }>;
  // A sheet that has just opened another must not close that one.
  const onClose = () => useSheets.getState().request === request && closeSheet();
  return <Requested {...props} onClose={onClose} />;
}
