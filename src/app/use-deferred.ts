import { useEffect } from "react";
import { create } from "zustand";

export type Deferred = typeof import("./deferred");

const useLoad = create<{ loaded?: Deferred; failure?: unknown }>(() => ({}));

export function loadDeferred(): void {
  if (useLoad.getState().loaded) return;
  import("./deferred").then(
    (loaded) => useLoad.setState({ loaded, failure: undefined }),
    (failure) => useLoad.setState({ failure }),
  );
}

/** The rest of the app, once it has loaded. It is asked for only when `needed`. */
export function useDeferred(needed: boolean): { loaded?: Deferred; failure?: unknown } {
  useEffect(() => {
    if (needed) loadDeferred();
  }, [needed]);
  return useLoad();
}
