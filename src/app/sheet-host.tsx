import { type ComponentType, useEffect } from "react";
import { useAccountStore } from "@/stores/account-store";
import { closeSheet, useSheets } from "@/stores/sheet-store";
import { useDeferred } from "./use-deferred";

export function SheetHost() {
  const request = useSheets((state) => state.request);
  const { loaded } = useDeferred(request !== null);
  const hasAccount = useAccountStore((state) => state.account !== null);
  useEffect(() => {
    if (!hasAccount) closeSheet();
  }, [hasAccount]);
  if (!request || !loaded || !hasAccount) return null;

  const { name, ...props } = request;
  const Requested = loaded.sheets[name] as ComponentType<{ onClose(): void }>;
  // A sheet that has just opened another must not close that one.
  const onClose = () => useSheets.getState().request === request && closeSheet();
  return <Requested {...props} onClose={onClose} />;
}
