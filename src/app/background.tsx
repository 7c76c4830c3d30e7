import { useEffect } from "react";
import { useAccountStore } from "@/stores/account-store";
import { loadDeferred, useDeferred } from "./use-deferred";

/** Long enough for the outline to be painted first. */
const HEAD_START_MS = 150;

/** Loads the rest of the app once the outline is on screen, and starts its services. */
export function Background() {
  const opening = useAccountStore((state) => state.phase === "opening");
  useEffect(() => {
    if (opening) return;
    const timer = setTimeout(loadDeferred, HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [opening]);

  const { loaded } = useDeferred(false);
  return loaded ? <loaded.Services /> : null;
}
